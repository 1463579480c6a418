import { useState } from 'react';

import { FORMATS } from '../../reports/formats.js';
import { VEHICLE_SECTIONS } from '../../reports/sections.js';

/** Holds the user's choices, starting from the route's `vehicleId` and `serviceFilter`. */
export function useExportOptions({ vehicleId = null, serviceFilter }) {
  const [choices, setChoices] = useState({
    vehicleId,
    format: 'pdf',
    isFiltered: true,
    hasCosts: true,
    hasNotes: true,
  });
  const [sectionChoices, setSectionChoices] = useState({});

  // One vehicle's report often goes to a buyer, so the team's own lists start switched off.
  const isChosen = (section) =>
    sectionChoices[section] ?? (choices.vehicleId === null || VEHICLE_SECTIONS.includes(section));

  return {
    options: {
      ...choices,
      sections: FORMATS[choices.format].sections.filter(isChosen),
      serviceFilter: choices.isFiltered ? serviceFilter : undefined,
    },
    changeOptions: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
    toggleSection: (section) =>
      setSectionChoices((previous) => ({ ...previous, [section]: !isChosen(section) })),
  };
}
