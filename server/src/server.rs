use std::net::SocketAddr;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::{AppState, http, jobs, live};

/// How long requests in flight may delay a shutdown.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves the API until `state.shutdown` is cancelled, then finishes the requests in flight.
pub async fn serve(listener: TcpListener, state: AppState) -> anyhow::Result<()> {
    let relay = live::Relay::start(&state).await?;
    let mut scheduler = jobs::start_scheduler(state.clone(), jobs::HOURLY_SCHEDULE).await?;
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service =
        http::build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());

    let serve_and_drain = async {
        server.await?;
        scheduler.shutdown().await?;
        state.tasks.close();
        state.tasks.wait().await;
        relay.stop().await;
        Ok(())
    };
    let shutdown_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = serve_and_drain => result,
        () = shutdown_deadline => {
            tracing::warn!("requests still in flight {SHUTDOWN_TIMEOUT:?} after the shutdown signal");
            Ok(())
        }
    }
}
