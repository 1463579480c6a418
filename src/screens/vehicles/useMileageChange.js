import { useWatch } from 'react-hook-form';

import { formatCount } from '../../domain/format.js';
import { listEntriesAboveMileage } from '../../domain/mileage.js';
import { parseIntegerText } from '../../domain/numbers.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';

/**
 * For a form with a `mileage` field: the `warning` for a reading below the vehicle's service
 * entries, and `buildMutation(mileage)`, which excludes the entries that the warning counted.
 */
export function useMileageChange(form, vehicleId) {
  const entries = useRecordsBy('serviceEntries', 'vehicleId', vehicleId);
  const mileageText = useWatch({ control: form.control, name: 'mileage' });
  const { value: typedMileage = Infinity } = parseIntegerText(mileageText);
  const higherCount = listEntriesAboveMileage(entries, typedMileage).length;

  function buildMutation(mileage) {
    const excludedServiceEntryIds = listEntriesAboveMileage(entries, mileage).map(({ id }) => id);
    return {
      type: 'vehicle/setMileage',
      payload: { id: vehicleId, mileage, excludedServiceEntryIds },
    };
  }

  const warning =
    higherCount > 0 &&
    `This is lower than ${formatCount(higherCount, 'service entry', 'service entries')}. ` +
      'Save it if the odometer was replaced: the history stays as it is.';
  return { warning, buildMutation };
}
