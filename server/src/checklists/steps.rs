//! Steps are ticked one per request, so members who tick different steps never conflict.

use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::run::{ChecklistRun, RunItem, find_run};
use crate::activity::{Action, Event, Subject};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{Editable, GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json, JsonResult, Path};

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(set_step))
}

#[derive(Deserialize, Validate, ToSchema)]
struct StepInput {
    #[garde(skip)]
    done: bool,
}

/// Tick or untick the step at a zero-based index
///
/// Ticking a ticked step keeps its first `doneBy`.
#[utoipa::path(patch, path = "/checklist-runs/{id}/items/{index}", tag = "checklists",
    params(WriteHeaders), request_body = StepInput, responses((status = OK, body = ChecklistRun)))]
async fn set_step(
    request: WriteRequest,
    Path((id, index)): Path<(Uuid, usize)>,
    body: JsonResult<StepInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ChecklistRun(id), Role::Editor).await?;
    let Json(StepInput { done }) = body?;
    let mut run = find_run(write.connection(), id).await?;
    let step = run.items.get_mut(index).ok_or(ApiError::NotFound)?;
    if step.done == done {
        return write.commit(None, Json(run)).await;
    }
    step.done = done;
    step.done_by = done.then_some(write.user_id);
    step.done_at = done.then_some(write.edited_at);
    let completed_at = run.items.iter().all(|item| item.done).then_some(write.edited_at);

    let run = sqlx::query_as!(
        ChecklistRun,
        "UPDATE checklist_runs SET items = $2, completed_at = $3 WHERE id = $1 RETURNING *",
        id,
        run.items as _,
        completed_at,
    )
    .fetch_one(write.connection())
    .await?;
    write.commit(describe_step(&run, &run.items[index]), Json(run)).await
}

fn describe_step(run: &ChecklistRun, step: &RunItem) -> Event {
    if run.completed_at.is_some() {
        return run.subject().into_event(Action::StatusChanged, "completed the checklist {}");
    }
    let verb = if step.done { "ticked" } else { "unticked" };
    let subject = Subject { name: step.text.clone(), ..run.subject() };
    subject.into_event(Action::Updated, &format!("{verb} {{}} in {}", run.name))
}
