import { readFile } from 'node:fs/promises';

import { SETTING_KEYS } from '../../dev/preview/storageNames.js';
import { createMemoryDevice } from '../../tests/support/createMemoryDevice.js';
import { signInDevice } from '../../tests/support/signInDevice.js';
import { preparePhoneStorage } from './preparePhoneStorage.js';
import { startNetworkProxy } from './startNetworkProxy.js';

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 120_000;

/** Screen sizes in points, with the space that the status bar and the home indicator take. */
export const SCREEN_SIZES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

const CONTEXT_OPTIONS = { hasTouch: true, locale: 'en-US', reducedMotion: 'reduce' };

function setPreviewFlag(page, key, isEnabled) {
  return page.evaluate(
    (flag) => {
      localStorage.setItem(flag.key, String(flag.isEnabled));
      window.dispatchEvent(new Event('storage'));
    },
    { key, isEnabled },
  );
}

async function loadApp(page, url) {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: NAVIGATION_TIMEOUT_MS,
    }),
    page.goto(url),
  ]);
  if (bundleResponse.status() >= 400) {
    throw new Error(`The preview's bundle has status ${bundleResponse.status()}. See Metro's log.`);
  }
}

function createFileActions(page) {
  return {
    /** Clicks `control`, and selects `files` (`[{ name, mimeType, buffer }]`) in its picker. */
    async pickFiles(control, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(files);
    },

    /** Clicks `control`, and resolves to the `{ name, bytes }` that reach the share sheet. */
    async receiveSharedFile(control) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: NAVIGATION_TIMEOUT_MS }),
        control.click(),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}

/**
 * Opens the preview in a new browser context. With `account` the app starts signed in, and with
 * `garageId` inside that garage. Other options are Playwright's context options.
 */
export async function launchPhone(browser, server, { account, garageId, ...contextOptions } = {}) {
  const device = createMemoryDevice();
  if (account) await signInDevice({ device, apiUrl: server.apiUrl, account, garageId });

  const proxy = await startNetworkProxy(server.apiUrl);
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    ...CONTEXT_OPTIONS,
    ...contextOptions,
  });
  context.on('close', proxy.stop);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // When Metro serves the preview, an edit must not reload the app during a test.
  await context.routeWebSocket(/\/(hot|message)/, () => {});

  const page = await context.newPage();
  const devToolsSession = await context.newCDPSession(page);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));

  const phone = {
    page,
    pageErrors,
    account,
    apiUrl: proxy.url,
    ...createFileActions(page),
    restartApp: () => loadApp(page, '/'),
    launchFromLink: (url) => loadApp(page, `/?link=${encodeURIComponent(url)}`),
    openLink: (url) =>
      page.evaluate((link) => location.assign(`#link=${encodeURIComponent(link)}`), url),
    denyPermissions: () => setPreviewFlag(page, SETTING_KEYS.isPermissionDenied, true),
    close: () => context.close(),

    async setAirplaneMode(isEnabled) {
      proxy.setConnected(!isEnabled);
      await setPreviewFlag(page, SETTING_KEYS.isAirplaneMode, isEnabled);
    },

    async setScreenSize({ width, height, insets }) {
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
    },
  };

  await preparePhoneStorage(page, { apiUrl: proxy.url, disk: device.controls.disk });
  await phone.setScreenSize(SCREEN_SIZES.regular);
  await phone.restartApp();
  return phone;
}
