//! Live updates: tells connected phones that a garage has a new revision.

mod hub;
mod relay;

pub use hub::{EventHub, GarageRevision};
pub use relay::Relay;
