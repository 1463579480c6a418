use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::garage_access::Role;
use crate::values::Timestamp;

/// A garage with the caller's role in it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GarageSummary {
    id: Uuid,
    name: String,
    currency: String,
    created_by: Uuid,
    created_at: Timestamp,
    revision: i64,
    role: Role,
    member_count: i64,
    vehicle_count: i64,
}

pub async fn fetch_garage_summary(
    executor: impl PgExecutor<'_>,
    garage_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<GarageSummary> {
    sqlx::query_as!(
        GarageSummary,
        r#"SELECT id, name, currency, created_by, created_at, garages.revision, role,
                  (SELECT count(*) FROM memberships WHERE garage_id = $1) AS "member_count!",
                  (SELECT count(*) FROM vehicles WHERE garage_id = $1 AND NOT archived)
                      AS "vehicle_count!"
           FROM garages JOIN memberships ON garage_id = id WHERE id = $1 AND user_id = $2"#,
        garage_id,
        user_id,
    )
    .fetch_one(executor)
    .await
}
