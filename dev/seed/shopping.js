const ITEMS = [
  { name: 'Zip ties', qty: 100, notes: 'Black, 8 inch' },
  { name: 'Paint marker', qty: 2, assignee: 'dana', status: 'bought' },
  { part: 'frontRotor', qty: 3, assignee: 'marcus' },
  { part: 'gearOil', qty: 2, assignee: 'priya', status: 'picked_up' },
  { part: 'frontHub', qty: 2, assignee: 'marcus', status: 'ordered' },
  { part: 'frontPads', qty: 2, assignee: 'dana', status: 'ordered' },
];

export async function seedShopping({ garageId, team, parts }) {
  for (const { part, assignee, status, ...values } of ITEMS) {
    const item = await team.priya.api.post(`/garages/${garageId}/shopping-items`, {
      name: parts[part]?.name,
      partId: parts[part]?.id,
      assigneeId: team[assignee]?.user.id,
      ...values,
    });
    if (status) await team[assignee].api.patch(`/shopping-items/${item.id}`, { status });
  }
}
