import type { Page } from 'playwright-core';

import { dragPointer } from './map-driver';

const SWIPE_DISTANCE_PX = 130;

/** Swipes a row of My projects to the left, which reveals its Delete button. */
export async function swipeProjectRow(page: Page, projectId: string): Promise<void> {
  const row = page.getByTestId(`project-row-${projectId}`);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row of project ${projectId} is not visible`);
  const start = { x: box.x + box.width - 40, y: box.y + box.height / 2 };
  await dragPointer(page, start, { ...start, x: start.x - SWIPE_DISTANCE_PX });
  await page.getByTestId(`delete-project-${projectId}`).hover();
}
