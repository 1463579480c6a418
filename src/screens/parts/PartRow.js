import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../components/cards/ListRow.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Text } from '../../components/ui/Text.js';
import { formatQuantity, joinDetails } from '../../domain/format.js';
import { getStockLevel, getStockRatio } from '../../domain/inventory/supply.js';
import { SupplyBadges } from './SupplyBadges.js';

const LEVEL_COLORS = {
  out: { figure: 'danger', bar: 'danger' },
  low: { figure: 'warning', bar: 'warning' },
  sufficient: { figure: 'text', bar: 'success' },
  none: { figure: 'textMuted', bar: 'success' },
};

function StockGauge({ part }) {
  const colors = LEVEL_COLORS[getStockLevel(part)];
  const onHand = formatQuantity(part.qtyOnHand);
  const minimum = formatQuantity(part.minQty);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${onHand} on hand, minimum ${minimum}`}
      align="flex-end"
      gap={2}
      style={{ maxWidth: '38%' }}
    >
      <Row align="baseline" justify="flex-end" shouldWrap style={{ columnGap: 4 }}>
        <Text variant="figure" color={colors.figure}>
          {onHand}
        </Text>
        <Text variant="secondary">/ {minimum}</Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar fraction={getStockRatio(part)} color={colors.bar} width={64} />
      </Column>
    </Column>
  );
}

export const PartRow = memo(function PartRow({ part }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(part.partNumber ?? part.brand, part.location)}
      trailing={<StockGauge part={part} />}
      onPress={() => navigation.navigate('Part', { partId: part.id })}
    >
      <SupplyBadges part={part} />
    </ListRow>
  );
});
