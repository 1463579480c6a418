import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/cards/ListRow.js';
import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { MenuButton } from '../../components/ui/MenuButton.js';
import { Text } from '../../components/ui/Text.js';
import { getCopyName } from '../../domain/checklists/templates.js';
import { formatCount } from '../../domain/format.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useStartChecklist } from './useStartChecklist.js';

function AdminButtons({ template: { id, name, items } }) {
  const navigation = useNavigation();
  const deleteRecord = useConfirmedDelete();
  const openForm = (params) => navigation.navigate('ChecklistTemplateForm', params);

  function deleteTemplate() {
    const message = `It goes with its ${formatCount(items.length, 'step')}. Its runs stay on their vehicles.`;
    return deleteRecord({
      type: 'checklistTemplate/delete',
      id,
      title: `Delete ${name}?`,
      message,
    });
  }

  const actions = [
    {
      label: 'Duplicate',
      icon: faClone,
      onPress: () => openForm({ draft: { name: getCopyName(name), items } }),
    },
    { label: 'Delete checklist', icon: faTrashCan, isDestructive: true, onPress: deleteTemplate },
  ];

  return (
    <>
      <IconButton
        icon={faPen}
        label="Edit checklist"
        onPress={() => openForm({ templateId: id })}
      />
      <MenuButton title={name} actions={actions} />
    </>
  );
}

function renderStep({ id: index, text }) {
  const number = (
    <Text variant="figure" color="textMuted" align="center" style={{ minWidth: 24 }}>
      {index + 1}
    </Text>
  );
  return <ListRow title={text} leading={number} />;
}

export function TemplateScreen({ route }) {
  const template = useRecord('checklistTemplates', route.params.templateId);
  const { canEdit, isAdmin } = useGarage();
  const startChecklist = useStartChecklist();
  if (!template) return <RemovedScreen recordName="checklist" />;

  const steps = template.items.map((text, index) => ({ id: index, text }));
  const footer = canEdit && (
    <Footer>
      <Button label="Start run" icon={faPlay} onPress={() => startChecklist({ template })} />
    </Footer>
  );

  return (
    <GarageScreen
      header={
        <Header
          leading="back"
          title={template.name}
          actions={isAdmin && <AdminButtons template={template} />}
        />
      }
      footer={footer}
    >
      <GroupedList
        sections={[{ title: formatCount(steps.length, 'step'), items: steps }]}
        renderRow={renderStep}
      />
    </GarageScreen>
  );
}
