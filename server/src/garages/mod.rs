//! Garages: the unit of membership, locking and sync.

mod garage;
mod handlers;

pub use garage::{Garage, GarageSummary, find_garage, find_garage_summary};
pub use handlers::routes;
