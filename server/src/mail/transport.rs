use std::sync::Arc;

use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

type SmtpTransport = AsyncSmtpTransport<Tokio1Executor>;

/// lettre's `AsyncTransport` without its associated types, so that the state need not be generic.
pub trait MailTransport: Send + Sync {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>>;
}

impl MailTransport for SmtpTransport {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            self.send(message).await?;
            Ok(())
        })
    }
}

/// Connects on first use, so the server starts while the mail server is down.
pub fn create_smtp_transport(smtp_url: &str) -> anyhow::Result<Arc<dyn MailTransport>> {
    let builder = SmtpTransport::from_url(smtp_url).context("SMTP_URL is invalid")?;
    Ok(Arc::new(builder.build::<Tokio1Executor>()))
}
