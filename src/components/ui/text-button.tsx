import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

import { Typography } from './typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorToken;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

/** A secondary action without a surface of its own. */
export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'primary',
  accessibilityLabel = label,
  className,
  testID,
}: TextButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      testID={testID}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {Icon && <Icon size={16} color={palette[color]} />}
      <Typography variant="label" color={color} className="shrink">
        {label}
      </Typography>
    </Pressable>
  );
}
