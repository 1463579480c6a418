use futures_util::future::join_all;
use serde_json::json;

use crate::support::{JsonExt, TestGarage, build_entry, create_id};

#[tokio::test]
async fn replayed_entry_makes_one_entry_one_event_and_one_stock_change() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}/service-entries", garage.add_vehicle().await);
    let part_id = garage.add_part("Oil filter", "3").await;
    let body = build_entry(json!({ "parts": [{ "partId": part_id, "quantity": "1" }] }));
    let key = create_id();
    garage.admin.post(&path, body.clone()).with_idempotency_key(&key).await.expect_status(201);

    let replay = garage.admin.post(&path, body).with_idempotency_key(&key).await;

    assert_eq!(replay.expect_status(201), json!({ "isReplay": true }));
    assert_eq!(garage.get_json(&path).await.items().len(), 1);
    assert_eq!(garage.get_stock(&part_id).await, "2");
    let entities = garage.get_json(garage.path("/feed")).await.pluck_field("entity");
    assert_eq!(entities, json!(["serviceEntry", "part", "vehicle", "garage"]));
}

#[tokio::test]
async fn concurrent_duplicates_apply_once() {
    let garage = TestGarage::start().await;
    let part_id = garage.add_part("Oil filter", "10").await;
    let (path, key) = (format!("/parts/{part_id}/stock-movements"), create_id());
    let send_request = |_| {
        garage.admin.post(&path, json!({ "delta": "-1" })).with_idempotency_key(&key).into_future()
    };

    for response in join_all((0..8).map(send_request)).await {
        response.expect_status(201);
    }

    assert_eq!(garage.get_stock(&part_id).await, "9");
}

#[tokio::test]
async fn replayed_delete_succeeds_although_the_record_is_gone() {
    let garage = TestGarage::start().await;
    let (path, key) = (format!("/vehicles/{}", garage.add_vehicle().await), create_id());
    garage.admin.delete(&path).with_idempotency_key(&key).await.expect_status(204);

    garage.admin.delete(&path).with_idempotency_key(&key).await.expect_status(204);
    garage.admin.delete(&path).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn replay_succeeds_after_the_caller_was_demoted() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let key = create_id();
    let send_request =
        || editor.post(garage.path("/parts"), json!({ "name": "Pads" })).with_idempotency_key(&key);
    send_request().await.expect_status(201);

    garage.update_record(garage.member_path(&editor), json!({ "role": "viewer" })).await;

    send_request().await.expect_status(201);
}

#[tokio::test]
async fn replayed_garage_creation_makes_one_garage() {
    let garage = TestGarage::start().await;
    let key = create_id();

    for _ in 0..2 {
        garage
            .admin
            .post("/garages", json!({ "name": "Second" }))
            .with_idempotency_key(&key)
            .await
            .expect_status(201);
    }

    assert_eq!(
        garage.get_json("/garages").await.pluck_field("name"),
        json!(["Pit Crew", "Second"])
    );
}

#[tokio::test]
async fn keys_of_different_users_are_independent() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let (path, key) = (garage.path("/parts"), create_id());

    for user in [&garage.admin, &editor] {
        user.post(&path, json!({ "name": "Pads" }))
            .with_idempotency_key(&key)
            .await
            .expect_status(201);
    }

    assert_eq!(garage.get_json(&path).await.items().len(), 2);
}

#[tokio::test]
async fn refused_request_does_not_consume_its_key() {
    let garage = TestGarage::start().await;
    let (path, key) = (garage.path("/parts"), create_id());
    garage
        .admin
        .post(&path, json!({ "name": "" }))
        .with_idempotency_key(&key)
        .await
        .expect_status(422);

    let response =
        garage.admin.post(&path, json!({ "name": "Pads" })).with_idempotency_key(&key).await;

    assert_eq!(response.expect_status(201)["name"], "Pads");
}

#[tokio::test]
async fn second_create_with_the_same_id_is_refused() {
    let garage = TestGarage::start().await;
    let body = json!({ "id": create_id(), "name": "Pads" });
    garage.create_record(garage.path("/parts"), body.clone()).await;

    garage.admin.post(garage.path("/parts"), body).await.expect_error(409, "already_exists");
}

#[tokio::test]
async fn malformed_write_headers_are_refused() {
    let garage = TestGarage::start().await;

    for header in ["Idempotency-Key", "X-Edited-At"] {
        let request = garage.admin.post(garage.path("/parts"), json!({ "name": "Pads" }));
        request.with_header(header, "yesterday").await.expect_error(400, "bad_request");
    }
}
