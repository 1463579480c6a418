import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Footer } from '../../components/layout/Footer.js';
import { Header } from '../../components/layout/Header.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { Row } from '../../components/ui/Flex.js';
import { MenuButton } from '../../components/ui/MenuButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Text } from '../../components/ui/Text.js';
import { countDoneSteps } from '../../domain/checklists/runs.js';
import {
  formatCount,
  formatMoment,
  getNumberedVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { StepRow } from './StepRow.js';

function RunMenuButton({ run }) {
  const deleteRecord = useConfirmedDelete();

  function deleteRun() {
    const message = `It goes with its ${formatCount(countDoneSteps(run), 'tick')}. The checklist itself stays.`;
    return deleteRecord({
      type: 'checklistRun/delete',
      id: run.id,
      title: 'Delete this run?',
      message,
    });
  }

  const actions = [
    { label: 'Delete run', icon: faTrashCan, isDestructive: true, onPress: deleteRun },
  ];
  return <MenuButton title={run.name} actions={actions} />;
}

function RunHeader({ run }) {
  const { canEdit } = useGarage();
  const vehicle = useRecord('vehicles', run.vehicleId);
  const doneCount = countDoneSteps(run);

  return (
    <Header leading="back" title={run.name} actions={canEdit && <RunMenuButton run={run} />}>
      <Row justify="space-between" gap={12}>
        <Text variant="secondary" color="onHeaderMuted" numberOfLines={2}>
          {joinDetails(getNumberedVehicleName(vehicle), `started ${formatMoment(run.startedAt)}`)}
        </Text>
        <Text variant="figure" color="onHeader" style={{ flexShrink: 0 }}>
          {doneCount}
          <Text variant="figureUnit" color="onHeaderMuted">{` of ${run.items.length}`}</Text>
        </Text>
      </Row>
      <ProgressBar
        label="Steps done"
        fraction={doneCount / run.items.length}
        color="accent"
        trackColor="headerRaised"
      />
    </Header>
  );
}

export function RunScreen({ navigation, route }) {
  const run = useRecord('checklistRuns', route.params.runId);
  if (!run) return <RemovedScreen recordName="run" />;

  const steps = run.items.map((step, index) => ({ ...step, id: index }));
  const footer = run.completedAt && (
    <Footer>
      <Notice
        tone="success"
        message={`Every step is done. Finished ${formatMoment(run.completedAt)}.`}
      />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Footer>
  );

  return (
    <GarageScreen header={<RunHeader run={run} />} footer={footer}>
      <GroupedList
        sections={[{ key: 'steps', items: steps }]}
        renderRow={(step) => <StepRow runId={run.id} step={step} />}
      />
    </GarageScreen>
  );
}
