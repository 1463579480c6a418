use uuid::Uuid;

use super::Vehicle;
use super::input::VehicleInput;
use crate::garage_access::GarageWrite;

/// Derives the vehicle's mileage again, after a change to its service entries or manual reading.
/// The app predicts the result in `calculateMileage`.
pub async fn refresh_mileage(write: &mut GarageWrite, vehicle_id: Uuid) -> sqlx::Result<()> {
    // Without the LIMIT, a plan made while the table was small reads the vehicle's whole history.
    sqlx::query!(
        "UPDATE vehicles SET mileage = greatest(manual_mileage, entries.highest_mileage)
         FROM (
             SELECT max(mileage) AS highest_mileage FROM (
                 SELECT mileage FROM service_entries
                 WHERE vehicle_id = $1 AND NOT is_excluded_from_mileage
                 ORDER BY mileage DESC LIMIT 1
             ) AS highest_entry
         ) AS entries
         WHERE id = $1 AND mileage <> greatest(manual_mileage, entries.highest_mileage)",
        vehicle_id,
    )
    .execute(write.connection())
    .await?;
    Ok(())
}

/// Stores the reading in `values`, unless `vehicle` has a later one.
pub async fn set_mileage(
    write: &mut GarageWrite,
    vehicle: &Vehicle,
    values: &VehicleInput,
) -> sqlx::Result<()> {
    if write.edited_at < vehicle.mileage_set_at {
        return Ok(());
    }
    sqlx::query!(
        "WITH excluded_entries AS (
             UPDATE service_entries SET is_excluded_from_mileage = true
             WHERE vehicle_id = $1 AND id = ANY($2)
         )
         UPDATE vehicles SET manual_mileage = $3, mileage_set_at = $4 WHERE id = $1",
        vehicle.id,
        &values.excluded_service_entry_ids,
        values.mileage.0,
        write.edited_at,
    )
    .execute(write.connection())
    .await?;
    refresh_mileage(write, vehicle.id).await
}
