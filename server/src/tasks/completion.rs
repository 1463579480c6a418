use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::find_task;
use super::recurrence::is_repeating_task;
use super::{NextDue, Task, calculate_next_due, get_successor_id};
use crate::activity::Action;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{Editable, GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json, JsonResult, Path};
use crate::values::{CalendarDate, Mileage};

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(complete_task)).routes(routes!(reopen_task))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TaskCompletion {
    /// When the work was done.
    #[garde(skip)]
    date: CalendarDate,
    /// Defaults to the vehicle's mileage.
    #[garde(dive)]
    mileage: Option<Mileage>,
    #[garde(skip)]
    service_entry_id: Option<Uuid>,
}

/// Complete a task, creating the successor of a repeating one
///
/// A completed task changes only by gaining its first service entry, from whose date and mileage
/// an open successor is then counted.
#[utoipa::path(post, path = "/tasks/{id}/complete", tag = "tasks", params(WriteHeaders),
    request_body = TaskCompletion, responses((status = OK, body = Task)))]
async fn complete_task(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<TaskCompletion>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Task(id), Role::Editor).await?;
    let Json(completion) = body?;
    let stored = find_task(write.connection(), id).await?;
    let task = sqlx::query_as!(
        Task,
        "UPDATE tasks SET
             completed_at = coalesce(completed_at, $2), completed_by = coalesce(completed_by, $3),
             service_entry_id = coalesce(
                 service_entry_id,
                 (SELECT id FROM service_entries WHERE id = $4 AND garage_id = tasks.garage_id)
             )
         WHERE id = $1 RETURNING *",
        id,
        write.edited_at,
        write.user_id,
        completion.service_entry_id,
    )
    .fetch_one(write.connection())
    .await?;

    let event = if stored.completed_at.is_none() {
        if is_repeating_task(&task) {
            insert_successor(&mut write, &task, &completion).await?;
        }
        Some(task.subject().into_event(Action::StatusChanged, "completed {}"))
    } else if task.service_entry_id != stored.service_entry_id {
        reschedule_successor(&mut write, &task, &completion).await?;
        Some(task.subject().into_event(Action::Updated, "logged the task {} as service"))
    } else {
        None
    };
    write.commit(event, Json(task)).await
}

async fn get_next_due(
    write: &mut GarageWrite,
    task: &Task,
    completion: &TaskCompletion,
) -> sqlx::Result<NextDue> {
    let mileage = match completion.mileage {
        Some(mileage) => Some(mileage.0),
        None => {
            sqlx::query_scalar!("SELECT mileage FROM vehicles WHERE id = $1", task.vehicle_id)
                .fetch_optional(write.connection())
                .await?
        }
    };
    Ok(calculate_next_due(task.recurrence(), completion.date, mileage))
}

async fn insert_successor(
    write: &mut GarageWrite,
    task: &Task,
    completion: &TaskCompletion,
) -> sqlx::Result<()> {
    let next_due = get_next_due(write, task, completion).await?;
    sqlx::query!(
        "INSERT INTO tasks (
             id, garage_id, vehicle_id, title, notes, priority, assignee_id, repeat_months,
             repeat_mileage, parts, due_date, due_mileage, created_at, edited_at, edited_by
         )
         SELECT $2, garage_id, vehicle_id, title, notes, priority, assignee_id, repeat_months,
                repeat_mileage, parts, $3, $4, $5, $5, $6
         FROM tasks WHERE id = $1
         ON CONFLICT (id) DO NOTHING",
        task.id,
        get_successor_id(task.id),
        next_due.due_date,
        next_due.due_mileage,
        write.edited_at,
        write.user_id,
    )
    .execute(write.connection())
    .await?;
    Ok(())
}

async fn reschedule_successor(
    write: &mut GarageWrite,
    task: &Task,
    completion: &TaskCompletion,
) -> sqlx::Result<()> {
    let next_due = get_next_due(write, task, completion).await?;
    sqlx::query!(
        "UPDATE tasks SET due_date = $3, due_mileage = $4
         WHERE id = $1 AND garage_id = $2 AND completed_at IS NULL",
        get_successor_id(task.id),
        write.garage_id,
        next_due.due_date,
        next_due.due_mileage,
    )
    .execute(write.connection())
    .await?;
    Ok(())
}

/// Reopen a completed task, deleting its open successor
#[utoipa::path(post, path = "/tasks/{id}/reopen", tag = "tasks", params(WriteHeaders),
    responses((status = OK, body = Task)))]
async fn reopen_task(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Task(id), Role::Editor).await?;
    let stored = find_task(write.connection(), id).await?;
    if stored.completed_at.is_none() {
        return write.commit(None, Json(stored)).await;
    }
    delete_open_successor(&mut write, id).await?;
    let task = sqlx::query_as!(
        Task,
        "UPDATE tasks SET completed_at = NULL, completed_by = NULL, service_entry_id = NULL
         WHERE id = $1 RETURNING *",
        id,
    )
    .fetch_one(write.connection())
    .await?;
    write.commit(task.subject().into_event(Action::StatusChanged, "reopened {}"), Json(task)).await
}

/// Fails for a completed successor, which rolls its deletion back.
async fn delete_open_successor(write: &mut GarageWrite, task_id: Uuid) -> ApiResult<()> {
    let successor = sqlx::query!(
        "DELETE FROM tasks WHERE id = $1 AND garage_id = $2 RETURNING completed_at",
        get_successor_id(task_id),
        write.garage_id,
    )
    .fetch_optional(write.connection())
    .await?;
    if successor.is_some_and(|successor| successor.completed_at.is_some()) {
        return Err(ApiError::SuccessorCompleted);
    }
    Ok(())
}
