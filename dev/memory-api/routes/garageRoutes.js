import { ReadableStream } from 'node:stream/web';

import { putRecords } from '../../../src/domain/replica/index.js';
import {
  addMember,
  authorizeGarage,
  createGarage,
  deleteGarage,
  listGaragesOf,
} from '../garages.js';

const DEFAULT_FEED_LIMIT = 50;

function buildGarageEvent(garage, user, action) {
  return { user, entity: 'garage', entityId: garage.id, action, summary: `${action} the garage` };
}

function postGarage({ state, user, body }) {
  const garage = createGarage(state, user, body);
  addMember(garage, user, 'admin', buildGarageEvent(garage, user, 'created'));
  return { status: 201, body: garage.serializeFor(user) };
}

function patchGarage(request) {
  const garage = authorizeGarage(request, 'admin');
  const { previousValues, ...changes } = request.body;
  const record = { ...garage.getGarageRecord(), ...changes };
  garage.commitReplica(
    putRecords(garage.replica, 'garages', [record]),
    buildGarageEvent(garage, request.user, 'updated'),
  );
  return { body: garage.serializeFor(request.user) };
}

function listFeed(request) {
  const { since = '', beforeRevision = Infinity, limit = DEFAULT_FEED_LIMIT } = request.query;
  const events = authorizeGarage(request, 'viewer').events.filter(
    ({ at, revision }) => at > since && revision < Number(beforeRevision),
  );
  return { body: events.slice(0, Number(limit)) };
}

function openEventStream(request) {
  const garage = authorizeGarage(request, 'viewer');
  const subscription = { userId: request.user.id };
  const stream = new ReadableStream({
    start(controller) {
      subscription.sendRevision = () =>
        controller.enqueue(Buffer.from(`data: {"revision":${garage.revision}}\n\n`));
      subscription.close = () => garage.streams.delete(subscription) && controller.close();
    },
    cancel: () => garage.streams.delete(subscription),
  });
  garage.streams.add(subscription);
  request.signal?.addEventListener('abort', subscription.close);
  subscription.sendRevision();
  return { stream };
}

export const garageRoutes = {
  'GET /garages': ({ state, user }) => ({
    body: listGaragesOf(state, user).map((garage) => garage.serializeFor(user)),
  }),
  'POST /garages': postGarage,
  'GET /garages/:id': (request) => ({
    body: authorizeGarage(request, 'viewer').serializeFor(request.user),
  }),
  'PATCH /garages/:id': patchGarage,
  'DELETE /garages/:id': (request) => {
    deleteGarage(request.state, authorizeGarage(request, 'admin'));
    return { status: 204 };
  },
  'GET /garages/:id/changes': (request) => ({
    body: authorizeGarage(request, 'viewer').listChanges(request.user, request.query.since),
  }),
  'GET /garages/:id/feed': listFeed,
  'GET /garages/:id/events': openEventStream,
};
