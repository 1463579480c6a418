import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { StatRow, StatTile } from '../../components/cards/StatTile.js';
import { Column } from '../../components/ui/Flex.js';
import { isPartNeeded } from '../../domain/stock.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';

/** What needs attention in the garage. Each count opens its list. */
export function GarageCounts() {
  const { navigate } = useNavigation();
  const parts = useRecords('parts');
  const neededCount = useMemo(() => parts.filter(isPartNeeded).length, [parts]);
  const dueCount = useTaskPlan().filter(({ due }) => due.status !== 'later').length;
  const orderedCount = useRecords('shoppingItems').filter(
    ({ status }) => status === 'ordered',
  ).length;

  return (
    <Column style={{ paddingTop: 16, paddingBottom: 12 }}>
      <StatRow>
        <StatTile
          label="Tasks due"
          singularLabel="Task due"
          count={dueCount}
          color="danger"
          onPress={() => navigate('Tasks', {})}
        />
        <StatTile
          label="Parts needed"
          singularLabel="Part needed"
          count={neededCount}
          color="warning"
          onPress={() => navigate('Parts', { filter: 'needed' })}
        />
        <StatTile label="On order" count={orderedCount} onPress={() => navigate('Shopping')} />
      </StatRow>
    </Column>
  );
}
