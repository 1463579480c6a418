use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::{ApiRouter, Json};
use crate::AppState;
use crate::error::ApiResult;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(check_health))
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
