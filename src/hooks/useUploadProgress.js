import { useSelector } from 'react-redux';

/** Returns 0 to 1 while the photo is being sent, otherwise null. */
export function useUploadProgress(photoId) {
  return useSelector((state) => state.uploads[photoId] ?? null);
}
