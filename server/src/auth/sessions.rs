use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::secrets::{generate_token, hash_token};
use crate::AppState;
use crate::account::{User, find_user};
use crate::error::ApiResult;

/// A session expires once it has gone this long without a refresh.
pub const SESSION_IDLE_DAYS: i32 = 180;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignIn {
    access_token: String,
    refresh_token: String,
    user: User,
}

#[derive(PartialEq)]
pub enum SignInMethod {
    Password,
    MagicLink,
}

pub async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    method: SignInMethod,
) -> ApiResult<SignIn> {
    let refresh_token = generate_token();
    let session_id = sqlx::query_scalar!(
        "WITH counted_user AS (UPDATE users SET sign_in_count = sign_in_count + 1 WHERE id = $1),
         session AS (
             INSERT INTO sessions (user_id, is_from_magic_link, current_token_hash, expires_at)
             VALUES ($1, $2, $3, now() + make_interval(days => $4))
             RETURNING id
         )
         INSERT INTO refresh_tokens (token_hash, session_id) SELECT $3, id FROM session
         RETURNING session_id",
        user_id,
        method == SignInMethod::MagicLink,
        hash_token(&refresh_token),
        SESSION_IDLE_DAYS,
    )
    .fetch_one(&mut *connection)
    .await?;
    build_sign_in(state, connection, user_id, session_id, refresh_token).await
}

pub async fn build_sign_in(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    refresh_token: String,
) -> ApiResult<SignIn> {
    Ok(SignIn {
        access_token: state.access_token_keys.issue_token(user_id, session_id)?,
        refresh_token,
        user: find_user(connection, user_id).await?,
    })
}
