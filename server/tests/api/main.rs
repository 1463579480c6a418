//! Tests of the real server over HTTP, each with a database of its own.
//! They form one binary, so that the server is linked once.

mod changes;
mod checklists;
mod command_line;
mod conflicts;
mod feed;
mod garages;
mod http;
mod idempotency;
mod imports;
mod live_events;
mod operations;
mod query_plans;
mod roles;
mod row_level_security;
mod service;
mod shared_cases;
mod shopping;
mod stock;
mod support;
mod tasks;
mod vehicles;
