import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faCartPlus } from '@fortawesome/free-solid-svg-icons/faCartPlus';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { useNavigation } from '@react-navigation/native';

import { ActionGridSheet } from '../components/sheets/ActionGridSheet.js';
import { IconButton } from '../components/ui/IconButton.js';
import { useChooseVehicle } from '../components/vehicles/useChooseVehicle.js';
import { useGarage } from '../hooks/useGarage.js';
import { useSheets } from '../hooks/useSheets.js';
import { useVehicles } from '../hooks/useVehicles.js';
import { useStartChecklist } from '../screens/checklists/useStartChecklist.js';
import { MileageSheet } from '../screens/vehicles/MileageSheet.js';

function useCreateActions() {
  const { navigate } = useNavigation();
  const { openSheet } = useSheets();
  const { activeVehicles } = useVehicles();
  const chooseVehicle = useChooseVehicle();
  const startChecklist = useStartChecklist();

  async function updateMileage() {
    const vehicleId = await chooseVehicle();
    const vehicle = activeVehicles.find(({ id }) => id === vehicleId);
    if (vehicle) await openSheet(MileageSheet, { vehicle });
  }

  async function addPhoto() {
    const vehicleId = await chooseVehicle();
    if (vehicleId) navigate('AddPhotos', { vehicleId });
  }

  const hasVehicle = activeVehicles.length > 0;
  const createOpener = (routeName) => () => navigate(routeName, {});
  return [
    hasVehicle && {
      label: 'Log service',
      icon: faWrench,
      tone: 'warning',
      onPress: createOpener('ServiceForm'),
    },
    hasVehicle && {
      label: 'Update mileage',
      icon: faGaugeHigh,
      tone: 'warning',
      onPress: updateMileage,
    },
    { label: 'Add task', icon: faListCheck, tone: 'success', onPress: createOpener('TaskForm') },
    { label: 'Add part', icon: faGears, tone: 'info', onPress: createOpener('PartForm') },
    {
      label: 'Add to shopping',
      icon: faCartPlus,
      tone: 'info',
      onPress: createOpener('ShoppingItemForm'),
    },
    hasVehicle && { label: 'Add photo', icon: faCamera, onPress: addPhoto },
    hasVehicle && {
      label: 'Start checklist',
      icon: faClipboardCheck,
      tone: 'success',
      onPress: startChecklist,
    },
    { label: 'Add vehicle', icon: faCarSide, onPress: createOpener('VehicleForm') },
  ].filter(Boolean);
}

/** The round button in the middle of the tab bar. */
export function CreateButton() {
  const { openSheet } = useSheets();
  const { status } = useGarage();
  const actions = useCreateActions();

  async function openCreateSheet() {
    const action = await openSheet(ActionGridSheet, { title: 'Create', actions });
    await action?.onPress();
  }

  return (
    <IconButton
      icon={faPlus}
      label="Create"
      variant="accent"
      size={52}
      isDisabled={status !== 'ready'}
      onPress={openCreateSheet}
    />
  );
}
