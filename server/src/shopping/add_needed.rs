//! Adds needed parts to the list without duplicates, since two members may both ask offline.

use std::collections::HashMap;

use axum::response::Response;
use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::ShoppingItem;
use crate::activity::{Action, Event, format_count};
use crate::error::ApiResult;
use crate::garage_access::{Editable, GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json, JsonResult, Path};
use crate::stock::{get_shortage, is_part_needed};
use crate::values::MAX_DECIMAL;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(add_needed_items))
}

#[derive(Deserialize, Validate, ToSchema)]
struct AddNeededInput {
    /// The parts to consider, each with the id for its item. Defaults to every part.
    #[garde(skip)]
    items: Option<Vec<RequestedItem>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RequestedItem {
    id: Uuid,
    part_id: Uuid,
}

#[derive(Serialize)]
struct NeededItem {
    id: Uuid,
    part_id: Uuid,
    name: String,
    qty: Decimal,
}

/// Add an item for each needed part that has no open item
#[utoipa::path(post, path = "/garages/{id}/shopping-items/add-needed", tag = "shopping",
    params(WriteHeaders), request_body = AddNeededInput,
    responses((status = OK, description = "The created items", body = Vec<ShoppingItem>)))]
async fn add_needed_items(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<AddNeededInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Editor).await?;
    let Json(input) = body?;
    let mut needed_items = list_needed_items(&mut write).await?;
    if let Some(requested_items) = &input.items {
        needed_items = select_requested_items(needed_items, requested_items);
    }
    let items = sqlx::query_as!(
        ShoppingItem,
        "INSERT INTO shopping_items (
             id, garage_id, part_id, name, qty, created_at, edited_at, edited_by
         )
         SELECT id, $2, part_id, name, qty, $3, $3, $4
         FROM jsonb_populate_recordset(NULL::shopping_items, $1)
         ON CONFLICT (id) DO NOTHING RETURNING *",
        sqlx::types::Json(needed_items) as _,
        id,
        write.edited_at,
        write.user_id,
    )
    .fetch_all(write.connection())
    .await?;
    write.commit(describe_added_items(&items), Json(items)).await
}

async fn list_needed_items(write: &mut GarageWrite) -> sqlx::Result<Vec<NeededItem>> {
    let unlisted_parts = sqlx::query!(
        "SELECT id, name, qty_on_hand, min_qty FROM parts
         WHERE garage_id = $1
           AND NOT EXISTS (SELECT FROM shopping_items WHERE part_id = parts.id AND status <> 'bought')
         ORDER BY created_at, id",
        write.garage_id,
    )
    .fetch_all(write.connection())
    .await?;
    Ok(unlisted_parts
        .into_iter()
        .filter(|part| is_part_needed(part.qty_on_hand, part.min_qty))
        .map(|part| NeededItem {
            id: Uuid::now_v7(),
            part_id: part.id,
            name: part.name,
            // Negative stock can make a shortage exceed the largest valid quantity.
            qty: get_shortage(part.qty_on_hand, part.min_qty).min(MAX_DECIMAL),
        })
        .collect())
}

fn select_requested_items(
    needed_items: Vec<NeededItem>,
    requested_items: &[RequestedItem],
) -> Vec<NeededItem> {
    let item_ids_by_part_id: HashMap<Uuid, Uuid> =
        requested_items.iter().map(|item| (item.part_id, item.id)).collect();
    needed_items
        .into_iter()
        .filter_map(|item| {
            Some(NeededItem { id: *item_ids_by_part_id.get(&item.part_id)?, ..item })
        })
        .collect()
}

fn describe_added_items(items: &[ShoppingItem]) -> Option<Event> {
    let mut subject = items.first()?.subject();
    if items.len() > 1 {
        subject.name = format_count(items.len(), "needed part", "needed parts");
    }
    Some(subject.into_event(Action::Created, "added {} to the shopping list"))
}
