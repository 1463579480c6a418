import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOffline, selectLastSyncedAt } from '../store/selectors.js';
import { useRuntime } from './useRuntime.js';

/**
 * Returns a local URI of the photo's 'thumbnail' or 'file', or null while there is none. A photo
 * that could not be downloaded is tried again after each pull.
 */
export function usePhotoUri(photo, variant) {
  const { engine } = useRuntime();
  const { id, garageId } = photo ?? {};
  const [result, setResult] = useState({ id: null, uri: null });
  // A recycled list row must not show its previous photo.
  const uri = result.id === id ? result.uri : null;
  const isOffline = useSelector(selectIsOffline);
  const retryKey = useSelector((state) => (uri ? null : selectLastSyncedAt(state)));

  useEffect(() => {
    if (!id) return undefined;
    let isCurrent = true;
    engine
      .getPhotoUri({ id, garageId }, variant)
      .catch(() => null)
      .then((localUri) => {
        if (isCurrent && localUri) setResult({ id, uri: localUri });
      });
    return () => {
      isCurrent = false;
    };
  }, [engine, id, garageId, variant, isOffline, retryKey]);

  return uri;
}
