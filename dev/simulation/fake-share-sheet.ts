import type { FileService } from '~/services/files';

import type { Simulator } from './simulator';

export function createFakeShareSheet({ device, activity }: Simulator): FileService['shareFile'] {
  return async (file) => {
    if (device.getState().shareSheet === 'failing') throw new Error('Simulated share failure');
    activity.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  };
}
