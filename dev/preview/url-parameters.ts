import * as z from 'zod/mini';

import { type PreviewState, previewStateSchema } from './preview-state';

export const PREVIEW_PARAMETER_NAMES = Object.keys(previewStateSchema.shape);

function parseValue(name: string, text: string): unknown {
  if (name === 'position') {
    const [lat, lon] = text.split(',').map(Number);
    return { lat, lon };
  }
  return /^(true|false|null|-?\d+(\.\d+)?)$/.test(text) ? JSON.parse(text) : text;
}

/** Ignores parameters that are not preview state. Throws an error that names each invalid one. */
export function parseUrlParameters(parameters: URLSearchParams): Partial<PreviewState> {
  const values = Object.fromEntries(
    [...parameters].map(([name, text]) => [name, parseValue(name, text)]),
  );
  const result = z.partial(previewStateSchema).safeParse(values);
  if (result.success) return result.data;
  const invalidNames = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const assignments = [...invalidNames].map((name) => `${name}=${parameters.get(name)}`);
  throw new Error(`Invalid URL parameters: ${assignments.join(', ')}`);
}

export function formatUrlParameters({
  position,
  ...values
}: Partial<PreviewState>): URLSearchParams {
  const parameters = new URLSearchParams(
    Object.entries(values).map(([name, value]) => [name, String(value)]),
  );
  if (position) parameters.set('position', `${position.lat},${position.lon}`);
  return parameters;
}
