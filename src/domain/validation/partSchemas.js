import * as v from 'valibot';

import { SHOPPING_STATUS_LABELS } from '../labels.js';
import {
  defineOptionalText,
  defineRequiredText,
  notesField,
  optionalFlagField,
  optionalIdField,
} from './fields.js';
import { costField, defineDecimal, defineInteger, quantityField } from './numberFields.js';
import { MILEAGE_UNITS } from './vehicleSchemas.js';

/** In the order in which an item moves through them. */
export const SHOPPING_STATUSES = Object.keys(SHOPPING_STATUS_LABELS);

export const partSchema = v.object({
  name: defineRequiredText("Enter the part's name."),
  partNumber: defineOptionalText(),
  brand: defineOptionalText(),
  category: defineOptionalText(),
  // Service can take stock below zero, and such a part must still pass its own form.
  qtyOnHand: defineDecimal({ sign: 'any', blankValue: '0' }),
  minQty: defineDecimal({ blankValue: '0' }),
  unitCost: costField,
  location: defineOptionalText(),
  vehicleId: optionalIdField,
  consumable: optionalFlagField,
  lifeMileage: defineInteger({ min: 1 }),
  lifeUnit: v.nullish(v.picklist(MILEAGE_UNITS, 'Choose a unit.')),
});

export const recountSchema = v.object({
  count: defineDecimal({ requiredMessage: 'Enter how many you counted.' }),
});

export const shoppingItemSchema = v.object({
  name: defineRequiredText('Enter what to buy.'),
  qty: quantityField,
  partId: optionalIdField,
  status: v.optional(v.picklist(SHOPPING_STATUSES, 'Choose a status.')),
  assigneeId: optionalIdField,
  notes: notesField,
});
