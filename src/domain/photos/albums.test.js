import { buildPhoto } from '../../../tests/support/builders.js';
import { getAlbumLimit, listAlbumPhotos } from './albums.js';

const photos = [
  buildPhoto({ id: 'older', takenAt: '2026-01-01T10:00:00.000Z' }),
  buildPhoto({ id: 'receipt', serviceEntryId: 'entry' }),
  buildPhoto({ id: 'newer', takenAt: '2026-02-01T10:00:00.000Z' }),
];

test("the gallery lists the newest photo first and leaves out entries' photos", () => {
  expect(listAlbumPhotos(photos, null).map((photo) => photo.id)).toEqual(['newer', 'older']);
});

test("an entry's album has only its own photos", () => {
  expect(listAlbumPhotos(photos, 'entry').map((photo) => photo.id)).toEqual(['receipt']);
});

test('the gallery holds 50 photos and an entry 10', () => {
  expect(getAlbumLimit(null)).toBe(50);
  expect(getAlbumLimit('entry')).toBe(10);
});
