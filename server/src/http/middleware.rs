use std::any::Any;
use std::time::Duration;

use axum::Router;
use axum::body::HttpBody;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::{Next, from_fn, map_request};
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::cors::{AllowHeaders, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use super::unread_body::drain_body_on_drop;
use crate::error::{ApiError, ApiResult};

const MAX_JSON_BODY_BYTES: usize = 1024 * 1024;
/// A smaller response fits in one packet anyway.
const MIN_COMPRESSED_BYTES: u16 = 1400;
const GZIP_LEVEL: i32 = 4;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// A photo or an import on a weak signal takes minutes. `BODY_IDLE_TIMEOUT` ends one that stalls.
const LARGE_REQUEST_TIMEOUT: Duration = Duration::from_secs(600);
const MAX_SMALL_BODY_BYTES: u64 = 16 * 1024;
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(20);
const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(7200);

/// Wraps `router` in the middleware of every route. The last layer is the outermost.
pub fn apply_middleware(router: Router) -> Router {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Precise(GZIP_LEVEL))
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES.into())));
    // Any origin is safe because credentials are bearer tokens, never cookies.
    let cors = CorsLayer::permissive()
        .allow_headers(AllowHeaders::mirror_request())
        .max_age(PREFLIGHT_MAX_AGE);
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO));

    router
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(map_request(async |request| drain_body_on_drop(request, LARGE_REQUEST_TIMEOUT)))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(from_fn(enforce_timeout))
        .layer(CatchPanicLayer::custom(respond_to_panic))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(compression)
        .layer(cors)
        .layer(trace)
}

// tower-http's own timeout responds with an empty body rather than the API's error format.
async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    let body_bytes = request.body().size_hint().upper();
    let is_small = body_bytes.is_some_and(|byte_count| byte_count <= MAX_SMALL_BODY_BYTES);
    let timeout = if is_small { REQUEST_TIMEOUT } else { LARGE_REQUEST_TIMEOUT };
    tokio::time::timeout(timeout, next.run(request)).await.map_err(|_| ApiError::Timeout)
}

// The query string is left out of the log, since a mailed link may carry a token in it.
fn create_request_span(request: &Request) -> Span {
    tracing::info_span!("request", method = %request.method(), path = request.uri().path())
}

fn respond_to_panic(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::Internal(anyhow::anyhow!("handler panicked")).into_response()
}
