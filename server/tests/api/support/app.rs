use std::ops::Deref;
use std::sync::Arc;

use pitcart_server::{AppState, Config, database};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::task::JoinHandle;

use super::client::{JsonExt, TestClient};
use super::database::TestDatabase;
use super::mail::RecordingTransport;

pub const PASSWORD: &str = "correct horse battery";
const POOL_SIZE: u32 = 5;

/// A running server on a free loopback port.
pub struct TestApp {
    pub state: AppState,
    /// Sends requests without an access token.
    pub anonymous: TestClient,
    pub mail: Arc<RecordingTransport>,
    pub server: JoinHandle<anyhow::Result<()>>,
    pub database: Arc<TestDatabase>,
    pub media_directory: Arc<TempDir>,
}

/// A signed-in user. It dereferences to a client that sends the user's access token.
pub struct TestUser {
    pub id: String,
    pub email: String,
    pub refresh_token: String,
    client: TestClient,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_config| {}).await
    }

    pub async fn start_with(configure: fn(&mut Config)) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        Self::start_instance(database, Arc::new(TempDir::new().unwrap()), configure).await
    }

    /// Starts another server on the same database and media directory.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_instance(self.database.clone(), self.media_directory.clone(), |_config| {})
            .await
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        media_directory: Arc<TempDir>,
        configure: fn(&mut Config),
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let bind_address = listener.local_addr().unwrap();
        let base_url = format!("http://{bind_address}");
        let mut config = Config {
            database: database.connect_options(),
            database_pool_size: POOL_SIZE,
            jwt_secret: "0123456789abcdef0123456789abcdef".to_owned(),
            smtp_url: String::new(),
            mail_from: "Pitcart <pitcart@example.com>".parse().unwrap(),
            public_url: base_url.parse().unwrap(),
            media_directory: media_directory.path().to_owned(),
            bind_address,
            trusted_proxy_count: 0,
        };
        configure(&mut config);
        let pool = database::connect(config.database.clone(), POOL_SIZE).await.unwrap();
        let mail = Arc::new(RecordingTransport::default());
        let state = AppState::new(config, pool, mail.clone()).unwrap();
        let server = tokio::spawn(pitcart_server::serve(listener, state.clone()));
        Self {
            state,
            anonymous: TestClient::new(base_url),
            mail,
            server,
            database,
            media_directory,
        }
    }

    /// Signs up `<display_name>@example.com` with [`PASSWORD`].
    pub async fn sign_up(&self, display_name: &str) -> TestUser {
        let email = format!("{}@example.com", display_name.to_lowercase());
        let body = json!({ "email": email, "password": PASSWORD, "displayName": display_name });
        self.build_user(&self.anonymous.post("/auth/signup", body).await.expect_success())
    }

    /// Opens another session of `user`.
    pub async fn log_in(&self, user: &TestUser) -> TestUser {
        let body = json!({ "email": user.email, "password": PASSWORD });
        self.build_user(&self.anonymous.post("/auth/login", body).await.expect_success())
    }

    pub fn build_user(&self, sign_in: &Value) -> TestUser {
        TestUser {
            id: sign_in["user"].id().to_owned(),
            email: sign_in["user"].text("email").to_owned(),
            refresh_token: sign_in.text("refreshToken").to_owned(),
            client: self.anonymous.with_access_token(sign_in.text("accessToken")),
        }
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}
