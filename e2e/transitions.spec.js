import { getButton, getControl, openTab, tapButtons } from './support/controls.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { SCREEN_SIZES } from './support/launchPhone.js';

// The other specs run with reduced motion, which turns screen transitions off.
const test = baseTest.extend({
  phone: async ({ garage, openPhone }, use) =>
    use(
      await openPhone({
        account: garage.admin,
        garageId: garage.id,
        reducedMotion: 'no-preference',
      }),
    ),
});

const { width, height } = SCREEN_SIZES.regular;

test.beforeEach(async ({ garage }) => {
  await garage.api.post(`/garages/${garage.id}/vehicles`, {
    year: 1999,
    make: 'Mazda',
    model: 'Miata',
    mileage: 150000,
  });
});

test('a list that mounts during a transition has equal margins', async ({ page }) => {
  await openTab(page, 'Tasks');
  await getControl(page, 'radio', 'Checklists').click();

  await tapButtons(page, 'Add Pre-race tech', 'Start run: Pre-race tech');

  const step = getControl(page, 'checkbox', 'Torque lug nuts');
  await step.click({ trial: true });
  await expect(async () => {
    const box = await step.boundingBox();
    expect(width - box.x - box.width).toBeCloseTo(box.x, 0);
  }).toPass({ timeout: 10_000 });
});

test('a covered screen does not extend past the display', async ({ page }) => {
  await getButton(page, /Mazda Miata/).click();
  await openTab(page, 'Service History');

  await expect
    .poll(() => page.locator('body').evaluate((body) => [body.scrollWidth, body.scrollHeight]))
    .toEqual([width, height]);
});
