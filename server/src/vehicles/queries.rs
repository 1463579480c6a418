use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Vehicle;
use super::input::VehicleInput;
use crate::garage_access::{Edit, GarageWrite};
use crate::values::resolve_id;

pub async fn find_vehicle(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Vehicle> {
    sqlx::query_as!(Vehicle, "SELECT * FROM vehicles WHERE id = $1", id).fetch_one(connection).await
}

pub async fn list_changed_vehicles(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<Vehicle>> {
    sqlx::query_as!(
        Vehicle,
        "SELECT * FROM vehicles WHERE garage_id = $1 AND revision > $2 ORDER BY created_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

// Specs are bound as text here and below, because a JSON parameter is jsonb, which sorts its keys.
pub async fn insert_vehicle(
    write: &mut GarageWrite,
    values: &VehicleInput,
) -> sqlx::Result<Vehicle> {
    let specs = values.order_specs();
    let spec_order: Vec<String> = specs.keys().cloned().collect();
    sqlx::query_as!(
        Vehicle,
        "INSERT INTO vehicles (
             id, garage_id, year, make, model, trim, nickname, vin, chassis_number, class,
             race_number, body_style, paint_color, mileage_unit, specs, spec_order, notes, archived,
             mileage, manual_mileage, mileage_set_at, created_at, edited_at, edited_by
         ) VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15::text::json, $16, $17,
             $18, $19, $19, $20, $20, $20, $21
         ) RETURNING *",
        resolve_id(values.id),
        write.garage_id,
        values.year,
        values.make.as_str(),
        values.model.as_str(),
        values.trim.as_deref(),
        values.nickname.as_deref(),
        values.vin,
        values.chassis_number.as_deref(),
        values.class.as_deref(),
        values.race_number.as_deref(),
        values.body_style,
        values.paint_color,
        values.mileage_unit,
        Value::Object(specs).to_string(),
        &spec_order,
        values.notes.as_deref(),
        values.archived,
        values.mileage.0,
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await
}

/// Stores every field except the mileage reading.
pub async fn save_vehicle(
    write: &mut GarageWrite,
    id: Uuid,
    edit: &Edit<VehicleInput>,
) -> sqlx::Result<Vehicle> {
    let values = &edit.values;
    let specs = values.order_specs();
    let spec_order: Vec<String> = specs.keys().cloned().collect();
    sqlx::query_as!(
        Vehicle,
        "UPDATE vehicles SET
             year = $2, make = $3, model = $4, trim = $5, nickname = $6, vin = $7,
             chassis_number = $8, class = $9, race_number = $10, body_style = $11, paint_color = $12,
             mileage_unit = $13, specs = $14::text::json, spec_order = $15, notes = $16,
             archived = $17,
             cover_photo_id = (SELECT id FROM photos WHERE id = $18 AND vehicle_id = $1),
             edited_at = $19, edited_by = $20
         WHERE id = $1 RETURNING *",
        id,
        values.year,
        values.make.as_str(),
        values.model.as_str(),
        values.trim.as_deref(),
        values.nickname.as_deref(),
        values.vin,
        values.chassis_number.as_deref(),
        values.class.as_deref(),
        values.race_number.as_deref(),
        values.body_style,
        values.paint_color,
        values.mileage_unit,
        Value::Object(specs).to_string(),
        &spec_order,
        values.notes.as_deref(),
        values.archived,
        values.cover_photo_id,
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}
