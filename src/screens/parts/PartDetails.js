import { RowGroup } from '../../components/cards/Card.js';
import { ValueRow } from '../../components/cards/ValueRow.js';
import { Section } from '../../components/ui/Section.js';
import { formatMileage, formatUnitCost, getVehicleName } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';

export function PartDetails({ part }) {
  const { garage } = useGarage();
  const vehicle = useRecord('vehicles', part.vehicleId);
  const valuesByName = {
    Vehicle: vehicle ? getVehicleName(vehicle) : 'Any vehicle',
    Category: part.category,
    Consumable: part.consumable ? 'Yes' : 'No',
    'Expected life': part.lifeMileage && formatMileage(part.lifeMileage, part.lifeUnit ?? ''),
    Brand: part.brand,
    'Part number': part.partNumber,
    Location: part.location,
    'Unit cost': part.unitCost && formatUnitCost(part.unitCost, garage.currency),
  };

  return (
    <Section title="Details">
      <RowGroup>
        {Object.entries(valuesByName).map(
          ([name, value]) => value && <ValueRow key={name} name={name} value={value} />,
        )}
      </RowGroup>
    </Section>
  );
}
