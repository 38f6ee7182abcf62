import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '~/services/services';

import { Typography } from './typography';

interface ChoiceChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A shortcut that fills in a common value. Chips in a row share its width. */
export function ChoiceChip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement {
  const { system } = useServices();
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        system.playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        'min-h-11 min-w-11 grow items-center justify-center rounded-full border px-1 active:opacity-60',
        isSelected ? 'border-primary bg-primary/10' : 'border-border bg-surface',
      )}
    >
      <Typography variant="compact" color={isSelected ? 'primary' : 'text-secondary'}>
        {label}
      </Typography>
    </Pressable>
  );
}
