import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { after, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { type AppSession, openSession, type SessionOptions } from './app-session';
import { launchBrowser } from './launch-browser';

const FAILURE_DIRECTORY = 'screenshots/failures';

let browser: Browser | undefined;
after(() => browser?.close());

/** Registers a test on a fresh install. It also fails when the page throws an uncaught error. */
export function testInBrowser(
  title: string,
  options: SessionOptions,
  runTest: (app: AppSession) => Promise<void>,
): void {
  void test(title, async (testContext) => {
    browser ??= await launchBrowser();
    const app = await openSession(browser, options);
    try {
      await runTest(app);
      assert.deepEqual(app.pageErrors, []);
    } catch (error) {
      await mkdir(FAILURE_DIRECTORY, { recursive: true });
      const screenshotPath = `${FAILURE_DIRECTORY}/${title.replace(/\W+/g, '-')}.png`;
      await app.page.screenshot({ path: screenshotPath });
      testContext.diagnostic([screenshotPath, ...app.pageErrors, ...app.consoleErrors].join('\n'));
      throw error;
    } finally {
      await app.close();
    }
  });
}
