import type { Page } from 'playwright-core';

import type { Position } from '~/lib/geo/position';
import type { ScreenPoint } from '~/lib/projection/camera';

const LONG_PRESS_DURATION_MS = 900;
const DRAG_STEP_COUNT = 8;

/** Resolves once every visible map has drawn its current data and its camera is at rest. */
export async function waitForMaps(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll<HTMLElement>('[data-testid="map-view"]')].every(
      (element) => !element.checkVisibility() || element.dataset.mapStatus === 'idle',
    ),
  );
}

/** Returns where the topmost visible map draws `position`, in page coordinates. */
export async function getMapPoint(page: Page, position: Position): Promise<ScreenPoint> {
  const mapView = page.getByTestId('map-view').filter({ visible: true }).last();
  await mapView.waitFor();
  await waitForMaps(page);
  return mapView.evaluate((element: HTMLElement, { lat, lon }) => {
    const { x, y } = element.map!.project([lon, lat]);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, position);
}

export async function longPress(page: Page, { x, y }: ScreenPoint): Promise<void> {
  await page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
}

export async function dragPointer(page: Page, from: ScreenPoint, to: ScreenPoint): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
