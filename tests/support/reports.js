import { readFile } from 'node:fs/promises';

import { exportReport } from '../../src/reports/exportReport.js';
import { selectScope } from '../../src/reports/model/selectScope.js';
import { ALL_SECTIONS } from '../../src/reports/sections.js';
import { buildGarage } from './builders.js';

// Relative to the repository root, where npm runs its scripts.
const readFont = (path) => readFile(`node_modules/@expo-google-fonts/${path}.ttf`);

async function loadFonts() {
  return {
    regular: await readFont('inter/400Regular/Inter_400Regular'),
    semiBold: await readFont('inter/600SemiBold/Inter_600SemiBold'),
    display: await readFont('barlow-condensed/700Bold/BarlowCondensed_700Bold'),
    wordmark: await readFont('barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic'),
  };
}

/** Selects a scope from `collections`, of which those that are left out are empty. */
export function buildScope(collections, { vehicleId = null, serviceFilter } = {}) {
  const records = {
    garage: buildGarage(),
    members: [],
    vehicles: [],
    photos: [],
    parts: [],
    serviceEntries: [],
    serviceParts: [],
    tasks: [],
    shoppingItems: [],
    checklistRuns: [],
    ...collections,
  };
  return selectScope(records, { vehicleId, serviceFilter });
}

/** Exports every section with costs and notes, unless `options` say otherwise. */
export function exportRecords(collections, options, environment) {
  return exportReport(
    buildScope(collections, options),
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
