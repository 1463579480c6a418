use serde_json::json;

use crate::support::{JsonExt, PASSWORD, TestApp};

#[tokio::test]
async fn sign_up_returns_a_working_session() {
    let app = TestApp::start().await;

    let user = app.sign_up("Dana").await;

    user.get("/me").await.expect_status(200).assert_fields(json!({
        "email": "dana@example.com", "displayName": "Dana", "emailVerified": false, "hasPassword": true,
    }));
}

#[tokio::test]
async fn sign_up_normalizes_the_address_and_derives_a_display_name() {
    let app = TestApp::start().await;

    let body = json!({ "email": " Crew@Example.com ", "password": PASSWORD });
    let sign_in = app.anonymous.post("/auth/signup", body).await.expect_status(201);

    sign_in["user"].assert_fields(json!({ "email": "crew@example.com", "displayName": "crew" }));
}

#[tokio::test]
async fn address_in_another_case_is_taken() {
    let app = TestApp::start().await;
    app.sign_up("Dana").await;

    let body = json!({ "email": "DANA@example.com", "password": PASSWORD });

    app.anonymous.post("/auth/signup", body).await.expect_error(409, "email_taken");
}

#[tokio::test]
async fn malformed_addresses_are_refused() {
    let app = TestApp::start().await;

    for email in [
        "",
        "dana",
        "dana@example.com, sam@example.com",
        "dana@example.com\r\nBcc: sam@example.com",
        "Dana <dana@example.com>",
        "\"dana\"@example.com",
        "da\0na@example.com",
    ] {
        let body = json!({ "email": email, "password": PASSWORD });
        app.anonymous.post("/auth/signup", body).await.expect_invalid_fields(&["email"]);
    }
}

#[tokio::test]
async fn password_has_10_to_128_characters_in_any_script() {
    let app = TestApp::start().await;

    for (length, expected_status) in [(9, 422), (10, 201), (128, 201), (129, 422)] {
        let body =
            json!({ "email": format!("{length}@example.com"), "password": "ж".repeat(length) });
        app.anonymous.post("/auth/signup", body).await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn sign_up_works_while_the_mail_server_is_down() {
    let app = TestApp::start().await;
    app.mail.start_outage();

    let user = app.sign_up("Dana").await;

    user.post("/garages", json!({ "name": "Pit Crew" })).await.expect_status(201);
}

#[tokio::test]
async fn login_ignores_the_case_of_the_address() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    let sign_in = app.submit_password(" Dana@EXAMPLE.com", PASSWORD).await.expect_status(200);

    assert_eq!(sign_in["user"].id(), user.id);
}

#[tokio::test]
async fn failed_login_does_not_reveal_whether_the_account_exists() {
    let app = TestApp::start().await;
    app.sign_up("Dana").await;
    app.sign_in_by_magic_link("passwordless@example.com").await;

    for email in ["dana@example.com", "passwordless@example.com", "unknown@example.com"] {
        app.submit_password(email, "wrong password").await.expect_error(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn password_is_stored_as_an_argon2id_hash() {
    let app = TestApp::start().await;

    app.sign_up("Dana").await;

    assert_eq!(app.find_tables_containing("$argon2id$v=19$m=19456,t=2,p=1$").await, ["users"]);
    assert!(app.find_tables_containing(PASSWORD).await.is_empty());
}
