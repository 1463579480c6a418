//! Vehicles, their specs and their derived mileage.

mod handlers;
mod input;
mod mileage;
mod queries;
mod vehicle;

pub use handlers::routes;
pub use mileage::refresh_mileage;
pub use queries::list_changed_vehicles;
pub use vehicle::{BodyStyle, MileageUnit, Vehicle};
