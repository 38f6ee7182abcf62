import { useRef, useState } from 'react';

import type { LayoutSource } from '~/lib/turbine-layouts/layout';
import { LayoutError } from '~/lib/turbine-layouts/layout-error';
import { readLayoutFile, readLayoutText } from '~/lib/turbine-layouts/read-layout';
import { useServices } from '~/services/services';

/** Parsing blocks the JavaScript thread, so the loading state gets this long to appear first. */
const RENDER_DELAY_MS = 50;

/** `fileName` is null for pasted text. */
export type LayoutSourceState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'failed'; fileName: string | null; error: LayoutError }
  | { status: 'ready'; fileName: string | null; source: LayoutSource };

export interface LayoutSourceControls {
  state: LayoutSourceState;
  pickFile: () => Promise<void>;
  pasteText: () => Promise<void>;
  reset: () => void;
}

interface LayoutInput {
  fileName: string | null;
  read: () => LayoutSource | Promise<LayoutSource>;
}

export function useLayoutSource(): LayoutSourceControls {
  const { files } = useServices();
  const [state, setState] = useState<LayoutSourceState>({ status: 'idle' });
  // The system rejects a second picker while one is open.
  const isBusyRef = useRef(false);

  /** `getInput` resolves with null when the user cancels. */
  async function loadSource(getInput: () => Promise<LayoutInput | null>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    let fileName: string | null = null;
    try {
      const input = await getInput();
      if (!input) return;
      fileName = input.fileName;
      setState({ status: 'reading' });
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      setState({ status: 'ready', fileName, source: await input.read() });
    } catch (cause) {
      const error = cause instanceof LayoutError ? cause : new LayoutError('unreadable');
      setState({ status: 'failed', fileName, error });
    } finally {
      isBusyRef.current = false;
    }
  }

  return {
    state,
    pickFile: () =>
      loadSource(async () => {
        const file = await files.pickFile();
        return file && { fileName: file.name, read: () => readLayoutFile(file) };
      }),
    pasteText: () =>
      loadSource(async () => {
        // iOS returns an empty text when the user declines the paste.
        const text = await files.readClipboardText();
        if (text.trim() === '') throw new LayoutError('emptyClipboard');
        return { fileName: null, read: () => readLayoutText(text) };
      }),
    reset: () => setState({ status: 'idle' }),
  };
}
