//! Checklist templates, which Admins manage, and their runs on a vehicle, which Editors tick.

mod run;
mod run_handlers;
mod steps;
mod template;
mod template_handlers;

pub use run::{ChecklistRun, RunItem, list_changed_runs};
pub use template::{ChecklistTemplate, list_changed_templates};

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    template_handlers::routes().merge(run_handlers::routes()).merge(steps::routes())
}
