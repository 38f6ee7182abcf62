import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from 'playwright-core';

const RETRY_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 100;

/** Runs `assertState` until it passes, and rethrows its last error after the timeout. */
export async function retryAssertion(assertState: () => Promise<void>): Promise<void> {
  const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

/** An element of the overlay is transparent until its first transform is applied. */
export function waitUntilDrawn(locator: Locator): Promise<void> {
  return retryAssertion(async () => {
    if (!(await locator.evaluate((element) => element.checkVisibility({ opacityProperty: true }))))
      throw new Error(`${locator.toString()} is still transparent`);
  });
}
