import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useEffect, useMemo } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { ErrorState } from '../../components/states/ErrorState.js';
import { ListSkeleton } from '../../components/states/Skeleton.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { groupEventsByDay } from '../../domain/activity/events.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useFeed } from '../../hooks/useFeed.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { EventRow } from './EventRow.js';

function FeedFooter({ hasMore, isLoading, onLoad }) {
  const offlineReason = useOfflineReason('Older activity');
  if (!hasMore) {
    return (
      <Text variant="secondary" align="center">
        Activity is kept for 12 months.
      </Text>
    );
  }
  if (offlineReason) return <Notice message={offlineReason} />;
  return <Button label="Show older" variant="secondary" isBusy={isLoading} onPress={onLoad} />;
}

function Feed() {
  const { engine } = useRuntime();
  const { events, status, hasMore, loadMore, markSeen } = useFeed();
  const { runAction, isBusy } = useExclusiveAction();
  const sections = useMemo(() => groupEventsByDay(events), [events]);
  const loadPage = () => hasMore && runAction(loadMore);
  useEffect(markSeen, [markSeen]);

  if (events.length > 0) {
    return (
      <GroupedList
        sections={sections}
        renderRow={(event) => <EventRow event={event} />}
        footer={<FeedFooter hasMore={hasMore} isLoading={isBusy} onLoad={loadPage} />}
        onEndReached={loadPage}
      />
    );
  }
  if (status === 'loading') return <ListSkeleton />;
  if (status === 'error') {
    return (
      <ErrorState
        message="Activity could not be fetched. Your records are not affected."
        onRetry={() => engine.pull()}
      />
    );
  }
  return (
    <EmptyState
      icon={faBolt}
      title="All quiet"
      message="Every change that the team makes shows up here as it happens."
    />
  );
}

export function ActivityScreen() {
  const { isLive } = useSyncStatus();
  const liveBadge = isLive && <Badge label="Live" icon={faBolt} tone="success" />;

  return (
    <GarageScreen header={<Header leading="back" title="Activity" actions={liveBadge} />}>
      <Feed />
    </GarageScreen>
  );
}
