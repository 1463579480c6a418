//! Live updates: tells connected phones that a garage has a new revision.

mod hub;
mod relay;
mod stream;

pub use hub::{EventHub, GarageRevision};
pub use relay::Relay;
pub use stream::routes;
