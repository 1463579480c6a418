import * as v from 'valibot';

import { BODY_STYLE_LABELS, MILEAGE_UNIT_LABELS } from '../labels.js';
import { MAX_RACE_NUMBER_LENGTH, MIN_VEHICLE_YEAR } from '../limits.js';
import {
  allowBlank,
  defineOptionalText,
  defineRequiredText,
  limitListLength,
  notesField,
  trimmedTextField,
} from './fields.js';
import { defineInteger, mileageField } from './numberFields.js';

export const BODY_STYLES = Object.keys(BODY_STYLE_LABELS);
export const MILEAGE_UNITS = Object.keys(MILEAGE_UNIT_LABELS);

function getMaxVehicleYear() {
  return new Date().getUTCFullYear() + 1;
}

const yearField = v.pipe(
  defineInteger({ min: -Infinity, max: Infinity, requiredMessage: 'Enter the year.' }),
  v.check(
    (year) => year >= MIN_VEHICLE_YEAR && year <= getMaxVehicleYear(),
    () => `Enter a year between ${MIN_VEHICLE_YEAR} and ${getMaxVehicleYear()}.`,
  ),
);

const vinField = allowBlank(
  v.pipe(
    trimmedTextField,
    v.toUpperCase(),
    v.regex(
      /^([A-HJ-NPR-Z0-9]{17})?$/,
      'A VIN has 17 characters, with no I, O or Q. For an older or imported car, use Chassis number.',
    ),
  ),
);

export const vehicleSchema = v.object({
  year: yearField,
  make: defineRequiredText('Enter the make.'),
  model: defineRequiredText('Enter the model.'),
  trim: defineOptionalText(),
  nickname: defineOptionalText(),
  vin: vinField,
  chassisNumber: defineOptionalText(),
  class: defineOptionalText(),
  raceNumber: defineOptionalText(MAX_RACE_NUMBER_LENGTH),
  bodyStyle: v.optional(v.picklist(BODY_STYLES, 'Choose a body style.')),
  paintColor: v.optional(v.pipe(trimmedTextField, v.regex(/^#[0-9A-F]{6}$/i, 'Choose a color.'))),
  mileage: mileageField,
  mileageUnit: v.optional(v.picklist(MILEAGE_UNITS, 'Choose a unit.')),
  notes: notesField,
});

export const mileageSchema = v.object({ mileage: mileageField });

const specRowSchema = v.pipe(
  v.object({ name: defineOptionalText(), value: defineOptionalText() }),
  v.forward(
    v.check(({ name, value }) => Boolean(name) || !value, 'Name this spec.'),
    ['name'],
  ),
);

const rejectRepeatedNames = v.rawCheck(({ dataset, addIssue }) => {
  if (!dataset.typed) return;
  const seenNames = new Set();
  dataset.value.forEach(({ name }, index) => {
    if (seenNames.has(name)) {
      addIssue({ message: 'Another spec has this name.', path: [{ key: index }, { key: 'name' }] });
    }
    if (name) seenNames.add(name);
  });
});

/** Takes `{ specs: [{ name, value }] }` and outputs `{ specs, specOrder }` without blank rows. */
export const specsSchema = v.pipe(
  v.object({
    specs: v.pipe(
      v.array(specRowSchema),
      rejectRepeatedNames,
      v.filterItems(({ name }) => Boolean(name)),
      limitListLength('specs'),
    ),
  }),
  v.transform(({ specs }) => ({
    specs: Object.fromEntries(specs.map(({ name, value }) => [name, value ?? ''])),
    specOrder: specs.map(({ name }) => name),
  })),
);

export const photoSchema = v.object({ caption: defineOptionalText() });
