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

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected before it reports the choice.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return input.files?.[0] ? toPickedFile(input.files[0]) : null;
}

/** Shared files are listed in the control panel, from where they can be downloaded. */
export function createBrowserFiles(simulator: Simulator): FileService {
  return {
    pickFile,
    shareFile: createFakeShareSheet(simulator),
    readClipboardText: () => navigator.clipboard.readText(),
  };
}
