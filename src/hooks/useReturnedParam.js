import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onValue` once for each value that a later screen passes back in the route param `name`. */
export function useReturnedParam(name, onValue) {
  const value = useRoute().params?.[name];
  const handleValue = useEffectEvent(onValue);

  useEffect(() => {
    if (value) handleValue(value);
  }, [value]);
}
