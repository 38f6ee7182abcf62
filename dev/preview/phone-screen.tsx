import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Application } from '~/application';
import type { Services } from '~/services/services';

import { isInsideFrame, simulator } from './preview-simulator';
import { SCREEN_SIZES } from './screen-sizes';
import { SystemBars } from './system-bars';

// A phone shows no scroll bars, and dragging on it selects no text.
const PHONE_CSS = `
  * { scrollbar-width: none }
  body { user-select: none }
  input:focus, textarea:focus { outline: none }`;

/** The app, with the parts of a phone's screen that the system draws. */
export function PhoneScreen({ services }: { services: Services }): ReactElement {
  const screenSize = useStore(simulator.device, (state) => state.screenSize);
  const hasSystemBars = useStore(simulator.device, (state) => state.hasSystemBars);
  return (
    <>
      <style>{PHONE_CSS}</style>
      {(isInsideFrame || hasSystemBars) && <SystemBars screenSize={SCREEN_SIZES[screenSize]} />}
      <Application services={services} />
    </>
  );
}
