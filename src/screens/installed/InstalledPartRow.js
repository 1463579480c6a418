import { useNavigation } from '@react-navigation/native';

import { Chevron } from '../../components/cards/ListRow.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { joinDetails } from '../../domain/format.js';
import {
  describeFitting,
  describeRemoval,
  describeWear,
  getServicePartTitle,
} from '../../domain/service/descriptions.js';
import { useGarage } from '../../hooks/useGarage.js';

const WEAR_COLORS = { good: 'success', worn: 'warning', expired: 'danger' };
const LAYOUT = { gap: 8, paddingHorizontal: 16, paddingVertical: 12 };

/** `item` comes from listInstalledParts. An Editor's tap edits the part; a Viewer's opens its entry. */
export function InstalledPartRow({ item, mileageUnit }) {
  const { navigate } = useNavigation();
  const { canEdit } = useGarage();
  const { servicePart, isInstalled, wear } = item;

  function openPart() {
    if (canEdit) navigate('ServicePartForm', { servicePartId: servicePart.id });
    else navigate('ServiceEntry', { entryId: servicePart.serviceEntryId });
  }

  return (
    <Touchable style={LAYOUT} onPress={openPart}>
      <Row gap={12}>
        <Column flex={1}>
          <Text variant="bodyStrong">
            {joinDetails(getServicePartTitle(servicePart), servicePart.position)}
          </Text>
          <Text variant="secondary">{describeFitting(servicePart, mileageUnit)}</Text>
          {!isInstalled && <Text variant="secondary">{describeRemoval(item, mileageUnit)}</Text>}
          <PendingBadgeRow id={servicePart.id} />
        </Column>
        <Chevron />
      </Row>
      {wear && (
        <>
          <ProgressBar label="Wear" fraction={wear.ratio} color={WEAR_COLORS[wear.level]} />
          <Text variant="secondaryStrong" color={WEAR_COLORS[wear.level]}>
            {describeWear(wear, mileageUnit)}
          </Text>
        </>
      )}
    </Touchable>
  );
}
