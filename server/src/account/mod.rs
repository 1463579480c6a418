//! The signed-in user's own account.

mod deletion;
mod password;
mod profile;
mod user;
mod verification;

pub use user::{User, find_user, get_default_display_name};
use utoipa_axum::routes;
pub use verification::{mark_email_verified, send_verification_code};

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(profile::get_account, profile::update_account, deletion::delete_account))
        .routes(routes!(password::set_password))
        .routes(routes!(verification::request_verification_code))
        .routes(routes!(verification::confirm_verification_code))
}
