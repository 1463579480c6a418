//! A garage's members and invites.

pub mod events;
mod invites;
mod members;
mod received_invites;

pub use invites::InviteStatus;
pub use members::{Member, list_changed_members, require_other_admin};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(members::list_members))
        .routes(routes!(members::update_member, members::remove_member))
        .routes(routes!(invites::list_invites, invites::create_invite))
        .routes(routes!(invites::revoke_invite))
        .routes(routes!(received_invites::list_received_invites))
        .routes(routes!(received_invites::accept_invite))
        .routes(routes!(received_invites::decline_invite))
        .routes(routes!(received_invites::redeem_invite))
}
