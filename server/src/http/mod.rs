//! The router, its middleware, and extractors whose rejections use the API's error format.

mod extract;
mod health;
mod middleware;
mod openapi;
mod router;
mod unread_body;

pub use extract::{Created, Json, JsonResult, Path, Query};
pub use router::{build_openapi, build_router};

/// Routes together with their OpenAPI description. Each resource module exports one.
pub type ApiRouter = utoipa_axum::router::OpenApiRouter<crate::AppState>;
