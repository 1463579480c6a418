use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::challenges::{ChallengePurpose, consume_code, consume_link_token, issue_code};
use super::generate_token;
use super::sessions::{SignIn, SignInMethod, create_session};
use crate::AppState;
use crate::account::get_default_display_name;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::mail::{MailContent, Recipient, send_mail};
use crate::rate_limits::RateLimitedClient;
use crate::values::EmailAddress;

const PURPOSE: ChallengePurpose = ChallengePurpose::MagicLink;

#[derive(Deserialize, Validate, ToSchema)]
pub struct MagicLinkInput {
    #[garde(dive)]
    email: EmailAddress,
}

/// Either `token`, or `email` and `code`.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct MagicLinkRedemptionInput {
    token: Option<String>,
    #[garde(dive)]
    email: Option<EmailAddress>,
    code: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MagicLinkSignIn {
    #[serde(flatten)]
    sign_in: SignIn,
    /// The link was the first proof of the address, so the password and other sessions are gone.
    was_password_cleared: bool,
}

/// Mail a sign-in link and code, whether or not the address has an account
#[utoipa::path(post, path = "/auth/magic", tag = "auth", security(()),
    request_body = MagicLinkInput, responses((status = ACCEPTED)))]
pub async fn request_magic_link(
    State(state): State<AppState>,
    _client: RateLimitedClient,
    Json(input): Json<MagicLinkInput>,
) -> ApiResult<StatusCode> {
    let recipient = Recipient::reserve_message(&state, input.email.as_str())?;
    let token = generate_token();
    let code = issue_code(&state.pool, input.email.as_str(), PURPOSE, Some(&token)).await?;
    let content = MailContent::for_magic_link(&state.config.public_url, &token, code);
    send_mail(&state, recipient, content).await?;
    Ok(StatusCode::ACCEPTED)
}

/// Sign in with a mailed link or code, creating the account if there is none
#[utoipa::path(post, path = "/auth/magic/redeem", tag = "auth", security(()),
    request_body = MagicLinkRedemptionInput, responses((status = OK, body = MagicLinkSignIn)))]
pub async fn redeem_magic_link(
    State(state): State<AppState>,
    _client: RateLimitedClient,
    Json(input): Json<MagicLinkRedemptionInput>,
) -> ApiResult<Json<MagicLinkSignIn>> {
    let mut transaction = state.pool.begin().await?;
    let email = match (input.token, input.email, input.code) {
        (Some(token), _, _) => consume_link_token(&mut transaction, &token).await?,
        (None, Some(email), Some(code)) => {
            consume_code(&state, &mut transaction, email.as_str(), PURPOSE, &code).await?;
            email.as_str().to_owned()
        }
        _ => return Err(ApiError::invalid_field("token", "is required without email and code")),
    };
    let (user_id, was_password_cleared) = claim_account(&mut transaction, &email).await?;
    let sign_in =
        create_session(&state, &mut transaction, user_id, SignInMethod::MagicLink).await?;
    transaction.commit().await?;
    Ok(Json(MagicLinkSignIn { sign_in, was_password_cleared }))
}

/// Returns the id of the address's account, and whether its password was cleared.
async fn claim_account(connection: &mut PgConnection, email: &str) -> sqlx::Result<(Uuid, bool)> {
    // The no-op update locks and returns an existing row.
    let user = sqlx::query!(
        "INSERT INTO users (email, display_name, email_verified) VALUES ($1, $2, true)
         ON CONFLICT (email) DO UPDATE SET email_verified = users.email_verified
         RETURNING id, email_verified",
        email,
        get_default_display_name(email),
    )
    .fetch_one(&mut *connection)
    .await?;
    if user.email_verified {
        return Ok((user.id, false));
    }

    // Anyone could have signed up with this address, and must not keep access to its account.
    sqlx::query!(
        "WITH revoked_sessions AS (DELETE FROM sessions WHERE user_id = $1)
         UPDATE users SET email_verified = true, password_hash = NULL WHERE id = $1",
        user.id,
    )
    .execute(connection)
    .await?;
    Ok((user.id, true))
}
