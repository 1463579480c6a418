import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { memo, useEffect, useMemo, useRef } from 'react';

import { GroupedList } from '../../components/layout/GroupedList.js';
import { NoMatchState } from '../../components/states/NoMatchState.js';
import { Row } from '../../components/ui/Flex.js';
import { FloatingButton } from '../../components/ui/FloatingButton.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { formatCount, formatInteger, formatMonth, getToday } from '../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { describeDateRange } from '../../domain/service/dateRanges.js';
import {
  createServiceSearch,
  EMPTY_SERVICE_FILTER,
  isServiceFilterActive,
} from '../../domain/service/filterServiceEntries.js';
import { groupEntriesByMonth } from '../../domain/service/history.js';
import { EntryRow } from './EntryRow.js';
import { SpendingCard } from './SpendingCard.js';
import { useServiceRecords } from './useServiceRecords.js';

/** Formats its month only when it is on screen, since a long history has hundreds of months. */
function MonthTitle({ month }) {
  return formatMonth(month);
}

function buildSections(sortedEntries) {
  return groupEntriesByMonth(sortedEntries).map(({ month, entries }) => ({
    key: month,
    title: <MonthTitle month={month} />,
    items: entries,
  }));
}

function listFilterLabels(filter) {
  const dateLabel = (filter.fromDate || filter.toDate) && describeDateRange(filter, getToday());
  return [SERVICE_TYPE_LABELS[filter.type], dateLabel].filter(Boolean);
}

/** The vehicle's entries that match `filter`, grouped by month. */
export const HistoryList = memo(function HistoryList({
  vehicle,
  filter,
  onChangeFilter,
  onLogService,
}) {
  const { entries, partsByEntryId } = useServiceRecords(vehicle.id);
  const searchEntries = useMemo(
    () => createServiceSearch(entries, partsByEntryId),
    [entries, partsByEntryId],
  );
  const matches = useMemo(() => searchEntries(filter), [searchEntries, filter]);
  const sections = useMemo(() => buildSections(matches), [matches]);
  const listRef = useRef(null);
  const clearFilter = () => onChangeFilter(EMPTY_SERVICE_FILTER);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (matches.length === 0) {
    return (
      <NoMatchState
        query={filter.query}
        filterLabels={listFilterLabels(filter)}
        onClear={clearFilter}
      />
    );
  }

  const header = isServiceFilterActive(filter) ? (
    <Row justify="space-between" gap={12} style={{ marginTop: -12, paddingHorizontal: 4 }}>
      <Text variant="secondary">
        {formatInteger(matches.length)} of {formatCount(entries.length, 'entry', 'entries')}
      </Text>
      <TextButton label="Clear filters" onPress={clearFilter} />
    </Row>
  ) : (
    <SpendingCard vehicleId={vehicle.id} entries={entries} partsByEntryId={partsByEntryId} />
  );

  return (
    <>
      <GroupedList
        ref={listRef}
        sections={sections}
        header={header}
        renderRow={(entry) => <EntryRow entry={entry} mileageUnit={vehicle.mileageUnit} />}
      />
      {onLogService && <FloatingButton label="Log service" icon={faPlus} onPress={onLogService} />}
    </>
  );
});
