use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};

use crate::support::{JsonExt, TestApp, TestUser};

async fn rotate_token(app: &TestApp, refresh_token: &str) -> String {
    let sign_in = app.submit_refresh_token(refresh_token).await.expect_status(200);
    sign_in.text("refreshToken").to_owned()
}

/// Signs the claims of `user`'s access token again, issued `age_seconds` earlier.
fn reissue_access_token(user: &TestUser, secret: &str, age_seconds: i64) -> String {
    let access_token = user.access_token.as_ref().unwrap();
    let mut claims: Value = jsonwebtoken::dangerous::insecure_decode(access_token).unwrap().claims;
    claims["exp"] = json!(claims["exp"].as_i64().unwrap() - age_seconds);
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
}

#[tokio::test]
async fn access_token_lasts_15_minutes() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    for (age_seconds, expected_status) in [(14 * 60, 200), (15 * 60 + 1, 401)] {
        let token = reissue_access_token(&user, &app.state.config.jwt_secret, age_seconds);
        user.with_access_token(&token).get("/me").await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn access_token_signed_with_another_secret_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    let token = reissue_access_token(&user, "the secret of some other Pitcart server", 0);

    user.with_access_token(&token).get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_returns_new_working_tokens() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    let refreshed =
        app.build_user(&app.submit_refresh_token(&user.refresh_token).await.expect_status(200));

    assert_ne!(refreshed.refresh_token, user.refresh_token);
    refreshed.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn either_child_of_a_repeated_refresh_works() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    for child_index in [0, 1] {
        let parent = app.log_in(&user).await.refresh_token;
        let children = [rotate_token(&app, &parent).await, rotate_token(&app, &parent).await];

        app.submit_refresh_token(&children[child_index]).await.expect_status(200);
    }
}

#[tokio::test]
async fn concurrent_refreshes_with_one_token_both_succeed() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    let token = rotate_token(&app, &user.refresh_token).await;

    let (first, second) =
        tokio::join!(app.submit_refresh_token(&token), app.submit_refresh_token(&token));

    assert_eq!((first.status, second.status), (200, 200));
}

#[tokio::test]
async fn reusing_the_parent_of_a_presented_token_revokes_the_session() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    let child = rotate_token(&app, &user.refresh_token).await;
    let grandchild = rotate_token(&app, &child).await;

    app.submit_refresh_token(&user.refresh_token).await.expect_error(401, "invalid_token");

    app.submit_refresh_token(&grandchild).await.expect_error(401, "invalid_token");
    user.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn using_the_sibling_of_a_presented_token_revokes_the_session() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    let first_child = rotate_token(&app, &user.refresh_token).await;
    let second_child = rotate_token(&app, &user.refresh_token).await;
    rotate_token(&app, &second_child).await;

    app.submit_refresh_token(&first_child).await.expect_error(401, "invalid_token");

    user.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn logout_ends_only_its_own_session() {
    let app = TestApp::start().await;
    let phone = app.sign_up("Dana").await;
    let tablet = app.log_in(&phone).await;

    let body = json!({ "refreshToken": phone.refresh_token });
    app.anonymous.post("/auth/logout", body).await.expect_status(204);

    phone.get("/me").await.expect_error(401, "unauthorized");
    app.submit_refresh_token(&phone.refresh_token).await.expect_error(401, "invalid_token");
    tablet.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn each_refresh_extends_the_session() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;
    app.backdate_column("sessions", "expires_at", "179 days").await;

    let token = rotate_token(&app, &user.refresh_token).await;
    app.backdate_column("sessions", "expires_at", "179 days").await;

    app.submit_refresh_token(&token).await.expect_status(200);
}

#[tokio::test]
async fn session_expires_after_180_days_without_a_refresh() {
    let app = TestApp::start().await;
    let user = app.sign_up("Dana").await;

    app.backdate_column("sessions", "expires_at", "180 days 1 second").await;

    app.submit_refresh_token(&user.refresh_token).await.expect_error(401, "invalid_token");
}
