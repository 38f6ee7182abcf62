import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { findSeriousViolations } from '../../test/browser/harness/accessibility';
import { openSession } from '../../test/browser/harness/app-session';
import { launchBrowser } from '../../test/browser/harness/launch-browser';
import { waitForMaps } from '../../test/browser/harness/map-driver';
import { runWithPreview } from '../../test/browser/harness/run-with-preview';
import type { Scenario } from './scenario';
import { DEFAULT_VARIANT_NAMES, type Variant, VARIANTS } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_DURATION_MS = 700;

const { values: options, positionals: scenarioFilters } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES },
    scale: { type: 'string', default: '1' },
    'output-directory': { type: 'string', default: 'screenshots' },
  },
});

async function loadScenarios(): Promise<Scenario[]> {
  const allScenarios: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const { scenarios } = (await import(path.join(SCENARIO_DIRECTORY, fileName))) as {
      scenarios: Scenario[];
    };
    const prefix = path.parse(fileName).name;
    allScenarios.push(
      ...scenarios.map((scenario) => ({ ...scenario, name: `${prefix}-${scenario.name}` })),
    );
  }
  return allScenarios;
}

/** Saves the picture, also after a failure, and resolves with the problems that were found. */
async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
): Promise<string[]> {
  const app = await openSession(browser, {
    ...scenario,
    state: { ...variant.state, hasSystemBars: true, ...scenario.state },
    deviceScaleFactor: Number(options.scale),
  });
  const problems: string[] = [];
  try {
    await scenario.prepare(app);
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await waitForMaps(app.page);
  } catch (error) {
    problems.push(String(error));
  }
  const filePath = path.join(options['output-directory'], `${scenario.name}.${variant.name}.png`);
  await app.page.screenshot({ path: filePath });
  problems.push(...(await findSeriousViolations(app.page)), ...app.pageErrors);
  await app.close();
  console.log([filePath, ...problems].join('\n  '));
  return problems;
}

async function captureScreenshots(): Promise<void> {
  const scenarios = (await loadScenarios()).filter(
    ({ name }) =>
      scenarioFilters.length === 0 || scenarioFilters.some((filter) => name.startsWith(filter)),
  );
  const variants = VARIANTS.filter(({ name }) =>
    options.variant.some((filter) => filter === 'all' || name.includes(filter)),
  );
  if (scenarios.length === 0)
    throw new Error(`No scenario starts with ${scenarioFilters.join(', ')}`);
  if (variants.length === 0) throw new Error(`No variant contains ${options.variant.join(', ')}`);

  await runWithPreview(async () => {
    const browser = await launchBrowser();
    try {
      for (const scenario of scenarios) {
        for (const variant of variants) {
          const problems = await captureScenario(browser, scenario, variant);
          if (problems.length > 0) process.exitCode = 1;
        }
      }
    } finally {
      await browser.close();
    }
  });
}

void captureScreenshots();
