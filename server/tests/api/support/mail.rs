use std::sync::Mutex;

use futures_util::future::BoxFuture;
use lettre::Message;
use pitcart_server::mail::MailTransport;

/// Keeps the messages that the server sends.
#[derive(Default)]
pub struct RecordingTransport {
    pub messages: Mutex<Vec<Message>>,
}

impl MailTransport for RecordingTransport {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>> {
        self.messages.lock().unwrap().push(message);
        Box::pin(async { Ok(()) })
    }
}
