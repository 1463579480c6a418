mod app;
mod client;
mod clock;
mod database;
mod event_stream;
mod garage;
mod mail;
mod records;

pub use app::{TestApp, TestUser};
pub use client::{JsonExt, TestClient, TestRequest, TestResponse};
pub use clock::advance_server_clock;
pub use database::list_garage_tables;
pub use event_stream::EventStream;
pub use garage::{TestGarage, build_entry};
pub use records::create_id;
