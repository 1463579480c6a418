import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatFullDate,
  formatMileage,
  formatMoney,
  getMemberName,
  joinDetails,
} from '../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { getEntryCost } from '../../domain/service/costs.js';
import { useColors } from '../../hooks/useColors.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';
import { ServiceTypeTile } from './ServiceTypeTile.js';

// The band extends above the content, so that overscrolling shows no gap under the header.
const OVERSCROLL_HEIGHT = 600;

const BAND = {
  marginHorizontal: -SCREEN_PADDING,
  marginTop: -SCREEN_PADDING - OVERSCROLL_HEIGHT,
  paddingTop: OVERSCROLL_HEIGHT + 8,
};

/** The top of an entry's ScrollBody. It continues the header's color. */
export function EntryHero({ entry, serviceParts, mileageUnit }) {
  const colors = useColors();
  const { currency } = useGarage().garage;
  const author = useRecord('members', entry.createdBy);
  const figures = {
    Date: formatFullDate(entry.date),
    Mileage: formatMileage(entry.mileage, mileageUnit),
    Total: formatMoney(getEntryCost(entry, serviceParts), currency),
  };

  return (
    <Column gap={16} padding={20} style={[BAND, { backgroundColor: colors.header }]}>
      <Row gap={12}>
        <ServiceTypeTile type={entry.type} size={52} />
        <Column flex={1}>
          <Text variant="title" color="onHeader" role="heading">
            {entry.title}
          </Text>
          <Text variant="secondary" color="onHeaderMuted">
            {joinDetails(SERVICE_TYPE_LABELS[entry.type], `logged by ${getMemberName(author)}`)}
          </Text>
          <BadgeRow>
            <PendingBadge id={entry.id} />
            {entry.isExcludedFromMileage && <Badge label="Earlier odometer" />}
          </BadgeRow>
        </Column>
      </Row>
      <Row justify="space-between" gap={12} shouldWrap>
        {Object.entries(figures).map(([label, figure]) => (
          <Column key={label} accessible>
            <Text variant="label" color="onHeaderMuted">
              {label}
            </Text>
            <Text variant="figure" color="onHeader">
              {figure}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
