import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { memo } from 'react';

import { SearchInput } from '../../components/layout/HeaderInput.js';
import { Chip, ChipRow, OptionChips } from '../../components/ui/Chip.js';
import { getToday } from '../../domain/format.js';
import { listOptions, SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { describeDateRange } from '../../domain/service/dateRanges.js';
import { useSheets } from '../../hooks/useSheets.js';
import { DateRangeSheet } from './DateRangeSheet.js';

/** Tapping the selected type clears it. */
const FilterChips = memo(function FilterChips({ type, fromDate, toDate, onChange }) {
  const { openSheet } = useSheets();
  const range = { fromDate, toDate };

  async function chooseDateRange() {
    const chosenRange = await openSheet(DateRangeSheet, { title: 'Date range', range });
    if (chosenRange) onChange(chosenRange);
  }

  return (
    <ChipRow>
      <Chip
        label={describeDateRange(range, getToday())}
        icon={faCalendar}
        hasMenu
        isSelected={Boolean(fromDate || toDate)}
        onPress={chooseDateRange}
      />
      <OptionChips
        options={listOptions(SERVICE_TYPE_LABELS)}
        selectedValue={type}
        onSelect={(chosenType) => onChange({ type: chosenType === type ? null : chosenType })}
      />
    </ChipRow>
  );
});

/** The header's search box and chips. `onChange` gets the fields of `filter` that changed. */
export function HistoryFilters({ filter: { query, ...chipFilter }, onChange }) {
  return (
    <>
      <SearchInput
        placeholder="Search titles, notes, parts"
        value={query}
        onChangeText={(text) => onChange({ query: text })}
      />
      <FilterChips {...chipFilter} onChange={onChange} />
    </>
  );
}
