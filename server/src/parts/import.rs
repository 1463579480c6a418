use axum::extract::DefaultBodyLimit;
use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::import_plan::{NumberedPart, OnDuplicate, PartImportPlan, PartRow, plan_part_import};
use crate::activity::{Action, Entity, Event, Subject, format_count};
use crate::error::ApiResult;
use crate::garage_access::{GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json};
use crate::import::{ImportReport, MAX_IMPORT_BODY_BYTES, RawRows, Row};
use crate::stock::{MovementReason, NewMovement, record_movements};

type PartRows = RawRows<PartRow>;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(import_parts))
        .layer(DefaultBodyLimit::max(MAX_IMPORT_BODY_BYTES))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct PartImport {
    garage_id: Uuid,
    on_duplicate: OnDuplicate,
    rows: PartRows,
}

/// Import parts, skipping invalid rows
#[utoipa::path(post, path = "/parts/import", tag = "parts", params(WriteHeaders),
    request_body = PartImport, responses((status = OK, body = ImportReport)))]
async fn import_parts(request: WriteRequest, Json(input): Json<PartImport>) -> ApiResult<Response> {
    let mut write =
        GarageWrite::begin(&request, Target::Garage(input.garage_id), Role::Editor).await?;
    let mut report = ImportReport::default();
    let rows = input.rows.parse_rows(&mut report);
    let existing_parts = list_numbered_parts(&mut write).await?;
    let mut plan = plan_part_import(rows, &existing_parts, input.on_duplicate, &mut report);

    let inserted_ids = insert_rows(&mut write, &plan.creations).await?;
    report.retain_inserted_rows(&mut plan.creations, inserted_ids);
    let superseded_count = update_rows(&mut write, &plan.updates).await?;
    report.updated_count = plan.updates.len();
    record_movements(&mut write, &list_counts(&plan), MovementReason::Import, None).await?;

    write.commit(describe_import(&report, superseded_count, input.garage_id), Json(report)).await
}

async fn list_numbered_parts(write: &mut GarageWrite) -> sqlx::Result<Vec<NumberedPart>> {
    sqlx::query_as!(
        NumberedPart,
        r#"SELECT id, part_number AS "part_number!" FROM parts
           WHERE garage_id = $1 AND part_number IS NOT NULL"#,
        write.garage_id,
    )
    .fetch_all(write.connection())
    .await
}

async fn insert_rows(write: &mut GarageWrite, rows: &[Row<PartRow>]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"INSERT INTO parts (
               id, garage_id, name, part_number, brand, category, qty_on_hand, min_qty, unit_cost,
               location, counted_at, created_at, edited_at, edited_by
           )
           SELECT id, $2, name, "partNumber", brand, category, coalesce("qtyOnHand", 0),
                  coalesce("minQty", 0), "unitCost", location, $3, $3, $3, $4
           FROM jsonb_to_recordset($1) AS cells (
               id uuid, name text, "partNumber" text, brand text, category text,
               "qtyOnHand" numeric, "minQty" numeric, "unitCost" numeric, location text
           )
           ON CONFLICT (id) DO NOTHING RETURNING id"#,
        sqlx::types::Json(rows) as _,
        write.garage_id,
        write.edited_at,
        write.user_id,
    )
    .fetch_all(write.connection())
    .await
}

/// Returns how many parts kept their fields because they were edited after the import was made.
async fn update_rows(write: &mut GarageWrite, rows: &[Row<PartRow>]) -> sqlx::Result<usize> {
    let result = sqlx::query!(
        r#"UPDATE parts SET
               name = cells.name, part_number = "partNumber",
               brand = coalesce(cells.brand, parts.brand),
               category = coalesce(cells.category, parts.category),
               min_qty = coalesce("minQty", min_qty), unit_cost = coalesce("unitCost", unit_cost),
               location = coalesce(cells.location, parts.location),
               edited_at = $2, edited_by = $3
           FROM jsonb_to_recordset($1) AS cells (
               id uuid, name text, "partNumber" text, brand text, category text,
               "minQty" numeric, "unitCost" numeric, location text
           )
           WHERE parts.id = cells.id AND edited_at <= $2"#,
        sqlx::types::Json(rows) as _,
        write.edited_at,
        write.user_id,
    )
    .execute(write.connection())
    .await?;
    Ok(rows.len() - result.rows_affected() as usize)
}

/// A new part always gets a count; an updated one only when its row has a quantity.
fn list_counts(plan: &PartImportPlan) -> Vec<NewMovement> {
    let created =
        plan.creations.iter().map(|row| (row.id, row.values.qty_on_hand.unwrap_or_default()));
    let updated = plan.updates.iter().filter_map(|row| Some((row.id, row.values.qty_on_hand?)));
    created
        .chain(updated)
        .map(|(part_id, count)| NewMovement::from_count(part_id, count.0))
        .collect()
}

fn describe_import(
    report: &ImportReport,
    superseded_count: usize,
    garage_id: Uuid,
) -> Option<Event> {
    let part_count = report.created_count + report.updated_count;
    let name = format_count(part_count, "part", "parts");
    let subject = Subject { entity: Entity::Part, id: garage_id, name, vehicle_id: None };
    let template = match superseded_count {
        0 => "imported {}".to_owned(),
        _ => format!("imported {{}}, of which {superseded_count} kept a later edit"),
    };
    (part_count > 0).then(|| subject.into_event(Action::Created, &template))
}
