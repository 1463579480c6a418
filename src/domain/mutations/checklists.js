import { getRecord, putRecords } from '../replica/index.js';
import { defineCreate, defineDelete, defineUpdate, getOwnId } from './definitions.js';
import { formatTitle } from './descriptions.js';
import { deleteRecord, insertRecord, unlinkRecordsBy } from './records.js';

const TEMPLATE = {
  collection: 'checklistTemplates',
  path: '/checklist-templates',
  noun: 'checklist',
};
const RUN = { collection: 'checklistRuns', path: '/checklist-runs', noun: 'checklist run' };

const NOT_DONE = { done: false, doneBy: null, doneAt: null };

function createTemplate(replica, { id, name, items }, context) {
  return insertRecord(replica, 'checklistTemplates', { id, name, items }, context);
}

function deleteTemplate(replica, { id }) {
  const next = unlinkRecordsBy(replica, 'checklistRuns', 'templateId', id);
  return deleteRecord(next, 'checklistTemplates', id);
}

function createRun(replica, { id, vehicleId, templateId, name, items }, context) {
  if (!getRecord(replica, 'vehicles', vehicleId)) return replica;
  const run = {
    id,
    vehicleId,
    templateId,
    name,
    items: items.map((text) => ({ text, ...NOT_DONE })),
    startedAt: context.editedAt,
    completedAt: null,
  };
  return insertRecord(replica, 'checklistRuns', run, context);
}

function setStep(replica, { id, index, done }, { userId, editedAt }) {
  const run = getRecord(replica, 'checklistRuns', id);
  const step = run?.items[index];
  if (!step || step.done === done) return replica;
  const items = run.items.slice();
  items[index] = { ...step, ...(done ? { done, doneBy: userId, doneAt: editedAt } : NOT_DONE) };
  const completedAt = items.every((item) => item.done) ? editedAt : null;
  return putRecords(replica, 'checklistRuns', [{ ...run, items, completedAt }]);
}

function describeStep({ id, index, done }, replica) {
  const run = getRecord(replica, 'checklistRuns', id);
  return {
    title: formatTitle(done ? 'Tick step' : 'Untick step', run),
    fields: [{ label: 'Step', value: run?.items[index]?.text ?? String(index + 1) }],
  };
}

export const checklistMutations = {
  'checklistTemplate/create': defineCreate(TEMPLATE, createTemplate),
  'checklistTemplate/update': defineUpdate(TEMPLATE),
  'checklistTemplate/delete': defineDelete(TEMPLATE, deleteTemplate),
  'checklistRun/create': {
    ...defineCreate(RUN, createRun),
    buildRequest: ({ vehicleId, ...body }) => ({
      method: 'POST',
      path: `/vehicles/${vehicleId}/checklist-runs`,
      body,
    }),
  },
  'checklistRun/setStep': {
    apply: setStep,
    buildRequest: ({ id, index, done }) => ({
      method: 'PATCH',
      path: `/checklist-runs/${id}/items/${index}`,
      body: { done },
    }),
    getAffectedIds: getOwnId,
    describe: describeStep,
  },
  'checklistRun/delete': defineDelete(RUN),
};
