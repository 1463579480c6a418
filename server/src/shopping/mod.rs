//! The shopping list.

mod add_needed;
mod handlers;
mod item;
mod queries;
mod restock;

pub use item::{ShoppingItem, ShoppingStatus};
pub use queries::list_changed_items;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    handlers::routes().merge(add_needed::routes()).merge(restock::routes())
}
