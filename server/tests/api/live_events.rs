use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;

use crate::support::{EventStream, JsonExt, TestGarage, advance_server_clock};

#[tokio::test]
async fn stream_sends_the_revision_on_connect_and_after_each_write() {
    let garage = TestGarage::start().await;
    let viewer = garage.add_member("Vic", "viewer").await;
    let mut stream = EventStream::open(&viewer, &garage.id).await;

    garage.add_vehicle().await;
    garage.add_vehicle().await;

    assert_eq!(stream.initial_revision, 1);
    assert_eq!(stream.read_revision().await, Some(2));
    assert_eq!(stream.read_revision().await, Some(3));
}

#[tokio::test]
async fn stream_ignores_writes_to_other_garages() {
    let garage = TestGarage::start().await;
    garage.add_vehicle().await;
    let watched_garage = garage.create_record("/garages", json!({ "name": "Watched" })).await;
    let watched_id = watched_garage.id();
    let mut stream = EventStream::open(&garage.admin, watched_id).await;

    garage.add_vehicle().await;
    garage.update_record(format!("/garages/{watched_id}"), json!({ "name": "Renamed" })).await;

    assert_eq!(stream.read_revision().await, Some(2));
}

#[tokio::test]
async fn two_instances_deliver_each_others_events() {
    let garage = TestGarage::start().await;
    let second_app = garage.app.start_second_instance().await;
    let second_session = second_app.log_in(&garage.admin).await;
    let mut first_stream = EventStream::open(&garage.admin, &garage.id).await;
    let mut second_stream = EventStream::open(&second_session, &garage.id).await;

    garage.add_vehicle().await;
    assert_eq!(second_stream.read_revision().await, Some(2));
    second_session.post(garage.path("/parts"), json!({ "name": "Pads" })).await.expect_status(201);

    assert_eq!(first_stream.read_revision().await, Some(2));
    assert_eq!(first_stream.read_revision().await, Some(3));
}

#[tokio::test]
async fn stream_catches_up_and_continues_after_a_database_outage() {
    let garage = TestGarage::start().await;
    let mut stream = EventStream::open(&garage.admin, &garage.id).await;

    // No notification announces this revision, as if it had been sent during the outage.
    garage.app.execute_sql("UPDATE garages SET revision = 7").await;
    garage.app.database.refuse_connections().await;
    garage.app.database.accept_connections().await;

    assert_eq!(stream.read_revision().await, Some(7));
    let second_app = garage.app.start_second_instance().await;
    let second_session = second_app.log_in(&garage.admin).await;
    second_session.post(garage.path("/parts"), json!({ "name": "Pads" })).await.expect_status(201);
    assert_eq!(stream.read_revision().await, Some(8));
}

#[tokio::test]
async fn removal_ends_that_members_stream_on_any_instance() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let second_app = garage.app.start_second_instance().await;
    let mut editor_stream = EventStream::open(&*second_app.log_in(&editor).await, &garage.id).await;
    let mut admin_stream = EventStream::open(&garage.admin, &garage.id).await;

    garage.delete_record(garage.member_path(&editor)).await;

    assert!(editor_stream.read_to_end().await.len() <= 1);
    garage.add_vehicle().await;
    assert_eq!(admin_stream.read_revision().await, Some(2));
    assert_eq!(admin_stream.read_revision().await, Some(3));
}

#[tokio::test]
async fn deleting_the_garage_ends_its_streams() {
    let garage = TestGarage::start().await;
    let mut stream = EventStream::open(&garage.admin, &garage.id).await;

    garage.delete_record(garage.path("")).await;

    assert!(stream.read_to_end().await.len() <= 1);
}

#[tokio::test]
async fn sign_out_ends_only_that_sessions_stream() {
    let garage = TestGarage::start().await;
    let other_session = garage.app.log_in(&garage.admin).await;
    let mut signed_out_stream = EventStream::open(&other_session, &garage.id).await;
    let mut signed_in_stream = EventStream::open(&garage.admin, &garage.id).await;

    let body = json!({ "refreshToken": other_session.refresh_token });
    other_session.post("/auth/logout", body).await.expect_success();

    assert_eq!(signed_out_stream.read_revision().await, None);
    garage.add_vehicle().await;
    assert_eq!(signed_in_stream.read_revision().await, Some(2));
}

#[tokio::test]
async fn stream_ends_when_its_access_token_expires() {
    let garage = TestGarage::start().await;
    let mut stream = EventStream::open(&garage.admin, &garage.id).await;

    advance_server_clock(Duration::from_mins(15)).await;

    assert_eq!(stream.read_revision().await, None);
}

#[tokio::test]
async fn user_can_open_64_streams_and_no_more() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;

    let _streams = join_all((0..64).map(|_| EventStream::open(&editor, &garage.id))).await;

    editor.get(garage.path("/events")).await.expect_error(429, "rate_limited");
    assert_eq!(EventStream::open(&garage.admin, &garage.id).await.initial_revision, 1);
}
