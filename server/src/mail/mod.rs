//! Outgoing mail, and the page that its links open.

mod content;
mod handover;
mod transport;

use std::time::Duration;

use anyhow::Context;
use askama::Template;
pub use content::{InviteDetails, MailContent};
pub use handover::build_handover_router;
use lettre::address::Envelope;
use lettre::message::{Mailbox, MultiPart};
use lettre::{Address, Message};
pub use transport::{MailTransport, create_smtp_transport};
use uuid::Uuid;

use crate::AppState;
use crate::error::{ApiError, ApiResult};

/// Shorter than the app's 15 s request timeout, so that the app can name the cause.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

/// An address that the rate limit allows one more message to.
pub struct Recipient(Address);

impl Recipient {
    /// Call this before replacing a code, so that a refused request leaves the last one valid.
    pub fn reserve_message(state: &AppState, email: &str) -> ApiResult<Self> {
        state.rate_limits.mail_by_recipient.count_attempt(email.to_owned())?;
        Ok(Self(email.parse().map_err(ApiError::internal)?))
    }
}

/// Returns once the mail server has accepted the message.
pub async fn send_mail(
    state: &AppState,
    recipient: Recipient,
    content: MailContent,
) -> ApiResult<()> {
    let message = build_message(&state.config.mail_from, recipient.0, &content)?;
    tokio::time::timeout(SEND_TIMEOUT, state.mail_transport.send_message(message))
        .await
        .context("the SMTP server did not respond")
        .flatten()
        .map_err(|error| {
            tracing::warn!("cannot send mail: {error:#}");
            ApiError::MailUnavailable
        })
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    content: &'a MailContent,
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    content: &'a MailContent,
}

fn build_message(
    sender: &Mailbox,
    recipient: Address,
    content: &MailContent,
) -> anyhow::Result<Message> {
    let text = TextBody { content }.render()?;
    let html = HtmlBody { content }.render()?;
    Ok(Message::builder()
        .envelope(Envelope::new(Some(sender.email.clone()), vec![recipient.clone()])?)
        .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), sender.email.domain())))
        .from(sender.clone())
        .to(recipient.into())
        .subject(&content.subject)
        .multipart(MultiPart::alternative_plain_html(text, html))?)
}
