import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { FreeArea } from '~/lib/overlay/label-pose';
import type { Viewport } from '~/lib/projection/viewport';

interface FreeAreaState {
  freeArea: FreeArea;
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the area that `ViewControls` leaves free, and the whole viewport until it is measured. */
export function useFreeArea(viewport: Viewport): FreeAreaState {
  const [freeArea, setFreeArea] = useState<FreeArea>({ topPx: 0, bottomPx: viewport.height });
  return {
    freeArea,
    onFreeAreaLayout: ({ nativeEvent: { layout } }) =>
      setFreeArea({ topPx: layout.y, bottomPx: layout.y + layout.height }),
  };
}
