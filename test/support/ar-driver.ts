import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { ScreenPoint } from '~/lib/projection/camera';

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

/** Returns where the overlay has moved the hub of `NORTH_PROJECT`'s turbine, or null off-screen. */
export function getDrawnHub(): ScreenPoint | null {
  let view = screen.queryByTestId('drawn-turbine-north-1-1', { includeHiddenElements: true });
  // The outermost of a tile's animated views positions it, and is the only one with an opacity.
  for (; view; view = view.parent) {
    if (!view.props.jestAnimatedStyle) continue;
    const { opacity, transform } = view.props.jestAnimatedStyle.value;
    if (opacity === undefined) continue;
    const { translateX, translateY } = Object.assign({}, ...transform);
    return opacity === 0 ? null : { x: translateX, y: translateY };
  }
  return null;
}
