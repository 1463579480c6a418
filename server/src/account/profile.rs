use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::AppState;
use crate::activity::insert_event;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::garage_access::{commit_and_publish, lock_garages};
use crate::http::Json;
use crate::live::GarageRevision;
use crate::team::events::describe_name_change;
use crate::values::{Name, Timestamp};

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

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountInput {
    #[garde(dive)]
    display_name: Name,
}

pub async fn fetch_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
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

/// Get the caller's account
#[utoipa::path(get, path = "/me", tag = "account", responses((status = OK, body = User)))]
pub async fn get_account(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    Ok(Json(fetch_user(&state.pool, caller.user_id).await?))
}

/// Change the caller's display name
#[utoipa::path(patch, path = "/me", tag = "account",
    request_body = AccountInput, responses((status = OK, body = User)))]
pub async fn update_account(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    Json(input): Json<AccountInput>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1 AND display_name <> $2",
        user_id,
        input.display_name.as_str(),
    )
    .execute(&mut *transaction)
    .await?;
    let revisions = match update.rows_affected() {
        0 => Vec::new(),
        _ => record_name_change(&mut transaction, user_id).await?,
    };
    let user = fetch_user(&mut *transaction, user_id).await?;
    commit_and_publish(&state, transaction, revisions, async {}).await?;
    Ok(Json(user))
}

async fn record_name_change(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<GarageRevision>> {
    let revisions = lock_user_garages(connection, user_id).await?;
    // The update fires the revision trigger, so phones pull the member records again.
    sqlx::query!("UPDATE memberships SET revision = revision WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    for revision in &revisions {
        insert_event(connection, revision.garage_id, user_id, describe_name_change(user_id))
            .await?;
    }
    Ok(revisions)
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
