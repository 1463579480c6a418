use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::Vehicle;
use super::input::VehicleInput;
use super::mileage::set_mileage;
use super::queries::{find_vehicle, insert_vehicle, list_changed_vehicles, save_vehicle};
use crate::activity::{Action, Event, FieldChange};
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, Edit, Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role,
    Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::photos::remove_deleted_files;

type VehiclePatch = Patch<VehicleInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_vehicles, create_vehicle)).routes(routes!(
        get_vehicle,
        update_vehicle,
        delete_vehicle
    ))
}

/// List a garage's vehicles, archived ones included
#[utoipa::path(get, path = "/garages/{id}/vehicles", tag = "vehicles",
    responses((status = OK, body = Vec<Vehicle>)))]
async fn list_vehicles(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Vehicle>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_vehicles(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Add a vehicle
#[utoipa::path(post, path = "/garages/{id}/vehicles", tag = "vehicles", params(WriteHeaders),
    request_body = VehicleInput, responses((status = CREATED, body = Vehicle)))]
async fn create_vehicle(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<VehicleInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Editor).await?;
    let Json(input) = body?;
    let vehicle = insert_vehicle(&mut write, &input).await?;
    let event = vehicle.subject().into_event(Action::Created, "added {} to the garage");
    write.commit(event, Created(vehicle)).await
}

/// Get a vehicle
#[utoipa::path(get, path = "/vehicles/{id}", tag = "vehicles",
    responses((status = OK, body = Vehicle)))]
async fn get_vehicle(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Vehicle>> {
    let mut read = GarageRead::begin(&request, Target::Vehicle(id)).await?;
    Ok(Json(find_vehicle(read.connection(), id).await?))
}

/// Edit a vehicle, or record a mileage reading
#[utoipa::path(patch, path = "/vehicles/{id}", tag = "vehicles", params(WriteHeaders),
    request_body = VehiclePatch, responses((status = OK, body = Vehicle)))]
async fn update_vehicle(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<VehiclePatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_vehicle(write.connection(), id).await?;
    let (mut write, mut edit) = write.resolve_patch(&stored, patch).await?;
    if edit.was_sent("specs") && !edit.was_sent("specOrder") {
        // The order of the sent object replaces the stored order.
        edit.values.spec_order.clear();
    }
    if edit.was_sent("mileage") {
        set_mileage(&mut write, &stored, &edit.values).await?;
    }
    let vehicle = save_vehicle(&mut write, id, &edit).await?;
    edit.reconcile_changes(&vehicle)?;
    write.commit(describe_edit(edit, &stored, &vehicle), Json(vehicle)).await
}

fn describe_edit(
    mut edit: Edit<VehicleInput>,
    stored: &Vehicle,
    vehicle: &Vehicle,
) -> Option<Event> {
    let template = match (edit.has_changed("archived"), vehicle.archived) {
        (true, true) => "archived {}",
        (true, false) => "restored {}",
        _ if edit.changes.is_empty() => "updated the mileage of {}",
        _ => "edited {}",
    };
    let mileage_change =
        FieldChange::between("mileage", stored.mileage, vehicle.mileage).or_else(|| {
            FieldChange::between("manualMileage", stored.manual_mileage, vehicle.manual_mileage)
        });
    edit.changes.extend(mileage_change);
    edit.annotate_event(vehicle.subject().into_event(Action::Updated, template))
}

/// Delete a vehicle with its service history, photos, tasks and checklist runs
///
/// Its service parts were used, so they do not return to stock.
#[utoipa::path(delete, path = "/vehicles/{id}", tag = "vehicles", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_vehicle(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let vehicle = sqlx::query_as!(Vehicle, "DELETE FROM vehicles WHERE id = $1 RETURNING *", id)
        .fetch_one(write.connection())
        .await?;
    write.after_commit(remove_deleted_files(request.state));
    let event = vehicle.subject().into_event(Action::Deleted, "deleted the vehicle {}");
    write.commit(event, NoContent).await
}
