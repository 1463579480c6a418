use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::TypedHeader;
use axum_extra::headers::Authorization;
use axum_extra::headers::authorization::Bearer;
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::access_tokens::Claims;
use crate::AppState;
use crate::error::{ApiError, ApiResult};

/// The caller of a request whose access token is valid and whose session has not been revoked.
#[derive(Clone, Copy)]
pub struct AuthenticatedUser {
    pub user_id: Uuid,
    pub session_id: Uuid,
    /// When the access token expires.
    pub expires_at: DateTime<Utc>,
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header = TypedHeader::<Authorization<Bearer>>::from_request_parts(parts, state).await;
        let Claims { user_id, session_id, expires_at } = header
            .ok()
            .and_then(|header| state.access_token_keys.verify_token(header.token()))
            .ok_or(ApiError::Unauthorized)?;
        sqlx::query_scalar!("SELECT id FROM sessions WHERE id = $1", session_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or(ApiError::Unauthorized)?;
        Ok(Self { user_id, session_id, expires_at })
    }
}
