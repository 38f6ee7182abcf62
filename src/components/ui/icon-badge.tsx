import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, withOpacity } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorToken;
  sizePx?: number;
  /** Turns the icon clockwise, for a direction arrow. */
  rotationDeg?: number;
}

export function IconBadge({
  icon: Icon,
  color = 'primary',
  sizePx = 40,
  rotationDeg = 0,
}: IconBadgeProps): ReactElement {
  const tint = usePalette()[color];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: sizePx,
        height: sizePx,
        borderRadius: sizePx * 0.3,
        backgroundColor: withOpacity(tint, 0.13),
      }}
    >
      <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        <Icon size={sizePx / 2} color={tint} />
      </View>
    </View>
  );
}
