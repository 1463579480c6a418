import { createFaults, createFaultyDevice } from '../../../tests/support/createFaultyDevice.js';
import { createDisk } from '../../../tests/support/createMemoryDevice.js';
import { openValueStore } from './openValueStore.js';

const OLD_TEXT = 'a'.repeat(700_000);
const NEW_TEXT = 'b'.repeat(700_000);

function openStore(disk, faults) {
  const { storage, createId } = createFaultyDevice({
    disk,
    faults: { ...createFaults(), ...faults },
  });
  const { signal } = new AbortController();
  return openValueStore({ storage, createId, signal, prefix: 'user/' });
}

async function createDiskWith(value) {
  const disk = createDisk();
  await (await openStore(disk)).writeValue('key', value);
  return disk;
}

const readAfterRestart = async (disk) => (await openStore(disk)).readValue('key');

test('a 4 MB value is stored in items of under 1 MB', async () => {
  const text = '贴'.repeat(1_400_000);

  const disk = await createDiskWith(text);

  const byteLengths = [...disk.items.values()].map((item) => Buffer.byteLength(item));
  expect(Math.max(...byteLengths)).toBe(900_000);
  expect((await readAfterRestart(disk)) === text).toBe(true);
});

test('a character that lies on a chunk boundary stays whole', async () => {
  const text = '🏁'.repeat(200_000);

  const disk = await createDiskWith(text);

  expect((await readAfterRestart(disk)) === text).toBe(true);
});

test.each([
  [0, 'a'],
  [1, 'a'],
  [3, 'a'],
  [4, 'b'],
  [6, 'b'],
])(
  'a kill after %i writes leaves the whole "%s" value and no stray chunk',
  async (writesUntilKill, letter) => {
    const disk = await createDiskWith(OLD_TEXT);
    const valueStore = await openStore(disk, { writesUntilKill });

    await Promise.allSettled([valueStore.writeValue('key', NEW_TEXT)]);

    expect((await readAfterRestart(disk)) === letter.repeat(700_000)).toBe(true);
    expect(disk.items.size).toBe(4);
  },
);

test('a write that does not fit frees the chunks that it has written', async () => {
  const disk = createDisk();
  const valueStore = await openStore(disk, { storageQuota: 650_000 });

  await expect(valueStore.writeValue('key', NEW_TEXT)).rejects.toThrow('full');

  expect(disk.items.size).toBe(0);
});

test('a value that has lost a chunk reads as null, not as shorter text', async () => {
  const disk = await createDiskWith(OLD_TEXT);

  disk.items.delete([...disk.items.keys()].find((key) => key.endsWith('.1')));

  expect(await readAfterRestart(disk)).toBeNull();
});

test('removing a value removes its chunks', async () => {
  const disk = await createDiskWith(OLD_TEXT);

  await (await openStore(disk)).removeValues(['key']);

  expect(disk.items.size).toBe(0);
});
