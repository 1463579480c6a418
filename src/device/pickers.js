import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export const pickers = {
  /** Resolves to `{ uri, name, size }`, or to null when the user cancels. */
  async pickDocument() {
    // Document providers disagree on the MIME type of CSV, so a filter would hide valid files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    return { uri, name, size };
  },

  /** Resolves to `{ status: 'picked' | 'cancelled' | 'denied', photos }`. */
  async pickPhotos({ limit }) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return { status: 'denied', photos: [] };

    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    if (result.canceled) return { status: 'cancelled', photos: [] };

    // The file browser of Android versions without the photo picker ignores `selectionLimit`.
    const photos = result.assets
      .slice(0, limit)
      .map(({ uri, width, height }) => ({ uri, width, height }));
    return { status: 'picked', photos };
  },
};
