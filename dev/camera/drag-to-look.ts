import { normalizeDegrees, RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { createViewport } from '~/lib/projection/viewport';

import type { DeviceStore } from '../simulation/device-state';

const MAX_PITCH_DEG = 80;
/** A drag that starts on one of these belongs to the app. */
const APP_GESTURE_SELECTOR =
  '[role=button], [role=dialog], [role=slider], [role=radio], [role=tab], input, [data-testid=map-view]';

/**
 * Turns the simulated phone when the pointer drags over `canvas`, which lies below the app's
 * overlay. Returns the function that removes the listeners.
 */
export function addDragToLook(canvas: HTMLCanvasElement, device: DeviceStore): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let previousEvent: PointerEvent | null = null;

  function startDrag(event: PointerEvent): void {
    const isAppGesture =
      event.target instanceof Element && event.target.closest(APP_GESTURE_SELECTOR);
    previousEvent = isAppGesture ? null : event;
  }

  function continueDrag(event: PointerEvent): void {
    if (!previousEvent || event.buttons === 0) return;
    const { headingDeg, pitchDeg, rollDeg } = device.getState();
    const { focalLengthPx } = createViewport(canvas.clientWidth, canvas.clientHeight);
    const screenDelta = new DOMPoint(event.x - previousEvent.x, event.y - previousEvent.y);
    const deltaDeg = new DOMMatrix()
      .rotate(rollDeg)
      .scale(1 / focalLengthPx / RADIANS_PER_DEGREE)
      .transformPoint(screenDelta);
    previousEvent = event;
    device.setState({
      headingDeg: normalizeDegrees(headingDeg - deltaDeg.x),
      pitchDeg: Math.min(Math.max(pitchDeg + deltaDeg.y, -MAX_PITCH_DEG), MAX_PITCH_DEG),
    });
  }

  window.addEventListener('pointerdown', startDrag, options);
  window.addEventListener('pointermove', continueDrag, options);
  return () => controller.abort();
}
