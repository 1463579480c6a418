use sqlx::PgConnection;
use uuid::Uuid;

use super::part::{Part, PartInput};
use crate::garage_access::{Edit, GarageWrite};
use crate::values::resolve_id;

pub async fn find_part(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Part> {
    sqlx::query_as!(Part, "SELECT * FROM parts WHERE id = $1", id).fetch_one(connection).await
}

pub async fn list_changed_parts(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<Part>> {
    sqlx::query_as!(
        Part,
        "SELECT * FROM parts WHERE garage_id = $1 AND revision > $2 ORDER BY created_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_part(write: &mut GarageWrite, values: &PartInput) -> sqlx::Result<Part> {
    sqlx::query_as!(
        Part,
        "INSERT INTO parts (
             id, garage_id, vehicle_id, name, part_number, brand, category, qty_on_hand, min_qty,
             unit_cost, location, consumable, life_mileage, life_unit, counted_at, created_at,
             edited_at, edited_by
         ) VALUES (
             $1, $2, (SELECT id FROM vehicles WHERE id = $3 AND garage_id = $2), $4, $5, $6, $7, $8,
             $9, $10, $11, $12, $13, $14, $15, $15, $15, $16
         ) RETURNING *",
        resolve_id(values.id),
        write.garage_id,
        values.vehicle_id,
        values.name.as_str(),
        values.part_number.as_deref(),
        values.brand.as_deref(),
        values.category.as_deref(),
        values.qty_on_hand.0,
        values.min_qty.0,
        values.unit_cost.map(|cost| cost.0),
        values.location.as_deref(),
        values.consumable,
        values.life_mileage.map(|life| life.0),
        values.life_unit,
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await
}

pub async fn save_part(
    write: &mut GarageWrite,
    id: Uuid,
    edit: &Edit<PartInput>,
) -> sqlx::Result<Part> {
    let values = &edit.values;
    sqlx::query_as!(
        Part,
        "UPDATE parts SET
             vehicle_id = (SELECT id FROM vehicles WHERE id = $2 AND garage_id = parts.garage_id),
             name = $3, part_number = $4, brand = $5, category = $6, min_qty = $7, unit_cost = $8,
             location = $9, consumable = $10, life_mileage = $11, life_unit = $12,
             edited_at = $13, edited_by = $14
         WHERE id = $1 RETURNING *",
        id,
        values.vehicle_id,
        values.name.as_str(),
        values.part_number.as_deref(),
        values.brand.as_deref(),
        values.category.as_deref(),
        values.min_qty.0,
        values.unit_cost.map(|cost| cost.0),
        values.location.as_deref(),
        values.consumable,
        values.life_mileage.map(|life| life.0),
        values.life_unit,
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}
