//! Settings, read from environment variables.

use std::fmt::Display;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub jwt_secret: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    /// The address at which users reach this server; the base of mailed links.
    pub public_url: Url,
    pub media_directory: PathBuf,
    pub bind_address: SocketAddr,
    /// How many reverse proxies append to `X-Forwarded-For` in front of this server.
    pub trusted_proxy_count: usize,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        let config = Self {
            database: read_required("DATABASE_URL")?,
            database_pool_size: read_or_default("DATABASE_POOL_SIZE", "16")?,
            jwt_secret: read_required("JWT_SECRET")?,
            smtp_url: read_required("SMTP_URL")?,
            mail_from: read_required("MAIL_FROM")?,
            public_url: read_required("PUBLIC_URL")?,
            media_directory: read_required("MEDIA_DIRECTORY")?,
            bind_address: read_or_default("BIND_ADDRESS", "127.0.0.1:8080")?,
            trusted_proxy_count: read_or_default("TRUSTED_PROXY_COUNT", "0")?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes"
        );
        ensure!(config.database_pool_size > 0, "DATABASE_POOL_SIZE must be at least 1");
        Ok(config)
    }
}

pub fn read_required<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    let value = std::env::var(name).ok().with_context(|| format!("{name} is not set"))?;
    parse_setting(name, &value)
}

fn read_or_default<T: FromStr<Err: Display>>(name: &str, default: &str) -> anyhow::Result<T> {
    parse_setting(name, std::env::var(name).as_deref().unwrap_or(default))
}

// The error omits the value, which may hold a password.
fn parse_setting<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value.parse().map_err(|error| anyhow!("{name} is invalid: {error}"))
}
