//! The pull half of sync: everything in a garage that changed after a cursor.

mod cursor;
mod handlers;
mod records;

pub use handlers::routes;
