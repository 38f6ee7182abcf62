import type { FileService, PickedFile } from '~/services/files';

import { createFakeShareSheet } from '../simulation/fake-share-sheet';
import type { Simulator } from '../simulation/simulator';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Shared files are listed in the control panel, from where they can be downloaded. */
export function createBrowserFiles(simulator: Simulator): FileService {
  return {
    pickFile,
    shareFile: createFakeShareSheet(simulator),
    readClipboardText: () => navigator.clipboard.readText(),
  };
}
