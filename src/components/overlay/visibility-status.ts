import { MAX_VIEW_DISTANCE_M, type SceneTurbine } from '~/lib/scene/scene';
import type { Visibility } from '~/lib/scene/visibility';
import type { ColorToken } from '~/theme/palettes';

type VisibilityStatus = Visibility | 'outOfRange';

export const VISIBILITY_COLORS: Record<VisibilityStatus, ColorToken> = {
  full: 'primary',
  partial: 'primary',
  bladesOnly: 'warning',
  occluded: 'text-muted',
  outOfRange: 'text-muted',
};

export function getVisibilityStatus({ distanceM, visibility }: SceneTurbine): VisibilityStatus {
  return distanceM > MAX_VIEW_DISTANCE_M ? 'outOfRange' : visibility;
}
