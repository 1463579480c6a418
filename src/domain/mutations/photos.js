import { getRecord, putRecords } from '../replica/index.js';
import { defineCreate, defineDelete, defineUpdate } from './definitions.js';
import { deleteRecord, fillDefaults, insertRecord } from './records.js';

const RESOURCE = { collection: 'photos', path: '/photos', noun: 'photo' };

export const PHOTO_DEFAULTS = {
  vehicleId: null,
  serviceEntryId: null,
  caption: null,
  width: null,
  height: null,
  storageKey: null,
};

function addPhoto(replica, payload, context) {
  const { id, vehicleId, takenAt } = payload;
  if (!getRecord(replica, 'vehicles', vehicleId)) return replica;
  const photo = {
    ...fillDefaults(payload, PHOTO_DEFAULTS),
    id,
    takenAt: takenAt ?? context.editedAt,
    uploadedBy: context.userId,
    url: `/photos/${id}/file`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
  };
  return insertRecord(replica, 'photos', photo, context);
}

export function deletePhoto(replica, { id }) {
  const vehicle = getRecord(replica, 'vehicles', getRecord(replica, 'photos', id)?.vehicleId);
  const next = deleteRecord(replica, 'photos', id);
  if (vehicle?.coverPhotoId !== id) return next;
  return putRecords(next, 'vehicles', [{ ...vehicle, coverPhotoId: null }]);
}

/** `body` holds the text fields of the multipart form; the caller adds the `file` part. */
function buildUploadRequest({ id, vehicleId, serviceEntryId, caption, takenAt }) {
  const fields = Object.entries({ id, serviceEntryId, caption, takenAt });
  return {
    method: 'POST',
    path: `/vehicles/${vehicleId}/photos`,
    body: Object.fromEntries(fields.filter(([, value]) => value)),
  };
}

export const photoMutations = {
  'photo/upload': { ...defineCreate(RESOURCE, addPhoto), buildRequest: buildUploadRequest },
  'photo/update': defineUpdate(RESOURCE),
  'photo/delete': defineDelete(RESOURCE, deletePhoto),
};
