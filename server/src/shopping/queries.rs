use sqlx::PgConnection;
use uuid::Uuid;

use super::item::{ShoppingItem, ShoppingItemInput};
use crate::garage_access::{Edit, GarageWrite};
use crate::values::resolve_id;

pub async fn find_item(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<ShoppingItem> {
    sqlx::query_as!(ShoppingItem, "SELECT * FROM shopping_items WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_changed_items(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<ShoppingItem>> {
    sqlx::query_as!(
        ShoppingItem,
        "SELECT * FROM shopping_items WHERE garage_id = $1 AND revision > $2
         ORDER BY created_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_item(
    write: &mut GarageWrite,
    values: &ShoppingItemInput,
) -> sqlx::Result<ShoppingItem> {
    sqlx::query_as!(
        ShoppingItem,
        "INSERT INTO shopping_items (
             id, garage_id, part_id, assignee_id, name, qty, status, notes,
             created_at, edited_at, edited_by
         ) VALUES (
             $1, $2, (SELECT id FROM parts WHERE id = $3 AND garage_id = $2),
             find_assignee_id($2, $4), $5, $6, $7, $8, $9, $9, $10
         ) RETURNING *",
        resolve_id(values.id),
        write.garage_id,
        values.part_id,
        values.assignee_id,
        values.name.as_str(),
        values.qty.0,
        values.status,
        values.notes.as_deref(),
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await
}

pub async fn save_item(
    write: &mut GarageWrite,
    id: Uuid,
    edit: &Edit<ShoppingItemInput>,
) -> sqlx::Result<ShoppingItem> {
    let values = &edit.values;
    sqlx::query_as!(
        ShoppingItem,
        "UPDATE shopping_items SET
             part_id = (SELECT id FROM parts WHERE id = $3 AND garage_id = $2),
             assignee_id = find_assignee_id($2, $4), name = $5, qty = $6, status = $7, notes = $8,
             edited_at = $9, edited_by = $10
         WHERE id = $1 RETURNING *",
        id,
        write.garage_id,
        values.part_id,
        values.assignee_id,
        values.name.as_str(),
        values.qty.0,
        values.status,
        values.notes.as_deref(),
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}
