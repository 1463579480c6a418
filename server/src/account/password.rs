use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{User, find_user};
use crate::AppState;
use crate::auth::{AuthenticatedUser, NewPassword, verify_credentials};
use crate::error::{ApiError, ApiResult};
use crate::http::Json;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordInput {
    #[garde(dive)]
    password: NewPassword,
    /// Required unless the account has no password, or the session began by magic link in the last
    /// 15 minutes.
    #[garde(skip)]
    current_password: Option<String>,
}

/// Set the caller's password and end their other sessions
#[utoipa::path(put, path = "/me/password", tag = "account",
    request_body = PasswordInput, responses((status = OK, body = User)))]
pub async fn set_password(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Json(input): Json<PasswordInput>,
) -> ApiResult<Json<User>> {
    let replaced_hash = authorize_password_change(&state, caller, input.current_password).await?;
    let new_hash = state.password_hasher.hash_password(input.password.0).await?;

    let mut transaction = state.pool.begin().await?;
    sqlx::query_scalar!(
        "UPDATE users SET password_hash = $3
         WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2 RETURNING id",
        caller.user_id,
        replaced_hash,
        new_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::IncorrectPassword)?;
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id <> $2",
        caller.user_id,
        caller.session_id,
    )
    .execute(&mut *transaction)
    .await?;
    let user = find_user(&mut *transaction, caller.user_id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

/// Returns the password hash that the caller may replace.
async fn authorize_password_change(
    state: &AppState,
    caller: AuthenticatedUser,
    current_password: Option<String>,
) -> ApiResult<Option<String>> {
    let account = sqlx::query!(
        r#"SELECT email, password_hash,
                  is_from_magic_link AND sessions.created_at > now() - interval '15 minutes'
                      AS "has_recent_magic_link!"
           FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1"#,
        caller.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    if account.password_hash.is_some() && !account.has_recent_magic_link {
        let current_password = current_password
            .ok_or_else(|| ApiError::invalid_field("currentPassword", "is required"))?;
        verify_credentials(state, &account.email, current_password)
            .await?
            .ok_or(ApiError::IncorrectPassword)?;
    }
    Ok(account.password_hash)
}
