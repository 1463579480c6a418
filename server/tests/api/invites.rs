use serde_json::json;

use crate::support::{JsonExt, TestGarage, create_id};

const EMAIL: &str = "crew@example.com";

#[tokio::test]
async fn mail_names_the_inviter_the_garage_and_the_role() {
    let garage = TestGarage::start().await;

    let mail = garage.send_invite(EMAIL, "editor").await.mail;

    assert_eq!(mail.subject, "Sam invited you to Pit Crew on Pitcart");
    assert!(mail.text.contains("Sam invited you to join Pit Crew as an Editor."), "{}", mail.text);
    assert!(mail.link().starts_with(&format!("{}/open/invite#", garage.admin.base_url)));
}

#[tokio::test]
async fn users_text_stays_text_in_headers_and_html() {
    let garage = TestGarage::start().await;
    garage.update_record(garage.path(""), json!({ "name": "<b>Łódź</b>" })).await;
    garage.update_record("/me", json!({ "displayName": "Sam\nBcc: x@example.com" })).await;

    let mail = garage.send_invite(EMAIL, "viewer").await.mail;

    assert_eq!(mail.subject, "Sam Bcc: x@example.com invited you to <b>Łódź</b> on Pitcart");
    assert!(mail.html.contains("Join &#60;b&#62;Łódź&#60;/b&#62;"), "{}", mail.html);
    assert!(!mail.html.contains("<b>"), "{}", mail.html);
}

#[tokio::test]
async fn second_invite_replaces_the_first() {
    let garage = TestGarage::start().await;
    let crew = garage.app.sign_up("Crew").await;
    let first_invite = garage.send_invite(EMAIL, "admin").await;

    let second_invite = garage.send_invite("CREW@example.com", "viewer").await;

    assert_eq!(garage.get_json(garage.path("/invites")).await, json!([second_invite.record]));
    crew.redeem_invite(&first_invite).await.expect_error(400, "invalid_token");
    assert_eq!(crew.redeem_invite(&second_invite).await.expect_status(200)["role"], "viewer");
}

#[tokio::test]
async fn concurrent_invites_leave_one_pending() {
    let garage = TestGarage::start().await;
    let requests = ["viewer", "editor"].map(|role| garage.submit_invite(EMAIL, role));

    let statuses = garage.race_requests(requests).await;

    assert_eq!(statuses, [201, 201]);
    assert_eq!(garage.get_json(garage.path("/invites")).await.items().len(), 1);
}

#[tokio::test]
async fn mail_outage_stores_nothing_and_keeps_the_earlier_invite() {
    let garage = TestGarage::start().await;
    let invite = garage.send_invite(EMAIL, "viewer").await;
    garage.app.mail.start_outage();

    garage.submit_invite(EMAIL, "admin").await.expect_error(503, "mail_unavailable");

    assert_eq!(garage.get_json(garage.path("/invites")).await, json!([invite.record]));
    assert_eq!(garage.get_latest_event().await["summary"], "invited crew@example.com as a Viewer");
}

#[tokio::test]
async fn repeated_idempotency_key_sends_one_mail() {
    let garage = TestGarage::start().await;
    let key = create_id();

    for _ in 0..2 {
        garage.submit_invite(EMAIL, "viewer").with_idempotency_key(&key).await.expect_status(201);
    }

    assert_eq!(garage.app.mail.count_unread_mail(EMAIL), 1);
}

#[tokio::test]
async fn member_cannot_be_invited() {
    let garage = TestGarage::start().await;
    garage.add_member("Crew", "viewer").await;

    garage.submit_invite(EMAIL, "admin").await.expect_error(409, "already_member");
}

#[tokio::test]
async fn revoked_invite_cannot_be_accepted() {
    let garage = TestGarage::start().await;
    let crew = garage.app.sign_up_verified("Crew").await;
    let invite = garage.send_invite(EMAIL, "viewer").await;

    garage.delete_record(format!("/invites/{}", invite.record.id())).await;

    assert_eq!(crew.get("/me/invites").await.body, json!([]));
    crew.accept_invite(&invite).await.expect_error(404, "not_found");
    crew.redeem_invite(&invite).await.expect_error(400, "invalid_token");
}

#[tokio::test]
async fn invite_works_until_it_is_7_days_old() {
    let garage = TestGarage::start().await;
    let crew = garage.app.sign_up("Crew").await;
    let invite = garage.send_invite(EMAIL, "viewer").await;

    garage.app.backdate_column("invites", "expires_at", "167 hours").await;

    crew.redeem_invite(&invite).await.expect_status(200);
}

#[tokio::test]
async fn expired_invite_is_refused_before_the_job_has_run() {
    let garage = TestGarage::start().await;
    let crew = garage.app.sign_up_verified("Crew").await;
    let invite = garage.send_invite(EMAIL, "viewer").await;

    garage.app.backdate_column("invites", "expires_at", "168 hours 1 second").await;

    crew.accept_invite(&invite).await.expect_error(410, "invite_expired");
    crew.redeem_invite(&invite).await.expect_error(410, "invite_expired");
    assert_eq!(crew.get("/me/invites").await.body, json!([]));
    assert_eq!(garage.get_json(garage.path("/invites")).await[0]["status"], "expired");
}
