import { createParser } from 'eventsource-parser';

import { createIdleTimeout } from '../api/createIdleTimeout.js';

// The server sends a keep-alive every 15 s, and a dead connection reports no error.
const IDLE_TIMEOUT_MS = 35_000;

/** Calls `onEvent` for each server-sent event. Settles when the stream ends, for any reason. */
export async function readEventStream({ fetchStream, url, headers, signal, onEvent }) {
  const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, signal);
  try {
    const response = await fetchStream(url, {
      headers: { ...headers, Accept: 'text/event-stream' },
      signal: timeout.signal,
    });
    // An error body or a captive portal's page holds no event, so it reads as an empty stream.
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      timeout.restart();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    timeout.clear();
  }
}
