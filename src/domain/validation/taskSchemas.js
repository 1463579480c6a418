import * as v from 'valibot';

import { PRIORITY_LABELS } from '../labels.js';
import { MAX_REPEAT_MONTHS } from '../limits.js';
import {
  defineOptionalText,
  defineRequiredText,
  limitListLength,
  notesField,
  optionalDateField,
  optionalIdField,
} from './fields.js';
import { defineInteger, quantityField } from './numberFields.js';

const TASK_PRIORITIES = Object.keys(PRIORITY_LABELS);

const taskPartSchema = v.object({
  partId: defineRequiredText('Choose a part.'),
  quantity: quantityField,
});

export const taskSchema = v.object({
  title: defineRequiredText('Enter what needs doing.'),
  vehicleId: optionalIdField,
  notes: notesField,
  priority: v.optional(v.picklist(TASK_PRIORITIES, 'Choose a priority.')),
  assigneeId: optionalIdField,
  dueDate: optionalDateField,
  dueMileage: defineInteger(),
  repeatMonths: defineInteger({ min: 1, max: MAX_REPEAT_MONTHS }),
  repeatMileage: defineInteger({ min: 1 }),
  parts: v.optional(v.pipe(v.array(taskPartSchema), limitListLength('parts'))),
});

/** Takes `items: [{ text }]` and outputs `items: [text]` without blank steps. */
export const checklistTemplateSchema = v.object({
  name: defineRequiredText('Name the checklist.'),
  items: v.pipe(
    v.array(v.object({ text: defineOptionalText() })),
    v.transform((steps) => steps.map(({ text }) => text).filter(Boolean)),
    v.nonEmpty('Add at least one step.'),
    limitListLength('steps'),
  ),
});
