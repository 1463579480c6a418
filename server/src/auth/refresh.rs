//! Refresh token rotation.
//!
//! Responses get lost on a weak signal, so a token and all its children stay valid until one child
//! is presented. Presenting any other token after that means that two parties hold the session.

use axum::extract::State;
use axum::response::NoContent;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use super::secrets::{generate_token, hash_token};
use super::sessions::{SESSION_IDLE_DAYS, SignIn, build_sign_in};
use crate::AppState;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RefreshTokenInput {
    refresh_token: String,
}

/// Exchange a refresh token for new tokens
#[utoipa::path(post, path = "/auth/refresh", tag = "auth", security(()),
    request_body = RefreshTokenInput, responses((status = OK, body = SignIn)))]
pub async fn refresh_session(
    State(state): State<AppState>,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<Json<SignIn>> {
    let presented_hash = hash_token(&input.refresh_token);
    let mut transaction = state.pool.begin().await?;
    let session = sqlx::query!(
        "UPDATE sessions SET current_token_hash = $1, expires_at = now() + make_interval(days => $2)
         FROM refresh_tokens token
         WHERE token.token_hash = $1 AND sessions.id = token.session_id AND expires_at > now()
           AND current_token_hash IN (token.token_hash, token.parent_hash)
         RETURNING id, user_id",
        presented_hash,
        SESSION_IDLE_DAYS,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(session) = session else {
        revoke_session(&mut *transaction, &presented_hash).await?;
        transaction.commit().await?;
        return Err(ApiError::InvalidRefreshToken);
    };

    let refresh_token = generate_token();
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, parent_hash) VALUES ($1, $2, $3)",
        hash_token(&refresh_token),
        session.id,
        presented_hash,
    )
    .execute(&mut *transaction)
    .await?;
    let sign_in =
        build_sign_in(&state, &mut transaction, session.user_id, session.id, refresh_token).await?;
    transaction.commit().await?;
    Ok(Json(sign_in))
}

/// End the session that a refresh token belongs to
#[utoipa::path(post, path = "/auth/logout", tag = "auth", security(()),
    request_body = RefreshTokenInput, responses((status = NO_CONTENT)))]
pub async fn log_out(
    State(state): State<AppState>,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<NoContent> {
    revoke_session(&state.pool, &hash_token(&input.refresh_token)).await?;
    Ok(NoContent)
}

async fn revoke_session(executor: impl PgExecutor<'_>, token_hash: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)",
        token_hash,
    )
    .execute(executor)
    .await?;
    Ok(())
}
