import * as v from 'valibot';

import { SERVICE_TYPE_LABELS } from '../labels.js';
import {
  defineOptionalText,
  defineRequiredText,
  limitListLength,
  notesField,
  optionalDateField,
  optionalFlagField,
  optionalIdField,
  requiredDateField,
} from './fields.js';
import { costField, defineInteger, mileageField, quantityField } from './numberFields.js';

export const SERVICE_TYPES = Object.keys(SERVICE_TYPE_LABELS);

export const servicePartSchema = v.object({
  id: optionalIdField,
  partId: optionalIdField,
  name: defineRequiredText("Enter the part's name."),
  quantity: quantityField,
  cost: costField,
  position: defineOptionalText(),
  notes: notesField,
  date: optionalDateField,
  mileage: defineInteger(),
  isFromStock: optionalFlagField,
  isRemoved: optionalFlagField,
});

export const serviceEntrySchema = v.object({
  vehicleId: v.optional(defineRequiredText('Choose a vehicle.')),
  date: requiredDateField,
  mileage: mileageField,
  type: v.picklist(SERVICE_TYPES, 'Choose a type.'),
  title: defineRequiredText('Enter a title.'),
  notes: notesField,
  laborCost: costField,
  parts: v.optional(v.pipe(v.array(servicePartSchema), limitListLength('parts'))),
});
