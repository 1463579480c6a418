import { useGarage } from './useGarage.js';

/** Why an open form can no longer save its garage record; null while it can. */
export function useReadOnlyReason(isRemoved) {
  const { canEdit } = useGarage();
  if (isRemoved) return 'A teammate deleted this. What you typed is still here to copy.';
  return canEdit ? null : 'You are now a Viewer in this garage, so this cannot be saved.';
}
