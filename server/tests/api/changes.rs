use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, create_id};

async fn get_cursor(garage: &TestGarage) -> String {
    garage.get_json(garage.path("/changes")).await.text("cursor").to_owned()
}

async fn get_changes(garage: &TestGarage, cursor: &str) -> Value {
    garage.get_json(garage.path(&format!("/changes?since={cursor}"))).await
}

/// The number of records in each collection that has any.
fn count_records(changes: &Value) -> Value {
    let records = &changes["records"];
    let counts = records
        .keys()
        .into_iter()
        .map(|collection| (collection, records[collection].items().len()));
    counts.filter(|(_, record_count)| *record_count > 0).collect()
}

#[tokio::test]
async fn request_without_a_cursor_returns_the_whole_garage() {
    let garage = TestGarage::start().await;
    garage.add_all_records().await;

    let changes = garage.get_json(garage.path("/changes")).await;

    changes.assert_fields(json!({ "isReset": true, "deletions": [] }));
    assert_eq!(
        count_records(&changes),
        json!({
            "garages": 1, "members": 1, "vehicles": 1, "photos": 1, "parts": 1, "stockMovements": 2,
            "serviceEntries": 1, "serviceParts": 1, "shoppingItems": 1, "tasks": 1,
            "checklistTemplates": 1, "checklistRuns": 1,
        })
    );
}

#[tokio::test]
async fn records_of_the_callers_other_garages_are_left_out() {
    let garage = TestGarage::start().await;
    garage.add_all_records().await;
    let empty_garage = garage.create_record("/garages", json!({ "name": "Empty" })).await;

    let changes = garage.get_json(format!("/garages/{}/changes", empty_garage.id())).await;

    assert_eq!(count_records(&changes), json!({ "garages": 1, "members": 1 }));
}

#[tokio::test]
async fn current_cursor_returns_nothing() {
    let garage = TestGarage::start().await;
    garage.add_vehicle().await;
    let cursor = get_cursor(&garage).await;

    let changes = get_changes(&garage, &cursor).await;

    changes.assert_fields(json!({ "cursor": cursor, "isReset": false, "deletions": [] }));
    assert_eq!(count_records(&changes), json!({}));
}

#[tokio::test]
async fn write_is_returned_with_its_side_effects_and_nothing_else() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let cursor = get_cursor(&garage).await;

    garage
        .log_service(&ids.vehicle, json!({ "mileage": 151_000, "parts": [{ "partId": ids.part }] }))
        .await;

    assert_eq!(
        count_records(&get_changes(&garage, &cursor).await),
        json!({
            "garages": 1, "vehicles": 1, "parts": 1, "stockMovements": 1, "serviceEntries": 1,
            "serviceParts": 1,
        })
    );
}

#[tokio::test]
async fn cascades_are_returned_as_deletions_and_updates() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let cursor = get_cursor(&garage).await;

    garage.delete_record(format!("/vehicles/{}", ids.vehicle)).await;

    let changes = get_changes(&garage, &cursor).await;
    assert_eq!(
        changes["deletions"],
        json!([
            { "entity": "checklistRuns", "id": ids.run },
            { "entity": "photos", "id": ids.photo },
            { "entity": "serviceEntries", "id": ids.entry },
            { "entity": "serviceParts", "id": ids.service_part },
            { "entity": "tasks", "id": ids.task },
            { "entity": "vehicles", "id": ids.vehicle },
        ])
    );
    changes["records"]["parts"][0].assert_fields(json!({ "id": ids.part, "vehicleId": null }));
}

#[tokio::test]
async fn recreated_id_is_returned_as_both_a_deletion_and_a_record() {
    let garage = TestGarage::start().await;
    let body = json!({ "id": create_id(), "title": "Bleed brakes" });
    garage.create_record(garage.path("/tasks"), body.clone()).await;
    let cursor = get_cursor(&garage).await;

    garage.delete_record(format!("/tasks/{}", body.id())).await;
    garage.create_record(garage.path("/tasks"), body.clone()).await;

    let changes = get_changes(&garage, &cursor).await;
    assert_eq!(changes["deletions"], json!([{ "entity": "tasks", "id": body.id() }]));
    assert_eq!(changes["records"]["tasks"].pluck_field("id"), json!([body.id()]));
}

#[tokio::test]
async fn applied_mutation_ids_are_the_callers_keys_after_the_cursor() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let (path, body) = (garage.path("/parts"), json!({ "name": "Pads" }));
    let (earlier_key, later_key) = (create_id(), create_id());
    garage
        .admin
        .post(&path, body.clone())
        .with_idempotency_key(&earlier_key)
        .await
        .expect_status(201);
    let cursor = get_cursor(&garage).await;

    garage
        .admin
        .post(&path, body.clone())
        .with_idempotency_key(&later_key)
        .await
        .expect_status(201);
    editor.post(&path, body).with_idempotency_key(&create_id()).await.expect_status(201);

    assert_eq!(get_changes(&garage, &cursor).await["appliedMutationIds"], json!([later_key]));
    assert_eq!(
        get_changes(&garage, "").await["appliedMutationIds"],
        json!([earlier_key, later_key])
    );
}

#[tokio::test]
async fn cursor_ahead_of_the_garage_resets() {
    let garage = TestGarage::start().await;
    garage.add_vehicle().await;
    let cursor = get_cursor(&garage).await;

    let restore_backup =
        "DELETE FROM vehicles; DELETE FROM tombstones; UPDATE garages SET revision = 1";
    garage.app.execute_sql(restore_backup).await;

    let changes = get_changes(&garage, &cursor).await;
    assert_eq!(changes["isReset"], true);
    assert_eq!(count_records(&changes), json!({ "garages": 1, "members": 1 }));
}

#[tokio::test]
async fn malformed_cursor_resets() {
    let garage = TestGarage::start().await;

    assert_eq!(get_changes(&garage, "not.a.cursor").await["isReset"], true);
}
