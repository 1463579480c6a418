use axum::extract::DefaultBodyLimit;
use axum::response::Response;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::ServiceType;
use crate::activity::{Action, Entity, Subject, format_count};
use crate::error::ApiResult;
use crate::garage_access::{GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{ApiRouter, Json, JsonResult, Path};
use crate::import::{ImportReport, MAX_IMPORT_BODY_BYTES, RawRows, Row};
use crate::values::{Amount, CalendarDate, Mileage, Name, Notes};
use crate::vehicles::refresh_mileage;

type ServiceEntryRows = RawRows<ServiceEntryRow>;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(import_service_entries))
        .layer(DefaultBodyLimit::max(MAX_IMPORT_BODY_BYTES))
}

#[derive(Deserialize, Validate, ToSchema)]
struct ServiceEntryImport {
    #[garde(skip)]
    rows: ServiceEntryRows,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServiceEntryRow {
    #[garde(skip)]
    date: CalendarDate,
    #[garde(dive)]
    mileage: Mileage,
    #[garde(skip)]
    r#type: Option<ServiceType>,
    #[garde(dive)]
    title: Name,
    #[serde(default)]
    #[garde(dive)]
    notes: Notes,
    #[garde(dive)]
    labor_cost: Option<Amount>,
}

/// Import a vehicle's service history, skipping invalid rows and leaving stock alone
#[utoipa::path(post, path = "/vehicles/{id}/service-entries/import", tag = "service",
    params(WriteHeaders), request_body = ServiceEntryImport,
    responses((status = OK, body = ImportReport)))]
async fn import_service_entries(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<ServiceEntryImport>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let Json(input) = body?;
    let mut report = ImportReport::default();
    let mut rows = input.rows.parse_rows(&mut report);
    let inserted_ids = insert_rows(&mut write, id, &rows).await?;
    report.retain_inserted_rows(&mut rows, inserted_ids);
    refresh_mileage(&mut write, id).await?;

    let name = format_count(rows.len(), "service entry", "service entries");
    let subject = Subject { entity: Entity::ServiceEntry, id, name, vehicle_id: Some(id) };
    let event = (!rows.is_empty()).then(|| subject.into_event(Action::Created, "imported {}"));
    write.commit(event, Json(report)).await
}

async fn insert_rows(
    write: &mut GarageWrite,
    vehicle_id: Uuid,
    rows: &[Row<ServiceEntryRow>],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"INSERT INTO service_entries (
               id, garage_id, vehicle_id, date, mileage, type, title, notes, labor_cost,
               created_at, edited_at, created_by, edited_by
           )
           SELECT id, $2, $3, date, mileage, coalesce(type, 'other'), title, notes, "laborCost",
                  $4, $4, $5, $5
           FROM jsonb_to_recordset($1) AS cells (
               id uuid, date date, mileage integer, type service_type, title text, notes text,
               "laborCost" numeric
           )
           ON CONFLICT (id) DO NOTHING RETURNING id"#,
        sqlx::types::Json(rows) as _,
        write.garage_id,
        vehicle_id,
        write.edited_at,
        write.user_id,
    )
    .fetch_all(write.connection())
    .await
}
