import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './typography';

interface TitledSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function TitledSection({ title, hint, children }: TitledSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <Typography variant="label" color="text-muted" role="heading">
          {title}
        </Typography>
        {hint ? (
          <Typography variant="caption" color="text-secondary">
            {hint}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}
