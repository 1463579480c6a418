//! Mailed codes and link tokens, which prove that their holder reads an address's mail.

use sqlx::{PgConnection, PgPool};

use super::secrets::{generate_code, hash_code, hash_token};
use crate::AppState;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "email_challenge_purpose", rename_all = "snake_case")]
pub enum ChallengePurpose {
    Verification,
    MagicLink,
}

impl ChallengePurpose {
    fn lifetime_minutes(self) -> i32 {
        match self {
            Self::Verification => 24 * 60,
            Self::MagicLink => 10,
        }
    }
}

/// Voids the address's previous challenge for `purpose`, and returns the code of a new one.
/// Either the code or `link_token` answers it, once.
pub async fn issue_code(
    pool: &PgPool,
    email: &str,
    purpose: ChallengePurpose,
    link_token: Option<&str>,
) -> sqlx::Result<String> {
    let code = generate_code();
    sqlx::query!(
        "INSERT INTO email_challenges (email, purpose, code_hash, token_hash, expires_at)
         VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
         ON CONFLICT (email, purpose) DO UPDATE
         SET code_hash = $3, token_hash = $4, expires_at = excluded.expires_at",
        email,
        purpose,
        hash_code(&code),
        link_token.map(hash_token),
        purpose.lifetime_minutes(),
    )
    .execute(pool)
    .await?;
    Ok(code)
}

pub async fn consume_code(
    state: &AppState,
    connection: &mut PgConnection,
    email: &str,
    purpose: ChallengePurpose,
    code: &str,
) -> ApiResult<()> {
    state.rate_limits.code_attempts_by_email.count_attempt(email.to_owned())?;
    let result = sqlx::query!(
        "DELETE FROM email_challenges
         WHERE email = $1 AND purpose = $2 AND code_hash = $3 AND expires_at > now()",
        email,
        purpose,
        hash_code(code),
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 { Err(ApiError::InvalidLinkOrCode) } else { Ok(()) }
}

/// Returns the address that the link was sent to.
pub async fn consume_link_token(connection: &mut PgConnection, token: &str) -> ApiResult<String> {
    sqlx::query_scalar!(
        "DELETE FROM email_challenges WHERE token_hash = $1 AND expires_at > now() RETURNING email",
        hash_token(token),
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::InvalidLinkOrCode)
}
