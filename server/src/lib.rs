//! The Pitcart API. Each resource has a module with its records, SQL and handlers, and
//! [`garage_access`] holds the transactions that all of them run in.

pub mod activity;
pub mod config;
pub mod database;
pub mod error;
pub mod garage_access;
pub mod http;
pub mod live;
mod server;
pub mod state;
pub mod validation;
pub mod values;

pub use config::Config;
pub use server::serve;
pub use state::AppState;
