import { useNavigation } from '@react-navigation/native';

import { useRecord } from '../../hooks/useRecord.js';

/** For each entity with a screen of its own: its collection, and its record's route and params. */
const RECORD_LINKS = {
  vehicle: { collection: 'vehicles', getRoute: ({ id }) => ['Vehicle', { vehicleId: id }] },
  photo: { collection: 'photos', getRoute: ({ id }) => ['PhotoViewer', { photoId: id }] },
  part: { collection: 'parts', getRoute: ({ id }) => ['Part', { partId: id }] },
  serviceEntry: {
    collection: 'serviceEntries',
    getRoute: ({ id }) => ['ServiceEntry', { entryId: id }],
  },
  servicePart: {
    collection: 'serviceParts',
    getRoute: ({ serviceEntryId }) => ['ServiceEntry', { entryId: serviceEntryId }],
  },
  task: { collection: 'tasks', getRoute: ({ id }) => ['Task', { taskId: id }] },
  checklistTemplate: {
    collection: 'checklistTemplates',
    getRoute: ({ id }) => ['ChecklistTemplate', { templateId: id }],
  },
  checklistRun: {
    collection: 'checklistRuns',
    getRoute: ({ id }) => ['ChecklistRun', { runId: id }],
  },
  garage: { collection: 'garages', getRoute: () => ['Settings'] },
};

/** Returns the function that opens an event's record, or undefined when the record is gone. */
export function useEventLink({ entity, entityId, garageId }) {
  const navigation = useNavigation();
  const link = RECORD_LINKS[entity];
  const record = useRecord(link?.collection ?? 'garages', link ? entityId : null);
  const importedVehicle = useRecord('vehicles', entityId);
  const openTab = (screen) => navigation.popTo('Home', { screen });

  if (record) return () => navigation.navigate(...link.getRoute(record));
  if (entity === 'shoppingItem') return () => openTab('Shopping');
  if (entity === 'member' || entity === 'invite') return () => navigation.navigate('Team');
  // An import's entityId is that of the garage (parts) or the vehicle (service history).
  if (entity === 'part' && entityId === garageId) return () => openTab('Parts');
  if (importedVehicle)
    return () => navigation.navigate('Vehicle', { vehicleId: entityId, screen: 'Service' });
  return undefined;
}
