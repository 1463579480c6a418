use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::garage_access::Role;
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    /// The same as `userId`.
    pub id: Uuid,
    pub user_id: Uuid,
    pub garage_id: Uuid,
    pub role: Role,
    pub joined_at: Timestamp,
    pub display_name: String,
    pub email: String,
    pub revision: i64,
}

/// The last-Admin rule. The caller must hold the garage's lock.
pub async fn require_other_admin(
    connection: &mut PgConnection,
    garage_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let has_other_admin = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM memberships WHERE garage_id = $1 AND user_id <> $2 AND role = 'admin'
           ) AS "exists!""#,
        garage_id,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if has_other_admin { Ok(()) } else { Err(ApiError::LastAdmin) }
}

pub async fn list_changed_members(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        "SELECT memberships.*, id, display_name, email FROM memberships JOIN users ON id = user_id
         WHERE garage_id = $1 AND revision > $2 ORDER BY joined_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_member(
    connection: &mut PgConnection,
    garage_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Member> {
    sqlx::query_as!(
        Member,
        "SELECT memberships.*, id, display_name, email FROM memberships JOIN users ON id = user_id
         WHERE garage_id = $1 AND user_id = $2",
        garage_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}
