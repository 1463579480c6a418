use serde_json::json;

use crate::support::{JsonExt, TestApp, TestGarage, list_garage_tables};

#[tokio::test]
async fn new_user_has_no_garages() {
    let app = TestApp::start().await;
    let user = app.sign_up("Sam").await;

    assert_eq!(user.get("/garages").await.expect_status(200), json!([]));
}

#[tokio::test]
async fn creator_becomes_the_admin() {
    let app = TestApp::start().await;
    let user = app.sign_up("Sam").await;

    let garage = user.post("/garages", json!({ "name": " Pit Crew " })).await.expect_status(201);

    garage.assert_fields(json!({
        "name": "Pit Crew", "currency": "USD", "createdBy": user.id, "revision": 1,
        "role": "admin", "memberCount": 1, "vehicleCount": 0,
    }));
}

#[tokio::test]
async fn list_has_the_callers_role_and_counts_active_vehicles() {
    let garage = TestGarage::start().await;
    let viewer = garage.add_member("Vic", "viewer").await;
    garage.add_vehicle().await;
    let archived_id = garage.add_vehicle().await;
    garage.update_record(format!("/vehicles/{archived_id}"), json!({ "archived": true })).await;
    garage.create_record("/garages", json!({ "name": "Private" })).await;

    let garages = viewer.get("/garages").await.expect_status(200);

    assert_eq!(garages.pluck_field("name"), json!(["Pit Crew"]));
    garages[0].assert_fields(json!({ "role": "viewer", "memberCount": 2, "vehicleCount": 1 }));
}

#[tokio::test]
async fn patch_changes_only_the_sent_fields() {
    let garage = TestGarage::start().await;

    let updated = garage.update_record(garage.path(""), json!({ "currency": "EUR" })).await;

    updated.assert_fields(json!({ "name": "Pit Crew", "currency": "EUR" }));
    assert_eq!(
        garage.get_latest_event().await["changes"],
        json!([{ "field": "currency", "oldValue": "USD", "newValue": "EUR" }])
    );
}

#[tokio::test]
async fn editor_cannot_rename_or_delete_the_garage() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;

    editor.patch(garage.path(""), json!({ "name": "Mine" })).await.expect_error(403, "forbidden");
    editor.delete(garage.path("")).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn creating_a_garage_with_an_existing_id_grants_no_membership() {
    let garage = TestGarage::start().await;
    let non_member = garage.app.sign_up("Noa").await;
    let body = json!({ "id": garage.id, "name": "Mine" });

    non_member.post("/garages", body.clone()).await.expect_error(404, "not_found");
    garage.admin.post("/garages", body).await.expect_error(409, "already_exists");

    garage
        .get_json(garage.path(""))
        .await
        .assert_fields(json!({ "name": "Pit Crew", "memberCount": 1 }));
}

#[tokio::test]
async fn deleting_a_garage_leaves_no_row_in_any_table() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    garage
        .update_record(format!("/vehicles/{}", ids.vehicle), json!({ "coverPhotoId": ids.photo }))
        .await;

    garage.delete_record(garage.path("")).await;

    for table in list_garage_tables(&garage.app.state.pool).await {
        assert_eq!(garage.app.count_rows(&table).await, 0, "table {table}");
    }
}
