//! Invites as their recipient answers them. The recipient is not a member yet, so these queries
//! run as the owner role and are restricted by the recipient's address.

use axum::extract::State;
use axum::response::NoContent;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::InviteStatus;
use super::events::{describe_arrival, describe_decline};
use crate::AppState;
use crate::account::mark_email_verified;
use crate::activity::insert_event;
use crate::auth::{AuthenticatedUser, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{Role, commit_and_publish, lock_garages};
use crate::garages::{GarageSummary, find_garage_summary};
use crate::http::{Json, Path};
use crate::values::Timestamp;

/// The garage and the inviter are null until the caller's address is confirmed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvite {
    id: Uuid,
    role: Role,
    expires_at: Timestamp,
    garage_id: Option<Uuid>,
    garage_name: Option<String>,
    invited_by_name: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct InviteTokenInput {
    token: String,
}

/// List the pending invites to the caller's address, newest first
#[utoipa::path(get, path = "/me/invites", tag = "account",
    responses((status = OK, body = Vec<ReceivedInvite>)))]
pub async fn list_received_invites(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<Json<Vec<ReceivedInvite>>> {
    let invites = sqlx::query_as!(
        ReceivedInvite,
        r#"SELECT invites.id AS "id!", role AS "role!", expires_at AS "expires_at!",
                  garages.id AS "garage_id?", garages.name AS "garage_name?",
                  inviter.display_name AS "invited_by_name?"
           FROM users recipient
           JOIN invites USING (email)
           LEFT JOIN garages ON recipient.email_verified AND garages.id = invites.garage_id
           LEFT JOIN users inviter ON recipient.email_verified AND inviter.id = invited_by
           WHERE recipient.id = $1 AND status = 'pending' AND expires_at > now()
           ORDER BY invites.created_at DESC, invites.id DESC"#,
        caller.user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(invites))
}

/// Accept an invite to the caller's confirmed address
#[utoipa::path(post, path = "/invites/{id}/accept", tag = "team", params(("id" = Uuid, Path)),
    responses((status = OK, body = GarageSummary)))]
pub async fn accept_invite(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<GarageSummary>> {
    let transaction = state.pool.begin().await?;
    Ok(Json(join_garage(&state, transaction, user_id, id).await?))
}

/// Accept an invite by its mailed token, which also confirms the caller's address
#[utoipa::path(post, path = "/invites/redeem", tag = "team",
    request_body = InviteTokenInput, responses((status = OK, body = GarageSummary)))]
pub async fn redeem_invite(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    Json(input): Json<InviteTokenInput>,
) -> ApiResult<Json<GarageSummary>> {
    let mut transaction = state.pool.begin().await?;
    let invite = sqlx::query!(
        r#"SELECT invites.id, invites.email = users.email AS "is_recipient!"
           FROM invites, users WHERE token_hash = $1 AND status <> 'revoked' AND users.id = $2"#,
        hash_token(&input.token),
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidLinkOrCode)?;
    if !invite.is_recipient {
        return Err(ApiError::InviteEmailMismatch);
    }
    mark_email_verified(&mut transaction, user_id).await?;
    Ok(Json(join_garage(&state, transaction, user_id, invite.id).await?))
}

/// Decline an invite to the caller's confirmed address
#[utoipa::path(post, path = "/invites/{id}/decline", tag = "team", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)))]
pub async fn decline_invite(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    let garage_id = authorize_recipient(&mut transaction, user_id, id).await?;
    let revisions = lock_garages(&mut transaction, &[garage_id]).await?;
    close_invite(&mut transaction, id, InviteStatus::Revoked).await?;
    insert_event(&mut transaction, garage_id, user_id, describe_decline(id)).await?;
    commit_and_publish(&state, transaction, revisions, async {}).await?;
    Ok(NoContent)
}

async fn join_garage(
    state: &AppState,
    mut transaction: PgTransaction<'static>,
    user_id: Uuid,
    invite_id: Uuid,
) -> ApiResult<GarageSummary> {
    let garage_id = authorize_recipient(&mut transaction, user_id, invite_id).await?;
    let revisions = lock_garages(&mut transaction, &[garage_id]).await?;
    // A member who opens the link again, or retries after a lost response, just gets the garage.
    if is_member(&mut transaction, garage_id, user_id).await? {
        transaction.rollback().await?;
        return Ok(find_garage_summary(&state.pool, user_id, garage_id).await?);
    }

    let role = close_invite(&mut transaction, invite_id, InviteStatus::Accepted).await?;
    sqlx::query!(
        "INSERT INTO memberships (garage_id, user_id, role) VALUES ($1, $2, $3)",
        garage_id,
        user_id,
        role,
    )
    .execute(&mut *transaction)
    .await?;
    insert_event(&mut transaction, garage_id, user_id, describe_arrival(user_id, role)).await?;
    let garage = find_garage_summary(&mut *transaction, user_id, garage_id).await?;
    commit_and_publish(state, transaction, revisions, async {}).await?;
    Ok(garage)
}

/// Returns the invite's garage id. Locks the user, whose lock always precedes a garage's.
async fn authorize_recipient(
    connection: &mut PgConnection,
    user_id: Uuid,
    invite_id: Uuid,
) -> ApiResult<Uuid> {
    let recipient = sqlx::query!(
        "SELECT garage_id, email_verified FROM invites JOIN users USING (email)
         WHERE invites.id = $1 AND users.id = $2 FOR NO KEY UPDATE OF users",
        invite_id,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if recipient.email_verified { Ok(recipient.garage_id) } else { Err(ApiError::EmailNotVerified) }
}

async fn is_member(
    connection: &mut PgConnection,
    garage_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM memberships WHERE garage_id = $1 AND user_id = $2)
               AS "exists!""#,
        garage_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the invite's role. Checks the expiry time, since the expiry job may not have run yet.
async fn close_invite(
    connection: &mut PgConnection,
    invite_id: Uuid,
    new_status: InviteStatus,
) -> ApiResult<Role> {
    let invite = sqlx::query!(
        r#"UPDATE invites SET status = $2 WHERE id = $1 AND status IN ('pending', 'expired')
           RETURNING role, expires_at <= now() AS "is_expired!""#,
        invite_id,
        new_status,
    )
    .fetch_one(connection)
    .await?;
    if invite.is_expired { Err(ApiError::InviteExpired) } else { Ok(invite.role) }
}
