import { TextButton } from '../../components/ui/TextButton.js';
import { formatCount } from '../../domain/format.js';
import { listMissingItems } from '../../domain/tasks/plan.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';

/** Shows only while `plannedTasks` lack parts that are not on the shopping list yet. */
export function AddMissingButton({ plannedTasks }) {
  const { canEdit } = useGarage();
  const { createId } = useDevice();
  const submit = useSubmit();
  const showToast = useToast();
  const { runAction } = useExclusiveAction();
  const items = listMissingItems(plannedTasks);
  if (!canEdit || items.length === 0) return null;

  async function addItems() {
    await submit(
      items.map((item) => ({ type: 'shoppingItem/create', payload: { id: createId(), ...item } })),
    );
    showToast({ message: `${formatCount(items.length, 'item')} added to shopping` });
  }

  return <TextButton label="Add missing to shopping" onPress={() => runAction(addItems)} />;
}
