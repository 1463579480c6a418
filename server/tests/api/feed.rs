use serde_json::json;

use crate::support::{JsonExt, TestGarage};

#[tokio::test]
async fn every_creation_is_listed_newest_first() {
    let garage = TestGarage::start().await;

    garage.add_all_records().await;

    assert_eq!(
        garage.get_json(garage.path("/feed")).await.pluck_field("summary"),
        json!([
            "started the checklist Pre-race tech",
            "added the task Change oil",
            "added Oil filter to the shopping list",
            "added a photo",
            "created the checklist Pre-race tech",
            "logged Oil change",
            "added the part Oil filter",
            "added 1999 Mazda Miata to the garage",
            "created the garage Pit Crew",
        ])
    );
}

#[tokio::test]
async fn every_edit_and_deletion_makes_an_event() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;

    for (resource, id, entity) in [
        ("checklist-runs", ids.run, "checklistRun"),
        ("checklist-templates", ids.template, "checklistTemplate"),
        ("tasks", ids.task, "task"),
        ("shopping-items", ids.item, "shoppingItem"),
        ("service-parts", ids.service_part, "servicePart"),
        ("service-entries", ids.entry, "serviceEntry"),
        ("parts", ids.part, "part"),
        ("vehicles", ids.vehicle, "vehicle"),
    ] {
        let path = format!("/{resource}/{id}");
        garage
            .update_record(&path, json!({ "name": "New", "title": "New", "nickname": "New" }))
            .await;
        garage.delete_record(&path).await;

        let events = garage.get_json(garage.path("/feed?limit=2")).await;
        assert_eq!(events.pluck_field("action"), json!(["deleted", "updated"]), "{entity}");
        for event in events.items() {
            event.assert_fields(json!({ "entity": entity, "entityId": id, "subject": "New" }));
        }
    }
}

#[tokio::test]
async fn event_names_its_actor_subject_and_vehicle() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;

    let entry = garage.log_service(&vehicle_id, json!({ "title": "Fix {} braces" })).await;

    garage.get_latest_event().await.assert_fields(json!({
        "garageId": garage.id, "revision": 3, "actorId": garage.admin.id, "actorName": "Sam",
        "entity": "serviceEntry", "entityId": entry.id(), "action": "created",
        "summary": "logged Fix {} braces", "subject": "Fix {} braces", "vehicleId": vehicle_id,
        "changes": [], "isOverwrite": false, "isSuperseded": false, "otherEditorId": null,
    }));
}

#[tokio::test]
async fn before_revision_returns_the_next_page() {
    let garage = TestGarage::start().await;
    for name in ["A", "B", "C", "D"] {
        garage.add_part(name, "1").await;
    }
    let first_page = garage.get_json(garage.path("/feed?limit=2")).await;

    let query = format!("/feed?limit=2&beforeRevision={}", first_page[1]["revision"]);
    let second_page = garage.get_json(garage.path(&query)).await;

    assert_eq!(first_page.pluck_field("subject"), json!(["D", "C"]));
    assert_eq!(second_page.pluck_field("subject"), json!(["B", "A"]));
}

#[tokio::test]
async fn since_leaves_out_events_up_to_that_time() {
    let garage = TestGarage::start().await;
    let backdate_events = "UPDATE activity_events SET at = '2025-09-08T08:00:00Z'";
    garage.app.execute_sql(backdate_events).await;
    garage.add_part("Pads", "1").await;

    let events = garage.get_json(garage.path("/feed?since=2025-09-08T08:00:00.000Z")).await;

    assert_eq!(events.pluck_field("subject"), json!(["Pads"]));
}

#[tokio::test]
async fn invalid_query_is_refused() {
    let garage = TestGarage::start().await;

    garage.admin.get(garage.path("/feed?limit=201")).await.expect_invalid_fields(&["limit"]);
    garage.admin.get(garage.path("/feed?since=yesterday")).await.expect_error(400, "bad_request");
}
