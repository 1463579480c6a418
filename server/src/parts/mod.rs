//! The parts inventory. A part's quantity on hand changes only through [`crate::stock`].

mod handlers;
mod import;
mod import_plan;
mod part;
mod queries;

pub use part::Part;
pub use queries::{find_part, list_changed_parts};

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    handlers::routes().merge(import::routes())
}
