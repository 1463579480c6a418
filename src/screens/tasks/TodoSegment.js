import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { NoMatchState } from '../../components/states/NoMatchState.js';
import { Button } from '../../components/ui/Button.js';
import { formatInteger, getVehicleName } from '../../domain/format.js';
import { listCompletedTasks } from '../../domain/tasks/plan.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';
import { useActiveVehicle } from '../../hooks/useVehicles.js';
import { AddMissingButton } from './AddMissingButton.js';
import { TaskFilters } from './TaskFilters.js';
import { TaskQuickAdd } from './TaskQuickAdd.js';
import { TaskRow } from './TaskRow.js';

const GROUP_TITLES = { overdue: 'Overdue', soon: 'Due soon', later: 'Later' };
const SCOPE_DESCRIPTIONS = { mine: 'your tasks', done: 'finished tasks' };

function buildOpenSections(plannedTasks) {
  return Object.entries(GROUP_TITLES).map(([status, title]) => {
    const items = plannedTasks.filter(({ due }) => due.status === status);
    return { key: status, title, items, trailing: <AddMissingButton plannedTasks={items} /> };
  });
}

function useTaskSections({ scope, vehicleId, assigneeId }) {
  const plannedTasks = useTaskPlan();
  const tasks = useRecords('tasks');
  const matchesFilter = (task) =>
    (!vehicleId || task.vehicleId === vehicleId) && (!assigneeId || task.assigneeId === assigneeId);

  const sections =
    scope === 'done'
      ? [{ key: 'done', title: 'Done', items: listCompletedTasks(tasks).filter(matchesFilter) }]
      : buildOpenSections(plannedTasks.filter(({ task }) => matchesFilter(task)));
  return sections
    .filter(({ items }) => items.length > 0)
    .map((section) => ({
      ...section,
      title: `${section.title} · ${formatInteger(section.items.length)}`,
    }));
}

function renderTaskRow(item, section) {
  return section.key === 'done' ? (
    <TaskRow task={item} />
  ) : (
    <TaskRow task={item.task} plannedTask={item} />
  );
}

function NoTasks() {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  return (
    <EmptyState
      icon={faListCheck}
      tone="success"
      title="Nothing to do"
      message="Tasks show what each car needs next, who has it, and whether the parts are on the shelf."
    >
      {canEdit && (
        <Button
          label="Add task"
          icon={faPlus}
          onPress={() => navigation.navigate('TaskForm', {})}
        />
      )}
    </EmptyState>
  );
}

export function TodoSegment({ segmentControl, scope, vehicleId, onChangeFilter }) {
  const { canEdit } = useGarage();
  const { user } = useSession();
  const vehicle = useActiveVehicle(vehicleId);
  const filter = { vehicleId: vehicle?.id ?? null, assigneeId: scope === 'mine' ? user.id : null };
  const sections = useTaskSections({ scope, ...filter });
  const filterLabels = [SCOPE_DESCRIPTIONS[scope], vehicle && getVehicleName(vehicle)];

  const emptyState = filterLabels.some(Boolean) ? (
    <NoMatchState
      filterLabels={filterLabels}
      onClear={() => onChangeFilter({ scope: 'all', vehicleId: null })}
    />
  ) : (
    <NoTasks />
  );

  return (
    <GarageScreen
      header={
        <Header title="Tasks" actions={segmentControl}>
          {canEdit && <TaskQuickAdd {...filter} />}
          <TaskFilters scope={scope} vehicle={vehicle} onChange={onChangeFilter} />
        </Header>
      }
    >
      {sections.length > 0 ? (
        <GroupedList sections={sections} renderRow={renderTaskRow} />
      ) : (
        emptyState
      )}
    </GarageScreen>
  );
}
