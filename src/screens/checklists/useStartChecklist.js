import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { useNavigation } from '@react-navigation/native';

import { useChooseVehicle } from '../../components/vehicles/useChooseVehicle.js';
import { countDoneSteps, findOpenRun } from '../../domain/checklists/runs.js';
import { sortTemplates } from '../../domain/checklists/templates.js';
import { formatCount, formatRelativeTime } from '../../domain/format.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** Returns a function that resolves with the id of the run to open, or undefined when dismissed. */
function useResolveRun() {
  const runs = useRecords('checklistRuns');
  const { confirmAction } = useSheets();
  const { createId } = useDevice();
  const submit = useSubmit();

  return async function resolveRun({ id: templateId, name, items }, vehicleId) {
    const openRun = findOpenRun(runs, { templateId, vehicleId });
    if (openRun) {
      const shouldContinue = await confirmAction({
        title: 'Continue the open run?',
        message: `It was started ${formatRelativeTime(openRun.startedAt)} and has ${countDoneSteps(openRun)} of ${openRun.items.length} done.`,
        confirmLabel: 'Continue',
        cancelLabel: 'Start a new one',
      });
      if (shouldContinue === undefined) return undefined;
      if (shouldContinue) return openRun.id;
    }
    const id = createId();
    await submit('checklistRun/create', { id, vehicleId, templateId, name, items });
    return id;
  };
}

/** Returns startChecklist({ template?, vehicleId? }), which asks for whichever is missing. */
export function useStartChecklist() {
  const navigation = useNavigation();
  const templates = useRecords('checklistTemplates');
  const { activeVehicles } = useVehicles();
  const { chooseOption } = useSheets();
  const { runAction } = useExclusiveAction();
  const showToast = useToast();
  const chooseVehicle = useChooseVehicle();
  const resolveRun = useResolveRun();

  async function chooseTemplate() {
    if (templates.length === 0) {
      navigation.popTo('Home', { screen: 'Tasks', params: { segment: 'checklists' } });
      return undefined;
    }
    const options = sortTemplates(templates).map(({ id, name, items }) => ({
      value: id,
      label: name,
      description: formatCount(items.length, 'step'),
      icon: faClipboardCheck,
      tone: 'info',
    }));
    const templateId = await chooseOption({ title: 'Which checklist?', options });
    return templates.find(({ id }) => id === templateId);
  }

  async function startRun(selection) {
    if (!selection.vehicleId && activeVehicles.length === 0) {
      showToast({ message: 'A run belongs to a vehicle. Add one first.', tone: 'info' });
      return;
    }
    const template = selection.template ?? (await chooseTemplate());
    const vehicleId = template && (selection.vehicleId ?? (await chooseVehicle()));
    const runId = vehicleId && (await resolveRun(template, vehicleId));
    if (runId) navigation.navigate('ChecklistRun', { runId });
  }

  return (selection = {}) => runAction(() => startRun(selection));
}
