import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/cards/ListRow.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatDate,
  formatQuantity,
  getMemberName,
  getVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { useRecord } from '../../hooks/useRecord.js';

const APPEARANCES = {
  recount: { title: 'Counted', icon: faClipboardCheck, tone: 'info' },
  import: { title: 'Imported', icon: faFileImport, tone: 'info' },
  purchase: { title: 'Bought', icon: faCartShopping, tone: 'success' },
  adjustment: { title: 'Added', icon: faPlus, tone: 'neutral' },
  service: { title: 'Returned from a job', icon: faRotateLeft, tone: 'success' },
};
const DECREASE_APPEARANCES = {
  adjustment: { title: 'Taken out', icon: faMinus, tone: 'neutral' },
  service: { title: 'Used on a job', icon: faWrench, tone: 'danger' },
};

function formatAmount({ count, delta }) {
  if (count !== null) return formatQuantity(count);
  return `${Number(delta) > 0 ? '+' : ''}${formatQuantity(delta)}`;
}

export function MovementRow({ movement }) {
  const navigation = useNavigation();
  const member = useRecord('members', movement.actorId);
  const entry = useRecord('serviceEntries', movement.sourceId);
  const vehicle = useRecord('vehicles', entry?.vehicleId ?? null);
  const appearances = Number(movement.delta) < 0 ? DECREASE_APPEARANCES : APPEARANCES;
  const { title, icon, tone } = appearances[movement.reason];

  return (
    <ListRow
      title={entry?.title ?? title}
      subtitle={joinDetails(
        vehicle && getVehicleName(vehicle),
        getMemberName(member),
        formatDate(movement.occurredAt),
      )}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Text variant="figure">{formatAmount(movement)}</Text>}
      onPress={entry && (() => navigation.navigate('ServiceEntry', { entryId: entry.id }))}
    >
      <PendingBadgeRow id={movement.id} />
    </ListRow>
  );
}
