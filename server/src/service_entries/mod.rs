//! A vehicle's service history.

mod entry;
mod handlers;
mod import;
mod queries;

pub use entry::{ServiceEntry, ServiceType};
pub use queries::{find_entry, list_changed_entries};

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    handlers::routes().merge(import::routes())
}
