import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThumbnailPath } from '~/lib/editor/thumbnail-path';
import type { Position } from '~/lib/geo/position';
import { usePalette } from '~/theme/theme-provider';

const SIZE_PX = 68;

/** The turbines seen from above, with north up. */
export function LayoutThumbnail({ positions }: { positions: readonly Position[] }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="overflow-hidden rounded-md bg-surface-muted">
      <Svg width={SIZE_PX} height={SIZE_PX}>
        <Path d={createThumbnailPath(positions, SIZE_PX)} fill={palette['own-project']} />
      </Svg>
    </View>
  );
}
