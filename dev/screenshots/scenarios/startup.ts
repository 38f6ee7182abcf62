import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'disclaimer',
    settings: { disclaimerAccepted: false },
    prepare: ({ page }) => page.getByTestId('accept-disclaimer').waitFor(),
  },
  {
    name: 'database-failure',
    state: { database: 'openFailing' },
    prepare: ({ page }) => page.getByTestId('failure-screen').waitFor(),
  },
];
