//! A garage's members and invites.

pub mod events;
mod invites;
mod member;
mod member_handlers;
mod received_invites;

pub use invites::InviteStatus;
pub use member::{Member, list_changed_members, require_other_admin};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(member_handlers::list_members))
        .routes(routes!(member_handlers::update_member, member_handlers::remove_member))
        .routes(routes!(invites::list_invites, invites::create_invite))
        .routes(routes!(invites::revoke_invite))
        .routes(routes!(received_invites::list_received_invites))
        .routes(routes!(received_invites::accept_invite))
        .routes(routes!(received_invites::decline_invite))
        .routes(routes!(received_invites::redeem_invite))
}
