import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageService } from '~/services/camera';

const JPEG_QUALITY = 0.92;

/** On iOS a capture is a bare path outside the cache, which only `releaseCapture` can delete. */
const captureUris = new Set<string>();

export const imageService: ImageService = {
  async captureView(viewRef) {
    // `width` and `height` are omitted: they are points on iOS and pixels on Android.
    const uri = await captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY });
    captureUris.add(uri);
    return uri;
  },

  async saveToLibrary(uri) {
    // An album argument, or reading the result, would need read access to the library.
    await Asset.create(uri);
  },

  async deleteTemporaryImage(uri) {
    try {
      if (captureUris.delete(uri)) releaseCapture(uri);
      else new File(uri).delete();
    } catch {
      // The file is in a directory that the system purges, so a failed deletion loses nothing.
    }
  },
};
