import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import {
  advanceTime,
  renderApplication,
  type RenderedApplication,
  type RenderOptions,
} from './render-application';

/** Opens AR for the first own project. By default the phone faces one turbine, 2,000 m due north. */
export async function openAr({
  ownProjects = [NORTH_PROJECT],
  device,
  ...options
}: RenderOptions = {}): Promise<RenderedApplication> {
  const app = await renderApplication({
    initialUrl: `/ar?projectId=${(ownProjects[0] ?? NORTH_PROJECT).id}`,
    ownProjects,
    device: { headingDeg: 0, ...device },
    ...options,
  });
  await advanceTime(1000);
  return app;
}

export function queryOverlay(): ReactTestInstance | null {
  return screen.queryByTestId('live-overlay');
}
