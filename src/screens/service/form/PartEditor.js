import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useFormContext, useWatch } from 'react-hook-form';

import { ActionRow } from '../../../components/cards/ActionRow.js';
import { RowGroup } from '../../../components/cards/Card.js';
import { DateField } from '../../../components/forms/DateField.js';
import { PartLinkField } from '../../../components/forms/PartLinkField.js';
import { RecordFormScreen } from '../../../components/forms/RecordFormScreen.js';
import { SwitchField } from '../../../components/forms/SwitchField.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Chip, ChipRow } from '../../../components/ui/Chip.js';
import { EqualColumns } from '../../../components/ui/EqualColumns.js';
import { Column } from '../../../components/ui/Flex.js';
import { Notice } from '../../../components/ui/Notice.js';
import { formatInteger } from '../../../domain/format.js';
import {
  describeRemainingStock,
  describeStockWarning,
} from '../../../domain/service/descriptions.js';
import { mergePartValues } from '../../../domain/service/partDrafts.js';
import { projectStock } from '../../../domain/service/warnings.js';
import { quantityField, servicePartSchema } from '../../../domain/validation/index.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { USER_EDIT, useValidatedForm } from '../../../hooks/useValidatedForm.js';
import { formatMoneyInput, MoneyField } from './MoneyField.js';
import { useConfirmPartDeletion } from './useConfirmPartDeletion.js';
import { useParsedValue } from './useParsedValue.js';

const POSITIONS = ['Front', 'Rear', 'Front left', 'Front right', 'Rear left', 'Rear right'];

function buildFormValues(draft, entry) {
  const mileage = draft.mileage ?? entry.mileage;
  return {
    ...draft,
    cost: formatMoneyInput(draft.cost),
    position: draft.position ?? '',
    notes: draft.notes ?? '',
    date: draft.date ?? entry.date,
    mileage: mileage === null ? '' : formatInteger(mileage),
  };
}

function InventoryLinkField({ part }) {
  const { setValue } = useFormContext();

  function fillNameAndCost({ name, unitCost }) {
    setValue('name', name, USER_EDIT);
    if (unitCost) setValue('cost', formatMoneyInput(unitCost), USER_EDIT);
  }

  return (
    <PartLinkField
      label="Inventory part"
      placeholder="Not linked"
      part={part}
      onLink={fillNameAndCost}
    />
  );
}

function PositionField() {
  const { setValue } = useFormContext();
  return (
    <Column gap={8}>
      <TextField name="position" label="Position" placeholder="Optional" />
      <ChipRow>
        {POSITIONS.map((position) => (
          <Chip
            key={position}
            label={position}
            variant="surface"
            onPress={() => setValue('position', position, USER_EDIT)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

/**
 * The form of one service part. `entry` has the `vehicleId`, `date` and `mileage` that the part
 * follows. `stockContext` has the entry's `otherDrafts` and stored `originalParts`, for the stock
 * warning. `onSave` gets the edited draft; it and `onDelete` leave the screen.
 */
export function PartEditor({ draft, entry, stockContext, onSave, onDelete, ...formScreenProps }) {
  const form = useValidatedForm({
    schema: servicePartSchema,
    defaultValues: buildFormValues(draft, entry),
  });
  const { control } = form;
  const [partId, isFromStock] = useWatch({ control, name: ['partId', 'isFromStock'] });
  const quantity = useParsedValue({ control, name: 'quantity', schema: quantityField }) ?? '0';
  const vehicle = useRecord('vehicles', entry.vehicleId);
  const part = useRecord('parts', partId);
  const confirmPartDeletion = useConfirmPartDeletion(stockContext.originalParts);

  const drafts = [...stockContext.otherDrafts, { partId, isFromStock, quantity }];
  const stock = part && isFromStock ? projectStock(part, drafts, stockContext.originalParts) : null;

  async function deletePart() {
    if (await confirmPartDeletion(draft)) await form.abandon(onDelete);
  }

  return (
    <RecordFormScreen
      title="Part used"
      form={form}
      onSave={(values) => onSave(mergePartValues(draft, values, entry))}
      {...formScreenProps}
    >
      {!part && <TextField name="name" label="Name" />}
      <InventoryLinkField part={part} />
      <EqualColumns>
        <TextField name="quantity" label="Quantity" kind="decimal" />
        <MoneyField name="cost" label="Cost each" />
      </EqualColumns>
      <Notice message={describeStockWarning(stock)} />
      <EqualColumns>
        <DateField name="date" label="Date" />
        <TextField name="mileage" label="Mileage" kind="integer" suffix={vehicle?.mileageUnit} />
      </EqualColumns>
      <PositionField />
      <TextField name="notes" label="Notes" kind="notes" placeholder="Optional" />
      <RowGroup>
        {part && (
          <SwitchField
            name="isFromStock"
            label="Take from stock"
            description={stock ? describeRemainingStock(stock) : 'Off, as for a job done long ago'}
          />
        )}
        <SwitchField
          name="isRemoved"
          label="No longer on the car"
          description="Lists it under Replaced"
        />
        <ActionRow label="Delete from entry" icon={faTrashCan} isDestructive onPress={deletePart} />
      </RowGroup>
    </RecordFormScreen>
  );
}
