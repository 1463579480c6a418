//! The parts used in a service entry, and their effect on stock.

mod handlers;
mod queries;
mod service_part;

pub use handlers::routes;
pub use queries::{
    add_service_parts, group_vehicle_parts_by_entry, inherit_entry_values,
    list_changed_service_parts, list_entry_parts, record_service_movements,
};
pub use service_part::{ServicePart, ServicePartInput, require_part_name};
