import { buildBackdatedHeaders } from './relativeTime.js';

const MINUTES_PER_STEP = 4;
const STEP_AUTHORS = ['dana', 'marcus', 'marcus', 'priya'];

const TEMPLATES = [
  {
    name: 'Oil change',
    items: [
      'Warm the engine',
      'Drain and check the magnet',
      'New filter and crush washer',
      'Fill and check the level',
      'Run and look for leaks',
    ],
  },
  {
    name: 'Trailer loading',
    items: [
      'Four straps tight',
      'Spare wheels and rain tires',
      'Fuel jugs',
      'Jack, stands and torque wrench',
      'Spares bins 1 to 4',
      'Helmets and suits',
      'Canopy and chairs',
      'Hitch pin, chains and lights',
    ],
    run: { vehicle: 'truck', startedMinutesAgo: 900, doneCount: 8 },
  },
  {
    name: 'Pre-race tech',
    items: [
      'Torque lug nuts',
      'Kill switch stops the engine',
      'Fire system pin and gauge',
      'Harness dates and mounts',
      'Brake lights work',
      'Battery terminals covered',
      'Tow hooks marked',
      'No leaks at idle',
      'Transponder charged',
    ],
    run: { vehicle: 'miata', startedMinutesAgo: 45, doneCount: 4 },
  },
];

async function seedRun({ team, vehicles }, templateId, { vehicle, startedMinutesAgo, doneCount }) {
  const run = await team.marcus.api.post(
    `/vehicles/${vehicles[vehicle].id}/checklist-runs`,
    { templateId },
    buildBackdatedHeaders({ minutes: startedMinutesAgo }),
  );
  for (let index = 0; index < doneCount; index += 1) {
    const { api } = team[STEP_AUTHORS[index % STEP_AUTHORS.length]];
    const minutes = startedMinutesAgo - (index + 1) * MINUTES_PER_STEP;
    await api.patch(
      `/checklist-runs/${run.id}/items/${index}`,
      { done: true },
      buildBackdatedHeaders({ minutes }),
    );
  }
}

export async function seedChecklists(context) {
  const { garageId, team } = context;
  for (const { run, ...values } of TEMPLATES) {
    const template = await team.dana.api.post(`/garages/${garageId}/checklist-templates`, values);
    if (run) await seedRun(context, template.id, run);
  }
}
