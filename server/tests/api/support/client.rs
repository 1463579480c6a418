use futures_util::future::BoxFuture;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    pub base_url: String,
    pub access_token: Option<String>,
}

/// A request that is sent when it is awaited.
pub struct TestRequest(pub RequestBuilder);

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// Null when the body is not JSON.
    pub body: Value,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        let http = reqwest::Client::builder().no_proxy().build().unwrap();
        Self { http, base_url, access_token: None }
    }

    pub fn with_access_token(&self, access_token: &str) -> Self {
        Self { access_token: Some(access_token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: impl AsRef<str>) -> RequestBuilder {
        let request = self.http.request(method, format!("{}{}", self.base_url, path.as_ref()));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    pub fn get(&self, path: impl AsRef<str>) -> TestRequest {
        TestRequest(self.build_request(Method::GET, path))
    }

    pub fn post(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        TestRequest(self.build_request(Method::POST, path).json(&body))
    }

    pub fn put(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        TestRequest(self.build_request(Method::PUT, path).json(&body))
    }

    pub fn patch(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        TestRequest(self.build_request(Method::PATCH, path).json(&body))
    }

    pub fn delete(&self, path: impl AsRef<str>) -> TestRequest {
        TestRequest(self.build_request(Method::DELETE, path))
    }
}

impl TestRequest {
    pub fn with_header(self, name: &str, value: &str) -> Self {
        Self(self.0.header(name, value))
    }

    pub fn with_idempotency_key(self, key: &str) -> Self {
        self.with_header("Idempotency-Key", key)
    }

    /// Marks the change as made offline at `time` (`HH:MM`, UTC) on 2025-09-08.
    pub fn with_edit_time(self, time: &str) -> Self {
        self.with_header("X-Edited-At", &format!("2025-09-08T{time}:00.000Z"))
    }
}

impl IntoFuture for TestRequest {
    type Output = TestResponse;
    type IntoFuture = BoxFuture<'static, TestResponse>;

    fn into_future(self) -> Self::IntoFuture {
        Box::pin(async move {
            let response = self.0.send().await.unwrap();
            let (status, headers) = (response.status().as_u16(), response.headers().clone());
            TestResponse { status, headers, body: response.json().await.unwrap_or_default() }
        })
    }
}

impl TestResponse {
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.body);
        self.body
    }

    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.body);
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.expect_status(expected_status)["error"]["code"], expected_code);
    }

    /// Expects a 422 that names exactly `expected_fields`, in alphabetical order.
    #[track_caller]
    pub fn expect_invalid_fields(self, expected_fields: &[&str]) {
        let body = self.expect_status(422);
        assert_eq!(body["error"]["code"], "validation_failed");
        assert_eq!(body["error"]["fields"].keys(), expected_fields, "body: {body}");
    }
}

pub trait JsonExt {
    fn id(&self) -> &str;
    fn text(&self, field: &str) -> &str;
    fn items(&self) -> &[Value];
    fn keys(&self) -> Vec<&str>;
    /// The value of `field` in each item of an array.
    fn pluck_field(&self, field: &str) -> Value;
    /// Asserts each field of the object `expected`, and ignores the others.
    fn assert_fields(&self, expected: Value);
}

impl JsonExt for Value {
    #[track_caller]
    fn id(&self) -> &str {
        self.text("id")
    }

    #[track_caller]
    fn text(&self, field: &str) -> &str {
        self[field].as_str().unwrap_or_else(|| panic!("{field} is not a string in {self}"))
    }

    #[track_caller]
    fn items(&self) -> &[Value] {
        self.as_array().expect("the value is not an array")
    }

    #[track_caller]
    fn keys(&self) -> Vec<&str> {
        self.as_object().expect("the value is not an object").keys().map(String::as_str).collect()
    }

    #[track_caller]
    fn pluck_field(&self, field: &str) -> Value {
        self.items().iter().map(|item| item[field].clone()).collect()
    }

    #[track_caller]
    fn assert_fields(&self, expected: Value) {
        for field in expected.keys() {
            assert_eq!(self.get(field), Some(&expected[field]), "field {field} of {self}");
        }
    }
}
