use std::io::IsTerminal;

use anyhow::Context;
use clap::{Parser, Subcommand};
use pitcart_server::{AppState, Config, config, database, http, mail};
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

// glibc's allocator keeps the memory of finished password hashes resident.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Pitcart API server. Settings are read from environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the API (the default)
    Serve,
    /// Print the OpenAPI document
    Openapi,
    /// Make every phone download its garages again; run it after restoring a backup
    ResetEpochs,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command.unwrap_or(Command::Serve) {
        Command::Serve => run_server().await,
        Command::Openapi => print_openapi(),
        Command::ResetEpochs => reset_epochs().await,
    }
}

async fn run_server() -> anyhow::Result<()> {
    init_tracing();
    let config = Config::from_env()?;
    let pool = database::connect(config.database.clone(), config.database_pool_size).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let mail_transport = mail::create_smtp_transport(&config.smtp_url)?;
    let state = AppState::new(config, pool, mail_transport)?;
    cancel_on_signal(state.shutdown.clone())?;
    println!("Listening on http://{}", listener.local_addr()?);
    pitcart_server::serve(listener, state).await
}

fn print_openapi() -> anyhow::Result<()> {
    println!("{}", http::build_openapi().to_pretty_json()?);
    Ok(())
}

async fn reset_epochs() -> anyhow::Result<()> {
    let pool = database::connect(config::read_required("DATABASE_URL")?, 1).await?;
    let garage_count = database::reset_epochs(&pool).await?;
    println!("Garage epochs replaced: {garage_count}");
    Ok(())
}

fn init_tracing() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}
