import { useSheets } from '../../hooks/useSheets.js';
import { listSelectableVehicles, useVehicles } from '../../hooks/useVehicles.js';
import { buildVehicleOption } from './buildVehicleOption.js';

/**
 * Returns chooseVehicle({ title?, selectedId?, extraOptions? }), which resolves with the id of a
 * vehicle or the value of an extra option. A single option is chosen without asking.
 */
export function useChooseVehicle() {
  const vehicles = useVehicles();
  const { chooseOption } = useSheets();

  return async function chooseVehicle({
    title = 'Which vehicle?',
    selectedId,
    extraOptions = [],
  } = {}) {
    const options = [
      ...listSelectableVehicles(vehicles, selectedId).map(buildVehicleOption),
      ...extraOptions,
    ];
    if (options.length <= 1 && selectedId === undefined) return options[0]?.value;
    return chooseOption({ title, options, selectedValue: selectedId });
  };
}
