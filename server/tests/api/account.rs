use serde_json::json;

use crate::support::{JsonExt, PASSWORD, TestApp, TestGarage};

const NEW_PASSWORD: &str = "a brand new password";

#[tokio::test]
async fn sign_up_code_confirms_the_address_also_when_repeated() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    let mail = app.mail.read_mail(&user.email, "Confirm").await;

    user.submit_verification_code(mail.code()).await.expect_status(200);
    user.submit_verification_code(mail.code()).await.expect_status(200);

    assert_eq!(user.get("/me").await.body["emailVerified"], true);
}

#[tokio::test]
async fn wrong_code_leaves_the_address_unconfirmed() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    user.submit_verification_code("AAAAAAAA").await.expect_error(400, "invalid_token");

    assert_eq!(user.get("/me").await.body["emailVerified"], false);
}

#[tokio::test]
async fn new_verification_code_voids_the_old() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    let old_mail = app.mail.read_mail(&user.email, "Confirm").await;

    user.post("/me/email-verification", json!({})).await.expect_status(202);

    let new_mail = app.mail.read_mail(&user.email, "Confirm").await;
    user.submit_verification_code(old_mail.code()).await.expect_error(400, "invalid_token");
    user.submit_verification_code(new_mail.code()).await.expect_status(200);
}

#[tokio::test]
async fn password_change_ends_the_other_sessions() {
    let app = TestApp::start().await;
    let phone = app.sign_up("Dana").await;
    let tablet = app.log_in(&phone).await;

    let body = json!({ "password": NEW_PASSWORD, "currentPassword": PASSWORD });
    phone.put("/me/password", body).await.expect_status(200);

    phone.get("/me").await.expect_status(200);
    tablet.get("/me").await.expect_error(401, "unauthorized");
    app.submit_password(&phone.email, PASSWORD).await.expect_status(401);
    app.submit_password(&phone.email, NEW_PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn password_change_requires_the_current_password() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    let missing = json!({ "password": NEW_PASSWORD });
    let incorrect = json!({ "password": NEW_PASSWORD, "currentPassword": "wrong password" });

    user.put("/me/password", missing).await.expect_invalid_fields(&["currentPassword"]);
    user.put("/me/password", incorrect).await.expect_error(403, "invalid_credentials");
}

#[tokio::test]
async fn magic_link_replaces_a_forgotten_password_for_15_minutes() {
    let app = TestApp::start().await;
    let user = app.sign_up_verified("Dana").await;

    for (session_age, expected_status) in [("14 minutes", 200), ("16 minutes", 422)] {
        let session = app.sign_in_by_magic_link(&user.email).await;
        app.backdate_column("sessions", "created_at", session_age).await;

        let response = session.put("/me/password", json!({ "password": NEW_PASSWORD })).await;

        response.expect_status(expected_status);
    }
}

#[tokio::test]
async fn account_without_a_password_sets_one_at_any_time() {
    let app = TestApp::start().await;
    let user = app.sign_in_by_magic_link("dana@example.com").await;
    app.backdate_column("sessions", "created_at", "30 days").await;

    let response = user.put("/me/password", json!({ "password": NEW_PASSWORD })).await;

    assert_eq!(response.expect_status(200)["hasPassword"], true);
}

#[tokio::test]
async fn new_display_name_reaches_teammates_in_their_next_pull() {
    let garage = TestGarage::start().await;
    let dana = garage.add_member("Dana", "viewer").await;
    let before = garage.get_json(garage.path("/changes")).await;

    dana.patch("/me", json!({ "displayName": " Dana W. " })).await.expect_status(200);

    let changes_path = garage.path(&format!("/changes?since={}", before.text("cursor")));
    let changes = garage.get_json(changes_path).await;
    assert_eq!(changes["records"]["members"].pluck_field("displayName"), json!(["Dana W."]));
}
