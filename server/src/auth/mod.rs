//! Signing in, sessions, and the extractor that authenticates a request.

mod access_tokens;
mod challenges;
mod extractor;
mod magic_links;
mod password_sign_in;
mod passwords;
mod refresh;
mod secrets;
mod sessions;

pub use access_tokens::AccessTokenKeys;
pub use challenges::{ChallengePurpose, consume_code, issue_code};
pub use extractor::AuthenticatedUser;
pub use password_sign_in::verify_credentials;
pub use passwords::{NewPassword, PasswordHasher};
pub use secrets::{generate_token, hash_token};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(password_sign_in::sign_up))
        .routes(routes!(password_sign_in::log_in))
        .routes(routes!(magic_links::request_magic_link))
        .routes(routes!(magic_links::redeem_magic_link))
        .routes(routes!(refresh::refresh_session))
        .routes(routes!(refresh::log_out))
}
