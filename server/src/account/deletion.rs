use axum::extract::State;
use axum::response::NoContent;
use sqlx::PgConnection;
use uuid::Uuid;

use super::user::lock_user_garages;
use crate::AppState;
use crate::activity::insert_event;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::commit_and_publish;
use crate::photos::remove_deleted_files;
use crate::team::events::{anonymize_events, describe_departure};
use crate::team::require_other_admin;

/// Delete the caller's account, and every garage that has no other member
#[utoipa::path(delete, path = "/me", tag = "account", responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    // Redeeming a code locks its challenge before the user, so this keeps the same order.
    sqlx::query!(
        "DELETE FROM email_challenges WHERE email = (SELECT email FROM users WHERE id = $1)",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    // The lock blocks new memberships, so the set of garages cannot grow.
    let email = sqlx::query_scalar!("SELECT email FROM users WHERE id = $1 FOR UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    let revisions = lock_user_garages(&mut transaction, user_id).await?;

    leave_garages(&mut transaction, user_id).await?;
    sqlx::query!("DELETE FROM invites WHERE email = $1", email).execute(&mut *transaction).await?;
    anonymize_events(&mut transaction, user_id, &email).await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(&mut *transaction).await?;

    commit_and_publish(&state, transaction, revisions, remove_deleted_files(state.clone())).await?;
    Ok(NoContent)
}

async fn leave_garages(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM garages
         WHERE id IN (SELECT garage_id FROM memberships WHERE user_id = $1)
           AND NOT EXISTS (SELECT FROM memberships WHERE garage_id = garages.id AND user_id <> $1)",
        user_id,
    )
    .execute(&mut *connection)
    .await?;

    let shared_garage_ids = sqlx::query_scalar!(
        "DELETE FROM memberships WHERE user_id = $1 RETURNING garage_id",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    for garage_id in shared_garage_ids {
        require_other_admin(connection, garage_id, user_id).await?;
        insert_event(connection, garage_id, user_id, describe_departure(user_id)).await?;
    }
    Ok(())
}
