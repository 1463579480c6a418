import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';

import { formatCount, joinDetails } from '../../domain/format.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const Strip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 4px ${SCREEN_PADDING}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Background`]};
`;

export function SyncBanner() {
  const navigation = useNavigation();
  const { isOffline, pendingCount, rejectedCount } = useSyncStatus();
  // A change that syncs at once would otherwise shift the screen down and back up.
  const isSyncSlow = useIsSlow(pendingCount > 0);
  if (!isOffline && !isSyncSlow && rejectedCount === 0) return null;

  const tone = rejectedCount > 0 ? 'danger' : 'warning';
  const message = joinDetails(
    isOffline && 'Offline',
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} pending`,
    rejectedCount > 0 && `${formatCount(rejectedCount, 'change')} not saved`,
  );

  return (
    <Strip $tone={tone} label={message} onPress={() => navigation.navigate('PendingChanges')}>
      <Icon icon={rejectedCount > 0 ? faTriangleExclamation : faCloudArrowUp} color={tone} />
      <Text variant="secondaryStrong" color={tone} style={{ flexGrow: 1 }}>
        {message}
      </Text>
      <Icon icon={faChevronRight} size={14} color={tone} />
    </Strip>
  );
}
