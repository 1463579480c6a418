import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { useMemo, useState } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Chip, ChipRow } from '../../components/ui/Chip.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import { getToday, joinDetails } from '../../domain/format.js';
import { listSpendingRanges, summarizeSpending } from '../../domain/service/spending.js';
import { useRecord } from '../../hooks/useRecord.js';
import { SpendingReport } from './SpendingReport.js';
import { useServiceRecords } from './useServiceRecords.js';

function VehicleSpending({ vehicle }) {
  const { entries, partsByEntryId } = useServiceRecords(vehicle.id);
  const ranges = useMemo(() => listSpendingRanges(entries, getToday()), [entries]);
  const [rangeLabel, setRangeLabel] = useState(null);
  const range = ranges.find(({ label }) => label === rangeLabel) ?? ranges[0];
  const spending = useMemo(
    () => summarizeSpending(entries, partsByEntryId, range.periods),
    [entries, partsByEntryId, range],
  );

  const header = (
    <VehicleHeader vehicle={vehicle}>
      <ChipRow>
        {ranges.map(({ label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === range.label}
            onPress={() => setRangeLabel(label)}
          />
        ))}
      </ChipRow>
    </VehicleHeader>
  );

  return (
    <GarageScreen header={header}>
      {spending.total === '0' ? (
        <EmptyState
          icon={faChartColumn}
          title="Nothing spent"
          message="No labor or part costs are logged for this period."
        />
      ) : (
        <SpendingReport
          title={joinDetails('Spending', range.label)}
          spending={spending}
          periodUnit={range.periodUnit}
        />
      )}
    </GarageScreen>
  );
}

export function SpendingScreen({ route }) {
  const vehicle = useRecord('vehicles', route.params.vehicleId);
  return vehicle ? <VehicleSpending vehicle={vehicle} /> : <RemovedScreen recordName="vehicle" />;
}
