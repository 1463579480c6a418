import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';

import { SearchInput } from '../../components/layout/HeaderInput.js';
import { Chip, ChipRow, OptionChips } from '../../components/ui/Chip.js';
import { getToday } from '../../domain/format.js';
import { listOptions, SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { describeDateRange } from '../../domain/service/dateRanges.js';
import { useSheets } from '../../hooks/useSheets.js';
import { DateRangeSheet } from './DateRangeSheet.js';

/** The header's search box and chips. Tapping the selected type clears it. */
export function HistoryFilters({ filter, onChange }) {
  const { openSheet } = useSheets();
  const { fromDate, toDate } = filter;

  async function chooseDateRange() {
    const range = await openSheet(DateRangeSheet, {
      title: 'Date range',
      range: { fromDate, toDate },
    });
    if (range) onChange({ ...filter, ...range });
  }

  return (
    <>
      <SearchInput
        placeholder="Search titles, notes, parts"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <Chip
          label={describeDateRange(filter, getToday())}
          icon={faCalendar}
          hasMenu
          isSelected={Boolean(fromDate || toDate)}
          onPress={chooseDateRange}
        />
        <OptionChips
          options={listOptions(SERVICE_TYPE_LABELS)}
          selectedValue={filter.type}
          onSelect={(type) => onChange({ ...filter, type: type === filter.type ? null : type })}
        />
      </ChipRow>
    </>
  );
}
