use std::sync::atomic::{AtomicBool, Ordering};
use std::time::Duration;

use anyhow::ensure;
use futures_util::future::BoxFuture;
use lettre::Message;
use mail_parser::MessageParser;
use pitcart_server::mail::MailTransport;
use tokio::sync::watch;

const DELIVERY_TIMEOUT: Duration = Duration::from_secs(30);

/// Keeps the messages that the server sends.
#[derive(Default)]
pub struct RecordingTransport {
    unread_mail: watch::Sender<Vec<ReceivedMail>>,
    is_down: AtomicBool,
}

#[derive(Clone, PartialEq)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl MailTransport for RecordingTransport {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            ensure!(!self.is_down.load(Ordering::SeqCst), "connection refused");
            self.unread_mail.send_modify(|unread| unread.push(ReceivedMail::parse(&message)));
            Ok(())
        })
    }
}

impl RecordingTransport {
    pub fn start_outage(&self) {
        self.is_down.store(true, Ordering::SeqCst);
    }

    /// Waits for the oldest unread message to `recipient` whose subject contains `subject_part`.
    pub async fn read_mail(&self, recipient: &str, subject_part: &str) -> ReceivedMail {
        let is_match = |mail: &ReceivedMail| {
            mail.recipients == [recipient] && mail.subject.contains(subject_part)
        };
        let mut receiver = self.unread_mail.subscribe();
        let delivery = receiver.wait_for(|unread| unread.iter().any(is_match));
        let unread =
            tokio::time::timeout(DELIVERY_TIMEOUT, delivery).await.unwrap().unwrap().clone();
        let mail = unread.into_iter().find(is_match).unwrap();
        self.unread_mail.send_modify(|unread| unread.retain(|other| *other != mail));
        mail
    }

    pub fn count_unread_mail(&self, recipient: &str) -> usize {
        self.unread_mail.borrow().iter().filter(|mail| mail.recipients == [recipient]).count()
    }
}

impl ReceivedMail {
    fn parse(message: &Message) -> Self {
        let bytes = message.formatted();
        let parsed = MessageParser::default().parse(&bytes).unwrap();
        Self {
            recipients: message.envelope().to().iter().map(ToString::to_string).collect(),
            subject: parsed.subject().unwrap().to_owned(),
            text: parsed.body_text(0).unwrap().into_owned(),
            html: parsed.body_html(0).unwrap().into_owned(),
        }
    }

    pub fn code(&self) -> &str {
        self.text.lines().find_map(|line| line.strip_prefix("Code: ")).unwrap()
    }

    pub fn link(&self) -> &str {
        self.text.split_whitespace().find(|word| word.contains("#token=")).unwrap()
    }

    pub fn token(&self) -> &str {
        self.link().split_once("#token=").unwrap().1
    }
}
