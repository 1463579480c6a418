use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::garage_access::GarageWrite;
use crate::values::Timestamp;

/// A change of stock. Exactly one of `delta` and `count` is set.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockMovement {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub part_id: Uuid,
    pub delta: Option<Decimal>,
    pub count: Option<Decimal>,
    pub reason: MovementReason,
    /// The service entry for the reason `service`, or the shopping item for `purchase`.
    pub source_id: Option<Uuid>,
    pub actor_id: Uuid,
    pub occurred_at: Timestamp,
    pub revision: i64,
}

#[derive(Clone, Copy, Debug, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "movement_reason", rename_all = "snake_case")]
pub enum MovementReason {
    Recount,
    Adjustment,
    Service,
    Purchase,
    Import,
}

#[derive(Serialize)]
pub struct NewMovement {
    pub id: Uuid,
    part_id: Uuid,
    delta: Option<Decimal>,
    count: Option<Decimal>,
}

impl NewMovement {
    pub fn from_delta(part_id: Uuid, delta: Decimal) -> Self {
        Self { id: Uuid::now_v7(), part_id, delta: Some(delta), count: None }
    }

    pub fn from_count(part_id: Uuid, count: Decimal) -> Self {
        Self { id: Uuid::now_v7(), part_id, delta: None, count: Some(count) }
    }
}

/// Stores `movements`. The `apply_stock_movement` trigger updates their parts' stock.
pub async fn record_movements(
    write: &mut GarageWrite,
    movements: &[NewMovement],
    reason: MovementReason,
    source_id: Option<Uuid>,
) -> sqlx::Result<()> {
    if movements.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO stock_movements (
             id, garage_id, part_id, delta, count, reason, source_id, actor_id, occurred_at
         )
         SELECT id, $2, part_id, delta, count, $3, $4, $5, $6
         FROM jsonb_populate_recordset(NULL::stock_movements, $1)",
        Json(movements) as _,
        write.garage_id,
        reason,
        source_id,
        write.user_id,
        write.edited_at,
    )
    .execute(write.connection())
    .await?;
    Ok(())
}

pub async fn list_changed_movements(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<StockMovement>> {
    sqlx::query_as!(
        StockMovement,
        "SELECT * FROM stock_movements WHERE garage_id = $1 AND revision > $2
         ORDER BY revision",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}
