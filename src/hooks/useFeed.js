import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { feedSeen } from '../store/accountSlice.js';
import { selectFeed } from '../store/selectors.js';
import { useRuntime } from './useRuntime.js';
import { useSession } from './useSession.js';

/**
 * The open garage's activity, newest first. `loadMore` resolves to whether the page arrived.
 * `hasUnseen` ignores the user's own events.
 */
export function useFeed() {
  const dispatch = useDispatch();
  const { engine } = useRuntime();
  const { user, garageId } = useSession();
  const { events, status, hasMore } = useSelector(selectFeed);
  const seenEventId = useSelector((state) => state.account.seenEventIds[garageId]);

  const eventId = events.find(({ actorId }) => actorId !== user?.id)?.id;
  const markSeen = useCallback(() => {
    if (eventId) dispatch(feedSeen({ garageId, eventId }));
  }, [dispatch, garageId, eventId]);

  const hasUnseen = eventId !== undefined && eventId !== seenEventId;
  return { events, status, hasMore, loadMore: engine.loadFeedPage, hasUnseen, markSeen };
}
