use serde_json::json;

use crate::support::{JsonExt, TestGarage};

const EMAIL: &str = "crew@example.com";

#[tokio::test]
async fn invite_reaches_an_account_whose_address_differs_in_case() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite("Crew@Example.com", "viewer").await;
    let crew = garage.app.sign_up_verified("Crew").await;

    let invites = crew.get("/me/invites").await.expect_status(200);
    let joined_garage = crew.accept_invite(&invite).await.expect_status(200);

    invites[0].assert_fields(json!({ "garageName": "Pit Crew", "invitedByName": "Sam" }));
    joined_garage.assert_fields(json!({ "id": garage.id, "role": "viewer", "memberCount": 2 }));
    assert_eq!(garage.app.count_rows("users WHERE email ILIKE 'crew@%'").await, 1);
}

#[tokio::test]
async fn unconfirmed_address_sees_only_that_an_invite_is_waiting() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "viewer").await;
    let crew = garage.app.sign_up("Crew").await;

    let invites = crew.get("/me/invites").await.expect_status(200);

    invites[0]
        .assert_fields(json!({ "garageId": null, "garageName": null, "invitedByName": null }));
    crew.accept_invite(&invite).await.expect_error(403, "email_not_verified");
    crew.decline_invite(&invite).await.expect_error(403, "email_not_verified");
}

#[tokio::test]
async fn link_confirms_the_address_and_accepts() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "editor").await;
    let crew = garage.app.sign_up("Crew").await;

    crew.redeem_invite(&invite).await.expect_status(200);

    assert_eq!(crew.get("/me").await.body["emailVerified"], true);
    assert_eq!(garage.get_latest_event().await["summary"], "joined the garage as an Editor");
    assert_eq!(garage.get_json(garage.path("/invites")).await, json!([]));
}

#[tokio::test]
async fn invite_does_not_work_for_another_address() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "editor").await;
    let dana = garage.app.sign_up_verified("Dana").await;

    dana.redeem_invite(&invite).await.expect_error(403, "invite_email_mismatch");
    dana.accept_invite(&invite).await.expect_error(404, "not_found");
    dana.decline_invite(&invite).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn accepting_twice_at_once_joins_once() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "editor").await;
    let crew = garage.app.sign_up_verified("Crew").await;

    let statuses =
        garage.race_requests([crew.accept_invite(&invite), crew.redeem_invite(&invite)]).await;

    assert_eq!(statuses, [200, 200]);
    assert_eq!(garage.app.count_rows("activity_events WHERE entity = 'member'").await, 1);
}

#[tokio::test]
async fn removed_member_cannot_rejoin_with_the_old_invite() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "admin").await;
    let crew = garage.app.sign_up("Crew").await;
    crew.redeem_invite(&invite).await.expect_status(200);

    garage.delete_record(garage.member_path(&crew)).await;

    crew.redeem_invite(&invite).await.expect_error(404, "not_found");
    crew.accept_invite(&invite).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn declined_invite_leaves_both_lists() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "editor").await;
    let crew = garage.app.sign_up_verified("Crew").await;

    crew.decline_invite(&invite).await.expect_status(204);

    assert_eq!(crew.get("/me/invites").await.body, json!([]));
    assert_eq!(garage.get_json(garage.path("/invites")).await, json!([]));
    crew.accept_invite(&invite).await.expect_error(404, "not_found");
}
