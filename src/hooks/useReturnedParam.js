import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onValue` once for each value that a later screen passes back in the route param `name`. */
export function useReturnedParam(name, onValue) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];

  const consumeValue = useEffectEvent(() => {
    // The param outlives this component, so a remount on the same route would apply it again.
    navigation.setParams({ [name]: undefined });
    onValue(value);
  });

  useEffect(() => {
    if (value) consumeValue();
  }, [value]);
}
