import { ListRow } from '../../components/cards/ListRow.js';
import { Text } from '../../components/ui/Text.js';
import { formatMoney } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

/** A ListRow with a nonzero `cost` at its right or, on a narrow screen, under its subtitle. */
export function CostRow({ cost, trailing, children, ...rowProps }) {
  const { currency } = useGarage().garage;
  const isCompact = useIsCompact();
  const costText = cost !== '0' && (
    <Text variant="secondaryStrong">{formatMoney(cost, currency)}</Text>
  );

  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {!isCompact && costText}
          {trailing}
        </>
      }
    >
      {isCompact && costText}
      {children}
    </ListRow>
  );
}
