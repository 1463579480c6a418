//! Stock movements. A part's stock is its latest count plus the deltas after it, ordered by when
//! the user made them, so a use that syncs after a recount is not taken twice.

mod handlers;
mod movement;
mod rules;

pub use handlers::routes;
pub use movement::{
    MovementReason, NewMovement, StockMovement, list_changed_movements, record_movements,
};
pub use rules::{calculate_stock_deltas, get_shortage, is_part_needed};
