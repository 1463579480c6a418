import { StatusRow } from '../../components/cards/StatusRow.js';
import { Text } from '../../components/ui/Text.js';
import { formatMoney } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';

/** A StatusRow that shows `cost` unless it is zero. */
export function CostRow({ cost, ...rowProps }) {
  const { currency } = useGarage().garage;
  const costText = cost !== '0' && (
    <Text variant="secondaryStrong">{formatMoney(cost, currency)}</Text>
  );

  return <StatusRow {...rowProps} status={costText} />;
}
