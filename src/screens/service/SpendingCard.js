import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Card } from '../../components/cards/Card.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { formatWholeMoney } from '../../domain/format.js';
import { getMonth } from '../../domain/service/history.js';
import { listTwelveMonths, summarizeSpending } from '../../domain/service/spending.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useToday } from '../../hooks/useToday.js';
import { SpendingBar } from './SpendingBar.js';

const CHART_HEIGHT = 52;

/** The last 12 months' total and chart, which open Spending. */
export function SpendingCard({ vehicleId, entries, partsByEntryId }) {
  const navigation = useNavigation();
  const { garage } = useGarage();
  const today = useToday();
  const { total, byPeriod } = useMemo(
    () => summarizeSpending(entries, partsByEntryId, listTwelveMonths(today)),
    [entries, partsByEntryId, today],
  );
  const totalText = formatWholeMoney(total, garage.currency);

  return (
    <Touchable
      label={`Spending, last 12 months: ${totalText}`}
      onPress={() => navigation.navigate('Spending', { vehicleId })}
    >
      <Card>
        <Row shouldWrap style={{ columnGap: 20 }}>
          <Column style={{ flexShrink: 1 }}>
            <Text variant="label">Last 12 months</Text>
            <Text variant="hero">{totalText}</Text>
          </Column>
          <Row flex={1} gap={4} align="flex-end" style={{ height: CHART_HEIGHT, minWidth: 100 }}>
            {byPeriod.map((row) => (
              <Column key={row.period} flex={1}>
                <SpendingBar
                  row={row}
                  rows={byPeriod}
                  maxHeight={CHART_HEIGHT}
                  isHighlighted={row.period === getMonth(today)}
                />
              </Column>
            ))}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}
