//! Feed events about people: the only events that hold a name or an e-mail address.
//!
//! A name directly follows the first word of its summary, which [`anonymize_events`] relies on.
//! An event about its own actor holds no name, since the feed joins the actor's.

use sqlx::PgConnection;
use uuid::Uuid;

use super::Member;
use super::invites::Invite;
use crate::activity::{Action, Entity, Event, Subject};
use crate::garage_access::Role;

pub fn format_role(role: Role) -> &'static str {
    match role {
        Role::Viewer => "a Viewer",
        Role::Editor => "an Editor",
        Role::Admin => "an Admin",
    }
}

pub fn describe_arrival(user_id: Uuid, role: Role) -> Event {
    build_subject(Entity::Member, user_id, format_role(role))
        .into_event(Action::Created, "joined the garage as {}")
}

pub fn describe_departure(user_id: Uuid) -> Event {
    build_subject(Entity::Member, user_id, "the garage").into_event(Action::Deleted, "left {}")
}

pub fn describe_name_change(user_id: Uuid) -> Event {
    build_subject(Entity::Member, user_id, "display name")
        .into_event(Action::Updated, "changed their {}")
}

pub fn describe_role_change(actor_id: Uuid, member: &Member) -> Event {
    let role_name = format_role(member.role);
    if member.user_id == actor_id {
        return build_subject(Entity::Member, actor_id, role_name)
            .into_event(Action::Updated, "became {}");
    }
    build_subject(Entity::Member, member.user_id, &member.display_name)
        .into_event(Action::Updated, &format!("made {{}} {role_name}"))
}

pub fn describe_removal(actor_id: Uuid, member: &Member) -> Event {
    if member.user_id == actor_id {
        return describe_departure(actor_id);
    }
    build_subject(Entity::Member, member.user_id, &member.display_name)
        .into_event(Action::Deleted, "removed {} from the garage")
}

pub fn describe_invite(invite: &Invite) -> Event {
    build_subject(Entity::Invite, invite.id, &invite.email)
        .into_event(Action::Created, &format!("invited {{}} as {}", format_role(invite.role)))
}

pub fn describe_revocation(invite_id: Uuid, email: &str) -> Event {
    build_subject(Entity::Invite, invite_id, email)
        .into_event(Action::Deleted, "revoked the invitation for {}")
}

pub fn describe_decline(invite_id: Uuid) -> Event {
    build_subject(Entity::Invite, invite_id, "an invitation")
        .into_event(Action::StatusChanged, "declined {}")
}

/// Removes a user's name and address from the feeds of all garages, past ones included.
pub async fn anonymize_events(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE activity_events
         SET subject = $3,
             summary = overlay(
                 summary PLACING $3 FROM strpos(summary, ' ' || subject) + 1 FOR length(subject)
             )
         WHERE (entity = 'member' AND entity_id = $1 AND actor_id <> $1)
            OR (entity = 'invite' AND subject = $2)",
        user_id,
        email,
        "a former member",
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_subject(entity: Entity, id: Uuid, name: &str) -> Subject {
    Subject { entity, id, name: name.to_owned(), vehicle_id: None }
}
