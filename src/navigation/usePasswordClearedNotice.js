import { useEffect, useState } from 'react';

import { useRuntime } from '../hooks/useRuntime.js';
import { useSession } from '../hooks/useSession.js';
import { useSheets } from '../hooks/useSheets.js';
import { PasswordClearedSheet } from '../screens/auth/PasswordClearedSheet.js';

/** Keeps the sheet open across changes of garage until the user has closed it. */
export function usePasswordClearedNotice() {
  const { events } = useRuntime();
  const { status, garageId } = useSession();
  const { openSheet } = useSheets();
  const [isUnread, setIsUnread] = useState(false);

  useEffect(() => {
    const markUnread = () => setIsUnread(true);
    events.on('passwordCleared', markUnread);
    return () => {
      events.off('passwordCleared', markUnread);
    };
  }, [events]);

  useEffect(() => {
    if (isUnread && status === 'signedIn')
      openSheet(PasswordClearedSheet).then(() => setIsUnread(false));
  }, [isUnread, status, garageId, openSheet]);
}
