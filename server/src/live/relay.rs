//! Connects the hubs of all server instances through PostgreSQL's LISTEN and NOTIFY.

use std::sync::Arc;
use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};
use sqlx::types::Json;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use super::EventHub;
use crate::AppState;

/// Payload: a `GarageRevision` as JSON.
const REVISION_CHANNEL: &str = "garage_revision";
/// Payload: a user id. Sent by the `notify_access_revoked` trigger.
const ACCESS_CHANNEL: &str = "access_revoked";
/// NOTIFY takes a server-wide lock, so it is sent after commit and at most once per interval.
const NOTIFY_INTERVAL: Duration = Duration::from_millis(20);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// Short, because a pool's own retries back off for up to a fifth of its timeout.
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Relay {
    tasks: JoinSet<()>,
    stop_token: CancellationToken,
}

impl Relay {
    pub async fn start(state: &AppState) -> sqlx::Result<Self> {
        // The listener never returns its connection, so it does not take one of the handlers'.
        let listener_pool = PgPoolOptions::new()
            .max_connections(1)
            .acquire_timeout(CONNECT_TIMEOUT)
            .connect_lazy_with(state.config.database.clone());
        let listener = connect_listener(&listener_pool).await?;
        let stop_token = CancellationToken::new();
        let receiver = stop_token.clone().run_until_cancelled_owned(receive_notifications(
            listener,
            listener_pool,
            state.events.clone(),
        ));
        let mut tasks = JoinSet::new();
        tasks.spawn(async move {
            receiver.await;
        });
        tasks.spawn(send_notifications(state.clone(), stop_token.clone()));
        Ok(Self { tasks, stop_token })
    }

    /// Sends the revisions that are still queued, then disconnects.
    pub async fn stop(self) {
        self.stop_token.cancel();
        self.tasks.join_all().await;
    }
}

async fn send_notifications(state: AppState, stop_token: CancellationToken) {
    while stop_token.run_until_cancelled(state.events.wait_for_outbox()).await.is_some() {
        flush_outbox(&state).await;
        tokio::time::sleep(NOTIFY_INTERVAL).await;
    }
    flush_outbox(&state).await;
}

async fn flush_outbox(state: &AppState) {
    let revisions = state.events.drain_outbox();
    if revisions.is_empty() {
        return;
    }
    let result = sqlx::query!(
        "SELECT FROM jsonb_array_elements($2) AS payload, pg_notify($1, payload::text)",
        REVISION_CHANNEL,
        Json(revisions) as _,
    )
    .execute(&state.pool)
    .await;
    if let Err(error) = result {
        // Their streams read the revision at their next periodic access check.
        tracing::warn!(%error, "cannot notify other instances");
    }
}

async fn receive_notifications(mut listener: PgListener, pool: PgPool, hub: Arc<EventHub>) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            if let Err(error) = dispatch_notification(&notification, &hub) {
                tracing::warn!(%error, channel = notification.channel(), "invalid notification");
            }
        }
        tracing::warn!("notification listener disconnected");
        drop(listener);
        listener = reconnect_listener(&pool).await;
        // Notifications sent in between are lost. An access check also reads the current revision.
        hub.request_all_access_checks();
    }
}

fn dispatch_notification(notification: &PgNotification, hub: &EventHub) -> anyhow::Result<()> {
    if notification.channel() == ACCESS_CHANNEL {
        hub.request_access_check(notification.payload().parse()?);
    } else {
        hub.deliver_revision(serde_json::from_str(notification.payload())?);
    }
    Ok(())
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen_all([REVISION_CHANNEL, ACCESS_CHANNEL]).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the notification listener"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
