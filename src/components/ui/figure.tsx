import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '~/theme/palettes';

import { Typography } from './typography';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorToken;
  className?: string;
  testID?: string;
}

/** A key number below its label. */
export function Figure({ label, value, color, className, testID }: FigureProps): ReactElement {
  return (
    <View accessible className={clsx('gap-0.5', className)}>
      <Typography variant="label" color="text-muted">
        {label}
      </Typography>
      <Typography variant="figure" color={color} testID={testID}>
        {value}
      </Typography>
    </View>
  );
}
