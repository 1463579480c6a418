import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useMemo } from 'react';

import { Card } from '../../components/cards/Card.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Text } from '../../components/ui/Text.js';
import { formatCount, formatEstimate } from '../../domain/format.js';
import { estimateRestockCost } from '../../domain/inventory/supply.js';
import { useGarage } from '../../hooks/useGarage.js';
import { AddNeededButton } from '../shopping/AddNeededButton.js';

function describeCost({ cost, unpricedCount }, currency) {
  if (cost === '0') return null;
  return `${unpricedCount > 0 ? 'At least' : 'About'} ${formatEstimate(cost, currency)} to restock`;
}

export function RestockCard({ neededParts }) {
  const { garage, canEdit } = useGarage();
  const estimate = useMemo(() => estimateRestockCost(neededParts), [neededParts]);
  const costText = describeCost(estimate, garage.currency);
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={faTriangleExclamation} tone="warning" />
        <Column flex={1}>
          <Text variant="bodyStrong">{formatCount(neededParts.length, 'part')} below minimum</Text>
          {costText && <Text variant="secondary">{costText}</Text>}
        </Column>
      </Row>
      {canEdit && <AddNeededButton neededParts={neededParts} />}
    </Card>
  );
}
