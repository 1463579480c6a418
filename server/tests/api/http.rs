use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestGarage, TestRequest};

fn post_raw_part(garage: &TestGarage, body: impl Into<reqwest::Body>) -> TestRequest {
    TestRequest(garage.admin.build_request(Method::POST, garage.path("/parts")).body(body))
}

#[tokio::test]
async fn routing_failures_use_the_error_format() {
    let garage = TestGarage::start().await;

    garage.admin.get("/engines").await.expect_error(404, "route_not_found");
    garage.admin.delete("/health").await.expect_error(405, "method_not_allowed");
    garage.admin.get("/vehicles/not-a-uuid").await.expect_error(404, "not_found");
    garage.app.anonymous.get("/garages").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn body_that_is_not_json_is_a_bad_request() {
    let garage = TestGarage::start().await;

    for body in [&b"{\"name\":"[..], b"<html>", b"{\"name\":\"\xff\"}"] {
        post_raw_part(&garage, body).await.expect_error(400, "bad_request");
    }
}

#[tokio::test]
async fn body_over_one_megabyte_is_refused() {
    let garage = TestGarage::start().await;

    post_raw_part(&garage, " ".repeat(1024 * 1024 + 1))
        .await
        .expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn deeply_nested_json_is_refused() {
    let garage = TestGarage::start().await;
    let body = format!(r#"{{"name":{}{}}}"#, "[".repeat(100_000), "]".repeat(100_000));
    let patch = garage.admin.build_request(Method::PATCH, garage.path("")).body(body.clone());

    post_raw_part(&garage, body).await.expect_invalid_fields(&["name"]);
    TestRequest(patch).await.expect_error(422, "validation_failed");
}

#[tokio::test]
async fn decimals_that_are_not_plain_digits_are_refused() {
    let garage = TestGarage::start().await;
    let long_number = format!("\"{}\"", "0".repeat(500_000));

    for value in [
        "1e300",
        "1e99999",
        "1e-300",
        r#""1e3""#,
        r#""1_0""#,
        r#""15,65""#,
        r#""NaN""#,
        r#""""#,
        r#""-""#,
        "true",
        &long_number,
    ] {
        let body = format!(r#"{{"name":"Pads","unitCost":{value}}}"#);
        post_raw_part(&garage, body).await.expect_invalid_fields(&["unitCost"]);
    }
}

#[tokio::test]
async fn json_numbers_are_stored_as_the_decimals_written() {
    let garage = TestGarage::start().await;

    let part = post_raw_part(&garage, r#"{"name":"Pads","unitCost":15.65,"minQty":4.0}"#).await;

    assert_eq!(part.body["unitCost"], "15.65");
    assert_eq!(part.body["minQty"], "4");
}

#[tokio::test]
async fn validation_error_has_a_message_for_each_broken_rule() {
    let garage = TestGarage::start().await;

    let response =
        garage.admin.post(garage.path("/parts"), json!({ "name": " ", "minQty": -1 })).await;

    assert_eq!(
        response.expect_status(422)["error"],
        json!({
            "code": "validation_failed",
            "message": "one or more fields are invalid",
            "fields": { "minQty": "must not be negative", "name": "must not be blank" },
        })
    );
}

#[tokio::test]
async fn missing_field_is_named() {
    let garage = TestGarage::start().await;

    let response = garage.admin.post(garage.path("/parts"), json!({})).await;

    assert_eq!(response.expect_status(422)["error"]["fields"], json!({ "name": "is required" }));
}

#[tokio::test]
async fn large_response_is_compressed_on_request() {
    let garage = TestGarage::start().await;
    garage.add_all_records().await;

    let response =
        garage.admin.get(garage.path("/changes")).with_header("Accept-Encoding", "gzip").await;

    assert_eq!(response.headers["Content-Encoding"], "gzip");
}

#[tokio::test]
async fn preflight_allows_the_headers_of_a_write() {
    let app = TestApp::start().await;
    let request_headers = "authorization,content-type,idempotency-key,x-edited-at";

    let response = TestRequest(app.anonymous.build_request(Method::OPTIONS, "/garages"))
        .with_header("Origin", "http://localhost:8081")
        .with_header("Access-Control-Request-Method", "POST")
        .with_header("Access-Control-Request-Headers", request_headers)
        .await;

    assert_eq!(response.status, 200);
    assert_eq!(response.headers["Access-Control-Allow-Origin"], "*");
    assert_eq!(response.headers["Access-Control-Allow-Headers"], request_headers);
}
