//! Invites as a garage's Admins manage them.

use axum::response::{NoContent, Response};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::{describe_invite, describe_revocation, format_role};
use crate::auth::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{
    GarageRead, GarageWrite, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{Created, Json, JsonResult, Path};
use crate::mail::{InviteDetails, MailContent, Recipient, send_mail};
use crate::values::{EmailAddress, Timestamp};

const INVITE_LIFETIME_HOURS: i32 = 7 * 24;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invite_status", rename_all = "snake_case")]
pub enum InviteStatus {
    Pending,
    Accepted,
    /// Withdrawn by an Admin, replaced by a newer invite, or declined.
    Revoked,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub email: String,
    pub role: Role,
    pub status: InviteStatus,
    pub invited_by: Uuid,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct InviteInput {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(skip)]
    role: Role,
}

/// List a garage's pending and expired invites, newest first (Admin)
#[utoipa::path(get, path = "/garages/{id}/invites", tag = "team", params(("id" = Uuid, Path)),
    responses((status = OK, body = Vec<Invite>)))]
pub async fn list_invites(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Invite>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    if read.role < Role::Admin {
        return Err(ApiError::Forbidden);
    }
    let invites = sqlx::query_as!(
        Invite,
        r#"SELECT id, garage_id, email, role, invited_by, created_at, expires_at,
                  CASE WHEN expires_at <= now() THEN 'expired' ELSE status END AS "status!"
           FROM invites WHERE garage_id = $1 AND status IN ('pending', 'expired')
           ORDER BY created_at DESC, id DESC"#,
        id,
    )
    .fetch_all(read.connection())
    .await?;
    Ok(Json(invites))
}

/// Mail an invite, replacing any earlier one to that address (Admin)
///
/// The invite is stored only after the mail server has accepted its message.
#[utoipa::path(post, path = "/garages/{id}/invites", tag = "team",
    params(("id" = Uuid, Path), WriteHeaders),
    request_body = InviteInput, responses((status = CREATED, body = Invite)))]
pub async fn create_invite(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<InviteInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    let Json(input) = body?;
    require_non_member(&mut write, &input.email).await?;
    let details = find_invite_details(&mut write, input.role).await?;
    // A slow mail server must not hold the garage's lock.
    drop(write);

    let state = request.state.clone();
    state.rate_limits.invites_by_sender.count_attempt(request.user_id)?;
    let recipient = Recipient::reserve_message(&state, input.email.as_str())?;
    let token = generate_token();
    let content = MailContent::for_invite(&state.config.public_url, &token, &details);
    // In a task of its own, so that a mailed link works even if the Admin disconnects meanwhile.
    let task = state.tasks.spawn(async move {
        send_mail(&request.state, recipient, content).await?;
        store_invite(&request, id, &input, &token).await
    });
    task.await.map_err(ApiError::internal)?
}

/// Revoke an invite (Admin)
#[utoipa::path(delete, path = "/invites/{id}", tag = "team",
    params(("id" = Uuid, Path), WriteHeaders), responses((status = NO_CONTENT)))]
pub async fn revoke_invite(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Invite(id), Role::Admin).await?;
    let email = sqlx::query_scalar!(
        "UPDATE invites SET status = 'revoked' WHERE id = $1 AND status IN ('pending', 'expired')
         RETURNING email",
        id,
    )
    .fetch_one(write.connection())
    .await?;
    write.commit(describe_revocation(id, &email), NoContent).await
}

async fn store_invite(
    request: &WriteRequest,
    garage_id: Uuid,
    input: &InviteInput,
    token: &str,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(request, Target::Garage(garage_id), Role::Admin).await?;
    require_non_member(&mut write, &input.email).await?;
    sqlx::query!(
        "UPDATE invites SET status = 'revoked'
         WHERE garage_id = $1 AND email = $2 AND status IN ('pending', 'expired')",
        garage_id,
        input.email.as_str(),
    )
    .execute(write.connection())
    .await?;
    let invite = sqlx::query_as!(
        Invite,
        "INSERT INTO invites (id, garage_id, email, role, token_hash, invited_by, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, now() + make_interval(hours => $7))
         RETURNING id, garage_id, email, role, status, invited_by, created_at, expires_at",
        Uuid::now_v7(),
        garage_id,
        input.email.as_str(),
        input.role,
        hash_token(token),
        request.user_id,
        INVITE_LIFETIME_HOURS,
    )
    .fetch_one(write.connection())
    .await?;
    write.commit(describe_invite(&invite), Created(invite)).await
}

async fn require_non_member(write: &mut GarageWrite, email: &EmailAddress) -> ApiResult<()> {
    let member_id = sqlx::query_scalar!(
        "SELECT id FROM memberships JOIN users ON id = user_id WHERE garage_id = $1 AND email = $2",
        write.garage_id,
        email.as_str(),
    )
    .fetch_optional(write.connection())
    .await?;
    if member_id.is_some() { Err(ApiError::AlreadyMember) } else { Ok(()) }
}

async fn find_invite_details(write: &mut GarageWrite, role: Role) -> sqlx::Result<InviteDetails> {
    let names = sqlx::query!(
        "SELECT display_name, name FROM users, garages WHERE users.id = $1 AND garages.id = $2",
        write.user_id,
        write.garage_id,
    )
    .fetch_one(write.connection())
    .await?;
    Ok(InviteDetails {
        inviter_name: names.display_name,
        garage_name: names.name,
        role_name: format_role(role),
    })
}
