use std::time::Duration;

/// Fires the server's timers as if `duration` had passed. The server runs on the test's runtime.
pub async fn advance_server_clock(duration: Duration) {
    tokio::time::pause();
    tokio::time::advance(duration).await;
    tokio::time::resume();
}
