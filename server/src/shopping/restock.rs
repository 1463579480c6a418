//! Adds a bought item to stock at most once, since two members may both accept the offer offline.

use axum::response::Response;
use utoipa_axum::routes;
use uuid::Uuid;

use super::ShoppingItem;
use super::queries::find_item;
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{Editable, GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json, Path};
use crate::stock::{MovementReason, NewMovement, record_movements};

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(restock_item))
}

/// Add an item's quantity to its part's stock
///
/// Changes nothing for an item that is already restocked or has no part.
#[utoipa::path(post, path = "/shopping-items/{id}/restock", tag = "shopping", params(WriteHeaders),
    responses((status = OK, body = ShoppingItem)))]
async fn restock_item(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ShoppingItem(id), Role::Editor).await?;
    let stored = find_item(write.connection(), id).await?;
    let (Some(part_id), None) = (stored.part_id, stored.restocked_at) else {
        return write.commit(None, Json(stored)).await;
    };
    let item = sqlx::query_as!(
        ShoppingItem,
        "UPDATE shopping_items SET restocked_at = $2 WHERE id = $1 RETURNING *",
        id,
        write.edited_at,
    )
    .fetch_one(write.connection())
    .await?;
    let purchase = NewMovement::from_delta(part_id, item.qty);
    record_movements(&mut write, &[purchase], MovementReason::Purchase, Some(id)).await?;
    let template = format!("added {} × {{}} to stock", item.qty);
    write.commit(item.subject().into_event(Action::Updated, &template), Json(item)).await
}
