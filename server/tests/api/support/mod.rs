mod app;
mod client;
mod database;
mod garage;
mod mail;

pub use app::{TestApp, TestUser};
pub use client::JsonExt;
pub use garage::TestGarage;
