import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { usePalette } from '~/theme/theme-provider';

interface RoundButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Highlights the button, for a filter or a mode that is in effect. */
  isActive?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

/** An icon button for headers and for floating over the map and the camera. */
export function RoundButton({
  icon: Icon,
  label,
  onPress,
  isActive = false,
  isDisabled = false,
  className,
  testID,
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      className={clsx(
        'size-11 items-center justify-center rounded-full bg-surface/95 active:bg-surface-muted',
        isActive ? 'border-2 border-primary' : 'border border-border',
        isDisabled && 'opacity-45',
        className,
      )}
    >
      <Icon size={20} color={isActive ? palette.primary : palette['text-primary']} />
    </Pressable>
  );
}
