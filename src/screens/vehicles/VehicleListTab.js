import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/cards/Card.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { RecordList } from '../../components/layout/RecordList.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { CardSkeleton } from '../../components/states/Skeleton.js';
import { Button } from '../../components/ui/Button.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { RoleBadge } from '../../components/ui/RoleBadge.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { VehicleRow } from '../../components/vehicles/VehicleRow.js';
import { VehicleScene } from '../../components/vehicles/VehicleScene.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { RADIUS } from '../../theme/tokens.js';
import { GarageCounts } from './GarageCounts.js';
import { GarageHeader } from './GarageHeader.js';
import { VehicleCard } from './VehicleCard.js';

const UNKNOWN_VEHICLE = { bodyStyle: 'hatchback', paintColor: '#5B7B78', raceNumber: '?' };

function AddVehicleButton({ variant }) {
  const navigation = useNavigation();
  if (!useGarage().canEdit) return null;
  return (
    <Button
      label="Add vehicle"
      icon={faPlus}
      variant={variant}
      onPress={() => navigation.navigate('VehicleForm', {})}
    />
  );
}

function EmptyGarage() {
  const { role, canEdit } = useGarage();
  return (
    <EmptyState
      illustration={
        <VehicleScene
          vehicle={UNKNOWN_VEHICLE}
          inset="8%"
          style={{ aspectRatio: 1.92, borderRadius: RADIUS.sheet }}
        />
      }
      title="Room for a car"
      message={
        canEdit
          ? 'Add your first vehicle to start its history, parts and to-do list.'
          : 'Vehicles show up here as soon as a teammate adds one.'
      }
    >
      <AddVehicleButton />
      <Row gap={6} justify="center" shouldWrap>
        <Text variant="secondary">Your role in this garage</Text>
        <RoleBadge memberRole={role} />
      </Row>
    </EmptyState>
  );
}

function ArchivedVehicles({ vehicles }) {
  if (vehicles.length === 0) return null;
  return (
    <Section title="Archived">
      <RowGroup>
        {vehicles.map((vehicle) => (
          <VehicleRow key={vehicle.id} vehicle={vehicle} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function VehicleListTab() {
  const { activeVehicles, archivedVehicles } = useVehicles();
  const isEmpty = activeVehicles.length + archivedVehicles.length === 0;

  return (
    <GarageScreen header={<GarageHeader />} skeleton={<CardSkeleton />}>
      {isEmpty ? (
        <EmptyGarage />
      ) : (
        <RecordList
          data={activeVehicles}
          keyExtractor={(vehicle) => vehicle.id}
          renderItem={({ item }) => <VehicleCard vehicle={item} />}
          ListHeaderComponent={<GarageCounts />}
          ListFooterComponent={
            <Column gap={12}>
              <AddVehicleButton variant="secondary" />
              <ArchivedVehicles vehicles={archivedVehicles} />
            </Column>
          }
        />
      )}
    </GarageScreen>
  );
}
