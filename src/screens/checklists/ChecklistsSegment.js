import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { Chevron, ListRow, RowWithControls } from '../../components/cards/ListRow.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { Chip } from '../../components/ui/Chip.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { groupRuns } from '../../domain/checklists/runs.js';
import { sortTemplates } from '../../domain/checklists/templates.js';
import { formatCount } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useRecords } from '../../hooks/useRecords.js';
import { RunRow } from './RunRow.js';
import { StarterTemplates } from './StarterTemplates.js';
import { useStartChecklist } from './useStartChecklist.js';

function TemplateRow({ template }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const isCompact = useIsCompact();
  const startChecklist = useStartChecklist();
  const startButton = canEdit && (
    <Chip
      label="Start run"
      aria-label={`Start run: ${template.name}`}
      variant="surface"
      onPress={() => startChecklist({ template })}
    />
  );

  return (
    <RowWithControls trailing={startButton}>
      <ListRow
        title={template.name}
        subtitle={formatCount(template.items.length, 'step')}
        leading={!isCompact && <IconTile icon={faClipboardCheck} tone="info" />}
        trailing={!canEdit && <Chevron />}
        onPress={() => navigation.navigate('ChecklistTemplate', { templateId: template.id })}
      >
        <PendingBadgeRow id={template.id} />
      </ListRow>
    </RowWithControls>
  );
}

function renderRow(item, section) {
  return section.key === 'runs' ? <RunRow run={item} /> : <TemplateRow template={item} />;
}

export function ChecklistsSegment({ segmentControl }) {
  const navigation = useNavigation();
  const { isAdmin } = useGarage();
  const templates = sortTemplates(useRecords('checklistTemplates'));
  const { openRuns } = groupRuns(useRecords('checklistRuns'));
  const sections = [
    { key: 'runs', title: 'In progress', items: openRuns },
    { key: 'templates', title: 'Checklists', items: templates },
  ].filter(({ items }) => items.length > 0);

  const adminActions = isAdmin && (
    <>
      <StarterTemplates templates={templates} />
      <Button
        label="New checklist"
        icon={faPlus}
        variant="secondary"
        onPress={() => navigation.navigate('ChecklistTemplateForm', {})}
      />
    </>
  );

  return (
    <GarageScreen header={<Header title="Tasks" actions={segmentControl} />}>
      {sections.length > 0 ? (
        <GroupedList sections={sections} renderRow={renderRow} footer={adminActions} />
      ) : (
        <EmptyState
          icon={faClipboardCheck}
          tone="info"
          title="Forget nothing"
          message={`Write the steps once and tick them off every time.${isAdmin ? '' : ' An Admin can add the first checklist.'}`}
        >
          {adminActions}
        </EmptyState>
      )}
    </GarageScreen>
  );
}
