import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '~/components/ui/typography';

interface SectionHeadingProps {
  title: string;
  /** A `TextButton`, whose touch target reaches into the gap above the section. */
  children: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactElement {
  return (
    <View className="-mt-2.5 flex-row items-center justify-between gap-3">
      <Typography variant="label" color="text-muted" role="heading" className="shrink">
        {title}
      </Typography>
      {children}
    </View>
  );
}
