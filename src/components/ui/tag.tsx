import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, withOpacity } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

import { Typography } from './typography';

interface TagProps {
  label: string;
  color?: ColorToken;
  icon?: LucideIcon;
}

/** A small tinted pill that states a status. */
export function Tag({ label, color = 'primary', icon: Icon }: TagProps): ReactElement {
  const tint = usePalette()[color];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full border px-2.5 py-1"
      style={{ borderColor: withOpacity(tint, 0.45), backgroundColor: withOpacity(tint, 0.1) }}
    >
      {Icon && <Icon size={12} strokeWidth={2.5} color={tint} />}
      <Typography variant="label" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}
