import { useFormContext, useWatch } from 'react-hook-form';

import { AssigneeField } from '../../components/forms/AssigneeField.js';
import { ChipField } from '../../components/forms/ChipField.js';
import { PartLinkField } from '../../components/forms/PartLinkField.js';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { formatQuantity, joinDetails } from '../../domain/format.js';
import { listOptions, SHOPPING_STATUS_LABELS } from '../../domain/labels.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { getShortage, isPartNeeded } from '../../domain/stock.js';
import { shoppingItemSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import { USER_EDIT, useValidatedForm } from '../../hooks/useValidatedForm.js';
import { useRestock } from './useRestock.js';

/** A new item for a `part` starts with that part's name and shortage. */
function buildFormValues(item, part) {
  return {
    name: item?.name ?? part?.name ?? '',
    qty: item?.qty ?? (part && isPartNeeded(part) ? getShortage(part) : '1'),
    partId: item?.partId ?? part?.id ?? null,
    status: item?.status ?? 'needed',
    assigneeId: item?.assigneeId ?? null,
    notes: item?.notes ?? '',
  };
}

function LinkedPartField({ part }) {
  const { getValues, setValue } = useFormContext();

  function fillName({ name }) {
    const hasOwnName = !['', part?.name].includes(getValues('name').trim());
    if (!hasOwnName) setValue('name', name, USER_EDIT);
  }

  const hint = part
    ? joinDetails(part.partNumber, `${formatQuantity(part.qtyOnHand)} on hand`)
    : 'A linked item can go into stock once it is bought.';
  return (
    <PartLinkField
      label="Linked part"
      sheetTitle="Link a part"
      placeholder="None"
      hint={hint}
      part={part}
      onLink={fillName}
    />
  );
}

export function ShoppingItemFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('shoppingItems', route.params?.itemId);
  const initialPart = useRecord('parts', route.params?.partId);
  const { createId } = useDevice();
  const submit = useSubmit();
  const showToast = useToast();
  const { offerRestock } = useRestock();
  const form = useValidatedForm({
    schema: shoppingItemSchema,
    defaultValues: buildFormValues(original, initialPart),
  });
  const part = useRecord('parts', useWatch({ control: form.control, name: 'partId' }));

  async function createItem(values) {
    const id = createId();
    await submit('shoppingItem/create', { id, ...values });
    showToast({ message: `${values.name} added to shopping` });
    return { id, restockedAt: null, ...values };
  }

  async function updateItem(values) {
    const payload = buildUpdatePayload(original, values);
    if (payload) await submit('shoppingItem/update', payload);
    return { ...original, ...values };
  }

  async function saveItem(values) {
    const item = await (original ? updateItem(values) : createItem(values));
    navigation.goBack();
    if (item.status !== original?.status) offerRestock(item, part);
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit item' : 'Add to shopping'}
      form={form}
      isRemoved={isRemoved}
      onSave={saveItem}
    >
      <TextField name="name" label="What to buy" />
      <LinkedPartField part={part} />
      <EqualColumns>
        <TextField name="qty" label="Quantity" kind="decimal" />
        <AssigneeField label="Who gets it" />
      </EqualColumns>
      <ChipField name="status" label="Status" options={listOptions(SHOPPING_STATUS_LABELS)} />
      <TextField
        name="notes"
        label="Notes"
        kind="notes"
        placeholder="Size, store or order number"
      />
    </RecordFormScreen>
  );
}
