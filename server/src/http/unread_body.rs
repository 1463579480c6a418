//! Reads and discards the rest of a request body that was refused early.
//!
//! Closing the connection instead would fail the client's write before it reads the response. A
//! phone would take that for a lost signal, and retry the same request forever.

use std::pin::Pin;
use std::task::{Context, Poll};
use std::time::Duration;

use axum::body::{Body, BodyDataStream, Bytes, HttpBody};
use axum::extract::Request;
use futures_util::{Stream, StreamExt};

/// Well above the largest body that any route accepts.
const MAX_DISCARDED_BYTES: usize = 64 * 1024 * 1024;

pub fn drain_body_on_drop(request: Request, timeout: Duration) -> Request {
    request.map(|body| Body::from_stream(DrainOnDrop { stream: body.into_data_stream(), timeout }))
}

struct DrainOnDrop {
    stream: BodyDataStream,
    timeout: Duration,
}

impl Stream for DrainOnDrop {
    type Item = Result<Bytes, axum::Error>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context) -> Poll<Option<Self::Item>> {
        self.stream.poll_next_unpin(context)
    }
}

impl Drop for DrainOnDrop {
    fn drop(&mut self) {
        if !self.stream.is_end_stream() {
            let stream = std::mem::replace(&mut self.stream, Body::empty().into_data_stream());
            tokio::spawn(tokio::time::timeout(self.timeout, discard_chunks(stream)));
        }
    }
}

async fn discard_chunks(mut stream: BodyDataStream) {
    let mut byte_count = 0;
    while byte_count < MAX_DISCARDED_BYTES
        && let Some(Ok(chunk)) = stream.next().await
    {
        byte_count += chunk.len();
    }
}
