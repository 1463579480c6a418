//! Limits on guessing credentials and on sending mail. Each server instance counts on its own.

mod client_address;

use std::hash::Hash;
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};
use uuid::Uuid;

use self::client_address::get_client_address;
use crate::AppState;
use crate::error::{ApiError, ApiResult};

pub struct RateLimits {
    /// Generous, because a whole paddock can share one address.
    pub anonymous_requests_by_client: RateLimit<IpAddr>,
    /// The key includes `users.sign_in_count`, so a successful sign-in restores the allowance.
    pub password_attempts_by_email: RateLimit<(String, i32)>,
    pub code_attempts_by_email: RateLimit<String>,
    pub mail_by_recipient: RateLimit<String>,
    pub invites_by_sender: RateLimit<Uuid>,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            anonymous_requests_by_client: Allowance { burst: 1000, per_hour: 1800 }.into(),
            password_attempts_by_email: Allowance { burst: 20, per_hour: 60 }.into(),
            code_attempts_by_email: Allowance { burst: 10, per_hour: 60 }.into(),
            mail_by_recipient: Allowance { burst: 10, per_hour: 20 }.into(),
            invites_by_sender: Allowance { burst: 100, per_hour: 20 }.into(),
        }
    }
}

impl RateLimits {
    /// Frees the keys that have their whole burst available again.
    pub fn remove_idle_keys(&self) {
        self.anonymous_requests_by_client.0.retain_recent();
        self.password_attempts_by_email.0.retain_recent();
        self.code_attempts_by_email.0.retain_recent();
        self.mail_by_recipient.0.retain_recent();
        self.invites_by_sender.0.retain_recent();
    }
}

struct Allowance {
    burst: u32,
    per_hour: u32,
}

pub struct RateLimit<K: Hash + Eq + Clone>(DefaultKeyedRateLimiter<K>);

impl<K: Hash + Eq + Clone> From<Allowance> for RateLimit<K> {
    fn from(Allowance { burst, per_hour }: Allowance) -> Self {
        let to_non_zero = |count| NonZeroU32::new(count).expect("an allowance must be positive");
        let quota = Quota::per_hour(to_non_zero(per_hour)).allow_burst(to_non_zero(burst));
        Self(DefaultKeyedRateLimiter::keyed(quota))
    }
}

impl<K: Hash + Eq + Clone> RateLimit<K> {
    /// Fails with 429 when `key` has used up its allowance.
    pub fn count_attempt(&self, key: K) -> ApiResult<()> {
        self.0.check_key(&key).map_err(|denial| ApiError::RateLimited {
            retry_after: denial.wait_time_from(self.0.clock().now()),
        })
    }
}

/// Extracting this counts the request against its client's address.
pub struct RateLimitedClient;

impl FromRequestParts<AppState> for RateLimitedClient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address =
            get_client_address(peer.ip(), &parts.headers, state.config.trusted_proxy_count);
        state.rate_limits.anonymous_requests_by_client.count_attempt(address)?;
        Ok(Self)
    }
}
