import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Chevron } from '../../components/cards/ListRow.js';
import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { formatUnitCost, joinDetails } from '../../domain/format.js';
import { getServicePartCost } from '../../domain/service/costs.js';
import { describeFitting, getServicePartTitle } from '../../domain/service/descriptions.js';
import { sortServiceParts } from '../../domain/service/history.js';
import { useGarage } from '../../hooks/useGarage.js';
import { CostRow } from './CostRow.js';

function EntryPartRow({ servicePart, mileageUnit }) {
  const navigation = useNavigation();
  const { garage, canEdit } = useGarage();
  const { id, cost, position, notes, hasOwnDate, hasOwnMileage } = servicePart;
  const openEditor = () => navigation.navigate('ServicePartForm', { servicePartId: id });

  return (
    <CostRow
      title={getServicePartTitle(servicePart)}
      subtitle={joinDetails(position, cost && `${formatUnitCost(cost, garage.currency)} each`)}
      cost={getServicePartCost(servicePart)}
      trailing={canEdit && <Chevron />}
      onPress={canEdit ? openEditor : undefined}
    >
      {(hasOwnDate || hasOwnMileage) && (
        <Text variant="secondary">{describeFitting(servicePart, mileageUnit)}</Text>
      )}
      {notes && <Text variant="secondary">{notes}</Text>}
      <BadgeRow>
        {servicePart.partId && !servicePart.isFromStock && <Badge label="Not from stock" />}
        {servicePart.isRemoved && <Badge label="Removed" />}
        <PendingBadge id={id} />
      </BadgeRow>
    </CostRow>
  );
}

export function EntryParts({ entry, serviceParts, mileageUnit }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  if (serviceParts.length === 0 && !canEdit) return null;

  const addPart = () =>
    navigation.navigate('ServiceForm', { entryId: entry.id, shouldAddPart: true });

  return (
    <Section title="Parts used">
      <RowGroup>
        {sortServiceParts(serviceParts).map((servicePart) => (
          <EntryPartRow key={servicePart.id} servicePart={servicePart} mileageUnit={mileageUnit} />
        ))}
        {canEdit && <ActionRow label="Add part" icon={faPlus} onPress={addPart} />}
      </RowGroup>
    </Section>
  );
}
