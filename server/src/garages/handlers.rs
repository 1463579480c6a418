use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::garage::{GarageInput, list_garage_summaries};
use super::{GarageSummary, find_garage, find_garage_summary};
use crate::activity::{Action, FieldChange};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{
    GarageWrite, Patch, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::photos::remove_deleted_files;
use crate::values::resolve_id;

type GaragePatch = Patch<GarageInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_garages, create_garage)).routes(routes!(
        get_garage,
        update_garage,
        delete_garage
    ))
}

/// List the caller's garages
#[utoipa::path(get, path = "/garages", tag = "garages",
    responses((status = OK, body = Vec<GarageSummary>)))]
async fn list_garages(request: ReadRequest) -> ApiResult<Json<Vec<GarageSummary>>> {
    Ok(Json(list_garage_summaries(&request.state.pool, request.user_id, None).await?))
}

/// Create a garage, with the caller as its Admin
#[utoipa::path(post, path = "/garages", tag = "garages", params(WriteHeaders),
    request_body = GarageInput, responses((status = CREATED, body = GarageSummary)))]
async fn create_garage(
    request: WriteRequest,
    Json(input): Json<GarageInput>,
) -> ApiResult<Response> {
    let id = resolve_id(input.id);
    let mut transaction = request.state.pool.begin().await?;
    // A repeated request must reach the idempotency check, so an existing id is not an error yet.
    let insert = sqlx::query!(
        "WITH garage AS (
             INSERT INTO garages (id, name, currency, created_by) VALUES ($1, $2, $3, $4)
             ON CONFLICT DO NOTHING RETURNING id
         )
         INSERT INTO memberships (garage_id, user_id, role) SELECT id, $4, 'admin' FROM garage",
        id,
        input.name.as_str(),
        input.currency,
        request.user_id,
    )
    .execute(&mut *transaction)
    .await?;

    let mut write =
        GarageWrite::begin_in(transaction, &request, Target::Garage(id), Role::Viewer).await?;
    if insert.rows_affected() == 0 {
        return Err(ApiError::AlreadyExists);
    }
    let summary = find_garage_summary(write.connection(), request.user_id, id).await?;
    let event = summary.garage.subject().into_event(Action::Created, "created the garage {}");
    write.commit(event, Created(summary)).await
}

/// Get a garage
#[utoipa::path(get, path = "/garages/{id}", tag = "garages",
    responses((status = OK, body = GarageSummary)))]
async fn get_garage(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<GarageSummary>> {
    Ok(Json(find_garage_summary(&request.state.pool, request.user_id, id).await?))
}

/// Change a garage's name or currency
#[utoipa::path(patch, path = "/garages/{id}", tag = "garages", params(WriteHeaders),
    request_body = GaragePatch, responses((status = OK, body = GarageSummary)))]
async fn update_garage(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<GaragePatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    let Json(patch) = body?;
    let stored = find_garage(write.connection(), id).await?;
    let values = patch.merge_into(&stored)?;
    sqlx::query!(
        "UPDATE garages SET name = $2, currency = $3 WHERE id = $1",
        id,
        values.name.as_str(),
        values.currency,
    )
    .execute(write.connection())
    .await?;

    let summary = find_garage_summary(write.connection(), request.user_id, id).await?;
    let name_change = FieldChange::between("name", stored.name.as_str(), values.name.as_str());
    let currency_change = FieldChange::between("currency", stored.currency, values.currency);
    let changes: Vec<_> = name_change.into_iter().chain(currency_change).collect();
    let event = summary.garage.subject().into_event(Action::Updated, "edited the garage {}");
    write.commit((!changes.is_empty()).then(|| event.with_changes(changes)), Json(summary)).await
}

/// Delete a garage with all of its records and photos
#[utoipa::path(delete, path = "/garages/{id}", tag = "garages", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_garage(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    sqlx::query!("DELETE FROM garages WHERE id = $1", id).execute(write.connection()).await?;
    write.after_commit(remove_deleted_files(request.state));
    write.commit(None, NoContent).await
}
