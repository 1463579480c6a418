import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getResult` and resolves to its first truthy value. `description` names the condition. */
export async function waitUntil(
  getResult,
  { description = 'the condition', timeoutMs = 30_000, intervalMs = 25 } = {},
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await delay(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

/** Resolves to whether a GET of `url` succeeds. */
export function isUrlReady(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
