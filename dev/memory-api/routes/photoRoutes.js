import { MAX_PHOTOS_PER_ENTRY, MAX_PHOTOS_PER_VEHICLE } from '../../../src/domain/limits.js';
import { getRecord, listRecordsBy } from '../../../src/domain/replica/index.js';
import { HttpError, requireFound } from '../HttpError.js';
import { findGarageOf } from './handleMutation.js';
import { handleCreate, handleDelete, handleUpdate } from './recordHandlers.js';

// Files are not decoded here, so every photo reports this size.
const PHOTO_SIZE = { width: 2048, height: 1536 };

const createPhoto = handleCreate('photo/upload', 'photos', {
  scope: 'vehicles',
  checkMutation(replica, { payload }) {
    const entryId = getRecord(replica, 'serviceEntries', payload.serviceEntryId)?.id ?? null;
    const photos = listRecordsBy(replica, 'photos', 'vehicleId', payload.vehicleId).filter(
      ({ serviceEntryId }) => serviceEntryId === entryId,
    );
    if (photos.length >= (entryId ? MAX_PHOTOS_PER_ENTRY : MAX_PHOTOS_PER_VEHICLE)) {
      throw new HttpError(422, 'photo_limit');
    }
  },
});

async function uploadPhoto(request) {
  const { file, ...fields } = Object.fromEntries(request.body.entries());
  const bytes = new Uint8Array(await file.arrayBuffer());
  const response = createPhoto({ ...request, body: { ...fields, ...PHOTO_SIZE } });
  if (!response.body.isReplay) request.state.media.writePhoto(response.body.id, bytes);
  return response;
}

function downloadPhoto({ state, user, params }) {
  findGarageOf(state, 'photos', params.id).requireRole(user, 'viewer');
  return { bytes: requireFound(state.media.readPhoto(params.id)) };
}

export const photoRoutes = {
  'POST /vehicles/:id/photos': uploadPhoto,
  'PATCH /photos/:id': handleUpdate('photo/update', 'photos'),
  'DELETE /photos/:id': handleDelete('photo/delete', 'photos'),
  'GET /photos/:id/file': downloadPhoto,
  'GET /photos/:id/thumbnail': downloadPhoto,
};
