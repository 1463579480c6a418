use std::time::Duration;

use serde_json::json;

use crate::support::{EventStream, JsonExt, TestApp, TestGarage, advance_server_clock, create_id};

#[tokio::test]
async fn health_follows_the_database() {
    let app = TestApp::start().await;
    assert_eq!(app.anonymous.get("/health").await.expect_status(200), json!({ "status": "ok" }));

    app.database.refuse_connections().await;

    // More requests than pooled connections, to see both a closed connection and a refused one.
    for _ in 0..6 {
        app.anonymous.get("/health").await.expect_error(503, "unavailable");
    }
    app.database.accept_connections().await;
    app.anonymous.get("/health").await.expect_status(200);
}

#[tokio::test]
async fn shutdown_ends_streams_and_finishes_a_write_in_flight() {
    let garage = TestGarage::start().await;
    let mut stream = EventStream::open(&garage.admin, &garage.id).await;
    let lock = garage.lock_garages().await;
    let write = tokio::spawn(
        garage.admin.post(garage.path("/parts"), json!({ "name": "Pads" })).into_future(),
    );
    garage.wait_for_blocked_requests(1).await;

    garage.app.state.shutdown.cancel();

    assert_eq!(stream.read_revision().await, None);
    lock.rollback().await.unwrap();
    write.await.unwrap().expect_status(201);
    garage.app.server.await.unwrap().unwrap();
}

#[tokio::test]
async fn timed_out_write_is_rolled_back_and_can_be_retried() {
    let garage = TestGarage::start().await;
    let (path, key) = (garage.path("/parts"), create_id());
    let send_request =
        || garage.admin.post(&path, json!({ "name": "Pads" })).with_idempotency_key(&key);
    let lock = garage.lock_garages().await;
    let write = tokio::spawn(send_request().into_future());
    garage.wait_for_blocked_requests(1).await;

    advance_server_clock(Duration::from_secs(31)).await;

    write.await.unwrap().expect_error(408, "timeout");
    lock.rollback().await.unwrap();
    assert_eq!(send_request().await.expect_status(201)["name"], "Pads");
    assert_eq!(garage.get_json(&path).await.items().len(), 1);
}

#[tokio::test]
async fn large_import_outlasts_the_timeout_of_a_small_request() {
    let garage = TestGarage::start().await;
    let rows = vec![json!({ "name": "P".repeat(200) }); 100];
    let body = json!({ "garageId": garage.id, "onDuplicate": "skip", "rows": rows });
    let lock = garage.lock_garages().await;
    let import = tokio::spawn(garage.admin.post("/parts/import", body).into_future());
    garage.wait_for_blocked_requests(1).await;

    advance_server_clock(Duration::from_secs(31)).await;
    lock.rollback().await.unwrap();

    assert_eq!(import.await.unwrap().expect_status(200)["createdCount"], 100);
}
