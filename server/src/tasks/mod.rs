//! Tasks, and the successors of repeating ones.

mod completion;
mod handlers;
mod queries;
mod recurrence;
mod task;

pub use queries::{list_changed_tasks, remove_part_from_tasks};
pub use recurrence::{NextDue, Recurrence, calculate_next_due, get_successor_id};
pub use task::{Task, TaskPart, TaskPriority};

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    handlers::routes().merge(completion::routes())
}
