import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { formatQuantity } from '../../domain/format.js';
import { SHOPPING_STATUS_LABELS } from '../../domain/labels.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { canRestock, getPreviousStatus } from '../../domain/shopping/statuses.js';
import { isShoppingItemOpen } from '../../domain/stock.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import { useRestock } from './useRestock.js';

/** What a row of the shopping list can do. `part` is the item's linked part, if it has one. */
export function useItemActions(item, part) {
  const { navigate } = useNavigation();
  const submit = useQuickSubmit();
  const showToast = useToast();
  const openMenu = useMenu();
  const deleteRecord = useConfirmedDelete();
  const { restockItem, offerRestock } = useRestock();

  function submitStatus(original, status) {
    return submit('shoppingItem/update', buildUpdatePayload(original, { status }));
  }

  async function changeStatus(status) {
    if (!(await submitStatus(item, status))) return;
    const changedItem = { ...item, status };
    // Undo reverts only the status, so it is not offered once stock has been added.
    if (await offerRestock(changedItem, part)) return;
    showToast({
      message: `${item.name} marked ${SHOPPING_STATUS_LABELS[status].toLowerCase()}`,
      actionLabel: 'Undo',
      onAction: () => submitStatus(changedItem, item.status),
    });
  }

  function deleteItem() {
    return deleteRecord({
      type: 'shoppingItem/delete',
      id: item.id,
      title: 'Delete this item?',
      message: `${item.name} leaves the list for the whole team. Stock does not change.`,
      shouldLeave: false,
    });
  }

  function openPart() {
    navigate('Part', { partId: part.id });
  }

  function openItemMenu() {
    const previousStatus = getPreviousStatus(item.status);
    const actions = [
      isShoppingItemOpen(item) && {
        label: 'Mark bought',
        icon: faCheck,
        tone: 'success',
        onPress: () => changeStatus('bought'),
      },
      canRestock(item) && {
        label: 'Add to stock',
        icon: faBoxOpen,
        tone: 'success',
        onPress: () => restockItem(item, part),
      },
      previousStatus && {
        label: 'Move back',
        description: `To ${SHOPPING_STATUS_LABELS[previousStatus]}`,
        icon: faRotateLeft,
        onPress: () => changeStatus(previousStatus),
      },
      {
        label: 'Edit item',
        icon: faPen,
        onPress: () => navigate('ShoppingItemForm', { itemId: item.id }),
      },
      part && {
        label: 'Open part',
        description: `${formatQuantity(part.qtyOnHand)} on hand`,
        icon: faGears,
        onPress: openPart,
      },
      { label: 'Delete item', icon: faTrashCan, isDestructive: true, onPress: deleteItem },
    ];
    return openMenu({ title: item.name, actions });
  }

  return { changeStatus, openItemMenu, openPart };
}
