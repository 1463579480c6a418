import { getRelativeDate } from './relativeTime.js';

const TASKS = [
  {
    title: 'Change engine oil',
    vehicle: 'miata',
    assignee: 'dana',
    dueMileage: 150000,
    repeatMileage: 1000,
    quantities: { oilFilter: 1, oil: 4 },
  },
  {
    title: 'Bleed brakes',
    vehicle: 'miata',
    assignee: 'marcus',
    priority: 'high',
    dueInDays: 5,
    notes: 'The pedal went long in the last stint.',
    quantities: { brakeFluid: 2 },
  },
  {
    title: 'Oil change before the long tow',
    vehicle: 'truck',
    dueMileage: 99000,
    repeatMileage: 5000,
    quantities: { truckOilFilter: 1, oil: 6 },
  },
  {
    title: 'Front brakes before the enduro',
    vehicle: 'miata',
    assignee: 'marcus',
    dueInDays: 24,
    quantities: { frontRotor: 2, frontPads: 1 },
  },
  {
    title: 'Replace harness',
    vehicle: 'bmw',
    assignee: 'priya',
    dueInDays: 150,
    repeatMonths: 24,
    notes: 'The date tag is on the left shoulder strap.',
  },
  { title: 'Repack trailer bearings', priority: 'low' },
  { title: 'Renew transponder subscription', assignee: 'dana', isCompleted: true },
];

export async function seedTasks({ garageId, team, vehicles, parts }) {
  const { api } = team.dana;
  for (const { vehicle, assignee, dueInDays, quantities = {}, isCompleted, ...values } of TASKS) {
    const task = await api.post(`/garages/${garageId}/tasks`, {
      ...values,
      vehicleId: vehicles[vehicle]?.id,
      assigneeId: team[assignee]?.user.id,
      dueDate: dueInDays && getRelativeDate(dueInDays),
      parts: Object.entries(quantities).map(([key, quantity]) => ({
        partId: parts[key].id,
        quantity,
      })),
    });
    if (isCompleted) await api.post(`/tasks/${task.id}/complete`, { date: getRelativeDate(0) });
  }
}
