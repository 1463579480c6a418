export const NO_RECORDS_TEXT = 'No records';

export const SECTION_LABELS = {
  vehicles: 'Vehicles',
  specs: 'Specs',
  service: 'Service history',
  installed: 'Installed parts',
  photos: 'Photos',
  inventory: 'Inventory',
  tasks: 'Tasks',
  shopping: 'Shopping',
  checklists: 'Checklists',
};

/** Sections that a report has once for each vehicle. */
export const VEHICLE_SECTIONS = ['specs', 'service', 'installed', 'photos'];

/** Sections that a report has once, after its vehicles. */
export const GARAGE_SECTIONS = ['inventory', 'tasks', 'shopping', 'checklists'];

export const ALL_SECTIONS = [...VEHICLE_SECTIONS, ...GARAGE_SECTIONS];
