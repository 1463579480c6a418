import { useRuntime } from './useRuntime.js';
import { useToast } from './useToast.js';

/** Returns joinGarage(path, body?), which accepts an invitation by that route and opens its garage. */
export function useJoinGarage() {
  const { api, account } = useRuntime();
  const showToast = useToast();

  return async function joinGarage(path, body) {
    const garage = await api.request({ method: 'POST', path, body });
    await account.refreshAccount();
    await account.openGarage(garage.id);
    showToast({ message: `You joined ${garage.name}` });
  };
}
