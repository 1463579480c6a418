import { useWatch } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { RoleBadge } from '../../components/ui/RoleBadge.js';
import { garageSchema } from '../../domain/validation/index.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { CurrencyField } from './CurrencyField.js';
import { GarageCard } from './GarageCard.js';

function GaragePreview() {
  const name = useWatch({ name: 'name' }).trim() || 'Your garage';
  return (
    <GarageCard
      name={name}
      details="Vehicles, parts and tasks in one place"
      badges={<RoleBadge memberRole="admin" />}
    />
  );
}

/** Edits the route's `garage`, or creates one and opens it. */
export function GarageFormScreen({ route }) {
  const garage = route.params?.garage;
  const { api, account } = useRuntime();
  const { getCurrency } = useDevice();
  const closeScreen = useCloseScreen();
  const offlineReason = useOfflineReason(garage ? 'Changing the garage' : 'Creating a garage');
  const form = useValidatedForm({
    schema: garageSchema,
    defaultValues: { name: garage?.name ?? '', currency: garage?.currency ?? getCurrency() },
  });

  async function createGarage(values) {
    const { id } = await account.createGarage(values);
    await account.openGarage(id);
  }

  async function updateGarage(body) {
    await api.request({ method: 'PATCH', path: `/garages/${garage.id}`, body });
    await account.refreshAccount();
    closeScreen();
  }

  return (
    <FormScreen
      title={garage ? 'Edit garage' : 'New garage'}
      form={form}
      saveLabel={garage ? 'Save' : 'Create garage'}
      blockedReason={offlineReason}
      onSave={garage ? updateGarage : createGarage}
    >
      <GaragePreview />
      <TextField
        name="name"
        label="Garage name"
        kind="name"
        placeholder="Your team, or just Home"
      />
      <CurrencyField />
    </FormScreen>
  );
}
