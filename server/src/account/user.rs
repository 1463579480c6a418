use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::garage_access::lock_garages;
use crate::live::GarageRevision;
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub email_verified: bool,
    pub has_password: bool,
    pub created_at: Timestamp,
}

pub async fn find_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, display_name, email_verified,
                  password_hash IS NOT NULL AS "has_password!", created_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

pub fn get_default_display_name(email: &str) -> &str {
    email.split_once('@').map_or(email, |(local_part, _)| local_part)
}

/// The caller must hold the user's row lock, which is always taken before any garage's.
pub async fn lock_user_garages(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<GarageRevision>> {
    let garage_ids =
        sqlx::query_scalar!("SELECT garage_id FROM memberships WHERE user_id = $1", user_id)
            .fetch_all(&mut *connection)
            .await?;
    lock_garages(connection, &garage_ids).await
}
