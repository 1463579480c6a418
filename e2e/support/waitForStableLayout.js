const QUIET_PERIOD_MS = 250;
// Spinners and skeletons animate indefinitely.
const MAXIMUM_WAIT_MS = 2500;

// Runs in the browser.
async function waitForQuietDocument({ quietPeriodMs, maximumWaitMs }) {
  const startTime = performance.now();
  let lastMutationTime = startTime;
  const observer = new MutationObserver(() => (lastMutationTime = performance.now()));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  const waitForFrame = () => new Promise(requestAnimationFrame);
  do {
    await waitForFrame();
    await waitForFrame();
  } while (
    performance.now() - lastMutationTime < quietPeriodMs &&
    performance.now() - startTime < maximumWaitMs
  );

  observer.disconnect();
}

/** Waits until transitions and list measurements have stopped changing the page. */
export function waitForStableLayout(page) {
  return page.evaluate(waitForQuietDocument, {
    quietPeriodMs: QUIET_PERIOD_MS,
    maximumWaitMs: MAXIMUM_WAIT_MS,
  });
}
