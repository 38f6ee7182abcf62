import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '~/theme/theme-provider';

/** A phone on a figure-eight path: the movement that calibrates a compass. */
export function FigureEightPicture(): ReactElement {
  const palette = usePalette();
  const stroke = {
    stroke: palette.warning,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <Svg width={60} height={36} viewBox="0 0 60 36" testID="figure-eight-picture">
      <Path
        d="M30 18C36 9 40 6 46 6a12 12 0 0 1 0 24C40 30 36 27 30 18S20 6 14 6a12 12 0 0 0 0 24C20 30 24 27 30 18Z"
        {...stroke}
      />
      <Path d="M45 2l4.5 4-4.5 4M15 2l-4.5 4 4.5 4" {...stroke} />
      <Rect
        x={23.5}
        y={7}
        width={13}
        height={22}
        rx={3}
        fill={palette.surface}
        stroke={palette['text-primary']}
        strokeWidth={1.8}
      />
      <Path d="M28.5 25h3" {...stroke} stroke={palette['text-primary']} strokeWidth={1.5} />
    </Svg>
  );
}
