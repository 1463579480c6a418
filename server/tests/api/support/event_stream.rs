use std::time::Duration;

use eventsource_stream::Eventsource;
use futures_util::StreamExt;
use futures_util::stream::BoxStream;
use reqwest::Method;
use serde_json::Value;

use super::TestClient;

/// Fails a test rather than hanging it. Below the server's periodic check, which would hide a
/// lost notification.
const EVENT_TIMEOUT: Duration = Duration::from_secs(40);

/// An open `/garages/:id/events` stream.
pub struct EventStream {
    pub initial_revision: i64,
    revisions: BoxStream<'static, i64>,
}

impl EventStream {
    pub async fn open(client: &TestClient, garage_id: &str) -> Self {
        let request = client.build_request(Method::GET, format!("/garages/{garage_id}/events"));
        let response = request.header("Accept-Encoding", "gzip").send().await.unwrap();
        assert_eq!(response.status(), 200);
        assert_eq!(response.headers()["Content-Type"], "text/event-stream");
        let revisions = response.bytes_stream().eventsource().map(|event| {
            let data: Value = serde_json::from_str(&event.unwrap().data).unwrap();
            data["revision"].as_i64().unwrap()
        });
        let mut stream = Self { initial_revision: 0, revisions: revisions.boxed() };
        stream.initial_revision = stream.read_revision().await.expect("no event on connect");
        stream
    }

    /// Returns `None` when the server has ended the stream.
    pub async fn read_revision(&mut self) -> Option<i64> {
        tokio::time::timeout(EVENT_TIMEOUT, self.revisions.next())
            .await
            .expect("the stream neither sent an event nor ended")
    }

    /// Reads until the server ends the stream, and returns the revisions sent before that.
    pub async fn read_to_end(&mut self) -> Vec<i64> {
        let mut revisions = Vec::new();
        while let Some(revision) = self.read_revision().await {
            revisions.push(revision);
        }
        revisions
    }
}
