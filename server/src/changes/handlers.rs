use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::cursor::Cursor;
use super::records::{ChangedRecords, list_changed_records};
use crate::error::ApiResult;
use crate::garage_access::{BEFORE_FIRST_REVISION, GarageRead, ReadRequest, Target};
use crate::http::{ApiRouter, Json, Path, Query};
use crate::values::Timestamp;

const MAX_MUTATION_IDS_ON_RESET: i64 = 1000;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_changes))
}

#[derive(Deserialize, Validate, IntoParams)]
struct ChangesQuery {
    /// The `cursor` of the previous response.
    #[garde(skip)]
    since: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Changes {
    cursor: String,
    /// `records` is the whole garage and replaces the client's copy.
    is_reset: bool,
    server_time: Timestamp,
    records: ChangedRecords,
    /// To be applied before `records`, since a deleted id can be created again.
    deletions: Vec<Deletion>,
    /// The caller's idempotency keys whose writes this response includes.
    applied_mutation_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct Deletion {
    /// A key of `records`.
    entity: String,
    id: Uuid,
}

/// Get the changes after a cursor, or the whole garage
#[utoipa::path(get, path = "/garages/{id}/changes", tag = "sync", params(ChangesQuery),
    responses((status = OK, body = Changes)))]
async fn get_changes(
    request: ReadRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<ChangesQuery>,
) -> ApiResult<Json<Changes>> {
    let since = query.since.as_deref().and_then(Cursor::parse);
    let (cursor, server_time) = read_cursor(&request.state.pool, id, request.user_id).await?;
    if since != Some(cursor) {
        return Ok(Json(read_snapshot(&request, id, since).await?));
    }
    Ok(Json(Changes {
        cursor: cursor.to_string(),
        is_reset: false,
        server_time,
        records: ChangedRecords::default(),
        deletions: Vec::new(),
        applied_mutation_ids: Vec::new(),
    }))
}

async fn read_snapshot(
    request: &ReadRequest,
    garage_id: Uuid,
    since: Option<Cursor>,
) -> ApiResult<Changes> {
    let mut read = GarageRead::begin(request, Target::Garage(garage_id)).await?;
    let (cursor, server_time) = read_cursor(read.connection(), garage_id, request.user_id).await?;
    let since = since.filter(|since| since.is_in_history_of(cursor));
    let is_reset = since.is_none();
    let after_revision = since.map_or(BEFORE_FIRST_REVISION, |since| since.revision);

    let records = list_changed_records(read.connection(), garage_id, after_revision).await?;
    let deletions =
        if is_reset { Vec::new() } else { list_deletions(&mut read, after_revision).await? };
    let mut applied_mutation_ids = sqlx::query_scalar!(
        "SELECT mutation_id FROM mutation_log
         WHERE garage_id = $1 AND revision > $2 AND user_id = $3 AND error_code IS NULL
         ORDER BY revision DESC LIMIT $4",
        garage_id,
        after_revision,
        request.user_id,
        is_reset.then_some(MAX_MUTATION_IDS_ON_RESET),
    )
    .fetch_all(read.connection())
    .await?;
    applied_mutation_ids.reverse();

    let cursor = cursor.to_string();
    Ok(Changes { cursor, is_reset, server_time, records, deletions, applied_mutation_ids })
}

/// Returns the garage's current cursor and the database's time, or no row for a non-member.
async fn read_cursor(
    executor: impl PgExecutor<'_>,
    garage_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<(Cursor, Timestamp)> {
    sqlx::query!(
        r#"SELECT epoch, garages.revision, clock_timestamp() AS "server_time!"
           FROM garages JOIN memberships ON garage_id = garages.id
           WHERE garages.id = $1 AND user_id = $2"#,
        garage_id,
        user_id,
    )
    .map(|row| (Cursor { epoch: row.epoch, revision: row.revision }, row.server_time))
    .fetch_one(executor)
    .await
}

async fn list_deletions(read: &mut GarageRead, after_revision: i64) -> sqlx::Result<Vec<Deletion>> {
    sqlx::query_as!(
        Deletion,
        "SELECT DISTINCT collection AS entity, record_id AS id FROM tombstones
         WHERE garage_id = $1 AND revision > $2 ORDER BY entity, id",
        read.garage_id,
        after_revision,
    )
    .fetch_all(read.connection())
    .await
}
