use axum::Router;
use utoipa::openapi::OpenApi;

use super::middleware::apply_middleware;
use super::openapi::complete_document;
use super::{ApiRouter, health};
use crate::error::ApiError;
use crate::{
    AppState, account, activity, auth, changes, checklists, garages, live, mail, parts, photos,
    service_entries, service_parts, shopping, stock, tasks, team, vehicles,
};

fn collect_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(health::routes())
        .merge(auth::routes())
        .merge(account::routes())
        .merge(team::routes())
        .merge(garages::routes())
        .merge(changes::routes())
        .merge(live::routes())
        .merge(activity::routes())
        .merge(vehicles::routes())
        .merge(parts::routes())
        .merge(stock::routes())
        .merge(service_entries::routes())
        .merge(service_parts::routes())
        .merge(shopping::routes())
        .merge(tasks::routes())
        .merge(checklists::routes())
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
