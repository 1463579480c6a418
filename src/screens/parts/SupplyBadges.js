import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';

import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { formatQuantity } from '../../domain/format.js';
import { getPartSupply } from '../../domain/inventory/supply.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';

function QuantityBadge({ quantity, suffix, ...badgeProps }) {
  if (quantity === '0') return null;
  return <Badge label={`${formatQuantity(quantity)} ${suffix}`} {...badgeProps} />;
}

/** What the part is short of, and how much of that the shopping list covers. */
export function SupplyBadges({ part, justify }) {
  const supply = getPartSupply(part, useRecordsBy('shoppingItems', 'partId', part.id));
  const uncoveredText = formatQuantity(supply.uncoveredQty);
  const isPartlyCovered = supply.uncoveredQty !== supply.shortage;
  return (
    <BadgeRow justify={justify}>
      {supply.uncoveredQty !== '0' && (
        <Badge
          label={isPartlyCovered ? `${uncoveredText} still short` : `Need ${uncoveredText}`}
          tone="warning"
        />
      )}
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
