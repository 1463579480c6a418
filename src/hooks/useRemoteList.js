import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from './useRuntime.js';

/**
 * GETs a list that the replica does not hold, and again whenever `version` changes. `items` is null
 * until the first reply. A failed reload sets `error` and keeps the items.
 */
export function useRemoteList(path, version) {
  const { api } = useRuntime();
  const [state, setState] = useState({ items: null, error: null });
  const latestRequestRef = useRef(null);

  const reload = useCallback(() => {
    const request = api.request({ method: 'GET', path }).then(
      (items) => ({ items, error: null }),
      (error) => ({ error }),
    );
    latestRequestRef.current = request;
    return request.then((outcome) => {
      if (latestRequestRef.current === request) setState((current) => ({ ...current, ...outcome }));
    });
  }, [api, path]);

  useEffect(() => {
    reload();
  }, [reload, version]);

  return { ...state, reload };
}
