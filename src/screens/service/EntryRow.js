import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../components/cards/ListRow.js';
import { BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Text } from '../../components/ui/Text.js';
import { formatMoney } from '../../domain/format.js';
import { getEntryCost } from '../../domain/service/costs.js';
import { describeEntry } from '../../domain/service/descriptions.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { ServiceTypeTile } from './ServiceTypeTile.js';

export const EntryRow = memo(function EntryRow({ entry, mileageUnit }) {
  const navigation = useNavigation();
  const { garage } = useGarage();
  const serviceParts = useRecordsBy('serviceParts', 'serviceEntryId', entry.id);
  const isCompact = useIsCompact();
  const cost = getEntryCost(entry, serviceParts);
  const costText = cost !== '0' && (
    <Text variant="secondaryStrong">{formatMoney(cost, garage.currency)}</Text>
  );

  return (
    <ListRow
      title={entry.title}
      subtitle={describeEntry(entry, serviceParts.length, mileageUnit)}
      leading={<ServiceTypeTile type={entry.type} />}
      trailing={!isCompact && costText}
      onPress={() => navigation.navigate('ServiceEntry', { entryId: entry.id })}
    >
      {isCompact && costText}
      <BadgeRow>
        <PendingBadge id={entry.id} />
      </BadgeRow>
    </ListRow>
  );
});
