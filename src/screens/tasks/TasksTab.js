import { OptionChips } from '../../components/ui/Chip.js';
import { Row } from '../../components/ui/Flex.js';
import { listOptions } from '../../domain/labels.js';
import { ChecklistsSegment } from '../checklists/ChecklistsSegment.js';
import { TodoSegment } from './TodoSegment.js';

const SEGMENT_LABELS = { todo: 'To-do', checklists: 'Checklists' };

/** The segment and the filters are route params, so that other screens can open a given list. */
export function TasksTab({ navigation, route }) {
  const { segment = 'todo', scope = 'all', vehicleId = null } = route.params ?? {};

  const segmentControl = (
    <Row role="radiogroup" aria-label="List" gap={8}>
      <OptionChips
        options={listOptions(SEGMENT_LABELS)}
        selectedValue={segment}
        onSelect={(value) => navigation.setParams({ segment: value })}
      />
    </Row>
  );

  if (segment === 'checklists') return <ChecklistsSegment segmentControl={segmentControl} />;
  return (
    <TodoSegment
      segmentControl={segmentControl}
      scope={scope}
      vehicleId={vehicleId}
      onChangeFilter={(filter) => navigation.setParams(filter)}
    />
  );
}
