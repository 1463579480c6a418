use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::template::{
    ChecklistTemplate, ChecklistTemplateInput, find_template, list_changed_templates,
};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target,
    WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::values::resolve_id;

type ChecklistTemplatePatch = Patch<ChecklistTemplateInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_templates, create_template)).routes(routes!(
        get_template,
        update_template,
        delete_template
    ))
}

/// List a garage's checklist templates
#[utoipa::path(get, path = "/garages/{id}/checklist-templates", tag = "checklists",
    responses((status = OK, body = Vec<ChecklistTemplate>)))]
async fn list_templates(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<ChecklistTemplate>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_templates(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Add a checklist template
#[utoipa::path(post, path = "/garages/{id}/checklist-templates", tag = "checklists",
    params(WriteHeaders), request_body = ChecklistTemplateInput,
    responses((status = CREATED, body = ChecklistTemplate)))]
async fn create_template(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ChecklistTemplateInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    let Json(input) = body?;
    let template = sqlx::query_as!(
        ChecklistTemplate,
        "INSERT INTO checklist_templates (id, garage_id, name, items, created_at, edited_at, edited_by)
         VALUES ($1, $2, $3, $4, $5, $5, $6) RETURNING *",
        resolve_id(input.id),
        id,
        input.name.as_str(),
        &input.items.to_strings(),
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await?;
    let event = template.subject().into_event(Action::Created, "created the checklist {}");
    write.commit(event, Created(template)).await
}

/// Get a checklist template
#[utoipa::path(get, path = "/checklist-templates/{id}", tag = "checklists",
    responses((status = OK, body = ChecklistTemplate)))]
async fn get_template(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ChecklistTemplate>> {
    let mut read = GarageRead::begin(&request, Target::ChecklistTemplate(id)).await?;
    Ok(Json(find_template(read.connection(), id).await?))
}

/// Edit a checklist template, leaving its runs unchanged
#[utoipa::path(patch, path = "/checklist-templates/{id}", tag = "checklists", params(WriteHeaders),
    request_body = ChecklistTemplatePatch, responses((status = OK, body = ChecklistTemplate)))]
async fn update_template(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ChecklistTemplatePatch>,
) -> ApiResult<Response> {
    let mut write =
        GarageWrite::begin(&request, Target::ChecklistTemplate(id), Role::Admin).await?;
    let Json(patch) = body?;
    let stored = find_template(write.connection(), id).await?;
    let (mut write, edit) = write.resolve_patch(&stored, patch).await?;
    let template = sqlx::query_as!(
        ChecklistTemplate,
        "UPDATE checklist_templates SET name = $2, items = $3, edited_at = $4, edited_by = $5
         WHERE id = $1 RETURNING *",
        id,
        edit.values.name.as_str(),
        &edit.values.items.to_strings(),
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await?;
    let event = template.subject().into_event(Action::Updated, "edited the checklist {}");
    write.commit(edit.annotate_event(event), Json(template)).await
}

/// Delete a checklist template, keeping its runs
#[utoipa::path(delete, path = "/checklist-templates/{id}", tag = "checklists", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_template(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write =
        GarageWrite::begin(&request, Target::ChecklistTemplate(id), Role::Admin).await?;
    let template = sqlx::query_as!(
        ChecklistTemplate,
        "DELETE FROM checklist_templates WHERE id = $1 RETURNING *",
        id
    )
    .fetch_one(write.connection())
    .await?;
    let event = template.subject().into_event(Action::Deleted, "deleted the checklist {}");
    write.commit(event, NoContent).await
}
