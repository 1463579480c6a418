//! Field types that carry their own parsing, validation rule and OpenAPI schema.
//! A request struct applies a type's rule with `#[garde(dive)]`.

mod email_address;
mod number;
mod text;
mod time;

pub use email_address::EmailAddress;
pub use number::{
    Amount, Count, Delta, MAX_DECIMAL, MAX_MILEAGE, Mileage, MileageInterval, Quantity,
};
pub use text::{Name, Notes, OptionalName, OptionalText, Text};
pub use time::{CalendarDate, Timestamp};
use uuid::Uuid;

/// Returns the id that a client chose for a new record, or generates one.
pub fn resolve_id(requested_id: Option<Uuid>) -> Uuid {
    requested_id.unwrap_or_else(Uuid::now_v7)
}
