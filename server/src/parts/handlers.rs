use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::part::{Part, PartInput};
use super::queries::{find_part, insert_part, list_changed_parts, save_part};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target,
    WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::stock::{MovementReason, NewMovement, record_movements};
use crate::tasks::remove_part_from_tasks;

type PartPatch = Patch<PartInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_parts, create_part)).routes(routes!(
        get_part,
        update_part,
        delete_part
    ))
}

/// List a garage's parts
#[utoipa::path(get, path = "/garages/{id}/parts", tag = "parts",
    responses((status = OK, body = Vec<Part>)))]
async fn list_parts(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Vec<Part>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_parts(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Add a part
#[utoipa::path(post, path = "/garages/{id}/parts", tag = "parts", params(WriteHeaders),
    request_body = PartInput, responses((status = CREATED, body = Part)))]
async fn create_part(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<PartInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Editor).await?;
    let Json(input) = body?;
    let part = insert_part(&mut write, &input).await?;
    let first_count = NewMovement::from_count(part.id, part.qty_on_hand);
    record_movements(&mut write, &[first_count], MovementReason::Recount, None).await?;
    let event = part.subject().into_event(Action::Created, "added the part {}");
    write.commit(event, Created(part)).await
}

/// Get a part
#[utoipa::path(get, path = "/parts/{id}", tag = "parts", responses((status = OK, body = Part)))]
async fn get_part(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Part>> {
    let mut read = GarageRead::begin(&request, Target::Part(id)).await?;
    Ok(Json(find_part(read.connection(), id).await?))
}

/// Edit a part, except for its stock
#[utoipa::path(patch, path = "/parts/{id}", tag = "parts", params(WriteHeaders),
    request_body = PartPatch, responses((status = OK, body = Part)))]
async fn update_part(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<PartPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Part(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_part(write.connection(), id).await?;
    let (mut write, mut edit) = write.resolve_patch(&stored, patch).await?;
    let part = save_part(&mut write, id, &edit).await?;
    edit.reconcile_changes(&part)?;
    let event = part.subject().into_event(Action::Updated, "edited {}");
    write.commit(edit.annotate_event(event), Json(part)).await
}

/// Delete a part
///
/// Service parts and shopping items keep its name and lose their link. Tasks no longer list it.
#[utoipa::path(delete, path = "/parts/{id}", tag = "parts", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_part(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Part(id), Role::Editor).await?;
    let part = sqlx::query_as!(Part, "DELETE FROM parts WHERE id = $1 RETURNING *", id)
        .fetch_one(write.connection())
        .await?;
    remove_part_from_tasks(&mut write, id).await?;
    write.commit(part.subject().into_event(Action::Deleted, "deleted the part {}"), NoContent).await
}
