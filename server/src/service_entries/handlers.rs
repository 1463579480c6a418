use axum::response::{NoContent, Response};
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::entry::{ServiceEntry, ServiceEntryInput, ServiceEntryWithParts};
use super::queries::{find_entry, insert_entry, list_vehicle_entries, save_entry};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path, Query};
use crate::photos::remove_deleted_files;
use crate::service_parts::{
    add_service_parts, group_vehicle_parts_by_entry, inherit_entry_values, list_entry_parts,
    record_service_movements, require_part_name,
};
use crate::vehicles::refresh_mileage;

type ServiceEntryPatch = Patch<ServiceEntryInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_service_entries, create_service_entry)).routes(routes!(
        get_service_entry,
        update_service_entry,
        delete_service_entry
    ))
}

#[derive(Deserialize, Validate, IntoParams)]
struct ListQuery {
    #[garde(skip)]
    #[param(inline)]
    include: Option<Include>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum Include {
    Parts,
}

/// List a vehicle's service entries, newest first
#[utoipa::path(get, path = "/vehicles/{id}/service-entries", tag = "service", params(ListQuery),
    responses((status = OK, body = Vec<ServiceEntryWithParts>)))]
async fn list_service_entries(
    request: ReadRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<ListQuery>,
) -> ApiResult<Json<Vec<ServiceEntryWithParts>>> {
    let mut read = GarageRead::begin(&request, Target::Vehicle(id)).await?;
    let entries = list_vehicle_entries(read.connection(), id).await?;
    let mut parts_by_entry_id = match query.include {
        Some(Include::Parts) => Some(group_vehicle_parts_by_entry(read.connection(), id).await?),
        None => None,
    };
    let attach_parts = |entry: ServiceEntry| ServiceEntryWithParts {
        parts: parts_by_entry_id.as_mut().map(|parts| parts.remove(&entry.id).unwrap_or_default()),
        entry,
    };
    Ok(Json(entries.into_iter().map(attach_parts).collect()))
}

/// Log a service, taking its linked parts from stock
#[utoipa::path(post, path = "/vehicles/{id}/service-entries", tag = "service", params(WriteHeaders),
    request_body = ServiceEntryInput, responses((status = CREATED, body = ServiceEntryWithParts)))]
async fn create_service_entry(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ServiceEntryInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let Json(input) = body?;
    let entry = insert_entry(&mut write, id, &input).await?;
    let parts = add_service_parts(&mut write, &entry, &input.parts).await?;
    for (index, part) in parts.iter().enumerate() {
        require_part_name(part, &format!("parts.{index}.name"))?;
    }
    refresh_mileage(&mut write, id).await?;
    let event = entry.subject().into_event(Action::Created, "logged {}");
    write.commit(event, Created(entry.with_parts(parts))).await
}

/// Get a service entry with its parts
#[utoipa::path(get, path = "/service-entries/{id}", tag = "service",
    responses((status = OK, body = ServiceEntryWithParts)))]
async fn get_service_entry(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ServiceEntryWithParts>> {
    let mut read = GarageRead::begin(&request, Target::ServiceEntry(id)).await?;
    let entry = find_entry(read.connection(), id).await?;
    Ok(Json(entry.with_parts(list_entry_parts(read.connection(), id).await?)))
}

/// Edit a service entry
///
/// Its parts follow a new date or mileage unless they have their own.
#[utoipa::path(patch, path = "/service-entries/{id}", tag = "service", params(WriteHeaders),
    request_body = ServiceEntryPatch, responses((status = OK, body = ServiceEntryWithParts)))]
async fn update_service_entry(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ServiceEntryPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ServiceEntry(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_entry(write.connection(), id).await?;
    let (mut write, edit) = write.resolve_patch(&stored, patch).await?;
    let entry = save_entry(&mut write, id, &edit).await?;
    inherit_entry_values(&mut write, &entry).await?;
    refresh_mileage(&mut write, entry.vehicle_id).await?;
    let parts = list_entry_parts(write.connection(), id).await?;
    let event = entry.subject().into_event(Action::Updated, "edited {}");
    write.commit(edit.annotate_event(event), Json(entry.with_parts(parts))).await
}

/// Delete a service entry and its photos, returning its parts to stock
#[utoipa::path(delete, path = "/service-entries/{id}", tag = "service", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_service_entry(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ServiceEntry(id), Role::Editor).await?;
    let parts = list_entry_parts(write.connection(), id).await?;
    let entry =
        sqlx::query_as!(ServiceEntry, "DELETE FROM service_entries WHERE id = $1 RETURNING *", id)
            .fetch_one(write.connection())
            .await?;
    record_service_movements(&mut write, id, &parts, &[]).await?;
    refresh_mileage(&mut write, entry.vehicle_id).await?;
    write.after_commit(remove_deleted_files(request.state));
    let event = entry.subject().into_event(Action::Deleted, "deleted the service entry {}");
    write.commit(event, NoContent).await
}
