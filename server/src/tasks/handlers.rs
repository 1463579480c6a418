use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{find_task, insert_task, list_changed_tasks, normalize_task, save_task};
use super::task::{Task, TaskInput};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target,
    WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};

type TaskPatch = Patch<TaskInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_tasks, create_task)).routes(routes!(
        get_task,
        update_task,
        delete_task
    ))
}

/// List a garage's tasks, completed ones included
#[utoipa::path(get, path = "/garages/{id}/tasks", tag = "tasks",
    responses((status = OK, body = Vec<Task>)))]
async fn list_tasks(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Vec<Task>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_tasks(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Add a task
#[utoipa::path(post, path = "/garages/{id}/tasks", tag = "tasks", params(WriteHeaders),
    request_body = TaskInput, responses((status = CREATED, body = Task)))]
async fn create_task(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<TaskInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Editor).await?;
    let Json(mut input) = body?;
    normalize_task(&mut write, &mut input).await?;
    let task = insert_task(&mut write, &input).await?;
    let event = task.subject().into_event(Action::Created, "added the task {}");
    write.commit(event, Created(task)).await
}

/// Get a task
#[utoipa::path(get, path = "/tasks/{id}", tag = "tasks", responses((status = OK, body = Task)))]
async fn get_task(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Task>> {
    let mut read = GarageRead::begin(&request, Target::Task(id)).await?;
    Ok(Json(find_task(read.connection(), id).await?))
}

/// Edit a task
#[utoipa::path(patch, path = "/tasks/{id}", tag = "tasks", params(WriteHeaders),
    request_body = TaskPatch, responses((status = OK, body = Task)))]
async fn update_task(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<TaskPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Task(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_task(write.connection(), id).await?;
    let (mut write, mut edit) = write.resolve_patch(&stored, patch).await?;
    normalize_task(&mut write, &mut edit.values).await?;
    let task = save_task(&mut write, id, &edit).await?;
    edit.reconcile_changes(&task)?;
    let event = task.subject().into_event(Action::Updated, "edited the task {}");
    write.commit(edit.annotate_event(event), Json(task)).await
}

/// Delete a task
#[utoipa::path(delete, path = "/tasks/{id}", tag = "tasks", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_task(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Task(id), Role::Editor).await?;
    let task = sqlx::query_as!(Task, "DELETE FROM tasks WHERE id = $1 RETURNING *", id)
        .fetch_one(write.connection())
        .await?;
    write.commit(task.subject().into_event(Action::Deleted, "deleted the task {}"), NoContent).await
}
