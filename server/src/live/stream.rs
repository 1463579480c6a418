use std::time::Duration;

use axum::extract::State;
use axum::response::IntoResponse;
use axum::response::sse::{Event, KeepAlive, Sse};
use chrono::Utc;
use futures_util::StreamExt;
use serde::Serialize;
use tokio::time::{Instant, sleep, sleep_until};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::hub::Subscription;
use crate::AppState;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Path};

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(15);
/// Bounds the delay when an instance stops between a commit and its notification.
const ACCESS_CHECK_INTERVAL: Duration = Duration::from_secs(60);
const ACCESS_CHECK_RETRY_DELAY: Duration = Duration::from_secs(1);

pub fn routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(stream_revisions))
}

#[derive(Serialize, ToSchema)]
struct RevisionEvent {
    revision: i64,
}

/// Stream a garage's revision, on connect and after each write
///
/// The stream ends when the access token expires, the session or membership ends, or the server
/// shuts down.
#[utoipa::path(get, path = "/garages/{id}/events", tag = "sync",
    responses((status = OK, content_type = "text/event-stream", body = RevisionEvent)))]
async fn stream_revisions(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    // Subscribing before reading the revision leaves no gap in which a write could be missed.
    let subscription = state
        .events
        .subscribe(id, caller.user_id)
        .ok_or(ApiError::RateLimited { retry_after: KEEP_ALIVE_INTERVAL })?;
    let revision =
        find_visible_revision(&state, id, caller.session_id).await?.ok_or(ApiError::NotFound)?;

    let token_expiry = sleep((caller.expires_at - Utc::now()).to_std().unwrap_or_default());
    let shutdown = state.shutdown.clone().cancelled_owned();
    let watcher = RevisionWatcher {
        state,
        subscription,
        garage_id: id,
        session_id: caller.session_id,
        sent_revision: revision,
        next_check_at: Instant::now() + ACCESS_CHECK_INTERVAL,
    };
    let later_revisions = futures_util::stream::unfold(watcher, async |mut watcher| {
        Some((watcher.wait_for_new_revision().await?, watcher))
    });
    let events = tokio_stream::once(revision)
        .chain(later_revisions)
        .take_until(token_expiry)
        .take_until(shutdown)
        .map(|revision| Event::default().json_data(RevisionEvent { revision }));

    // The header keeps nginx from buffering the stream.
    Ok((
        [("x-accel-buffering", "no")],
        Sse::new(events).keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL)),
    ))
}

struct RevisionWatcher {
    state: AppState,
    subscription: Subscription,
    garage_id: Uuid,
    session_id: Uuid,
    sent_revision: i64,
    next_check_at: Instant,
}

impl RevisionWatcher {
    /// Returns `None` once the session or the membership has ended.
    async fn wait_for_new_revision(&mut self) -> Option<i64> {
        loop {
            let announced_revision = tokio::select! {
                // An error means that this receiver lagged, and the database has what it missed.
                result = self.subscription.revisions.recv() => result.ok(),
                _ = self.subscription.access_checks.recv() => None,
                () = sleep_until(self.next_check_at) => None,
            };
            let revision = match announced_revision {
                Some(revision) => revision,
                None => self.check_access().await?,
            };
            if revision > self.sent_revision {
                self.sent_revision = revision;
                return Some(revision);
            }
        }
    }

    /// Returns the garage's revision. A database outage keeps the stream open and retries.
    async fn check_access(&mut self) -> Option<i64> {
        let result = find_visible_revision(&self.state, self.garage_id, self.session_id).await;
        let delay = if result.is_ok() { ACCESS_CHECK_INTERVAL } else { ACCESS_CHECK_RETRY_DELAY };
        self.next_check_at = Instant::now() + delay;
        result.unwrap_or(Some(self.sent_revision))
    }
}

/// Returns `None` unless the session exists and its user is a member of the garage.
async fn find_visible_revision(
    state: &AppState,
    garage_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<Option<i64>> {
    sqlx::query_scalar!(
        "SELECT garages.revision FROM garages
         JOIN memberships ON memberships.garage_id = garages.id
         JOIN sessions ON sessions.user_id = memberships.user_id
         WHERE garages.id = $1 AND sessions.id = $2",
        garage_id,
        session_id,
    )
    .fetch_optional(&state.pool)
    .await
}
