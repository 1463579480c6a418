import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';

import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { formatQuantity } from '../../domain/format.js';
import { getPartSupply } from '../../domain/inventory/supply.js';
import { isPartInStock } from '../../domain/stock.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';

function QuantityBadge({ quantity, suffix, ...badgeProps }) {
  if (quantity === '0') return null;
  return <Badge label={`${formatQuantity(quantity)} ${suffix}`} {...badgeProps} />;
}

function StockBadge({ part, shortage }) {
  if (shortage !== '0') return <Badge label={`Need ${formatQuantity(shortage)}`} tone="warning" />;
  return isPartInStock(part) ? (
    <Badge label="Stocked" icon={faCheck} tone="success" />
  ) : (
    <Badge label="None left" />
  );
}

/**
 * What the part is short of, and how much of that the shopping list covers. Unless `isDetailed`,
 * the stock badge appears only for a shortage that nobody has acted on.
 */
export function SupplyBadges({ part, isDetailed, justify }) {
  const supply = getPartSupply(part, useRecordsBy('shoppingItems', 'partId', part.id));
  const { shortage, uncoveredQty } = supply;
  const isUnlisted = shortage !== '0' && uncoveredQty === shortage;
  return (
    <BadgeRow justify={justify}>
      {(isDetailed || isUnlisted) && <StockBadge part={part} shortage={shortage} />}
      {!isUnlisted && <QuantityBadge quantity={uncoveredQty} suffix="still short" tone="warning" />}
      <QuantityBadge
        quantity={supply.listedQty}
        suffix="on the shopping list"
        icon={faCartShopping}
        tone="info"
      />
      <QuantityBadge quantity={supply.orderedQty} suffix="ordered" icon={faTruck} tone="info" />
      <QuantityBadge quantity={supply.pickedUpQty} suffix="picked up" icon={faBox} tone="success" />
      <PendingBadge id={part.id} />
    </BadgeRow>
  );
}
