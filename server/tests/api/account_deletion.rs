use serde_json::json;

use crate::support::{JsonExt, PASSWORD, TestApp, TestGarage};

#[tokio::test]
async fn deleted_account_has_no_session_and_frees_its_address() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    user.delete("/me").await.expect_status(204);

    user.get("/me").await.expect_error(401, "unauthorized");
    app.submit_password(&user.email, PASSWORD).await.expect_error(401, "invalid_credentials");
    assert_ne!(app.sign_up("Dana").await.id, user.id);
}

#[tokio::test]
async fn sole_member_garage_is_deleted_with_its_files() {
    let garage = TestGarage::start().await;
    garage.upload_photo(&garage.add_vehicle().await).await;

    garage.admin.delete("/me").await.expect_status(204);

    assert!(garage.app.find_tables_containing(&garage.id).await.is_empty());
    assert!(garage.app.list_media_files().is_empty());
}

#[tokio::test]
async fn entries_stay_with_the_team_without_an_actor_name() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "editor").await;
    dana.post(garage.path("/parts"), json!({ "name": "Oil filter" })).await.expect_status(201);

    dana.delete("/me").await.expect_status(204);

    let parts = garage.get_json(garage.path("/parts")).await;
    let events = garage.get_json(garage.path("/feed?limit=2")).await;
    assert_eq!(parts.pluck_field("name"), json!(["Oil filter"]));
    assert_eq!(events.pluck_field("actorName"), json!([null, null]));
}

#[tokio::test]
async fn no_row_keeps_the_name_or_the_address() {
    let garage = TestGarage::start().await;
    let app = &garage.app;
    let zelda = app.sign_up_verified("Zelda").await;
    let revoked_invite = garage.send_invite(&zelda.email, "viewer").await;
    garage.delete_record(format!("/invites/{}", revoked_invite.record.id())).await;
    zelda.accept_invite(&garage.send_invite(&zelda.email, "viewer").await).await.expect_status(200);
    garage.update_record(garage.member_path(&zelda), json!({ "role": "editor" })).await;
    for (resource, name_field) in [("/tasks", "title"), ("/shopping-items", "name")] {
        let record =
            garage.create_record(garage.path(resource), json!({ name_field: "Pads" })).await;
        let path = format!("{resource}/{}", record.id());
        garage.update_record(path, json!({ "assigneeId": zelda.id })).await;
    }
    zelda.patch("/me", json!({ "displayName": "Zelda Q." })).await.expect_status(200);
    garage.delete_record(garage.member_path(&zelda)).await;
    garage.send_invite(&zelda.email, "viewer").await;
    app.request_magic_link(&zelda.email).await;
    let tables_before = app.find_tables_containing("zelda").await;

    zelda.delete("/me").await.expect_status(204);

    assert_eq!(tables_before, ["activity_events", "email_challenges", "invites", "users"]);
    assert_eq!(app.find_tables_containing("zelda").await, Vec::<String>::new());
}

#[tokio::test]
async fn summary_stays_readable_when_the_name_also_occurs_in_its_other_words() {
    let garage = TestGarage::start().await;
    let member = garage.add_member("a", "viewer").await;
    garage.update_record(garage.member_path(&member), json!({ "role": "editor" })).await;

    member.delete("/me").await.expect_status(204);

    assert_eq!(
        garage.get_json(garage.path("/feed?limit=2")).await.pluck_field("summary"),
        json!(["left the garage", "made a former member an Editor"])
    );
}

#[tokio::test]
async fn last_admin_of_a_shared_garage_is_refused_and_loses_nothing() {
    let garage = TestGarage::start().await;
    garage.add_member("Dana", "editor").await;
    garage.create_record("/garages", json!({ "name": "Home" })).await;

    garage.admin.delete("/me").await.expect_error(409, "last_admin");

    assert_eq!(garage.get_json("/garages").await.items().len(), 2);
}

#[tokio::test]
async fn concurrent_deletions_by_both_admins_leave_one_admin() {
    let garage = TestGarage::start().await;
    let other_admin = garage.add_member("Dana", "admin").await;
    garage.add_member("Marcus", "viewer").await;

    let statuses =
        garage.race_requests([garage.admin.delete("/me"), other_admin.delete("/me")]).await;

    assert_eq!(statuses, [204, 409]);
    assert_eq!(garage.app.count_rows("memberships WHERE role = 'admin'").await, 1);
}

#[tokio::test]
async fn concurrent_deletions_by_all_members_leave_no_garage() {
    let garage = TestGarage::start().await;
    let other_admin = garage.add_member("Dana", "admin").await;

    let statuses =
        garage.race_requests([garage.admin.delete("/me"), other_admin.delete("/me")]).await;

    assert_eq!(statuses, [204, 204]);
    assert_eq!(garage.app.count_rows("garages").await, 0);
}
