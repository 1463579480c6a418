import { measureStorage } from '../support/createFaultyDevice.js';
import { generateMutation } from './generateMutation.js';

const DAY_MS = 86_400_000;
const CLOCK_SKEWS_MS = [0, 90_000, -90_000, DAY_MS, -DAY_MS, 3650 * DAY_MS, -3650 * DAY_MS];
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/**
 * Runs `save`, and records `drafts` as saved when it resolves. Their ids come from the device, not
 * from the queue, so that a queue which loses an entry cannot hide it.
 */
async function recordSave({ phone, ledger }, drafts, save) {
  const { createdIds } = phone.device.controls;
  const firstIndex = createdIds.length;
  await save();
  drafts.forEach(({ type }, index) => ledger.savedTypes.set(createdIds[firstIndex + index], type));
}

/** Uploads are queued one by one, and the other `drafts` as one batch. */
export async function saveDrafts(context, drafts) {
  const { phone } = context;
  const uploads = drafts.filter(({ type }) => type === 'photo/upload');
  const writes = drafts.filter((draft) => !uploads.includes(draft));
  await recordSave(context, writes, () => phone.engine.submit(writes));
  for (const upload of uploads) {
    await recordSave(context, [upload], () => phone.addPhoto(ONE_PIXEL_PNG, upload.payload));
  }
}

/** Each action takes `{ phone, random, network, ledger, garage }`. */
export const ACTIONS = {
  saveChanges(context) {
    const { random, phone } = context;
    const length = random.pickItem([1, 1, 1, 2, 3]);
    return saveDrafts(
      context,
      Array.from({ length }, () => generateMutation(random, phone)),
    );
  },

  async retryRejectedChange(context) {
    const { random, phone, ledger } = context;
    const entry = random.pickItem(phone.unsyncedEntries.rejected);
    if (!entry) return;
    await recordSave(context, [entry.mutation], () =>
      phone.engine.retryRejected(entry.mutation.id),
    );
    ledger.retriedIds.add(entry.mutation.id);
  },

  pullToRefresh: ({ phone }) => phone.engine.pull(),
  toggleConnection: ({ phone, random }) => phone.setConnected(random.drawBoolean(0.65)),
  toggleForeground: ({ phone, random }) =>
    phone.device.controls.setForeground(random.drawBoolean()),
  restartApp: ({ phone }) => phone.launch(),
  killServer: ({ network }) => network.killServerAtNextWrite(),
  deliverDuplicates: ({ network }) => network.deliverDuplicates(),

  scheduleClientKill({ phone, random }) {
    phone.faults.writesUntilKill = random.drawInteger(0, 12);
  },

  changeStorageQuota({ phone, random }) {
    const almostFull = measureStorage(phone.disk) + random.drawInteger(0, 2000);
    phone.faults.storageQuota = random.pickItem([0, almostFull, almostFull, Infinity, Infinity]);
  },

  changeClock({ phone, random }) {
    phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
  },

  async expireAccessToken({ phone, network }) {
    const credentials = await phone.readCredentials();
    if (credentials) network.expireToken(credentials.accessToken);
  },

  async revokeSession({ phone, network }) {
    const credentials = await phone.readCredentials();
    if (!credentials) return;
    const body = { refreshToken: credentials.refreshToken };
    await network.runWhileServerIsUp(() => phone.member.api.post('/auth/logout', body));
  },

  async changeRole({ phone, random, network, garage }) {
    if (phone.member === garage.admin) return;
    const path = `/garages/${garage.id}/members/${phone.member.user.id}`;
    const role = random.pickItem(['viewer', 'editor', 'admin']);
    await network.runWhileServerIsUp(() => garage.api.patch(path, { role }));
  },
};

export const ACTION_WEIGHTS = {
  saveChanges: 50,
  pullToRefresh: 14,
  toggleConnection: 8,
  retryRejectedChange: 3,
  toggleForeground: 3,
  restartApp: 2,
  killServer: 1,
  deliverDuplicates: 2,
  scheduleClientKill: 5,
  changeStorageQuota: 3,
  changeClock: 3,
  expireAccessToken: 3,
  revokeSession: 1,
  changeRole: 3,
};
