import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { Card, RowGroup } from '../../components/cards/Card.js';
import { NotesSection } from '../../components/cards/NotesSection.js';
import { ValueRow } from '../../components/cards/ValueRow.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import { listSpecs } from '../../domain/specs.js';
import { useGarage } from '../../hooks/useGarage.js';
import { UpNext } from '../tasks/UpNext.js';
import { VehicleActions } from './VehicleActions.js';
import { VehicleHero } from './VehicleHero.js';

function Specs({ vehicle }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const openForm = () => navigation.navigate('SpecsForm', { vehicleId: vehicle.id });

  if (vehicle.specOrder.length === 0) {
    return (
      <Section title="Specs">
        <Card>
          <Text color="textMuted">
            No specs yet. This is the place for oil, tire pressures, alignment and torque figures.
          </Text>
          {canEdit && (
            <Button label="Add specs" icon={faPlus} variant="secondary" onPress={openForm} />
          )}
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Specs"
      trailing={canEdit && <TextButton label="Edit" aria-label="Edit specs" onPress={openForm} />}
    >
      <RowGroup>
        {listSpecs(vehicle).map(({ name, value }) => (
          <ValueRow key={name} name={name} value={value} />
        ))}
      </RowGroup>
    </Section>
  );
}

function Identification({ vehicle: { vin, chassisNumber } }) {
  if (!vin && !chassisNumber) return null;
  return (
    <Section title="Identification">
      <RowGroup>
        {vin && <ValueRow name="VIN" value={vin} />}
        {chassisNumber && <ValueRow name="Chassis number" value={chassisNumber} />}
      </RowGroup>
    </Section>
  );
}

export function SpecsTab({ vehicle }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const editButton = canEdit && (
    <IconButton
      icon={faPen}
      label="Edit vehicle"
      onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
    />
  );

  return (
    <GarageScreen header={<VehicleHeader vehicle={vehicle} actions={editButton} />}>
      <ScrollBody>
        <VehicleHero vehicle={vehicle} />
        {vehicle.archived ? (
          <Notice tone="info" message="This vehicle is archived. Its history is kept." />
        ) : (
          <UpNext vehicle={vehicle} />
        )}
        <Specs vehicle={vehicle} />
        <Identification vehicle={vehicle} />
        <NotesSection notes={vehicle.notes} />
        <VehicleActions vehicle={vehicle} />
      </ScrollBody>
    </GarageScreen>
  );
}
