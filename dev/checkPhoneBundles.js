// Exports the iOS and Android bundles, and fails when one contains development code or a demo login.

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_PASSWORD, DEMO_USERS } from './seed/logins.js';
import { settings } from './settings.js';

const OUTPUT_DIRECTORY = 'build/phone';
const DEVELOPMENT_SOURCE =
  /^\/(dev|tests|e2e|bench)\/|^\/src\/.*\.test\.js$|\/node_modules\/(react-native-web|idb-keyval)\//;
const DEMO_STRINGS = [DEMO_PASSWORD, ...Object.values(DEMO_USERS).map(({ email }) => email)];

function readOutputFile(relativePath) {
  return readFile(path.join(OUTPUT_DIRECTORY, relativePath));
}

async function checkBundle(bundlePath) {
  const bundle = await readOutputFile(bundlePath);
  const { sources } = JSON.parse(await readOutputFile(`${bundlePath}.map`));

  assert(sources.includes('/src/App.js'), `${bundlePath}.map has an unexpected path format`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.deepEqual(
    DEMO_STRINGS.filter((text) => bundle.includes(text)),
    [],
  );
  console.log(`${bundlePath}: ${sources.length} modules, none of them development code`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeFlag = hasHermesCompiler ? '' : '--no-bytecode';
execSync(
  `npx expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  {
    env: { EXPO_PUBLIC_API_URL: 'https://pitcart.example.com', ...settings },
    stdio: 'inherit',
  },
);

const { fileMetadata } = JSON.parse(await readOutputFile('metadata.json'));
await checkBundle(fileMetadata.ios.bundle);
await checkBundle(fileMetadata.android.bundle);
