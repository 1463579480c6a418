use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::Config;
use crate::auth::{AccessTokenKeys, PasswordHasher};
use crate::live::EventHub;
use crate::mail::MailTransport;
use crate::photos::{ImageProcessor, MediaStore};
use crate::rate_limits::RateLimits;

/// What handlers share. Cloning it copies only handles.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    /// Connects as the owner role, which bypasses row-level security. Garage data is read and
    /// written through `garage_access` instead.
    pub pool: PgPool,
    pub events: Arc<EventHub>,
    pub access_token_keys: Arc<AccessTokenKeys>,
    pub password_hasher: Arc<PasswordHasher>,
    pub rate_limits: Arc<RateLimits>,
    pub mail_transport: Arc<dyn MailTransport>,
    pub image_processor: Arc<ImageProcessor>,
    pub media_store: Arc<MediaStore>,
    /// Work that outlives its request, and that a shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        mail_transport: Arc<dyn MailTransport>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            access_token_keys: Arc::new(AccessTokenKeys::new(&config.jwt_secret)?),
            password_hasher: Arc::default(),
            rate_limits: Arc::default(),
            mail_transport,
            image_processor: Arc::default(),
            media_store: Arc::new(MediaStore::open(&config.media_directory)?),
            config: Arc::new(config),
            pool,
            events: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        })
    }
}
