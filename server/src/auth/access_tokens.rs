use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct AccessTokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(ALGORITHM);
        // An event stream ends at `exp`. With leeway it would reconnect and end again in a loop.
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_token(&self, user_id: Uuid, session_id: Uuid) -> anyhow::Result<String> {
        let claims = Claims { user_id, session_id, expires_at: Utc::now() + ACCESS_TOKEN_LIFETIME };
        Ok(jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &self.encoding_key)?)
    }

    /// Returns `None` for a malformed, forged or expired token.
    pub fn verify_token(&self, token: &str) -> Option<Claims> {
        let decoded = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(decoded.claims)
    }
}
