//! The shopping list.

mod handlers;
mod item;
mod queries;
mod stock_actions;

pub use item::{ShoppingItem, ShoppingStatus};
pub use queries::list_changed_items;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    handlers::routes().merge(stock_actions::routes())
}
