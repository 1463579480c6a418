import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { memo } from 'react';

import { ListRow, RowWithControls } from '../../components/cards/ListRow.js';
import { MemberAvatar } from '../../components/ui/Avatar.js';
import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { Row } from '../../components/ui/Flex.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatEstimate,
  formatQuantity,
  formatRelativeTime,
  getMemberName,
  joinDetails,
} from '../../domain/format.js';
import { estimateItemCost } from '../../domain/shopping/shoppingList.js';
import { canRestock } from '../../domain/shopping/statuses.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useRecord } from '../../hooks/useRecord.js';
import { StatusPill } from './StatusPill.js';
import { useItemActions } from './useItemActions.js';

const COMPACT_CONTROLS = { paddingHorizontal: 16, paddingBottom: 10, marginTop: -8 };

/** What to ask for while the item is needed; afterwards, who last changed it and when. */
function useItemDetails(item, part) {
  const { garage } = useGarage();
  const editor = useRecord('members', item.editedBy);
  if (item.status !== 'needed')
    return joinDetails(getMemberName(editor), formatRelativeTime(item.editedAt));
  const cost = estimateItemCost(item, part);
  return joinDetails(part?.partNumber, cost && `about ${formatEstimate(cost, garage.currency)}`);
}

export const ShoppingRow = memo(function ShoppingRow({ item }) {
  const { canEdit } = useGarage();
  const isCompact = useIsCompact();
  const part = useRecord('parts', item.partId);
  const details = useItemDetails(item, part);
  const { changeStatus, openItemMenu, openPart } = useItemActions(item, part);

  const summary = (
    <ListRow
      title={item.qty === '1' ? item.name : `${item.name} ×\u00A0${formatQuantity(item.qty)}`}
      subtitle={details}
      onPress={canEdit ? openItemMenu : part && openPart}
    >
      {item.notes && (
        <Text variant="secondary" numberOfLines={canEdit ? 2 : undefined}>
          {item.notes}
        </Text>
      )}
      <BadgeRow>
        {item.restockedAt && <Badge label="Added to stock" icon={faCheck} tone="success" />}
        {canRestock(item) && <Badge label="Not added to stock" tone="warning" />}
        <PendingBadge id={item.id} />
      </BadgeRow>
    </ListRow>
  );
  const controls = (
    <Row gap={10} style={isCompact && COMPACT_CONTROLS}>
      {item.assigneeId && <MemberAvatar userId={item.assigneeId} />}
      <StatusPill item={item} onChange={canEdit ? changeStatus : undefined} />
    </Row>
  );

  return isCompact ? (
    <>
      {summary}
      {controls}
    </>
  ) : (
    <RowWithControls trailing={controls}>{summary}</RowWithControls>
  );
});
