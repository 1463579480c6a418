import { ApiError } from '../api/ApiError.js';
import { buildRequest } from '../domain/mutations/index.js';
import { uploadEnded, uploadProgressed, uploadStarted } from '../store/uploadsSlice.js';
import { isDelete, isUpload } from './lanes.js';

async function sendUpload({ api, store, photoFiles }, { garageId, mutation }, request) {
  const photoId = mutation.payload.id;
  const filePart = await photoFiles.createUploadPart(garageId, photoId);
  if (!filePart) {
    throw new ApiError({ code: 'photo_missing', message: `Photo ${photoId} has no local file` });
  }
  const body = new FormData();
  for (const [name, value] of Object.entries(request.body)) body.append(name, value);
  body.append('file', filePart);

  store.dispatch(uploadStarted(photoId));
  try {
    await api.request({
      ...request,
      body,
      // Without this, axios labels React Native's FormData as URL-encoded.
      headers: { ...request.headers, 'Content-Type': 'multipart/form-data' },
      onUploadProgress: (progress) => store.dispatch(uploadProgressed({ photoId, progress })),
    });
  } finally {
    store.dispatch(uploadEnded(photoId));
  }
}

/** Resolves to the entry's new `{ status, error? }`, or to null when it must be sent again. */
export async function sendMutation(context, entry, signal) {
  const { mutation, garageId } = entry;
  const headers = { 'Idempotency-Key': mutation.id, 'X-Edited-At': mutation.editedAt };
  try {
    const request = { ...buildRequest(mutation, garageId), headers, signal };
    await (isUpload(entry) ? sendUpload(context, entry, request) : context.api.request(request));
    return { status: 'acknowledged' };
  } catch (error) {
    if (error.isRetryable) return null;
    if (error.code === 'not_found' && isDelete(entry)) return { status: 'acknowledged' };
    return { status: 'rejected', error: { code: error.code } };
  }
}
