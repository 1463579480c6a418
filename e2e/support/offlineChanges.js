import { fillFields, getButton, tapButtons } from './controls.js';
import { createTrackPhotoFile } from './photoFiles.js';

export async function fillServiceForm(page, title) {
  await tapButtons(page, 'Create', 'Log service');
  await fillFields(page, { Title: title, Notes: 'Pedal was soft after the second stint.' });
}

export async function logService(page, title) {
  await fillServiceForm(page, title);
  await tapButtons(page, 'Save');
}

export async function addPhoto({ page, pickFiles }) {
  await tapButtons(page, 'Create', 'Add photo');
  await pickFiles(getButton(page, 'Choose from library'), [createTrackPhotoFile('sunset')]);
  await fillFields(page, { Caption: 'On the grid' });
  await tapButtons(page, 'Save 1 photo');
}

export function getSyncBanner(page) {
  return getButton(page, /^Offline|changes? (pending|not saved)/);
}

/**
 * Ends airplane mode, and resolves to the response to the queued POST whose URL ends in
 * `pathSuffix`. The banner alone proves nothing: online, it hides a change that was just queued.
 */
export async function syncQueuedRequest({ page, setAirplaneMode }, pathSuffix) {
  const isExpectedResponse = (response) =>
    response.request().method() === 'POST' && response.url().endsWith(pathSuffix);
  const [response] = await Promise.all([
    page.waitForResponse(isExpectedResponse),
    setAirplaneMode(false),
  ]);
  await getSyncBanner(page).waitFor({ state: 'hidden' });
  return response;
}
