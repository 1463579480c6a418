use serde_json::json;

use crate::support::{JsonExt, TestGarage};

#[tokio::test]
async fn viewer_lists_the_members_with_their_roles() {
    let garage = TestGarage::start().await;
    let viewer = garage.add_member("Dana", "viewer").await;

    let members = viewer.get(garage.path("/members")).await.expect_status(200);

    assert_eq!(members.pluck_field("displayName"), json!(["Sam", "Dana"]));
    assert_eq!(members.pluck_field("role"), json!(["admin", "viewer"]));
}

#[tokio::test]
async fn role_change_applies_to_an_existing_access_token() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "editor").await;

    garage.update_record(garage.member_path(&dana), json!({ "role": "viewer" })).await;

    dana.post(garage.path("/parts"), json!({ "name": "Pads" }))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn role_change_appears_in_the_feed() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "viewer").await;

    garage.update_record(garage.member_path(&dana), json!({ "role": "editor" })).await;

    garage.get_latest_event().await.assert_fields(json!({
        "summary": "made Dana an Editor",
        "changes": [{ "field": "role", "oldValue": "viewer", "newValue": "editor" }],
    }));
}

#[tokio::test]
async fn removed_member_loses_access() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "admin").await;

    garage.delete_record(garage.member_path(&dana)).await;

    dana.get(garage.path("/changes")).await.expect_error(404, "not_found");
    assert_eq!(garage.get_latest_event().await["summary"], "removed Dana from the garage");
}

#[tokio::test]
async fn viewer_can_leave() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "viewer").await;

    dana.delete(garage.member_path(&dana)).await.expect_status(204);

    assert_eq!(dana.get("/garages").await.body, json!([]));
    assert_eq!(garage.get_latest_event().await["summary"], "left the garage");
}

#[tokio::test]
async fn last_admin_can_neither_demote_themselves_nor_leave() {
    let garage = TestGarage::start().await;
    garage.add_member("Dana", "editor").await;
    let path = garage.member_path(&garage.admin);

    garage.admin.patch(&path, json!({ "role": "editor" })).await.expect_error(409, "last_admin");
    garage.admin.delete(&path).await.expect_error(409, "last_admin");
}

#[tokio::test]
async fn last_admin_can_set_the_role_that_they_have() {
    let garage = TestGarage::start().await;

    let member =
        garage.update_record(garage.member_path(&garage.admin), json!({ "role": "admin" })).await;

    assert_eq!(member["role"], "admin");
}

#[tokio::test]
async fn admin_demotes_themselves_when_another_remains() {
    let garage = TestGarage::start().await;
    garage.add_member("Dana", "admin").await;

    garage.update_record(garage.member_path(&garage.admin), json!({ "role": "viewer" })).await;

    assert_eq!(garage.get_json(garage.path("")).await["role"], "viewer");
    assert_eq!(garage.get_latest_event().await["summary"], "became a Viewer");
}

#[tokio::test]
async fn concurrent_demotion_and_departure_leave_one_admin() {
    let garage = TestGarage::start().await;
    let (sam, dana) = (&garage.admin, &garage.add_member("Dana", "admin").await);
    let demotion = sam.patch(garage.member_path(sam), json!({ "role": "editor" }));
    let departure = dana.delete(garage.member_path(dana));

    let statuses = garage.race_requests([demotion, departure]).await;

    assert_eq!(statuses[1], 409);
    assert_eq!(garage.app.count_rows("memberships WHERE role = 'admin'").await, 1);
}

#[tokio::test]
async fn admins_who_demote_each_other_concurrently_leave_one_admin() {
    let garage = TestGarage::start().await;
    let (sam, dana) = (&garage.admin, &garage.add_member("Dana", "admin").await);
    let demotions = [(sam, dana), (dana, sam)].map(|(actor, member)| {
        actor.patch(garage.member_path(member), json!({ "role": "viewer" }))
    });

    let statuses = garage.race_requests(demotions).await;

    assert_eq!(statuses, [200, 403]);
    assert_eq!(garage.app.count_rows("memberships WHERE role = 'admin'").await, 1);
}
