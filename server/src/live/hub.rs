//! Fans revisions out to the event streams of this server instance.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use serde::{Deserialize, Serialize};
use tokio::sync::{Notify, broadcast};
use uuid::Uuid;

/// Per server instance. A phone keeps one stream open, and a dropped one lingers until TCP notices.
pub const MAX_STREAMS_PER_USER: usize = 64;

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct GarageRevision {
    pub garage_id: Uuid,
    pub revision: i64,
}

#[derive(Default)]
pub struct EventHub {
    state: Mutex<HubState>,
    outbox_filled: Notify,
}

#[derive(Default)]
struct HubState {
    revisions_by_garage: Channels<i64>,
    access_checks_by_user: Channels<()>,
    /// The latest revision of each garage that other instances have not been told about.
    outbox: HashMap<Uuid, i64>,
}

/// The signals for one open stream. Dropping it frees the user's stream slot.
pub struct Subscription {
    pub revisions: broadcast::Receiver<i64>,
    pub access_checks: broadcast::Receiver<()>,
    hub: Arc<EventHub>,
    garage_id: Uuid,
    user_id: Uuid,
}

impl EventHub {
    /// Returns `None` when the user already has [`MAX_STREAMS_PER_USER`] subscriptions.
    pub fn subscribe(self: &Arc<Self>, garage_id: Uuid, user_id: Uuid) -> Option<Subscription> {
        let mut state = self.lock_state();
        if state.access_checks_by_user.count_subscribers(user_id) >= MAX_STREAMS_PER_USER {
            return None;
        }
        Some(Subscription {
            revisions: state.revisions_by_garage.subscribe(garage_id),
            access_checks: state.access_checks_by_user.subscribe(user_id),
            hub: Arc::clone(self),
            garage_id,
            user_id,
        })
    }

    /// Announces a revision that this instance committed, to its own streams and to other instances.
    pub fn publish_revision(&self, GarageRevision { garage_id, revision }: GarageRevision) {
        let mut state = self.lock_state();
        state.revisions_by_garage.send(garage_id, revision);
        let queued_revision = state.outbox.entry(garage_id).or_default();
        *queued_revision = revision.max(*queued_revision);
        self.outbox_filled.notify_one();
    }

    pub(super) fn deliver_revision(&self, GarageRevision { garage_id, revision }: GarageRevision) {
        self.lock_state().revisions_by_garage.send(garage_id, revision);
    }

    pub(super) fn request_access_check(&self, user_id: Uuid) {
        self.lock_state().access_checks_by_user.send(user_id, ());
    }

    pub(super) fn request_all_access_checks(&self) {
        let channels = &self.lock_state().access_checks_by_user;
        for user_id in channels.0.keys() {
            channels.send(*user_id, ());
        }
    }

    pub(super) async fn wait_for_outbox(&self) {
        self.outbox_filled.notified().await;
    }

    pub(super) fn drain_outbox(&self) -> Vec<GarageRevision> {
        let outbox = &mut self.lock_state().outbox;
        outbox.drain().map(|(garage_id, revision)| GarageRevision { garage_id, revision }).collect()
    }

    fn lock_state(&self) -> MutexGuard<'_, HubState> {
        self.state.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut state = self.hub.lock_state();
        state.revisions_by_garage.unsubscribe(self.garage_id);
        state.access_checks_by_user.unsubscribe(self.user_id);
    }
}

/// One broadcast channel for each id that has subscribers.
#[derive(Default)]
struct Channels<T>(HashMap<Uuid, Channel<T>>);

struct Channel<T> {
    sender: broadcast::Sender<T>,
    subscriber_count: usize,
}

impl<T: Clone> Channels<T> {
    const CAPACITY: usize = 16;

    fn subscribe(&mut self, id: Uuid) -> broadcast::Receiver<T> {
        let channel = self.0.entry(id).or_insert_with(|| Channel {
            sender: broadcast::Sender::new(Self::CAPACITY),
            subscriber_count: 0,
        });
        channel.subscriber_count += 1;
        channel.sender.subscribe()
    }

    fn unsubscribe(&mut self, id: Uuid) {
        if let Some(channel) = self.0.get_mut(&id) {
            channel.subscriber_count -= 1;
            if channel.subscriber_count == 0 {
                self.0.remove(&id);
            }
        }
    }

    fn count_subscribers(&self, id: Uuid) -> usize {
        self.0.get(&id).map_or(0, |channel| channel.subscriber_count)
    }

    fn send(&self, id: Uuid, message: T) {
        if let Some(channel) = self.0.get(&id) {
            // Sending fails only without receivers, and such a channel has been removed.
            let _ = channel.sender.send(message);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const GARAGE_ID: Uuid = Uuid::from_u128(1);
    const USER_ID: Uuid = Uuid::from_u128(2);

    #[test]
    fn dropping_a_subscription_frees_its_slot() {
        let hub = Arc::<EventHub>::default();
        let mut subscriptions: Vec<_> =
            std::iter::from_fn(|| hub.subscribe(GARAGE_ID, USER_ID)).collect();

        subscriptions.pop();

        assert!(hub.subscribe(GARAGE_ID, USER_ID).is_some());
    }

    #[test]
    fn dropping_the_last_subscription_removes_its_channels() {
        let hub = Arc::<EventHub>::default();

        drop(hub.subscribe(GARAGE_ID, USER_ID));

        let state = hub.lock_state();
        assert!(state.revisions_by_garage.0.is_empty());
        assert!(state.access_checks_by_user.0.is_empty());
    }

    #[test]
    fn outbox_keeps_the_highest_revision_of_a_garage() {
        let hub = EventHub::default();

        for revision in [4, 6, 5] {
            hub.publish_revision(GarageRevision { garage_id: GARAGE_ID, revision });
        }

        let revisions: Vec<i64> = hub.drain_outbox().iter().map(|queued| queued.revision).collect();
        assert_eq!(revisions, [6]);
    }
}
