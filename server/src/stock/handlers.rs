use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{MovementReason, NewMovement, StockMovement, record_movements};
use crate::activity::{Action, Event, FieldChange};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{
    Editable, GarageRead, GarageWrite, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};
use crate::parts::{Part, find_part};
use crate::values::{Count, Delta, resolve_id};

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_stock_movements, create_stock_movement))
}

/// Exactly one of `delta` and `count` is required.
#[derive(Deserialize, Validate, ToSchema)]
struct StockMovementInput {
    #[garde(skip)]
    id: Option<Uuid>,
    #[garde(dive)]
    delta: Option<Delta>,
    #[garde(dive)]
    count: Option<Count>,
}

/// List a part's stock movements, oldest first
#[utoipa::path(get, path = "/parts/{id}/stock-movements", tag = "parts",
    responses((status = OK, body = Vec<StockMovement>)))]
async fn list_stock_movements(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<StockMovement>>> {
    let mut read = GarageRead::begin(&request, Target::Part(id)).await?;
    let movements = sqlx::query_as!(
        StockMovement,
        "SELECT * FROM stock_movements WHERE part_id = $1 ORDER BY occurred_at, revision",
        id,
    )
    .fetch_all(read.connection())
    .await?;
    Ok(Json(movements))
}

/// Adjust or recount a part's stock
#[utoipa::path(post, path = "/parts/{id}/stock-movements", tag = "parts", params(WriteHeaders),
    request_body = StockMovementInput, responses((status = CREATED, body = StockMovement)))]
async fn create_stock_movement(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<StockMovementInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Part(id), Role::Editor).await?;
    let Json(input) = body?;
    let (mut new_movement, reason) = match (input.delta, input.count) {
        (Some(delta), None) => (NewMovement::from_delta(id, delta.0), MovementReason::Adjustment),
        (None, Some(count)) => (NewMovement::from_count(id, count.0), MovementReason::Recount),
        _ => return Err(ApiError::invalid_field("delta", "send either delta or count")),
    };
    let movement_id = resolve_id(input.id);
    new_movement.id = movement_id;

    let previous_part = find_part(write.connection(), id).await?;
    record_movements(&mut write, &[new_movement], reason, None).await?;
    let part = find_part(write.connection(), id).await?;
    let movement =
        sqlx::query_as!(StockMovement, "SELECT * FROM stock_movements WHERE id = $1", movement_id)
            .fetch_one(write.connection())
            .await?;
    write.commit(describe_movement(&movement, &previous_part, &part), Created(movement)).await
}

fn describe_movement(movement: &StockMovement, previous_part: &Part, part: &Part) -> Event {
    let template = match movement.delta {
        None => "recounted {}".to_owned(),
        Some(delta) if delta.is_sign_negative() => format!("took {} × {{}} from stock", -delta),
        Some(delta) => format!("added {delta} × {{}} to stock"),
    };
    let change = FieldChange::between(
        "qtyOnHand",
        previous_part.qty_on_hand.to_string(),
        part.qty_on_hand.to_string(),
    );
    part.subject().into_event(Action::Updated, &template).with_changes(change)
}
