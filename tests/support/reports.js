import { readFile } from 'node:fs/promises';

import { createReplica } from '../../src/domain/replica/index.js';
import { exportReport } from '../../src/reports/exportReport.js';
import { selectScope } from '../../src/reports/model/selectScope.js';
import { ALL_SECTIONS } from '../../src/reports/sections.js';
import { buildGarage, buildServiceEntry, buildServicePart, buildVehicle } from './builders.js';

/** A gray JPEG of 4 × 3 pixels. */
export const JPEG_BYTES = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAADAAQBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** 2,000 characters on three lines. */
export const LONG_NOTE = `${'Torqued. '.repeat(100)}\n${'x'.repeat(600)}\n${'Checked. '.repeat(55)}END`;

/** The collections of one vehicle with one service entry. Each argument overrides fields. */
export function buildHistory({ vehicle: vehicleFields, entry: entryFields, parts = [] } = {}) {
  const vehicle = buildVehicle({ nickname: 'Blue Streak', ...vehicleFields });
  const entry = buildServiceEntry({ vehicleId: vehicle.id, ...entryFields });
  return {
    vehicles: [vehicle],
    serviceEntries: [entry],
    serviceParts: parts.map((fields) => buildServicePart({ serviceEntryId: entry.id, ...fields })),
  };
}

// Relative to the repository root, where npm runs its scripts.
const INTER_DIRECTORY = 'src/reports/pdf/fonts';
const BARLOW_DIRECTORY = 'node_modules/@expo-google-fonts/barlow-condensed';

async function loadFonts() {
  const readBarlow = (style) =>
    readFile(`${BARLOW_DIRECTORY}/${style}/BarlowCondensed_${style}.ttf`);
  return {
    regular: await readFile(`${INTER_DIRECTORY}/InterPdf_400Regular.ttf`),
    strong: await readFile(`${INTER_DIRECTORY}/InterPdf_600SemiBold.ttf`),
    display: await readBarlow('700Bold'),
    wordmark: await readBarlow('800ExtraBold_Italic'),
  };
}

/** Selects the whole garage from `collections`, unless `options` has a `vehicleId`. */
export function buildScope(collections, options) {
  return selectScope(createReplica(collections), {
    garage: buildGarage(),
    vehicleId: null,
    ...options,
  });
}

/** Exports every section with costs and notes, unless `options` say otherwise. */
export function exportScope(scope, options, environment) {
  return exportReport(
    scope,
    { sections: ALL_SECTIONS, hasCosts: true, hasNotes: true, date: '2026-03-06', ...options },
    {
      loadFonts,
      readPhotoBytes: async () => null,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...environment,
    },
  );
}

export function exportRecords(collections, options, environment) {
  return exportScope(buildScope(collections, options), options, environment);
}
