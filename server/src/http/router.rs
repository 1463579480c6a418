use axum::Router;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa::openapi::OpenApi;
use utoipa_axum::routes;

use super::middleware::apply_middleware;
use super::openapi::complete_document;
use super::{ApiRouter, Json};
use crate::error::{ApiError, ApiResult};
use crate::{AppState, account, auth, mail, photos, team};

fn collect_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(check_health))
        .merge(auth::routes())
        .merge(account::routes())
        .merge(team::routes())
        .merge(photos::routes())
}

pub fn build_router(state: AppState) -> Router {
    let router = Router::from(collect_routes())
        .merge(mail::build_handover_router())
        .fallback(async || ApiError::RouteNotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state);
    apply_middleware(router)
}

pub fn build_openapi() -> OpenApi {
    complete_document(collect_routes().into_openapi())
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Check that the server can reach its database
#[utoipa::path(get, path = "/health", tag = "operations", security(()),
    responses((status = OK, body = Health)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::raw_sql("SELECT 1").execute(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}
