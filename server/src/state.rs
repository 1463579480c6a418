use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::Config;
use crate::live::EventHub;

/// What handlers share. Cloning it copies only handles.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    /// Connects as the owner role, which bypasses row-level security. Garage data is read and
    /// written through [`crate::garage_access`] instead.
    pub pool: PgPool,
    pub events: Arc<EventHub>,
    /// Work that outlives its request, and that a shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> Self {
        Self {
            config: Arc::new(config),
            pool,
            events: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        }
    }
}
