import { AxeBuilder } from '@axe-core/playwright';

import { createScenarioFactory, loadCatalog, openScreen } from './support/catalog.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { waitForStableLayout } from './support/waitForStableLayout.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const test = baseTest.extend({
  prepareScenario: [({ server }, use) => use(createScenarioFactory(server)), { scope: 'worker' }],
});

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, and this mode avoids opening a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These rules concern the Tab key of a desktop browser. On a phone a scroll view needs no focus,
    // and aria-hidden alone takes a covered screen away from the screen reader.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const screen of await loadCatalog()) {
  test(`${screen.area}: ${screen.name} (${screen.state}) has no serious accessibility violation`, async ({
    server,
    prepareScenario,
    openPhone,
  }) => {
    const { page } = await openScreen(screen, {
      role: screen.roles[0],
      server,
      prepareScenario,
      openPhone,
    });
    await waitForStableLayout(page);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
