import { useEffect, useEffectEvent, useRef } from 'react';

import { getErrorMessage } from '../domain/errorMessages.js';
import { parseAppLink } from '../domain/links.js';
import { useDevice } from '../hooks/useDevice.js';
import { useJoinGarage } from '../hooks/useJoinGarage.js';
import { useMagicLink } from '../hooks/useMagicLink.js';
import { useSession } from '../hooks/useSession.js';
import { useToast } from '../hooks/useToast.js';

/** Redeems mailed links. A link waits for the stored session, and an invitation for a sign-in. */
export function useAppLinks() {
  const { links } = useDevice();
  const { status, user } = useSession();
  const redeemMagicLink = useMagicLink();
  const joinGarage = useJoinGarage();
  const showToast = useToast();
  const pendingLinkRef = useRef(null);

  async function redeemLink({ kind, token }) {
    if (kind === 'invite') await joinGarage('/invites/redeem', { token });
    else if (status === 'signedOut') await redeemMagicLink({ token });
    else
      showToast({
        message: `You are signed in as ${user.email}. Sign out to use this link.`,
        tone: 'info',
      });
  }

  const handlePendingLink = useEffectEvent(() => {
    const link = pendingLinkRef.current;
    if (!link || status === 'restoring') return;
    if (link.kind === 'invite' && status === 'signedOut') {
      showToast({
        message: 'To join, sign in or create an account with the invited address.',
        tone: 'info',
      });
      return;
    }
    pendingLinkRef.current = null;
    redeemLink(link).catch((error) =>
      showToast({ message: getErrorMessage(error), tone: 'danger' }),
    );
  });

  useEffect(() => {
    function receiveUrl(url) {
      const link = parseAppLink(url);
      if (!link) return;
      pendingLinkRef.current = link;
      handlePendingLink();
    }
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  useEffect(() => {
    handlePendingLink();
  }, [status]);
}
