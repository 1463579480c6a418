import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { getEntryCost } from '../../domain/service/costs.js';
import { describeEntry } from '../../domain/service/descriptions.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { CostRow } from './CostRow.js';
import { ServiceTypeTile } from './ServiceTypeTile.js';

export const EntryRow = memo(function EntryRow({ entry, mileageUnit }) {
  const navigation = useNavigation();
  const serviceParts = useRecordsBy('serviceParts', 'serviceEntryId', entry.id);

  return (
    <CostRow
      title={entry.title}
      subtitle={describeEntry(entry, serviceParts.length, mileageUnit)}
      leading={<ServiceTypeTile type={entry.type} />}
      cost={getEntryCost(entry, serviceParts)}
      onPress={() => navigation.navigate('ServiceEntry', { entryId: entry.id })}
    >
      <PendingBadgeRow id={entry.id} />
    </CostRow>
  );
});
