use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier as _};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::blocking_pool::BlockingPool;

/// Each hash holds 19 MiB while it runs.
const MAX_CONCURRENT_HASHES: usize = 2;

/// 10 to 128 characters, used exactly as given.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = String, format = Password, min_length = 10, max_length = 128)]
pub struct NewPassword(#[garde(length(chars, min = 10, max = 128))] pub String);

/// Argon2id with the crate's default parameters: 19,456 KiB, t=2, p=1.
pub struct PasswordHasher(BlockingPool);

impl Default for PasswordHasher {
    fn default() -> Self {
        Self(BlockingPool::new(MAX_CONCURRENT_HASHES))
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> anyhow::Result<String> {
        let task = move || Argon2::default().hash_password(password.as_bytes());
        Ok(self.0.run_task(task).await??.to_string())
    }

    /// Takes as long without `stored_hash` as with it, so timing does not reveal an account.
    pub async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let parsed_hash = PasswordHash::new(stored_hash)?;
        let task = move || Argon2::default().verify_password(password.as_bytes(), &parsed_hash);
        Ok(self.0.run_task(task).await?.is_ok())
    }
}
