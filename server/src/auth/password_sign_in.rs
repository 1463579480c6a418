use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NewPassword;
use super::sessions::{SignIn, SignInMethod, create_session};
use crate::AppState;
use crate::account::{get_default_display_name, send_verification_code};
use crate::error::{ApiError, ApiResult};
use crate::http::{Created, Json};
use crate::rate_limits::RateLimitedClient;
use crate::values::{EmailAddress, OptionalName};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpInput {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: NewPassword,
    /// Defaults to the part of the address before the `@`.
    #[serde(default)]
    #[garde(dive)]
    display_name: OptionalName,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginInput {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(skip)]
    password: String,
}

/// Create an account, and mail a code that confirms its address
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()),
    request_body = SignUpInput, responses((status = CREATED, body = SignIn)))]
pub async fn sign_up(
    State(state): State<AppState>,
    _client: RateLimitedClient,
    Json(input): Json<SignUpInput>,
) -> ApiResult<Created<SignIn>> {
    let email = input.email.as_str().to_owned();
    let password_hash = state.password_hasher.hash_password(input.password.0).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO NOTHING RETURNING id",
        email,
        input.display_name.as_deref().unwrap_or(get_default_display_name(&email)),
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::EmailTaken)?;
    let sign_in = create_session(&state, &mut transaction, user_id, SignInMethod::Password).await?;
    transaction.commit().await?;

    // The account works without the code, and the user can request another.
    state.tasks.clone().spawn(async move {
        if let Err(error) = send_verification_code(&state, &email).await {
            tracing::warn!(%user_id, %error, "cannot send the sign-up verification code");
        }
    });
    Ok(Created(sign_in))
}

/// Sign in with a password
#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()),
    request_body = LoginInput, responses((status = OK, body = SignIn)))]
pub async fn log_in(
    State(state): State<AppState>,
    _client: RateLimitedClient,
    Json(input): Json<LoginInput>,
) -> ApiResult<Json<SignIn>> {
    let credentials = verify_credentials(&state, input.email.as_str(), input.password)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;

    let mut transaction = state.pool.begin().await?;
    // A password change revokes sessions, and must not miss one that was being verified meanwhile.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE",
        credentials.user_id,
        credentials.password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    let sign_in = create_session(&state, &mut transaction, user_id, SignInMethod::Password).await?;
    transaction.commit().await?;
    Ok(Json(sign_in))
}

pub struct Credentials {
    user_id: Uuid,
    password_hash: String,
    sign_in_count: i32,
}

/// Returns `None` for a wrong password, an unknown address and an account without a password alike.
pub async fn verify_credentials(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<Credentials>> {
    let credentials = sqlx::query_as!(
        Credentials,
        r#"SELECT id AS user_id, password_hash AS "password_hash!", sign_in_count
           FROM users WHERE email = $1 AND password_hash IS NOT NULL"#,
        email,
    )
    .fetch_optional(&state.pool)
    .await?;

    let sign_in_count = credentials.as_ref().map_or(0, |stored| stored.sign_in_count);
    let attempt_key = (email.to_owned(), sign_in_count);
    state.rate_limits.password_attempts_by_email.count_attempt(attempt_key)?;

    let stored_hash = credentials.as_ref().map(|stored| stored.password_hash.as_str());
    let is_match = state.password_hasher.verify_password(password, stored_hash).await?;
    Ok(credentials.filter(|_| is_match))
}
