import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 400;

/** Becomes true once `isBusy` has been true for 400 ms, so that quick work shows no spinner. */
export function useIsSlow(isBusy) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isBusy) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isBusy]);

  return isSlow;
}
