use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::request::Parts;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::AppState;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::values::Timestamp;

/// An authenticated request, from which a [`super::GarageRead`] begins.
pub struct ReadRequest {
    pub state: AppState,
    pub user_id: Uuid,
}

/// An authenticated request, from which a [`super::GarageWrite`] begins.
pub struct WriteRequest {
    pub state: AppState,
    pub user_id: Uuid,
    pub headers: WriteHeaders,
}

impl FromRequestParts<AppState> for ReadRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let caller = AuthenticatedUser::from_request_parts(parts, state).await?;
        Ok(Self { state: state.clone(), user_id: caller.user_id })
    }
}

impl FromRequestParts<AppState> for WriteRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ReadRequest { state, user_id } = ReadRequest::from_request_parts(parts, state).await?;
        Ok(Self { state, user_id, headers: WriteHeaders::try_from(&parts.headers)? })
    }
}

#[derive(Clone, Copy, IntoParams)]
#[into_params(parameter_in = Header)]
pub struct WriteHeaders {
    /// Identifies the change. A repeat gets the first status, with the body `{ "isReplay": true }`.
    #[param(rename = "Idempotency-Key", nullable = false)]
    pub idempotency_key: Option<Uuid>,
    /// When the user made the change. Defaults to, and is capped at, the server's time.
    #[param(rename = "X-Edited-At", value_type = Option<String>, format = DateTime, nullable = false)]
    pub edited_at: Option<Timestamp>,
}

impl TryFrom<&HeaderMap> for WriteHeaders {
    type Error = ApiError;

    fn try_from(headers: &HeaderMap) -> ApiResult<Self> {
        Ok(Self {
            idempotency_key: parse_header(headers, "Idempotency-Key", "a UUID")?,
            edited_at: parse_header(headers, "X-Edited-At", "an RFC 3339 timestamp")?,
        })
    }
}

fn parse_header<T: TryFrom<String>>(
    headers: &HeaderMap,
    name: &str,
    expected_format: &str,
) -> ApiResult<Option<T>> {
    let Some(value) = headers.get(name) else {
        return Ok(None);
    };
    T::try_from(String::from_utf8_lossy(value.as_bytes()).into_owned())
        .map(Some)
        .map_err(|_| ApiError::BadRequest(format!("the {name} header must be {expected_format}")))
}
