use std::collections::HashMap;

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{ServicePart, ServicePartInput};
use crate::garage_access::{Edit, GarageWrite};
use crate::service_entries::ServiceEntry;
use crate::stock::{MovementReason, calculate_stock_deltas, record_movements};

pub async fn find_service_part(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<ServicePart> {
    sqlx::query_as!(ServicePart, "SELECT * FROM service_parts WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_entry_parts(
    connection: &mut PgConnection,
    entry_id: Uuid,
) -> sqlx::Result<Vec<ServicePart>> {
    sqlx::query_as!(
        ServicePart,
        "SELECT * FROM service_parts WHERE service_entry_id = $1 ORDER BY sequence_number",
        entry_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn group_vehicle_parts_by_entry(
    connection: &mut PgConnection,
    vehicle_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, Vec<ServicePart>>> {
    let parts = sqlx::query_as!(
        ServicePart,
        "SELECT * FROM service_parts
         WHERE service_entry_id IN (SELECT id FROM service_entries WHERE vehicle_id = $1)
         ORDER BY sequence_number",
        vehicle_id,
    )
    .fetch_all(connection)
    .await?;
    let mut parts_by_entry_id = HashMap::<Uuid, Vec<ServicePart>>::new();
    for part in parts {
        parts_by_entry_id.entry(part.service_entry_id).or_default().push(part);
    }
    Ok(parts_by_entry_id)
}

pub async fn list_changed_service_parts(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<ServicePart>> {
    sqlx::query_as!(
        ServicePart,
        "SELECT * FROM service_parts WHERE garage_id = $1 AND revision > $2
         ORDER BY sequence_number",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

/// Inserts the parts in order and takes the linked ones from stock.
pub async fn add_service_parts(
    write: &mut GarageWrite,
    entry: &ServiceEntry,
    inputs: &[ServicePartInput],
) -> sqlx::Result<Vec<ServicePart>> {
    if inputs.is_empty() {
        return Ok(Vec::new());
    }
    let parts = sqlx::query_as!(
        ServicePart,
        r#"INSERT INTO service_parts (
               id, garage_id, service_entry_id, part_id, name, quantity, cost, notes, position,
               date, has_own_date, mileage, has_own_mileage, is_from_stock, is_removed,
               created_at, edited_at, edited_by
           )
           SELECT coalesce(id, gen_random_uuid()), $2, $3,
                  (SELECT id FROM parts WHERE id = "partId" AND garage_id = $2),
                  coalesce(name, (SELECT name FROM parts WHERE id = "partId" AND garage_id = $2), ''),
                  quantity, cost, notes, position,
                  coalesce(date, $4), coalesce(date <> $4, false),
                  coalesce(mileage, $5), coalesce(mileage <> $5, false),
                  "isFromStock", "isRemoved", $6, $6, $7
           FROM jsonb_to_recordset($1) AS input (
               id uuid, "partId" uuid, name text, quantity numeric, cost numeric, notes text,
               position text, date date, mileage integer, "isFromStock" boolean, "isRemoved" boolean
           )
           RETURNING *"#,
        Json(inputs) as _,
        write.garage_id,
        entry.id,
        entry.date,
        entry.mileage,
        write.edited_at,
        write.user_id,
    )
    .fetch_all(write.connection())
    .await?;
    record_service_movements(write, entry.id, &[], &parts).await?;
    Ok(parts)
}

pub async fn save_service_part(
    write: &mut GarageWrite,
    stored: &ServicePart,
    entry: &ServiceEntry,
    edit: &Edit<ServicePartInput>,
) -> sqlx::Result<ServicePart> {
    let values = &edit.values;
    sqlx::query_as!(
        ServicePart,
        "UPDATE service_parts SET
             part_id = (SELECT id FROM parts WHERE id = $3 AND garage_id = $2),
             name = coalesce($4, (SELECT name FROM parts WHERE id = $3 AND garage_id = $2), ''),
             quantity = $5, cost = $6, notes = $7, position = $8, date = $9, has_own_date = $10,
             mileage = $11, has_own_mileage = $12, is_from_stock = $13, is_removed = $14,
             edited_at = $15, edited_by = $16
         WHERE id = $1 RETURNING *",
        stored.id,
        write.garage_id,
        values.part_id,
        values.name.as_deref(),
        values.quantity.0,
        values.cost.map(|cost| cost.0),
        values.notes.as_deref(),
        values.position.as_deref(),
        values.date.unwrap_or(entry.date),
        if edit.was_sent("date") { values.date.is_some() } else { stored.has_own_date },
        values.mileage.map_or(entry.mileage, |mileage| mileage.0),
        if edit.was_sent("mileage") { values.mileage.is_some() } else { stored.has_own_mileage },
        values.is_from_stock,
        values.is_removed,
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}

/// Gives the entry's parts its date and mileage, except where they have their own.
pub async fn inherit_entry_values(
    write: &mut GarageWrite,
    entry: &ServiceEntry,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE service_parts SET
             date = CASE WHEN has_own_date THEN date ELSE $2 END,
             mileage = CASE WHEN has_own_mileage THEN mileage ELSE $3 END
         WHERE service_entry_id = $1
           AND ((NOT has_own_date AND date <> $2) OR (NOT has_own_mileage AND mileage <> $3))",
        entry.id,
        entry.date,
        entry.mileage,
    )
    .execute(write.connection())
    .await?;
    Ok(())
}

/// Moves stock for one service entry whose `previous_parts` are replaced by `next_parts`.
pub async fn record_service_movements(
    write: &mut GarageWrite,
    entry_id: Uuid,
    previous_parts: &[ServicePart],
    next_parts: &[ServicePart],
) -> sqlx::Result<()> {
    let movements = calculate_stock_deltas(previous_parts, next_parts);
    record_movements(write, &movements, MovementReason::Service, Some(entry_id)).await
}
