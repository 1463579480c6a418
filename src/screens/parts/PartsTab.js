import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { NoMatchState } from '../../components/states/NoMatchState.js';
import { Button } from '../../components/ui/Button.js';
import { Text } from '../../components/ui/Text.js';
import { getVehicleName } from '../../domain/format.js';
import { selectPartGroups } from '../../domain/inventory/partGroups.js';
import { buildPartIndex } from '../../domain/inventory/partIndex.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useActiveVehicle } from '../../hooks/useVehicles.js';
import { PartRow } from './PartRow.js';
import { PartsHeader, STOCK_FILTER_LABELS } from './PartsHeader.js';
import { RestockCard } from './RestockCard.js';

const NO_FILTERS = { query: '', stock: 'all', vehicleId: null };
const UNGROUPED_TITLES = { category: 'No category', location: 'No location' };

/** The stock filter is a route parameter, so that the Garage tab can open the needed parts. */
function usePartFilters({ navigation, route }) {
  const [state, setState] = useState({ query: '', vehicleId: null, groupBy: 'category' });
  const vehicle = useActiveVehicle(state.vehicleId);

  const changeFilters = useCallback(
    ({ stock, ...changes }) => {
      if (stock) navigation.setParams({ filter: stock });
      setState((currentState) => ({ ...currentState, ...changes }));
    },
    [navigation],
  );

  const { query, groupBy } = state;
  return [{ query, groupBy, vehicle, stock: route.params?.filter ?? 'all' }, changeFilters];
}

function buildSections({ groups, sharedParts }, groupBy) {
  const ungroupedTitle = groups.length > 1 ? UNGROUPED_TITLES[groupBy] : 'Inventory';
  const sections = [
    ...groups.map(({ key, value, parts }) => ({
      key: `group:${key}`,
      title: value ?? ungroupedTitle,
      items: parts,
    })),
    { key: 'shared', title: 'For any vehicle', items: sharedParts },
  ].filter((section) => section.items.length > 0);
  const legend = <Text variant="label">On hand / min</Text>;
  return sections.map((section, index) => ({ ...section, trailing: index === 0 && legend }));
}

function EmptyInventory() {
  const { navigate } = useNavigation();
  const { canEdit } = useGarage();
  return (
    <EmptyState
      icon={faBoxOpen}
      title="Empty shelves"
      message={
        canEdit
          ? 'Add your spares and fluids to see what is on hand and what to buy.'
          : 'Parts show up here as soon as a teammate adds them.'
      }
    >
      {canEdit && (
        <>
          <Button label="Add part" icon={faPlus} onPress={() => navigate('PartForm', {})} />
          <Button
            label="Import parts"
            icon={faFileImport}
            variant="secondary"
            onPress={() => navigate('Import', { kind: 'parts' })}
          />
        </>
      )}
    </EmptyState>
  );
}

function PartList({ index, filters, neededParts, onClearFilters }) {
  const { stock, vehicle, groupBy } = filters;
  const vehicleId = vehicle?.id;
  const query = useDeferredValue(filters.query);
  const listRef = useRef(null);
  const sections = useMemo(
    () => buildSections(selectPartGroups(index, { query, stock, vehicleId, groupBy }), groupBy),
    [index, query, stock, vehicleId, groupBy],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, stock, vehicleId, groupBy]);

  if (sections.length === 0) {
    const filterLabels = [
      stock !== 'all' && STOCK_FILTER_LABELS[stock],
      vehicle && getVehicleName(vehicle),
    ];
    return <NoMatchState query={query} filterLabels={filterLabels} onClear={onClearFilters} />;
  }
  // The card covers the whole garage, so it would mislead above a list that leaves needed parts out.
  const hasRestockCard = neededParts.length > 0 && !query && !vehicle && stock !== 'inStock';
  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderRow={(part) => <PartRow part={part} />}
      header={hasRestockCard && <RestockCard neededParts={neededParts} />}
    />
  );
}

export function PartsTab(screenProps) {
  const parts = useRecords('parts');
  const [filters, changeFilters] = usePartFilters(screenProps);
  const index = useMemo(() => buildPartIndex(parts), [parts]);
  const neededParts = useMemo(
    () => index.filter((entry) => entry.isNeeded).map((entry) => entry.part),
    [index],
  );

  if (parts.length === 0) {
    return (
      <GarageScreen header={<Header title="Parts" />}>
        <EmptyInventory />
      </GarageScreen>
    );
  }
  return (
    <GarageScreen
      header={
        <PartsHeader filters={filters} neededCount={neededParts.length} onChange={changeFilters} />
      }
    >
      <PartList
        index={index}
        filters={filters}
        neededParts={neededParts}
        onClearFilters={() => changeFilters(NO_FILTERS)}
      />
    </GarageScreen>
  );
}
