use futures_util::future::join_all;
use serde_json::json;

use crate::support::{PASSWORD, TestApp, TestGarage};

const EMAIL: &str = "dana@example.com";

async fn fail_logins(app: &TestApp, email: &str, count: usize) {
    for _ in 0..count {
        app.submit_password(email, "wrong password").await.expect_status(401);
    }
}

/// The empty body is refused without a query or a password hash, but the request still counts.
async fn send_forwarded_request(app: &TestApp, forwarded_for: &str) -> u16 {
    let request = app.anonymous.post("/auth/login", json!({}));
    request.with_header("X-Forwarded-For", forwarded_for).await.status
}

/// Each request claims another address, followed by `proxy_suffix`. Returns how many were allowed.
async fn exhaust_client_allowance(app: &TestApp, proxy_suffix: &str) -> Option<usize> {
    for index in 0..2000 {
        if send_forwarded_request(app, &format!("2001:db8:{index}::1{proxy_suffix}")).await == 429 {
            return Some(index);
        }
    }
    None
}

#[tokio::test]
async fn twenty_wrong_passwords_block_even_the_right_one() {
    let app = TestApp::start().await;
    app.sign_up("Dana").await;
    fail_logins(&app, EMAIL, 20).await;

    let response = app.submit_password(EMAIL, PASSWORD).await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn unknown_address_is_limited_like_an_account() {
    let app = TestApp::start().await;

    fail_logins(&app, EMAIL, 20).await;

    app.submit_password(EMAIL, PASSWORD).await.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn magic_link_signs_in_a_blocked_user_and_restores_the_allowance() {
    let app = TestApp::start().await;
    app.sign_up_verified("Dana").await;
    fail_logins(&app, EMAIL, 20).await;

    app.sign_in_by_magic_link(EMAIL).await;

    app.submit_password(EMAIL, PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn code_attempts_count_per_address_across_new_codes() {
    let app = TestApp::start().await;
    app.request_magic_link(EMAIL).await;
    for _ in 0..10 {
        app.submit_magic_code(EMAIL, "AAAAAAAA").await.expect_status(400);
    }

    let mail = app.request_magic_link(EMAIL).await;

    app.submit_magic_code(EMAIL, mail.code()).await.expect_error(429, "rate_limited");
    app.submit_magic_token(mail.token()).await.expect_status(200);
}

#[tokio::test]
async fn eleventh_mail_to_an_address_is_refused_and_the_last_link_still_works() {
    let app = TestApp::start().await;
    for _ in 0..9 {
        app.request_magic_link(EMAIL).await;
    }
    let last_mail = app.request_magic_link(EMAIL).await;

    let response = app.anonymous.post("/auth/magic", json!({ "email": EMAIL })).await;

    response.expect_error(429, "rate_limited");
    app.submit_magic_token(last_mail.token()).await.expect_status(200);
}

#[tokio::test]
async fn user_sends_at_most_100_invites_at_once() {
    let garage = TestGarage::start().await;
    for index in 0..100 {
        garage
            .submit_invite(&format!("crew{index}@example.com"), "viewer")
            .await
            .expect_status(201);
    }

    garage.submit_invite(EMAIL, "viewer").await.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn team_of_30_behind_one_address_is_not_limited() {
    let garage = &TestGarage::start().await;

    join_all((0..30).map(async |index| {
        let user = garage.app.sign_up_verified(&format!("Crew{index}")).await;
        fail_logins(&garage.app, &user.email, 1).await;
        garage.app.sign_in_by_magic_link(&user.email).await;
        let invite = garage.send_invite(&user.email, "editor").await;
        user.accept_invite(&invite).await.expect_status(200);
    }))
    .await;

    assert_eq!(garage.get_json(garage.path("")).await["memberCount"], 31);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start().await;

    assert!(exhaust_client_allowance(&app, "").await >= Some(1000));
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_are_limited_separately() {
    let app = TestApp::start_with(|config| config.trusted_proxy_count = 1).await;

    let allowed_count = exhaust_client_allowance(&app, ", 192.0.2.1").await;

    assert!(allowed_count >= Some(1000));
    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await, 422);
}
