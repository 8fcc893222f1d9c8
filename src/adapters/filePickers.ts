import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { FilePickers } from '../services/files';

export const filePickers: FilePickers = {
  async pickPhotos() {
    // The system photo picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      // iOS converts HEIC to JPEG, so that a backup's photos also open on Android.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? Paths.basename(uri) }));
  },
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
  },
};
