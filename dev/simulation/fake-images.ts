import type { ImageService } from '~/services/camera';

import type { ActivityStore } from './device-activity';
import type { Simulator } from './simulator';

export function addTemporaryImage(activity: ActivityStore, uri: string): void {
  activity.setState(({ temporaryImageUris }) => ({
    temporaryImageUris: [...temporaryImageUris, uri],
  }));
}

/** `renderView` turns a mounted view into an image URI. */
export function createFakeImages(
  { device, activity }: Simulator,
  renderView: ImageService['captureView'],
): ImageService {
  return {
    async captureView(viewRef) {
      if (!viewRef.current) throw new Error('captureView requires a mounted view');
      const uri = await renderView(viewRef);
      addTemporaryImage(activity, uri);
      return uri;
    },
    async saveToLibrary(uri) {
      const { photosPermission, photoLibrary } = device.getState();
      if (photosPermission !== 'granted') {
        throw new Error(
          `saveToLibrary requires the photos permission, which is ${photosPermission}`,
        );
      }
      if (photoLibrary === 'failing') throw new Error('Simulated photo library failure');
      if (!activity.getState().temporaryImageUris.includes(uri)) {
        throw new Error('saveToLibrary received the uri of a deleted or unknown image');
      }
      activity.setState(({ savedImageUris }) => ({ savedImageUris: [...savedImageUris, uri] }));
    },
    async deleteTemporaryImage(deletedUri) {
      activity.setState(({ temporaryImageUris }) => ({
        temporaryImageUris: temporaryImageUris.filter((uri) => uri !== deletedUri),
      }));
    },
  };
}
