import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';

/** Returns sendInvite({ email, role }), which replaces any earlier invitation to that address. */
export function useSendInvite() {
  const { api, engine } = useRuntime();
  const { garageId } = useSession();
  const showToast = useToast();

  return async function sendInvite(body) {
    await api.request({ method: 'POST', path: `/garages/${garageId}/invites`, body });
    await engine.pull();
    showToast({ message: `Invitation sent to ${body.email}` });
  };
}
