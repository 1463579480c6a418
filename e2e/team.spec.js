import { createUniqueEmail, signUp, TEST_PASSWORD } from '../tests/support/accounts.js';
import {
  fillFields,
  getButton,
  getControl,
  openTab,
  tapButtons,
  waitForHeading,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { createRecord, createVehicle, listRecords } from './support/records.js';

const LIVE_UPDATE_TIMEOUT = { timeout: 5000 };

const sendInvite = (garage, email) => createRecord(garage, 'invites', { email, role: 'editor' });

test('Acceptance check 7: an invited Viewer sees vehicles, no edit control, and cannot write', async ({
  page,
  garage,
  server,
  openPhone,
}) => {
  const vehicle = await createVehicle(garage);
  const email = createUniqueEmail('crew');
  await tapButtons(page, 'Account', 'Team', 'Invite a teammate');
  await fillFields(page, { 'E-mail': email.toUpperCase() });
  await tapButtons(page, 'Viewer', 'Send invitation');
  await server.readMail(email, /invited you to Pit Crew/);

  const account = await signUp(server, { email });
  const { page: viewerPage } = await openPhone({ account });
  await tapButtons(viewerPage, 'Enter the code');
  await fillFields(viewerPage, { Code: (await server.readMail(email, /Confirm/)).code });
  await tapButtons(viewerPage, 'Confirm', 'Accept');

  await expect(getButton(viewerPage, /^Mazda Miata/)).toBeVisible();
  await expect(getButton(viewerPage, /^(Create|Add)/)).toHaveCount(0);
  await tapButtons(viewerPage, /^Mazda Miata/);
  await expect(getButton(viewerPage, 'Export history')).toBeVisible();
  await expect(getButton(viewerPage, /^(Edit|Add|Update|Archive|Delete)/)).toHaveCount(0);
  const response = await account.api.request('PATCH', `/vehicles/${vehicle.id}`, {
    nickname: 'Mine',
  });
  expect(response.status).toBe(403);
});

test("Acceptance check 8: a status change reaches a teammate's list and feed within 5 s", async ({
  page,
  garage,
  openPhone,
  openMemberPhone,
}) => {
  await createRecord(garage, 'shopping-items', { name: 'Front pads', qty: 2 });
  const marcus = await openMemberPhone({ role: 'editor' });
  const { page: feedPage } = await openPhone({ account: garage.admin, garageId: garage.id });
  await tapButtons(feedPage, /^Activity/);
  await openTab(page, 'Shopping');
  await openTab(marcus.page, 'Shopping');
  await waitForHeading(feedPage, 'Today');
  await waitForHeading(page, 'Needed · 1');

  await tapButtons(marcus.page, /^Needed/);

  await Promise.all([
    expect(getControl(page, 'heading', 'Ordered · 1')).toBeVisible(LIVE_UPDATE_TIMEOUT),
    expect(feedPage.getByText('Marcus marked Front pads ordered')).toBeVisible(LIVE_UPDATE_TIMEOUT),
  ]);
});

test('Acceptance check 12: the sole Admin cannot demote themselves', async ({ page, garage }) => {
  await tapButtons(page, 'Account', 'Team', /\(you\)/, 'Editor');

  await expect(page.getByRole('status')).toContainText('A garage needs at least one Admin');
  expect(await listRecords(garage, 'members')).toMatchObject([{ role: 'admin' }]);
});

test('an invitation link opened from a cold start joins the garage after sign-up', async ({
  garage,
  server,
  openPhone,
}) => {
  const email = createUniqueEmail();
  await sendInvite(garage, email);
  const { link } = await server.readMail(email, /invited you/);
  const visitor = await openPhone();
  const mailPage = await visitor.page.context().newPage();
  await mailPage.goto(link);
  const appLink = await mailPage.getByRole('link', { name: 'Open Pitcart' }).getAttribute('href');

  await visitor.launchFromLink(appLink);
  await tapButtons(visitor.page, 'Create an account');
  await fillFields(visitor.page, {
    'Your name': 'Priya',
    'E-mail': email,
    Password: TEST_PASSWORD,
  });
  await tapButtons(visitor.page, 'Create account');

  await expect(getButton(visitor.page, 'Switch garage: Pit Crew')).toBeVisible();
});

test('an invitation sent again arrives with a new link', async ({ page, garage, server }) => {
  const email = createUniqueEmail();
  await sendInvite(garage, email);
  const firstMail = await server.readMail(email);

  await tapButtons(page, 'Account', 'Team', /Expires/, 'Send again');

  expect((await server.readMail(email)).token).not.toBe(firstMail.token);
  await expect(getButton(page, /Expires/)).toHaveCount(1);
});

test("a promotion reaches the member's open app", async ({ page, openMemberPhone }) => {
  const marcus = await openMemberPhone({ role: 'viewer' });
  await waitForHeading(marcus.page, 'Room for a car');

  await tapButtons(page, 'Account', 'Team', /Marcus Okafor/, 'Editor');

  await expect(getButton(marcus.page, 'Add vehicle')).toBeVisible();
});

test("a removal reaches the member's open app", async ({ page, openMemberPhone }) => {
  const marcus = await openMemberPhone({ role: 'editor' });
  await waitForHeading(marcus.page, 'Room for a car');

  await tapButtons(page, 'Account', 'Team', /Marcus Okafor/, 'Remove from team', 'Remove');

  await expect(marcus.page.getByRole('status')).toHaveText(
    'You no longer have access to Pit Crew.',
  );
  await expect(getControl(marcus.page, 'heading', 'Create your first garage')).toBeVisible();
});

test('the feed shows the value that an overwrite lost', async ({
  page,
  phone,
  garage,
  openMemberPhone,
}) => {
  const vehicle = await createVehicle(garage);
  const marcus = await openMemberPhone({ role: 'editor' });
  await tapButtons(page, /^Mazda Miata/, 'Edit vehicle');
  await phone.setAirplaneMode(true);
  await marcus.account.api.patch(`/vehicles/${vehicle.id}`, { nickname: 'Smurf' });

  await fillFields(page, { Nickname: 'Blue Streak' });
  await tapButtons(page, 'Save');
  await phone.setAirplaneMode(false);
  await tapButtons(marcus.page, /^Activity/);

  await expect(
    marcus.page.getByText("“Blue Streak” replaced Marcus's earlier edit, “Smurf”."),
  ).toBeVisible();
});
