import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '~/services/services';

import { SlidingHighlight } from './sliding-highlight';
import { Typography } from './typography';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** A choice between a few short options of equal width. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const { system } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-full border border-border bg-surface/95', className)}
    >
      <SlidingHighlight
        selectedIndex={options.findIndex((option) => option.value === value)}
        itemCount={options.length}
        className="m-1 rounded-full"
      />
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          className="min-h-11 flex-1 items-center justify-center px-1 active:opacity-60"
          onPress={() => {
            system.playSelectionHaptic();
            onChange(option.value);
          }}
        >
          <Typography
            variant="label"
            color={option.value === value ? 'primary' : 'text-secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Typography>
        </Pressable>
      ))}
    </View>
  );
}
