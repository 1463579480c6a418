use reqwest::Method;
use serde_json::json;

use crate::support::{JsonExt, PASSWORD, TestApp};

const EMAIL: &str = "dana@example.com";

#[tokio::test]
async fn link_creates_a_verified_account_without_a_password() {
    let app = TestApp::start().await;
    let mail = app.request_magic_link(EMAIL).await;

    let sign_in = app.submit_magic_token(mail.token()).await.expect_status(200);

    assert_eq!(sign_in["wasPasswordCleared"], false);
    sign_in["user"]
        .assert_fields(json!({ "email": EMAIL, "emailVerified": true, "hasPassword": false }));
}

#[tokio::test]
async fn code_signs_in_as_typed_on_another_device() {
    let app = TestApp::start().await;
    let mail = app.request_magic_link(EMAIL).await;
    let typed_code = format!("{} {}", &mail.code()[..4], &mail.code()[4..]).to_lowercase();

    app.submit_magic_code("Dana@Example.com", &typed_code).await.expect_status(200);
}

#[tokio::test]
async fn html_part_has_the_same_link_and_code_as_the_text_part() {
    let app = TestApp::start().await;

    let mail = app.request_magic_link(EMAIL).await;

    assert!(mail.html.contains(&format!("href=\"{}\"", mail.link())), "{}", mail.html);
    assert!(mail.html.contains(&format!(">{}<", mail.code())), "{}", mail.html);
}

#[tokio::test]
async fn link_and_code_work_once_between_them_even_concurrently() {
    let app = TestApp::start().await;
    let mail = app.request_magic_link(EMAIL).await;

    let (by_link, by_code) = tokio::join!(
        app.submit_magic_token(mail.token()),
        app.submit_magic_code(EMAIL, mail.code())
    );

    assert!(matches!((by_link.status, by_code.status), (200, 400) | (400, 200)));
}

#[tokio::test]
async fn link_and_code_expire_after_10_minutes() {
    let app = TestApp::start().await;
    let mail = app.request_magic_link(EMAIL).await;

    app.backdate_column("email_challenges", "expires_at", "10 minutes 1 second").await;

    app.submit_magic_token(mail.token()).await.expect_error(400, "invalid_token");
    app.submit_magic_code(EMAIL, mail.code()).await.expect_error(400, "invalid_token");
}

#[tokio::test]
async fn new_link_voids_the_old_link_and_code() {
    let app = TestApp::start().await;
    let old_mail = app.request_magic_link(EMAIL).await;

    let new_mail = app.request_magic_link(EMAIL).await;

    app.submit_magic_token(old_mail.token()).await.expect_error(400, "invalid_token");
    app.submit_magic_code(EMAIL, old_mail.code()).await.expect_error(400, "invalid_token");
    app.submit_magic_token(new_mail.token()).await.expect_status(200);
}

#[tokio::test]
async fn code_works_only_for_its_own_address() {
    let app = TestApp::start().await;
    app.request_magic_link(EMAIL).await;
    let other_mail = app.request_magic_link("sam@example.com").await;

    app.submit_magic_code(EMAIL, other_mail.code()).await.expect_error(400, "invalid_token");
}

#[tokio::test]
async fn verification_code_does_not_sign_in() {
    let app = TestApp::start().await;
    app.sign_up("Dana").await;
    let mail = app.mail.read_mail(EMAIL, "Confirm").await;

    app.submit_magic_code(EMAIL, mail.code()).await.expect_error(400, "invalid_token");
}

#[tokio::test]
async fn first_proof_of_the_address_clears_the_password_and_other_sessions() {
    let app = TestApp::start().await;
    let earlier_session = app.sign_up("Dana").await;
    let mail = app.request_magic_link(EMAIL).await;

    let sign_in = app.submit_magic_token(mail.token()).await.expect_status(200);

    assert_eq!(sign_in["wasPasswordCleared"], true);
    sign_in["user"].assert_fields(json!({ "id": earlier_session.id, "emailVerified": true }));
    earlier_session.get("/me").await.expect_error(401, "unauthorized");
    app.submit_password(EMAIL, PASSWORD).await.expect_error(401, "invalid_credentials");
}

#[tokio::test]
async fn verified_account_keeps_its_password_and_sessions() {
    let app = TestApp::start().await;
    let earlier_session = app.sign_up_verified("Dana").await;
    let mail = app.request_magic_link(EMAIL).await;

    let sign_in = app.submit_magic_token(mail.token()).await.expect_status(200);

    assert_eq!(sign_in["wasPasswordCleared"], false);
    earlier_session.get("/me").await.expect_status(200);
    app.submit_password(EMAIL, PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn mail_outage_is_reported() {
    let app = TestApp::start().await;
    app.mail.start_outage();

    let response = app.anonymous.post("/auth/magic", json!({ "email": EMAIL })).await;

    response.expect_error(503, "mail_unavailable");
}

#[tokio::test]
async fn link_opens_the_handover_page_without_consuming_the_token() {
    let app = TestApp::start().await;
    let mail = app.request_magic_link(EMAIL).await;
    let path = mail.link().strip_prefix(&app.anonymous.base_url).unwrap();

    let response = app.anonymous.build_request(Method::GET, path).send().await.unwrap();

    assert!(response.text().await.unwrap().contains(r#"href="pitcart://magic""#));
    app.submit_magic_token(mail.token()).await.expect_status(200);
}
