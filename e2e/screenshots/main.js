import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';

import { startServer } from '../../tests/support/startServer.js';
import { createScenarioFactory, loadCatalog } from '../support/catalog.js';
import { getLaunchOptions } from '../support/chromium.js';
import { SCREEN_SIZES } from '../support/launchPhone.js';
import startPreview from '../support/startPreview.js';
import { captureScreen } from './captureScreen.js';
import { writeContactSheets, writeIndexPage } from './reviewPages.js';

const { values: options } = parseArgs({
  options: {
    area: { type: 'string', multiple: true },
    grep: { type: 'string', default: '' },
    role: { type: 'string', multiple: true, default: ['admin', 'editor', 'viewer'] },
    size: { type: 'string', multiple: true, default: Object.keys(SCREEN_SIZES) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scale: { type: 'string', default: '1' },
    workers: { type: 'string', default: '1' },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

async function selectJobs() {
  const pattern = new RegExp(options.grep, 'i');
  const jobs = (await loadCatalog(options.area))
    .filter((screen) => pattern.test(`${screen.name} ${screen.state}`))
    .flatMap((screen) => screen.roles.map((role) => ({ screen, role })))
    .filter(({ role }) => options.role.includes(role));
  if (jobs.length === 0) throw new Error('No catalog entry matches --area, --grep and --role.');
  return jobs;
}

async function captureJobs(jobs, environment) {
  const capturesByJob = [];
  // The workers share one iterator, so each job is taken once.
  const queue = jobs.entries();
  async function runWorker() {
    for (const [index, job] of queue) {
      try {
        capturesByJob[index] = await captureScreen(job, environment, options);
      } catch (error) {
        console.error(
          `FAILED ${job.screen.area}: ${job.screen.name} (${job.screen.state}) as ${job.role}\n${error.message}\n`,
        );
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: Number(options.workers) }, runWorker));
  return capturesByJob.flat();
}

const jobs = await selectJobs();
const stopPreview = await startPreview();
const browser = await chromium.launch(getLaunchOptions());
const server = await startServer();
try {
  const captures = await captureJobs(jobs, {
    browser,
    server,
    prepareScenario: createScenarioFactory(server),
  });
  const sheetPaths = await writeContactSheets(browser, captures, options.output);
  const indexPath = await writeIndexPage(captures, options.output);
  console.log([...sheetPaths, `${captures.length} screenshots: ${indexPath}`].join('\n'));
} finally {
  await server.stop();
  await browser.close();
  stopPreview();
}
