import { shareAsync } from 'expo-sharing';

export const sharing = {
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
