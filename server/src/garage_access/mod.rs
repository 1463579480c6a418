//! The transactions through which handlers read and write a garage.
//!
//! Both kinds check membership, then run the handler's queries under row-level security.

mod commit;
mod patch;
mod read;
mod request;
mod write;

pub use commit::{commit_and_publish, lock_garages};
pub use patch::{Edit, EditStamp, Editable, Patch, PatchInput};
pub use read::{BEFORE_FIRST_REVISION, GarageRead};
pub use request::{ReadRequest, WriteHeaders, WriteRequest};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
pub use write::GarageWrite;

/// Ordered by privilege.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "garage_role", rename_all = "snake_case")]
pub enum Role {
    Viewer,
    Editor,
    Admin,
}

/// The record that a request names, which determines the garage.
#[derive(Clone, Copy)]
pub enum Target {
    Garage(Uuid),
    Invite(Uuid),
    Vehicle(Uuid),
    Photo(Uuid),
    Part(Uuid),
    ServiceEntry(Uuid),
    ServicePart(Uuid),
    ShoppingItem(Uuid),
    Task(Uuid),
    ChecklistTemplate(Uuid),
    ChecklistRun(Uuid),
}

impl Target {
    fn table_and_id(self) -> (&'static str, Uuid) {
        match self {
            Self::Garage(id) => ("garages", id),
            Self::Invite(id) => ("invites", id),
            Self::Vehicle(id) => ("vehicles", id),
            Self::Photo(id) => ("photos", id),
            Self::Part(id) => ("parts", id),
            Self::ServiceEntry(id) => ("service_entries", id),
            Self::ServicePart(id) => ("service_parts", id),
            Self::ShoppingItem(id) => ("shopping_items", id),
            Self::Task(id) => ("tasks", id),
            Self::ChecklistTemplate(id) => ("checklist_templates", id),
            Self::ChecklistRun(id) => ("checklist_runs", id),
        }
    }
}
