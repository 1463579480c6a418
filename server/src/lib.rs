//! The Pitcart API. Each resource has a module with its records, SQL and handlers, and
//! [`garage_access`] holds the transactions that all of them run in.

pub mod account;
pub mod activity;
pub mod auth;
mod blocking_pool;
pub mod changes;
pub mod checklists;
pub mod config;
pub mod database;
pub mod error;
pub mod garage_access;
pub mod garages;
pub mod http;
mod import;
pub mod jobs;
pub mod live;
pub mod mail;
pub mod parts;
pub mod photos;
pub mod rate_limits;
mod server;
pub mod service_entries;
pub mod service_parts;
pub mod shopping;
pub mod state;
pub mod stock;
pub mod tasks;
pub mod team;
pub mod validation;
pub mod values;
pub mod vehicles;

pub use config::Config;
pub use server::serve;
pub use state::AppState;
