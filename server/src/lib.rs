//! The Pitcart API. Each resource has a module with its records, SQL and handlers, and
//! [`garage_access`] holds the transactions that all of them run in.

pub mod account;
pub mod activity;
pub mod auth;
mod blocking_pool;
pub mod config;
pub mod database;
pub mod error;
pub mod garage_access;
pub mod http;
pub mod jobs;
pub mod live;
pub mod mail;
pub mod photos;
pub mod rate_limits;
mod server;
pub mod state;
pub mod team;
pub mod validation;
pub mod values;

pub use config::Config;
pub use server::serve;
pub use state::AppState;
