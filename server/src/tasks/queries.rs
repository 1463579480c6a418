use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::task::{Task, TaskInput};
use crate::garage_access::{Edit, GarageWrite};
use crate::values::resolve_id;

pub async fn find_task(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Task> {
    sqlx::query_as!(Task, "SELECT * FROM tasks WHERE id = $1", id).fetch_one(connection).await
}

pub async fn list_changed_tasks(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<Task>> {
    sqlx::query_as!(
        Task,
        "SELECT * FROM tasks WHERE garage_id = $1 AND revision > $2 ORDER BY created_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

/// Drops links to records that the garage lacks, and the mileage values of a task with no vehicle.
pub async fn normalize_task(write: &mut GarageWrite, values: &mut TaskInput) -> sqlx::Result<()> {
    let part_ids: Vec<Uuid> = values.parts.iter().map(|part| part.part_id).collect();
    let links = sqlx::query!(
        r#"SELECT (SELECT id FROM vehicles WHERE id = $2 AND garage_id = $1) AS vehicle_id,
                  find_assignee_id($1, $3) AS assignee_id,
                  ARRAY(SELECT id FROM parts WHERE id = ANY($4) AND garage_id = $1) AS "part_ids!""#,
        write.garage_id,
        values.vehicle_id,
        values.assignee_id,
        &part_ids,
    )
    .fetch_one(write.connection())
    .await?;

    values.vehicle_id = links.vehicle_id;
    values.assignee_id = links.assignee_id;
    values.parts.retain(|part| links.part_ids.contains(&part.part_id));
    if values.vehicle_id.is_none() {
        values.due_mileage = None;
        values.repeat_mileage = None;
    }
    Ok(())
}

pub async fn insert_task(write: &mut GarageWrite, values: &TaskInput) -> sqlx::Result<Task> {
    sqlx::query_as!(
        Task,
        "INSERT INTO tasks (
             id, garage_id, vehicle_id, title, notes, priority, assignee_id, due_date, due_mileage,
             repeat_months, repeat_mileage, parts, created_at, edited_at, edited_by
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13, $14) RETURNING *",
        resolve_id(values.id),
        write.garage_id,
        values.vehicle_id,
        values.title.as_str(),
        values.notes.as_deref(),
        values.priority,
        values.assignee_id,
        values.due_date,
        values.due_mileage.map(|mileage| mileage.0),
        values.repeat_months,
        values.repeat_mileage.map(|interval| interval.0),
        Json(&values.parts) as _,
        write.edited_at,
        write.user_id,
    )
    .fetch_one(write.connection())
    .await
}

pub async fn save_task(
    write: &mut GarageWrite,
    id: Uuid,
    edit: &Edit<TaskInput>,
) -> sqlx::Result<Task> {
    let values = &edit.values;
    sqlx::query_as!(
        Task,
        "UPDATE tasks SET
             vehicle_id = $2, title = $3, notes = $4, priority = $5, assignee_id = $6, due_date = $7,
             due_mileage = $8, repeat_months = $9, repeat_mileage = $10, parts = $11,
             edited_at = $12, edited_by = $13
         WHERE id = $1 RETURNING *",
        id,
        values.vehicle_id,
        values.title.as_str(),
        values.notes.as_deref(),
        values.priority,
        values.assignee_id,
        values.due_date,
        values.due_mileage.map(|mileage| mileage.0),
        values.repeat_months,
        values.repeat_mileage.map(|interval| interval.0),
        Json(&values.parts) as _,
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await
}

pub async fn remove_part_from_tasks(write: &mut GarageWrite, part_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tasks
         SET parts = jsonb_path_query_array(parts, '$[*] ? (@.partId != $partId)', $2)
         WHERE garage_id = $1 AND parts @> jsonb_build_array($2::jsonb)",
        write.garage_id,
        serde_json::json!({ "partId": part_id }),
    )
    .execute(write.connection())
    .await?;
    Ok(())
}
