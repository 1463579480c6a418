import { planPartImport } from '../../../src/domain/mutations/partImport.js';
import { getSuccessorId } from '../../../src/domain/recurrence.js';
import { getRecord } from '../../../src/domain/replica/index.js';
import { HttpError, requireFound } from '../HttpError.js';
import { handleMutation } from './handleMutation.js';
import { handleAction, handleCreate, handleDelete, handleUpdate } from './recordHandlers.js';

const ADMIN_ONLY = { role: 'admin' };
const ON_VEHICLE = { scope: 'vehicles' };

const importParts = handleMutation('part/import', {
  scope: 'garages',
  buildPayload: ({ body }) => body,
  buildResponse({ payload, previousReplica }) {
    const plan = planPartImport(previousReplica, payload);
    const skipped = plan
      .filter(({ skipCode }) => skipCode)
      .map(({ row, skipCode }) => ({ rowNumber: row.rowNumber, code: skipCode }));
    const updatedCount = plan.filter(({ existingPart }) => existingPart).length;
    return {
      body: { createdCount: plan.length - skipped.length - updatedCount, updatedCount, skipped },
    };
  },
});

const importServiceEntries = handleMutation('serviceEntry/import', {
  scope: 'vehicles',
  buildPayload: ({ params, body }) => ({ ...body, vehicleId: params.id }),
  buildResponse: ({ payload }) => ({
    body: { createdCount: payload.rows.length, updatedCount: 0, skipped: [] },
  }),
});

const addNeededItems = handleMutation('shoppingItem/addNeeded', {
  scope: 'garages',
  buildPayload: ({ body }) => body,
  buildResponse: ({ payload, previousReplica, replica }) => ({
    body: payload.items
      .filter(({ id }) => !getRecord(previousReplica, 'shoppingItems', id))
      .flatMap(({ id }) => getRecord(replica, 'shoppingItems', id) ?? []),
  }),
});

const reopenTask = handleAction('task/reopen', 'tasks', {
  checkMutation(replica, { payload }) {
    if (getRecord(replica, 'tasks', getSuccessorId(payload.id))?.completedAt) {
      throw new HttpError(409, 'successor_completed');
    }
  },
});

const setStep = handleAction('checklistRun/setStep', 'checklistRuns', {
  buildPayload: ({ params, body }) => ({
    id: params.id,
    index: Number(params.index),
    done: body.done,
  }),
  checkMutation: (replica, { payload }) =>
    requireFound(getRecord(replica, 'checklistRuns', payload.id).items[payload.index]),
});

export const recordRoutes = {
  'POST /garages/:id/vehicles': handleCreate('vehicle/create', 'vehicles'),
  'PATCH /vehicles/:id': handleUpdate('vehicle/update', 'vehicles'),
  'DELETE /vehicles/:id': handleDelete('vehicle/delete', 'vehicles'),

  'POST /garages/:id/parts': handleCreate('part/create', 'parts'),
  'PATCH /parts/:id': handleUpdate('part/update', 'parts'),
  'DELETE /parts/:id': handleDelete('part/delete', 'parts'),
  'POST /parts/:id/stock-movements': handleCreate('part/moveStock', 'stockMovements', {
    scope: 'parts',
  }),
  'POST /parts/import': importParts,

  'POST /vehicles/:id/service-entries': handleCreate(
    'serviceEntry/create',
    'serviceEntries',
    ON_VEHICLE,
  ),
  'PATCH /service-entries/:id': handleUpdate('serviceEntry/update', 'serviceEntries'),
  'DELETE /service-entries/:id': handleDelete('serviceEntry/delete', 'serviceEntries'),
  'POST /vehicles/:id/service-entries/import': importServiceEntries,

  'POST /service-entries/:id/parts': handleCreate('servicePart/create', 'serviceParts', {
    scope: 'serviceEntries',
  }),
  'PATCH /service-parts/:id': handleUpdate('servicePart/update', 'serviceParts'),
  'DELETE /service-parts/:id': handleDelete('servicePart/delete', 'serviceParts'),

  'POST /garages/:id/shopping-items': handleCreate('shoppingItem/create', 'shoppingItems'),
  'PATCH /shopping-items/:id': handleUpdate('shoppingItem/update', 'shoppingItems'),
  'DELETE /shopping-items/:id': handleDelete('shoppingItem/delete', 'shoppingItems'),
  'POST /shopping-items/:id/restock': handleAction('shoppingItem/restock', 'shoppingItems'),
  'POST /garages/:id/shopping-items/add-needed': addNeededItems,

  'POST /garages/:id/tasks': handleCreate('task/create', 'tasks'),
  'PATCH /tasks/:id': handleUpdate('task/update', 'tasks'),
  'DELETE /tasks/:id': handleDelete('task/delete', 'tasks'),
  'POST /tasks/:id/complete': handleAction('task/complete', 'tasks'),
  'POST /tasks/:id/reopen': reopenTask,

  'POST /garages/:id/checklist-templates': handleCreate(
    'checklistTemplate/create',
    'checklistTemplates',
    ADMIN_ONLY,
  ),
  'PATCH /checklist-templates/:id': handleUpdate(
    'checklistTemplate/update',
    'checklistTemplates',
    ADMIN_ONLY,
  ),
  'DELETE /checklist-templates/:id': handleDelete(
    'checklistTemplate/delete',
    'checklistTemplates',
    ADMIN_ONLY,
  ),

  'POST /vehicles/:id/checklist-runs': handleCreate(
    'checklistRun/create',
    'checklistRuns',
    ON_VEHICLE,
  ),
  'PATCH /checklist-runs/:id/items/:index': setStep,
  'DELETE /checklist-runs/:id': handleDelete('checklistRun/delete', 'checklistRuns'),
};
