import type { ParseKeys } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import { createI18n } from '~/lib/i18n/create-i18n';
import type { SqlValue } from '~/services/storage';

import type { PreviewState } from '../../../dev/preview/preview-state';
import { SCREEN_SIZES } from '../../../dev/preview/screen-sizes';
import { formatUrlParameters } from '../../../dev/preview/url-parameters';
import type { DeviceActivity } from '../../../dev/simulation/device-activity';
import type { StorageSeed } from '../../../dev/simulation/seed-storage';

// The first page load also waits for Metro to build the bundle.
const NAVIGATION_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

type TextValues = Record<string, string | number>;

export interface SessionOptions extends StorageSeed {
  /** A route with its parameters. `{Tallåsen}` in it stands for the id of the project of that name. */
  path?: string;
  state?: Partial<PreviewState>;
  /** The default is the size in `state.screenSize`. A wide one shows the panel. */
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
}

export interface AppSession {
  page: Page;
  /** Uncaught exceptions and unhandled rejections. */
  pageErrors: string[];
  /** The arguments of `console.error`, which also reports each failed request. */
  consoleErrors: string[];
  translate(key: ParseKeys, values?: TextValues): string;
  /** These three match visible elements only, in the session's language. */
  getByText(key: ParseKeys, values?: TextValues): Locator;
  getByLabel(key: ParseKeys, values?: TextValues): Locator;
  getByRole(role: Parameters<Page['getByRole']>[0], key: ParseKeys, values?: TextValues): Locator;
  setState(changes: Partial<PreviewState>): Promise<void>;
  getActivity(): Promise<DeviceActivity>;
  queryDatabase<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Loads the page again, which restarts the app on the same storage. */
  restart(path?: string): Promise<void>;
  close(): Promise<void>;
}

/** Opens a fresh install of the app. The disclaimer is accepted unless `settings` differs. */
export async function openSession(
  browser: Browser,
  options: SessionOptions = {},
): Promise<AppSession> {
  const {
    path = '/',
    state = {},
    settings,
    ownProjects,
    viewpoints,
    deviceScaleFactor,
    reducedMotion,
  } = options;
  const { width, height } = options.viewport ?? SCREEN_SIZES[state.screenSize ?? '393x852'];
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width, height },
    colorScheme: state.colorScheme === 'dark' ? 'dark' : 'light',
    timezoneId: 'Europe/Stockholm',
    permissions: ['clipboard-read', 'clipboard-write'],
    deviceScaleFactor,
    reducedMotion,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Unconnected hot-reload sockets keep an edit from reloading the page during a test.
  await context.routeWebSocket(/./, () => {});
  const storageSeed: StorageSeed = {
    settings: { disclaimerAccepted: true, ...settings },
    ownProjects,
    viewpoints,
  };
  await context.addInitScript(`window.storageSeed = ${JSON.stringify(storageSeed)};`);
  // tsx wraps named functions in a helper, which functions passed to `evaluate` then call.
  await context.addInitScript('window.__name = (target) => target;');

  const page = await context.newPage();
  const pageErrors: string[] = [];
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  const i18n = createI18n(state.language ?? 'en');
  const translate = i18n.t as AppSession['translate'];

  async function queryDatabase<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    await page.waitForFunction(() => window.simulator.queryDatabase);
    const rows = page.evaluate(
      (query) => window.simulator.queryDatabase?.(query.sql, query.parameters),
      { sql, parameters },
    );
    return rows as Promise<Row[]>;
  }

  async function loadPage(route: string, pageState: Partial<PreviewState> = {}): Promise<void> {
    await page.goto(`${route}${route.includes('?') ? '&' : '?'}${formatUrlParameters(pageState)}`);
    if (!(await page.evaluate(() => 'simulator' in window))) {
      throw new Error(`The preview did not start: ${[...pageErrors, ...consoleErrors].join('\n')}`);
    }
  }

  /** Public projects get their ids at import, so a route that names one needs a first launch. */
  async function resolveProjectName(route: string): Promise<string> {
    const projectName = /{(.+)}/.exec(route)?.[1];
    if (!projectName) return route;
    await loadPage('/projects', { dataset: state.dataset ?? 'fixture' });
    const deadlineMs = Date.now() + ACTION_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const sql =
        "SELECT id FROM project WHERE name = ? ORDER BY status IN ('planned', 'permitted') DESC";
      // The table does not exist until the first migration has run.
      const [row] = await queryDatabase<{ id: string }>(sql, [projectName]).catch(() => []);
      if (row) return route.replace(`{${projectName}}`, row.id);
      await page.waitForTimeout(200);
    }
    throw new Error(`No project is named ${projectName}. ${pageErrors.join('\n')}`);
  }

  await loadPage(await resolveProjectName(path), state);

  return {
    page,
    pageErrors,
    consoleErrors,
    translate,
    queryDatabase,
    getByText: (key, values) =>
      page.getByText(translate(key, values), { exact: true }).filter({ visible: true }),
    getByLabel: (key, values) =>
      page.getByLabel(translate(key, values), { exact: true }).filter({ visible: true }),
    getByRole: (role, key, values) =>
      page.getByRole(role, { name: translate(key, values), exact: true }),
    setState: (changes) =>
      page.evaluate((values) => window.simulator.device.setState(values), changes),
    getActivity: () => page.evaluate(() => window.simulator.activity.getState()),
    restart: async (route = '/') => loadPage(await resolveProjectName(route)),
    close: () => context.close(),
  };
}
