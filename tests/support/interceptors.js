// Values for `faults.interceptRequest` of createFaultyDevice.js.

export const isMutationRequest = (config) => config.headers.has('Idempotency-Key');

/** Applies `interceptor` to the requests that `isMatch` accepts, and lets the others through. */
export const interceptWhen = (isMatch, interceptor) => (config, sendRequest) =>
  isMatch(config) ? interceptor(config, sendRequest) : sendRequest();

export const respondWithText = (status, data) => async (config) => ({
  status,
  data,
  config,
  headers: {},
});

export const respondWithError = (status, code) =>
  respondWithText(status, JSON.stringify({ error: { code, message: 'Injected by the test' } }));

export const respondWithPortalPage = (status = 200) =>
  respondWithText(status, '<html><body>Accept the terms to use Paddock Wi-Fi</body></html>');

export async function dropRequest() {
  throw new Error('The request was lost');
}

export async function dropResponse(config, sendRequest) {
  await sendRequest();
  throw new Error('The response was lost');
}

export function stallRequest({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
