//! Tests of the real server over HTTP, each with a database of its own.
//! They form one binary, so that the server is linked once.

mod account;
mod account_deletion;
mod changes;
mod checklists;
mod command_line;
mod conflicts;
mod feed;
mod garages;
mod http;
mod idempotency;
mod imports;
mod invites;
mod jobs;
mod live_events;
mod magic_links;
mod members;
mod operations;
mod photo_content;
mod photos;
mod query_plans;
mod rate_limits;
mod received_invites;
mod roles;
mod row_level_security;
mod service;
mod sessions;
mod shared_cases;
mod shopping;
mod sign_in;
mod stock;
mod support;
mod tasks;
mod unread_body;
mod vehicles;
