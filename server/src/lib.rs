//! The Pitcart API. Each resource has a module with its records, SQL and handlers, and
//! `garage_access` holds the transactions that all of them run in.

mod account;
mod activity;
mod auth;
mod blocking_pool;
mod changes;
mod checklists;
pub mod config;
pub mod database;
mod error;
mod garage_access;
mod garages;
pub mod http;
mod import;
pub mod jobs;
mod live;
pub mod mail;
mod parts;
mod photos;
mod rate_limits;
mod server;
mod service_entries;
mod service_parts;
mod shopping;
mod state;
pub mod stock;
pub mod tasks;
mod team;
mod validation;
mod values;
mod vehicles;

pub use config::Config;
pub use server::serve;
pub use state::AppState;
