use axum::response::{NoContent, Response};
use utoipa_axum::routes;
use uuid::Uuid;

use super::item::{ShoppingItem, ShoppingItemInput, ShoppingStatus};
use super::queries::{find_item, insert_item, list_changed_items, save_item};
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target,
    WriteHeaders, WriteRequest,
};
use crate::http::{ApiRouter, Created, Json, JsonResult, Path};

type ShoppingItemPatch = Patch<ShoppingItemInput>;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_shopping_items, create_shopping_item)).routes(routes!(
        get_shopping_item,
        update_shopping_item,
        delete_shopping_item
    ))
}

/// List a garage's shopping items
#[utoipa::path(get, path = "/garages/{id}/shopping-items", tag = "shopping",
    responses((status = OK, body = Vec<ShoppingItem>)))]
async fn list_shopping_items(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<ShoppingItem>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_items(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Add a shopping item
#[utoipa::path(post, path = "/garages/{id}/shopping-items", tag = "shopping", params(WriteHeaders),
    request_body = ShoppingItemInput, responses((status = CREATED, body = ShoppingItem)))]
async fn create_shopping_item(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ShoppingItemInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Editor).await?;
    let Json(input) = body?;
    let item = insert_item(&mut write, &input).await?;
    let event = item.subject().into_event(Action::Created, "added {} to the shopping list");
    write.commit(event, Created(item)).await
}

/// Get a shopping item
#[utoipa::path(get, path = "/shopping-items/{id}", tag = "shopping",
    responses((status = OK, body = ShoppingItem)))]
async fn get_shopping_item(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ShoppingItem>> {
    let mut read = GarageRead::begin(&request, Target::ShoppingItem(id)).await?;
    Ok(Json(find_item(read.connection(), id).await?))
}

/// Edit a shopping item, or move it to any status
#[utoipa::path(patch, path = "/shopping-items/{id}", tag = "shopping", params(WriteHeaders),
    request_body = ShoppingItemPatch, responses((status = OK, body = ShoppingItem)))]
async fn update_shopping_item(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ShoppingItemPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ShoppingItem(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_item(write.connection(), id).await?;
    let (mut write, mut edit) = write.resolve_patch(&stored, patch).await?;
    let item = save_item(&mut write, id, &edit).await?;
    edit.reconcile_changes(&item)?;
    let event = if edit.has_changed("status") {
        item.subject().into_event(Action::StatusChanged, get_status_template(item.status))
    } else {
        item.subject().into_event(Action::Updated, "edited {} on the shopping list")
    };
    write.commit(edit.annotate_event(event), Json(item)).await
}

fn get_status_template(status: ShoppingStatus) -> &'static str {
    match status {
        ShoppingStatus::Needed => "marked {} needed",
        ShoppingStatus::Ordered => "marked {} ordered",
        ShoppingStatus::PickedUp => "marked {} picked up",
        ShoppingStatus::Bought => "marked {} bought",
    }
}

/// Delete a shopping item
#[utoipa::path(delete, path = "/shopping-items/{id}", tag = "shopping", params(WriteHeaders),
    responses((status = NO_CONTENT)))]
async fn delete_shopping_item(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::ShoppingItem(id), Role::Editor).await?;
    let item =
        sqlx::query_as!(ShoppingItem, "DELETE FROM shopping_items WHERE id = $1 RETURNING *", id)
            .fetch_one(write.connection())
            .await?;
    let event = item.subject().into_event(Action::Deleted, "removed {} from the shopping list");
    write.commit(event, NoContent).await
}
