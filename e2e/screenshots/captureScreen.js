import path from 'node:path';

import { openScreen } from '../support/catalog.js';
import { launchPhone, SCREEN_SIZES } from '../support/launchPhone.js';
import { waitForStableLayout } from '../support/waitForStableLayout.js';

function buildImagePath({ screen, role }, ...suffixes) {
  const baseName = [screen.name, screen.state, role, ...suffixes]
    .join(' ')
    .toLowerCase()
    .replace(/\W+/g, '-');
  return `${screen.area}/${baseName}.png`;
}

async function captureVariants(phone, job, options) {
  const captures = [];
  for (const size of options.size) {
    await phone.setScreenSize(SCREEN_SIZES[size]);
    for (const theme of options.theme) {
      await phone.page.emulateMedia({ colorScheme: theme });
      await waitForStableLayout(phone.page);
      const imagePath = buildImagePath(job, size, theme);
      await phone.page.screenshot({ path: path.join(options.output, imagePath) });
      captures.push({ ...job, size, theme, imagePath });
    }
  }
  return captures;
}

/**
 * Opens `job.screen` once as `job.role` and captures it in each size and theme.
 * Resolves to `[{ screen, role, size, theme, imagePath }]`, with paths relative to `options.output`.
 */
export async function captureScreen(job, { browser, server, prepareScenario }, options) {
  let phone;
  async function openPhone(phoneOptions) {
    phone = await launchPhone(browser, server, {
      ...phoneOptions,
      deviceScaleFactor: Number(options.scale),
    });
    return phone;
  }

  try {
    await openScreen(job.screen, { role: job.role, server, prepareScenario, openPhone });
    const captures = await captureVariants(phone, job, options);
    if (phone.pageErrors.length > 0) throw new Error('The app threw an uncaught error.');
    return captures;
  } catch (error) {
    if (!phone) throw error;
    const failurePath = path.join(options.output, buildImagePath(job, 'failure'));
    await phone.page.screenshot({ path: failurePath });
    throw new Error([error.message, ...phone.pageErrors, failurePath].join('\n'), { cause: error });
  } finally {
    await phone?.close();
  }
}
