use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{User, find_user};
use crate::AppState;
use crate::auth::{AuthenticatedUser, ChallengePurpose, consume_code, issue_code};
use crate::error::ApiResult;
use crate::http::Json;
use crate::mail::{MailContent, Recipient, send_mail};

const PURPOSE: ChallengePurpose = ChallengePurpose::Verification;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct VerificationCodeInput {
    code: String,
}

/// Mail a new confirmation code, unless the address is already confirmed
#[utoipa::path(post, path = "/me/email-verification", tag = "account",
    responses((status = ACCEPTED)))]
pub async fn request_verification_code(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    let user = find_user(&state.pool, caller.user_id).await?;
    if !user.email_verified {
        send_verification_code(&state, &user.email).await?;
    }
    Ok(StatusCode::ACCEPTED)
}

/// Confirm the caller's address with a mailed code
#[utoipa::path(post, path = "/me/email-verification/confirm", tag = "account",
    request_body = VerificationCodeInput, responses((status = OK, body = User)))]
pub async fn confirm_verification_code(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Json(input): Json<VerificationCodeInput>,
) -> ApiResult<Json<User>> {
    let user = find_user(&state.pool, caller.user_id).await?;
    // A retry after a lost response succeeds, although its code is used up.
    if !user.email_verified {
        let mut transaction = state.pool.begin().await?;
        consume_code(&state, &mut transaction, &user.email, PURPOSE, &input.code).await?;
        mark_email_verified(&mut transaction, user.id).await?;
        transaction.commit().await?;
    }
    Ok(Json(User { email_verified: true, ..user }))
}

pub async fn send_verification_code(state: &AppState, email: &str) -> ApiResult<()> {
    let recipient = Recipient::reserve_message(state, email)?;
    let code = issue_code(&state.pool, email, PURPOSE, None).await?;
    send_mail(state, recipient, MailContent::for_verification(code)).await
}

pub async fn mark_email_verified(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET email_verified = true WHERE id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
