//! The API's one error type and its JSON format.

use std::collections::BTreeMap;
use std::time::Duration;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde_json::json;
use sqlx::postgres::{PgDatabaseError, PgSeverity};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Messages by field path, such as `year` or `parts.0.quantity`.
pub type FieldErrors = BTreeMap<String, String>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    BadRequest(String),
    #[error("one or more fields are invalid")]
    Validation(FieldErrors),
    #[error("the access token is missing, invalid or expired")]
    Unauthorized,
    #[error("the e-mail address or password is incorrect")]
    InvalidCredentials,
    #[error("currentPassword is incorrect")]
    IncorrectPassword,
    #[error("the refresh token is invalid or expired")]
    InvalidRefreshToken,
    #[error("the link or code is invalid, used or expired")]
    InvalidLinkOrCode,
    #[error("the caller's role in the garage does not permit this request")]
    Forbidden,
    #[error("the record does not exist, or the caller is not a member of its garage")]
    NotFound,
    #[error("no route matches the request path")]
    RouteNotFound,
    #[error("the route does not support the request method")]
    MethodNotAllowed,
    #[error("the request body exceeds the route's size limit")]
    PayloadTooLarge,
    #[error("rate limit exceeded")]
    RateLimited { retry_after: Duration },
    #[error("the request timed out")]
    Timeout,
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("the database is unavailable")]
    Unavailable,
    #[error("the mail server is unavailable")]
    MailUnavailable,
    #[error("a record with this id already exists")]
    AlreadyExists,
    #[error("a later edit of this record supersedes the request")]
    Superseded,
    #[error("a garage must keep at least one Admin")]
    LastAdmin,
    #[error("an account with this e-mail address already exists")]
    EmailTaken,
    #[error("the caller's e-mail address is not verified")]
    EmailNotVerified,
    #[error("the user is already a member of the garage")]
    AlreadyMember,
    #[error("the invite has expired")]
    InviteExpired,
    #[error("the invite was sent to a different e-mail address")]
    InviteEmailMismatch,
    #[error("the task's successor is already completed")]
    SuccessorCompleted,
    #[error("the vehicle or service entry has the maximum number of photos")]
    PhotoLimit,
    #[error("the file is not a JPEG, PNG or WebP image within the pixel limit")]
    InvalidImage,
    /// Not a failure: ends a handler early with the status that its `Idempotency-Key` first got.
    #[error("the request was already applied")]
    Replayed(StatusCode),
}

impl ApiError {
    pub fn invalid_field(path: impl Into<String>, message: impl Into<String>) -> Self {
        Self::Validation(FieldErrors::from([(path.into(), message.into())]))
    }

    pub fn internal(error: impl Into<anyhow::Error>) -> Self {
        Self::Internal(error.into())
    }

    pub fn status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::BadRequest(_) => (StatusCode::BAD_REQUEST, "bad_request"),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, "invalid_credentials"),
            Self::IncorrectPassword => (StatusCode::FORBIDDEN, "invalid_credentials"),
            Self::InvalidRefreshToken => (StatusCode::UNAUTHORIZED, "invalid_token"),
            Self::InvalidLinkOrCode => (StatusCode::BAD_REQUEST, "invalid_token"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::NotFound => (StatusCode::NOT_FOUND, "not_found"),
            Self::RouteNotFound => (StatusCode::NOT_FOUND, "route_not_found"),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed"),
            Self::PayloadTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::Timeout => (StatusCode::REQUEST_TIMEOUT, "timeout"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal"),
            Self::Unavailable => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::MailUnavailable => (StatusCode::SERVICE_UNAVAILABLE, "mail_unavailable"),
            Self::AlreadyExists => (StatusCode::CONFLICT, "already_exists"),
            Self::Superseded => (StatusCode::CONFLICT, "superseded"),
            Self::LastAdmin => (StatusCode::CONFLICT, "last_admin"),
            Self::EmailTaken => (StatusCode::CONFLICT, "email_taken"),
            Self::EmailNotVerified => (StatusCode::FORBIDDEN, "email_not_verified"),
            Self::AlreadyMember => (StatusCode::CONFLICT, "already_member"),
            Self::InviteExpired => (StatusCode::GONE, "invite_expired"),
            Self::InviteEmailMismatch => (StatusCode::FORBIDDEN, "invite_email_mismatch"),
            Self::SuccessorCompleted => (StatusCode::CONFLICT, "successor_completed"),
            Self::PhotoLimit => (StatusCode::UNPROCESSABLE_ENTITY, "photo_limit"),
            Self::InvalidImage => (StatusCode::UNPROCESSABLE_ENTITY, "invalid_image"),
            Self::Replayed(status) => (*status, "replayed"),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    error: ErrorDetail,
}

#[derive(Serialize, ToSchema)]
struct ErrorDetail {
    /// Stable and machine-readable, unlike `message`.
    code: &'static str,
    message: String,
    /// With `validation_failed`: messages by field path, such as `parts.0.quantity`.
    #[serde(skip_serializing_if = "Option::is_none")]
    fields: Option<BTreeMap<String, String>>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.status_and_code();
        let mut error = ErrorDetail { code, message: self.to_string(), fields: None };
        let mut headers = header::HeaderMap::new();
        match self {
            Self::Replayed(StatusCode::NO_CONTENT) => return status.into_response(),
            Self::Replayed(_) => {
                return (status, Json(json!({ "isReplay": true }))).into_response();
            }
            Self::Validation(fields) => error.fields = Some(fields),
            Self::RateLimited { retry_after } => {
                headers.insert(header::RETRY_AFTER, retry_after.as_secs().max(1).into());
            }
            Self::Internal(cause) => tracing::error!("{cause:#}"),
            _ => {}
        }
        (status, headers, Json(ErrorResponse { error })).into_response()
    }
}

impl From<FieldErrors> for ApiError {
    fn from(fields: FieldErrors) -> Self {
        Self::Validation(fields)
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::internal(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match &error {
            sqlx::Error::RowNotFound => Self::NotFound,
            sqlx::Error::Database(cause) if cause.is_unique_violation() => Self::AlreadyExists,
            // The parent record was deleted while the request waited for the garage lock.
            sqlx::Error::Database(cause) if cause.is_foreign_key_violation() => Self::NotFound,
            _ if is_connection_failure(&error) => {
                tracing::warn!(%error, "database unavailable");
                Self::Unavailable
            }
            _ => Self::internal(error),
        }
    }
}

fn is_connection_failure(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        // PostgreSQL refuses or ends a connection with the severity FATAL.
        sqlx::Error::Database(cause) => {
            cause.downcast_ref::<PgDatabaseError>().severity() == PgSeverity::Fatal
        }
        _ => false,
    }
}
