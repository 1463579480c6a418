use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::{Action, Entity, FieldChange};
use crate::error::ApiResult;
use crate::garage_access::{GarageRead, ReadRequest, Target};
use crate::http::{ApiRouter, Json, Path, Query};
use crate::values::Timestamp;

const DEFAULT_PAGE_SIZE: i64 = 50;
const MAX_PAGE_SIZE: i64 = 200;

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_activity_events))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActivityEvent {
    id: Uuid,
    garage_id: Uuid,
    revision: i64,
    actor_id: Uuid,
    /// Null for a deleted user.
    actor_name: Option<String>,
    entity: Entity,
    entity_id: Uuid,
    action: Action,
    /// A sentence without its actor: "marked Front pads ordered".
    summary: String,
    /// The words of `summary` that name the record: "Front pads".
    subject: String,
    vehicle_id: Option<Uuid>,
    #[schema(value_type = Vec<FieldChange>)]
    changes: sqlx::types::Json<Vec<FieldChange>>,
    /// The edit conflicted with one by `otherEditorId`, whose values are the old ones in `changes`.
    is_overwrite: bool,
    /// The actor's edit lost that conflict, so the new values were not stored.
    is_superseded: bool,
    other_editor_id: Option<Uuid>,
    at: Timestamp,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
struct FeedQuery {
    /// Only events after this time.
    #[garde(skip)]
    #[param(value_type = Option<String>, format = DateTime)]
    since: Option<Timestamp>,
    /// Only events before this revision; the last revision of a page requests the next page.
    #[garde(skip)]
    before_revision: Option<i64>,
    #[garde(range(min = 1, max = MAX_PAGE_SIZE))]
    #[param(minimum = 1, maximum = 200, default = 50)]
    limit: Option<i64>,
}

/// List a garage's activity, newest first
#[utoipa::path(get, path = "/garages/{id}/feed", tag = "sync", params(FeedQuery),
    responses((status = OK, body = Vec<ActivityEvent>)))]
async fn list_activity_events(
    request: ReadRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<FeedQuery>,
) -> ApiResult<Json<Vec<ActivityEvent>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    let events = sqlx::query_as!(
        ActivityEvent,
        "SELECT *, (SELECT display_name FROM users WHERE users.id = actor_id) AS actor_name
         FROM activity_events
         WHERE garage_id = $1 AND revision < $2 AND ($3::timestamptz IS NULL OR at > $3)
         ORDER BY revision DESC LIMIT $4",
        id,
        query.before_revision.unwrap_or(i64::MAX),
        query.since,
        query.limit.unwrap_or(DEFAULT_PAGE_SIZE),
    )
    .fetch_all(read.connection())
    .await?;
    Ok(Json(events))
}
