import type { AlignmentMethod } from '~/lib/ar/accuracy';
import type { Position } from '~/lib/geo/position';

import type { AppSession } from './app-session';

export async function openAlignment(app: AppSession, method: AlignmentMethod): Promise<void> {
  await app.getByRole('button', 'alignment.open').click();
  await app.getByRole('radio', `alignment.methods.${method}`).click();
}

export async function pickLandmark(app: AppSession, { lat, lon }: Position): Promise<void> {
  await app.getByRole('button', 'alignment.landmark.pick').click();
  await app.page.getByTestId('picker-coordinates').fill(`${lat}, ${lon}`);
  await app.page.getByTestId('picker-confirm').click();
  await app.page.getByTestId('position-picker').waitFor({ state: 'detached' });
}

/** Confirms the open panel, and resolves once the badge names `method`. */
export async function applyAlignment(app: AppSession, method: AlignmentMethod): Promise<void> {
  await app.getByRole('button', method === 'horizon' ? 'common.done' : 'alignment.apply').click();
  await app.page.getByText(app.translate(`ar.accuracy.aligned.${method}`)).waitFor();
}

export async function alignBy(app: AppSession, method: AlignmentMethod): Promise<void> {
  await openAlignment(app, method);
  await applyAlignment(app, method);
}
