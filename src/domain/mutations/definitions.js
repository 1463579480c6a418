// The request and description are alike for every create, update and delete; only `apply` differs.
// `resource` is { collection, path, noun }.

import { getRecord } from '../replica/index.js';
import { describeChanges, describeValues, formatTitle } from './descriptions.js';
import { deleteRecord, updateRecord } from './records.js';

export function getOwnId({ id }) {
  return [id];
}

/** Returns a `describe` function for a mutation of the existing record `payload.id`. */
export function describeAction(action, { collection }) {
  return (payload, replica) => ({
    title: formatTitle(action, getRecord(replica, collection, payload.id)),
    fields: describeValues(payload, replica),
  });
}

export function defineCreate({ path, noun, createVerb = 'Add' }, apply) {
  return {
    apply,
    buildRequest: (body, garageId) => ({
      method: 'POST',
      path: `/garages/${garageId}${path}`,
      body,
    }),
    getAffectedIds: getOwnId,
    describe: (payload, replica) => ({
      title: formatTitle(`${createVerb} ${noun}`, payload),
      fields: describeValues(payload, replica),
    }),
  };
}

export function defineUpdate(
  { collection, path, noun },
  apply = (replica, payload, context) => updateRecord(replica, collection, payload, context),
) {
  return {
    apply,
    buildRequest: ({ id, changes, previousValues }) => ({
      method: 'PATCH',
      path: `${path}/${id}`,
      body: { ...changes, previousValues },
    }),
    getAffectedIds: getOwnId,
    describe: ({ id, changes }, replica) => ({
      title: formatTitle(`Edit ${noun}`, getRecord(replica, collection, id)),
      fields: describeChanges(changes, replica),
    }),
  };
}

export function defineDelete(
  resource,
  apply = (replica, { id }) => deleteRecord(replica, resource.collection, id),
) {
  return {
    apply,
    buildRequest: ({ id }) => ({ method: 'DELETE', path: `${resource.path}/${id}` }),
    getAffectedIds: getOwnId,
    describe: describeAction(`Delete ${resource.noun}`, resource),
  };
}
