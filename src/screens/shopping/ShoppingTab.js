import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { safeParse } from 'valibot';

import { AccountButtons } from '../../components/layout/AccountButtons.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { QuickAddInput } from '../../components/layout/HeaderInput.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { formatCount, formatInteger, joinDetails } from '../../domain/format.js';
import { SHOPPING_STATUS_LABELS } from '../../domain/labels.js';
import { parseQuickAdd } from '../../domain/shopping/quickAdd.js';
import { groupShoppingItems } from '../../domain/shopping/shoppingList.js';
import { isPartNeeded, isShoppingItemOpen } from '../../domain/stock.js';
import { shoppingItemSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { AddNeededButton } from './AddNeededButton.js';
import { ShoppingRow } from './ShoppingRow.js';

function QuickAddItem() {
  const parts = useRecords('parts');
  const { createId } = useDevice();
  const submit = useQuickSubmit();
  const showToast = useToast();

  function addItem(text) {
    const { issues, output } = safeParse(shoppingItemSchema, parseQuickAdd(text, parts));
    if (!issues) return submit('shoppingItem/create', { id: createId(), ...output });
    showToast({ message: issues[0].message, tone: 'danger' });
    return false;
  }

  return <QuickAddInput placeholder="Add something to buy" onAdd={addItem} />;
}

function EmptyShoppingList() {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const parts = useRecords('parts');
  const neededParts = useMemo(() => parts.filter(isPartNeeded), [parts]);
  const hasNeededParts = neededParts.length > 0;
  const message = hasNeededParts
    ? `The garage has ${formatCount(neededParts.length, 'part')} below minimum.`
    : 'One list for the whole crew, from needed to bought.';

  return (
    <EmptyState icon={faCartShopping} title="Nothing on the list" message={message}>
      {canEdit && hasNeededParts && <AddNeededButton neededParts={neededParts} />}
      {canEdit && (
        <Button
          label="Add item"
          icon={faPlus}
          variant={hasNeededParts ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ShoppingItemForm', {})}
        />
      )}
    </EmptyState>
  );
}

function buildSection({ status, items }) {
  return {
    key: status,
    title: joinDetails(SHOPPING_STATUS_LABELS[status], formatInteger(items.length)),
    items,
  };
}

function ShoppingList({ items }) {
  const [shouldIncludeOlder, setShouldIncludeOlder] = useState(false);
  const { groups, olderCount } = groupShoppingItems(items, { now: new Date(), shouldIncludeOlder });
  const olderButton = olderCount > 0 && (
    <TextButton
      label={`${shouldIncludeOlder ? 'Hide' : 'Show'} ${formatInteger(olderCount)} bought earlier`}
      icon={shouldIncludeOlder ? faChevronUp : faChevronDown}
      onPress={() => setShouldIncludeOlder(!shouldIncludeOlder)}
    />
  );

  return (
    <GroupedList
      header={
        !items.some(isShoppingItemOpen) && (
          <Notice tone="success" message="Everything on the list is bought." />
        )
      }
      sections={groups.map(buildSection)}
      renderRow={(item) => <ShoppingRow item={item} />}
      footer={olderButton}
    />
  );
}

export function ShoppingTab() {
  const items = useRecords('shoppingItems');
  const { canEdit } = useGarage();
  const header = (
    <Header title="Shopping" actions={<AccountButtons />}>
      {canEdit && <QuickAddItem />}
    </Header>
  );

  return (
    <GarageScreen header={header}>
      {items.length === 0 ? <EmptyShoppingList /> : <ShoppingList items={items} />}
    </GarageScreen>
  );
}
