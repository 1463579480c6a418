//! The activity feed: one event for each write that changed something.

mod event;
mod feed;

pub use event::{Action, Entity, Event, FieldChange, Subject, format_count, insert_event};
pub use feed::routes;
