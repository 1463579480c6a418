use std::cmp::Reverse;

use sqlx::PgConnection;
use uuid::Uuid;

use super::entry::{ServiceEntry, ServiceEntryInput};
use crate::garage_access::{Edit, GarageWrite};
use crate::values::resolve_id;

pub async fn find_entry(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<ServiceEntry> {
    sqlx::query_as!(ServiceEntry, "SELECT * FROM service_entries WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_vehicle_entries(
    connection: &mut PgConnection,
    vehicle_id: Uuid,
) -> sqlx::Result<Vec<ServiceEntry>> {
    let mut entries = sqlx::query_as!(
        ServiceEntry,
        "SELECT * FROM service_entries WHERE vehicle_id = $1",
        vehicle_id,
    )
    .fetch_all(connection)
    .await?;
    // With ORDER BY, decoding could not start until PostgreSQL had read and sorted every row.
    entries.sort_by_cached_key(|entry| Reverse((entry.date, entry.mileage, entry.created_at)));
    Ok(entries)
}

pub async fn list_changed_entries(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<ServiceEntry>> {
    sqlx::query_as!(
        ServiceEntry,
        "SELECT * FROM service_entries WHERE garage_id = $1 AND revision > $2",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_entry(
    write: &mut GarageWrite,
    vehicle_id: Uuid,
    values: &ServiceEntryInput,
) -> sqlx::Result<ServiceEntry> {
    sqlx::query_as!(
        ServiceEntry,
        "INSERT INTO service_entries (
             id, garage_id, vehicle_id, date, mileage, type, title, notes, labor_cost,
             created_at, edited_at, created_by, edited_by
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11, $11) RETURNING *",
        resolve_id(values.id),
        write.garage_id,
        vehicle_id,
        values.date,
        values.mileage.0,
        values.r#type,
        values.title.as_str(),
        values.notes.as_deref(),
        values.labor_cost.map(|cost| cost.0),
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await
}

pub async fn save_entry(
    write: &mut GarageWrite,
    id: Uuid,
    edit: &Edit<ServiceEntryInput>,
) -> sqlx::Result<ServiceEntry> {
    let values = &edit.values;
    sqlx::query_as!(
        ServiceEntry,
        "UPDATE service_entries SET
             date = $2, mileage = $3, type = $4, title = $5, notes = $6, labor_cost = $7,
             is_excluded_from_mileage = is_excluded_from_mileage AND mileage = $3,
             edited_at = $8, edited_by = $9
         WHERE id = $1 RETURNING *",
        id,
        values.date,
        values.mileage.0,
        values.r#type,
        values.title.as_str(),
        values.notes.as_deref(),
        values.labor_cost.map(|cost| cost.0),
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}
