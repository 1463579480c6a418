import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';

import { Stepper } from '../../../components/forms/Stepper.js';
import { Column, Row } from '../../../components/ui/Flex.js';
import { Icon } from '../../../components/ui/Icon.js';
import { Notice } from '../../../components/ui/Notice.js';
import { Text } from '../../../components/ui/Text.js';
import { Touchable } from '../../../components/ui/Touchable.js';
import { formatQuantity, formatUnitCost, joinDetails } from '../../../domain/format.js';
import {
  describeRemainingStock,
  describeStockWarning,
} from '../../../domain/service/descriptions.js';
import { projectStock } from '../../../domain/service/warnings.js';
import { useGarage } from '../../../hooks/useGarage.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import { useRecord } from '../../../hooks/useRecord.js';

const ROW = { paddingHorizontal: 16, paddingVertical: 10 };

/** `drafts` are all rows of the form, and `originalParts` the entry's stored parts. */
export function PartDraftRow({ draft, drafts, originalParts, error, onEdit, onStep }) {
  const { currency } = useGarage().garage;
  const part = useRecord('parts', draft.partId);
  const isCompact = useIsCompact();
  const stock = part && draft.isFromStock ? projectStock(part, drafts, originalParts) : null;
  const details = joinDetails(
    draft.position,
    draft.cost ? `${formatUnitCost(draft.cost, currency)} each` : 'No cost',
    stock ? !stock.isShort && describeRemainingStock(stock) : 'not from stock',
  );

  return (
    <Column gap={8} style={ROW}>
      <Row gap={8} shouldWrap={isCompact}>
        <Touchable
          label={`Edit ${draft.name}`}
          accessibilityHint={details}
          style={isCompact ? { width: '100%' } : { flex: 1 }}
          onPress={onEdit}
        >
          <Row gap={8}>
            <Text variant="bodyStrong">{draft.name}</Text>
            <Icon icon={faPen} size={13} color="link" />
          </Row>
          <Text variant="secondary">{details}</Text>
        </Touchable>
        <Stepper
          label={draft.name}
          text={formatQuantity(draft.quantity)}
          onDecrease={() => onStep('-1')}
          onIncrease={() => onStep('1')}
        />
      </Row>
      <Notice message={error} tone="danger" />
      <Notice message={describeStockWarning(stock)} />
    </Column>
  );
}
