use std::slice;

use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{
    add_service_parts, find_service_part, record_service_movements, save_service_part,
};
use super::{ServicePart, ServicePartInput, require_part_name};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    GarageRead, GarageWrite, Patch, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::service_entries::find_entry;

type ServicePartPatch = Patch<ServicePartInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_service_part)).routes(routes!(
        get_service_part,
        update_service_part,
        delete_service_part
    ))
}

/// Add a part to a service entry, taking it from stock if it is linked
#[utoipa::path(post, path = "/service-entries/{id}/parts", tag = "service", params(WriteHeaders),
    request_body = ServicePartInput, responses((status = CREATED, body = ServicePart)))]
async fn create_service_part(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ServicePartInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ServiceEntry(id), Role::Editor).await?;
    let Json(input) = body?;
    let entry = find_entry(write.connection(), id).await?;
    let part = add_service_parts(&mut write, &entry, &[input]).await?.remove(0);
    require_part_name(&part, "name")?;
    let template = format!("added {{}} to {}", entry.title);
    write
        .commit(part.subject_in(&entry).into_event(Action::Created, &template), Created(part))
        .await
}

/// Get a service part
#[utoipa::path(get, path = "/service-parts/{id}", tag = "service",
    responses((status = OK, body = ServicePart)))]
async fn get_service_part(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ServicePart>> {
    let mut read = GarageRead::begin(&request, Target::ServicePart(id)).await?;
    Ok(Json(find_service_part(read.connection(), id).await?))
}

/// Edit a service part, applying the difference to stock
#[utoipa::path(patch, path = "/service-parts/{id}", tag = "service", params(WriteHeaders),
    request_body = ServicePartPatch, responses((status = OK, body = ServicePart)))]
async fn update_service_part(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ServicePartPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ServicePart(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_service_part(write.connection(), id).await?;
    let (mut write, mut edit) = write.resolve_patch(&stored, patch).await?;
    let entry = find_entry(write.connection(), stored.service_entry_id).await?;
    let part = save_service_part(&mut write, &stored, &entry, &edit).await?;
    edit.reconcile_changes(&part)?;
    require_part_name(&part, "name")?;
    record_service_movements(&mut write, entry.id, &[stored], slice::from_ref(&part)).await?;
    let template = format!("edited {{}} in {}", entry.title);
    let event = part.subject_in(&entry).into_event(Action::Updated, &template);
    write.commit(edit.annotate_event(event), Json(part)).await
}

/// Delete a service part, returning it to stock
#[utoipa::path(delete, path = "/service-parts/{id}", tag = "service", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_service_part(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ServicePart(id), Role::Editor).await?;
    let part =
        sqlx::query_as!(ServicePart, "DELETE FROM service_parts WHERE id = $1 RETURNING *", id)
            .fetch_one(write.connection())
            .await?;
    let entry = find_entry(write.connection(), part.service_entry_id).await?;
    record_service_movements(&mut write, entry.id, slice::from_ref(&part), &[]).await?;
    let template = format!("removed {{}} from {}", entry.title);
    write.commit(part.subject_in(&entry).into_event(Action::Deleted, &template), NoContent).await
}
