import { faCartPlus } from '@fortawesome/free-solid-svg-icons/faCartPlus';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { Header } from '../../components/layout/Header.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { MenuButton } from '../../components/ui/MenuButton.js';
import { Text } from '../../components/ui/Text.js';
import { formatQuantity, formatUnitCost, joinDetails } from '../../domain/format.js';
import { getDecrementDelta } from '../../domain/inventory/stockHistory.js';
import { isPartInStock } from '../../domain/stock.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { SupplyBadges } from './SupplyBadges.js';

const STOCK_BUTTON_SIZE = 56;
// The longest quantity that fits between the buttons in the large type on a 320 pt screen.
const MAX_LARGE_FIGURE_LENGTH = 4;

function PartActions({ part }) {
  const { navigate } = useNavigation();
  const deleteRecord = useConfirmedDelete();

  function deletePart() {
    return deleteRecord({
      type: 'part/delete',
      id: part.id,
      title: 'Delete this part?',
      message: `${part.name} and its stock history go, and tasks stop listing it. Service history and shopping keep its name.`,
    });
  }

  const actions = [
    {
      label: 'Add to shopping',
      icon: faCartPlus,
      onPress: () => navigate('ShoppingItemForm', { partId: part.id }),
    },
    { label: 'Delete part', icon: faTrashCan, isDestructive: true, onPress: deletePart },
  ];
  return (
    <>
      <IconButton
        icon={faPen}
        label="Edit part"
        onPress={() => navigate('PartForm', { partId: part.id })}
      />
      <MenuButton label="More actions" title={part.name} actions={actions} />
    </>
  );
}

function StockCounter({ part }) {
  const { canEdit } = useGarage();
  const { createId } = useDevice();
  const submit = useQuickSubmit();
  const onHand = formatQuantity(part.qtyOnHand);
  const minimum = formatQuantity(part.minQty);
  // iOS has no live regions, but VoiceOver speaks the new value of the pressed button.
  const accessibilityValue = { text: `${onHand} on hand` };

  function adjustStock(delta) {
    return submit('part/moveStock', { id: createId(), partId: part.id, delta });
  }

  return (
    <Row justify="center" gap={8}>
      {canEdit && (
        <IconButton
          icon={faMinus}
          label="Decrease stock"
          accessibilityValue={accessibilityValue}
          size={STOCK_BUTTON_SIZE}
          isDisabled={!isPartInStock(part)}
          onPress={() => adjustStock(getDecrementDelta(part))}
        />
      )}
      <Column
        accessible
        role="group"
        aria-label={`${onHand} on hand, minimum ${minimum}`}
        aria-live="polite"
        style={{ flexBasis: 196, flexShrink: 1 }}
      >
        <Text
          variant={onHand.length > MAX_LARGE_FIGURE_LENGTH ? 'hero' : 'largeFigure'}
          color="onHeader"
          align="center"
        >
          {onHand}
        </Text>
        <Text variant="secondary" color="onHeaderMuted" align="center">
          {joinDetails('on hand', part.minQty !== '0' && `minimum ${minimum}`)}
        </Text>
      </Column>
      {canEdit && (
        <IconButton
          icon={faPlus}
          label="Increase stock"
          accessibilityValue={accessibilityValue}
          size={STOCK_BUTTON_SIZE}
          onPress={() => adjustStock('1')}
        />
      )}
    </Row>
  );
}

export function PartHeader({ part }) {
  const { garage, canEdit } = useGarage();
  const isCompact = useIsCompact();
  const details = joinDetails(
    [part.brand, part.partNumber].filter(Boolean).join(' '),
    part.location,
    part.unitCost && `${formatUnitCost(part.unitCost, garage.currency)} each`,
  );
  return (
    <Header leading="back" title={part.name} actions={canEdit && <PartActions part={part} />}>
      {details !== '' && !isCompact && (
        <Text variant="secondary" color="onHeaderMuted" align="center" numberOfLines={3} selectable>
          {details}
        </Text>
      )}
      <StockCounter part={part} />
      <SupplyBadges part={part} isDetailed justify="center" />
    </Header>
  );
}
