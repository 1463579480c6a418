import { calculateNextDue, getSuccessorId, isRepeatingTask } from '../recurrence.js';
import { getRecord, putRecords } from '../replica/index.js';
import {
  defineCreate,
  defineDelete,
  defineUpdate,
  describeAction,
  getOwnId,
} from './definitions.js';
import {
  deleteRecord,
  editRecord,
  fillDefaults,
  findUpdateTarget,
  insertRecord,
  resolveLinks,
} from './records.js';

const RESOURCE = { collection: 'tasks', path: '/tasks', noun: 'task' };

export const TASK_DEFAULTS = {
  title: null,
  vehicleId: null,
  notes: null,
  priority: 'normal',
  assigneeId: null,
  dueDate: null,
  dueMileage: null,
  repeatMonths: null,
  repeatMileage: null,
  parts: [],
};

const NOT_COMPLETED = { completedAt: null, completedBy: null, serviceEntryId: null };

/** Drops links to deleted records, and the mileage values of a task that has no vehicle. */
function normalizeTask(replica, values) {
  const task = resolveLinks(replica, values);
  const parts = task.parts.filter(({ partId }) => getRecord(replica, 'parts', partId));
  if (task.vehicleId) return { ...task, parts };
  return { ...task, parts, dueMileage: null, repeatMileage: null };
}

function createTask(replica, values, context) {
  const fields = normalizeTask(replica, fillDefaults(values, TASK_DEFAULTS));
  return insertRecord(replica, 'tasks', { ...fields, ...NOT_COMPLETED, id: values.id }, context);
}

function updateTask(replica, payload, context) {
  const task = findUpdateTarget(replica, 'tasks', payload, context);
  if (!task) return replica;
  const editedTask = normalizeTask(replica, editRecord(task, payload.changes, context));
  return putRecords(replica, 'tasks', [editedTask]);
}

function getNextDue(replica, task, { date, mileage }) {
  const vehicle = getRecord(replica, 'vehicles', task.vehicleId);
  return calculateNextDue(task, { date, mileage: mileage ?? vehicle?.mileage ?? null });
}

/** The service entry says when the work was done, so an open successor is counted from it. */
function linkFirstServiceEntry(replica, task, completion) {
  const { serviceEntryId } = completion;
  if (task.serviceEntryId || !serviceEntryId) return replica;
  const next = putRecords(replica, 'tasks', [{ ...task, serviceEntryId }]);
  const successor = getRecord(replica, 'tasks', getSuccessorId(task.id));
  if (!successor || successor.completedAt) return next;
  return putRecords(next, 'tasks', [{ ...successor, ...getNextDue(replica, task, completion) }]);
}

function completeTask(replica, payload, context) {
  const task = getRecord(replica, 'tasks', payload.id);
  if (!task) return replica;
  const completion = resolveLinks(replica, payload);
  if (task.completedAt) return linkFirstServiceEntry(replica, task, completion);

  const completedTask = {
    ...task,
    completedAt: context.editedAt,
    completedBy: context.userId,
    serviceEntryId: completion.serviceEntryId ?? null,
  };
  const next = putRecords(replica, 'tasks', [completedTask]);
  if (!isRepeatingTask(task)) return next;
  const nextDue = getNextDue(replica, task, completion);
  return createTask(next, { ...task, ...nextDue, id: getSuccessorId(task.id) }, context);
}

function reopenTask(replica, { id }) {
  const task = getRecord(replica, 'tasks', id);
  if (!task?.completedAt) return replica;
  const successorId = getSuccessorId(id);
  if (getRecord(replica, 'tasks', successorId)?.completedAt) return replica;
  const next = deleteRecord(replica, 'tasks', successorId);
  return putRecords(next, 'tasks', [{ ...task, ...NOT_COMPLETED }]);
}

export const taskMutations = {
  'task/create': defineCreate(RESOURCE, createTask),
  'task/update': defineUpdate(RESOURCE, updateTask),
  'task/delete': defineDelete(RESOURCE),
  'task/complete': {
    apply: completeTask,
    buildRequest: ({ id, ...body }) => ({ method: 'POST', path: `/tasks/${id}/complete`, body }),
    getAffectedIds: ({ id }) => [id, getSuccessorId(id)],
    describe: describeAction('Complete task', RESOURCE),
  },
  'task/reopen': {
    apply: reopenTask,
    buildRequest: ({ id }) => ({ method: 'POST', path: `/tasks/${id}/reopen` }),
    getAffectedIds: getOwnId,
    describe: describeAction('Reopen task', RESOURCE),
  },
};
