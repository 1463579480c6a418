import { MAX_NAME_LENGTH } from '../limits.js';

const COPY_SUFFIX = ' copy';

export const STARTER_TEMPLATES = [
  {
    name: 'Pre-race tech',
    items: [
      'Torque lug nuts',
      'Set cold tire pressures',
      'Pads have enough for the session',
      'Brake pedal is firm',
      'Brake lights work',
      'Oil, coolant and brake fluid levels',
      'No leaks at idle',
      'Throttle snaps shut',
      'Battery tied down, terminals covered',
      'Kill switch stops the engine',
      'Fire system pin and gauge',
      'Harness dates and mounts',
      'Nothing loose in the cabin',
      'Transponder charged',
    ],
  },
  {
    name: 'Oil change',
    items: [
      'Warm the engine',
      'Car on stands, wheels chocked',
      'Drain the oil and look for metal',
      'Old filter off, with its gasket',
      'Oil the new gasket and fit the filter',
      'New washer, torque the drain plug',
      'Fill with oil, cap back on',
      'Start, check pressure, look for leaks',
      'Recheck the level on flat ground',
    ],
  },
  {
    name: 'Trailer loading',
    items: [
      'Helmets, suits and logbook',
      'Tools, jack and stands',
      'Spare wheels and spares bins',
      'Fuel jugs and fluids',
      'Car strapped at four corners',
      'Ramps stowed, doors latched',
      'Coupler locked and pinned',
      'Chains crossed, breakaway cable on',
      'Trailer lights and brakes work',
      'Trailer tire pressures, spare too',
      'Race car keys in the truck',
    ],
  },
];

export function sortTemplates(templates) {
  return [...templates].sort((left, right) => left.name.localeCompare(right.name));
}

export function getCopyName(name) {
  return [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
}
