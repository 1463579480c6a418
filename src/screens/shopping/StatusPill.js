import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';

import { Row } from '../../components/ui/Flex.js';
import { Icon } from '../../components/ui/Icon.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { SHOPPING_STATUS_LABELS } from '../../domain/labels.js';
import { getNextStatus } from '../../domain/shopping/statuses.js';
import { useColors } from '../../hooks/useColors.js';
import { RADIUS } from '../../theme/tokens.js';

const STATUS_TONES = {
  needed: 'warning',
  ordered: 'info',
  picked_up: 'success',
  bought: 'neutral',
};
const PILL = { minHeight: 36, paddingHorizontal: 12, borderRadius: RADIUS.pill };

/** The item's status. With `onChange`, a tap passes it the next status, while there is one. */
export function StatusPill({ item, onChange }) {
  const colors = useColors();
  const tone = STATUS_TONES[item.status];
  const label = SHOPPING_STATUS_LABELS[item.status];
  const nextStatus = onChange ? getNextStatus(item.status) : null;
  const pill = (
    <Row gap={6} style={[PILL, { backgroundColor: colors[`${tone}Background`] }]}>
      <Text variant="secondaryStrong" color={tone}>
        {label}
      </Text>
      {nextStatus && <Icon icon={faChevronRight} size={12} color={tone} />}
    </Row>
  );
  if (!nextStatus) return pill;

  return (
    <Touchable
      label={`${label}. Mark ${item.name} ${SHOPPING_STATUS_LABELS[nextStatus].toLowerCase()}`}
      onPress={() => onChange(nextStatus)}
      style={{ justifyContent: 'center' }}
    >
      {pill}
    </Touchable>
  );
}
