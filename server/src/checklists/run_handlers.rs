use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::run::{ChecklistRun, ChecklistRunInput, ChecklistRunStart, RunItem, find_run};
use crate::activity::Action;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{
    Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::values::{Name, resolve_id};

type ChecklistRunPatch = Patch<ChecklistRunInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_runs, create_run))
        .routes(routes!(get_run, update_run, delete_run))
}

/// List a vehicle's checklist runs, newest first
#[utoipa::path(get, path = "/vehicles/{id}/checklist-runs", tag = "checklists",
    responses((status = OK, body = Vec<ChecklistRun>)))]
async fn list_runs(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<ChecklistRun>>> {
    let mut read = GarageRead::begin(&request, Target::Vehicle(id)).await?;
    let runs = sqlx::query_as!(
        ChecklistRun,
        "SELECT * FROM checklist_runs WHERE vehicle_id = $1 ORDER BY started_at DESC, id",
        id,
    )
    .fetch_all(read.connection())
    .await?;
    Ok(Json(runs))
}

/// Start a checklist run on a vehicle
#[utoipa::path(post, path = "/vehicles/{id}/checklist-runs", tag = "checklists",
    params(WriteHeaders), request_body = ChecklistRunStart,
    responses((status = CREATED, body = ChecklistRun)))]
async fn create_run(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ChecklistRunStart>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let Json(input) = body?;
    let run = insert_run(&mut write, id, input).await?;
    let event = run.subject().into_event(Action::Created, "started the checklist {}");
    write.commit(event, Created(run)).await
}

async fn insert_run(
    write: &mut GarageWrite,
    vehicle_id: Uuid,
    input: ChecklistRunStart,
) -> ApiResult<ChecklistRun> {
    let template = sqlx::query!(
        "SELECT id, name, items FROM checklist_templates WHERE id = $1 AND garage_id = $2",
        input.template_id,
        write.garage_id,
    )
    .fetch_optional(write.connection())
    .await?;
    let template = template.as_ref();
    let name = input.name.as_ref().map(Name::as_str).or_else(|| Some(&template?.name));
    let texts =
        input.items.map(|items| items.to_strings()).or_else(|| Some(template?.items.clone()));
    let (name, texts) = name.zip(texts).ok_or_else(|| {
        ApiError::invalid_field("templateId", "must name a template unless name and items are sent")
    })?;
    let items: Vec<RunItem> = texts.into_iter().map(RunItem::new).collect();

    Ok(sqlx::query_as!(
        ChecklistRun,
        "INSERT INTO checklist_runs (
             id, garage_id, template_id, vehicle_id, name, items, started_at, created_at,
             edited_at, edited_by
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $7, $8) RETURNING *",
        resolve_id(input.id),
        write.garage_id,
        template.map(|template| template.id),
        vehicle_id,
        name,
        sqlx::types::Json(items) as _,
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await?)
}

/// Get a checklist run
#[utoipa::path(get, path = "/checklist-runs/{id}", tag = "checklists",
    responses((status = OK, body = ChecklistRun)))]
async fn get_run(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<ChecklistRun>> {
    let mut read = GarageRead::begin(&request, Target::ChecklistRun(id)).await?;
    Ok(Json(find_run(read.connection(), id).await?))
}

/// Rename a checklist run
#[utoipa::path(patch, path = "/checklist-runs/{id}", tag = "checklists", params(WriteHeaders),
    request_body = ChecklistRunPatch, responses((status = OK, body = ChecklistRun)))]
async fn update_run(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ChecklistRunPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ChecklistRun(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_run(write.connection(), id).await?;
    let (mut write, edit) = write.resolve_patch(&stored, patch).await?;
    let run = sqlx::query_as!(
        ChecklistRun,
        "UPDATE checklist_runs SET name = $2, edited_at = $3, edited_by = $4
         WHERE id = $1 RETURNING *",
        id,
        edit.values.name.as_str(),
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await?;
    let event = run.subject().into_event(Action::Updated, "renamed a checklist run to {}");
    write.commit(edit.annotate_event(event), Json(run)).await
}

/// Delete a checklist run
#[utoipa::path(delete, path = "/checklist-runs/{id}", tag = "checklists", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_run(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ChecklistRun(id), Role::Editor).await?;
    let run =
        sqlx::query_as!(ChecklistRun, "DELETE FROM checklist_runs WHERE id = $1 RETURNING *", id)
            .fetch_one(write.connection())
            .await?;
    write.commit(run.subject().into_event(Action::Deleted, "deleted a run of {}"), NoContent).await
}
