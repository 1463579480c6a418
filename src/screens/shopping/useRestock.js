import { addDecimals } from '../../domain/decimal.js';
import { formatQuantity } from '../../domain/format.js';
import { canRestock } from '../../domain/shopping/statuses.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';

/**
 * Returns `restockItem(item, part)`, which adds the item's quantity to its part's stock, and
 * `offerRestock(item, part)`, which asks first. Both resolve with whether stock was added.
 */
export function useRestock() {
  const submit = useQuickSubmit();
  const showToast = useToast();
  const { confirmAction } = useSheets();

  async function restockItem(item, part) {
    const isSaved = await submit('shoppingItem/restock', { id: item.id });
    if (isSaved) showToast({ message: `${part.name}: ${formatQuantity(item.qty)} added to stock` });
    return isSaved;
  }

  async function offerRestock(item, part) {
    if (!part || !canRestock(item)) return false;
    const newQuantity = addDecimals(part.qtyOnHand, item.qty);
    const isAccepted = await confirmAction({
      title: 'Add to stock?',
      message: `${part.name} goes from ${formatQuantity(part.qtyOnHand)} to ${formatQuantity(newQuantity)} on hand.`,
      confirmLabel: `Add ${formatQuantity(item.qty)}`,
      cancelLabel: 'Not now',
    });
    return isAccepted ? restockItem(item, part) : false;
  }

  return { restockItem, offerRestock };
}
