import { useSheets } from '../../hooks/useSheets.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { buildVehicleOption } from './buildVehicleOption.js';

/**
 * Returns chooseVehicle({ title?, selectedId?, extraOptions? }), which resolves with the id of an
 * active vehicle or the value of an extra option. A single option is chosen without asking.
 */
export function useChooseVehicle() {
  const { activeVehicles } = useVehicles();
  const { chooseOption } = useSheets();

  return async function chooseVehicle({
    title = 'Which vehicle?',
    selectedId,
    extraOptions = [],
  } = {}) {
    const options = [...activeVehicles.map(buildVehicleOption), ...extraOptions];
    if (options.length <= 1 && selectedId === undefined) return options[0]?.value;
    return chooseOption({ title, options, selectedValue: selectedId });
  };
}
