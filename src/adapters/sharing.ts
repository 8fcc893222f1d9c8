import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services/files';

export const sharing: Sharing = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action !== Share.dismissedAction;
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async previewFile(uri) {
    const file = new File(uri);
    if (await file.canPreview()) await file.preview();
    else await shareAsync(uri);
  },
};
