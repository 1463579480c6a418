import { faCartPlus } from '@fortawesome/free-solid-svg-icons/faCartPlus';

import { Button } from '../../components/ui/Button.js';
import { formatCount } from '../../domain/format.js';
import { buildAddNeededPayload } from '../../domain/mutations/index.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';

/** Adds the shortage of each of `neededParts` that has no open shopping item. */
export function AddNeededButton({ neededParts }) {
  const shoppingItems = useRecords('shoppingItems');
  const submit = useQuickSubmit();
  const showToast = useToast();

  async function addNeededItems() {
    const payload = buildAddNeededPayload(neededParts, shoppingItems);
    if (payload.items.length === 0) {
      showToast({ message: 'Every needed part is already on the shopping list', tone: 'info' });
    } else if (await submit('shoppingItem/addNeeded', payload)) {
      showToast({ message: `${formatCount(payload.items.length, 'item')} added to shopping` });
    }
  }

  return <Button label="Add needed to shopping" icon={faCartPlus} onPress={addNeededItems} />;
}
