use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::checklists::{
    ChecklistRun, ChecklistTemplate, list_changed_runs, list_changed_templates,
};
use crate::garages::{Garage, find_garage};
use crate::parts::{Part, list_changed_parts};
use crate::photos::{Photo, list_changed_photos};
use crate::service_entries::{ServiceEntry, list_changed_entries};
use crate::service_parts::{ServicePart, list_changed_service_parts};
use crate::shopping::{ShoppingItem, list_changed_items};
use crate::stock::{StockMovement, list_changed_movements};
use crate::tasks::{Task, list_changed_tasks};
use crate::team::{Member, list_changed_members};
use crate::vehicles::{Vehicle, list_changed_vehicles};

/// Created and updated records, by collection.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangedRecords {
    garages: Vec<Garage>,
    members: Vec<Member>,
    vehicles: Vec<Vehicle>,
    photos: Vec<Photo>,
    parts: Vec<Part>,
    stock_movements: Vec<StockMovement>,
    service_entries: Vec<ServiceEntry>,
    service_parts: Vec<ServicePart>,
    shopping_items: Vec<ShoppingItem>,
    tasks: Vec<Task>,
    checklist_templates: Vec<ChecklistTemplate>,
    checklist_runs: Vec<ChecklistRun>,
}

pub async fn list_changed_records(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<ChangedRecords> {
    Ok(ChangedRecords {
        // Every write changes the garage's revision.
        garages: vec![find_garage(connection, garage_id).await?],
        members: list_changed_members(connection, garage_id, after_revision).await?,
        vehicles: list_changed_vehicles(connection, garage_id, after_revision).await?,
        photos: list_changed_photos(connection, garage_id, after_revision).await?,
        parts: list_changed_parts(connection, garage_id, after_revision).await?,
        stock_movements: list_changed_movements(connection, garage_id, after_revision).await?,
        service_entries: list_changed_entries(connection, garage_id, after_revision).await?,
        service_parts: list_changed_service_parts(connection, garage_id, after_revision).await?,
        shopping_items: list_changed_items(connection, garage_id, after_revision).await?,
        tasks: list_changed_tasks(connection, garage_id, after_revision).await?,
        checklist_templates: list_changed_templates(connection, garage_id, after_revision).await?,
        checklist_runs: list_changed_runs(connection, garage_id, after_revision).await?,
    })
}
