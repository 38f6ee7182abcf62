import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './typography';

interface TitleBlockProps {
  overline?: string;
  title: string;
  titleVariant?: 'title' | 'figure';
  /** Follows the title on its line, or wraps below it. */
  accessory?: ReactNode;
}

/** A small uppercase line above a title. It takes the free width of a row. */
export function TitleBlock({
  overline,
  title,
  titleVariant = 'title',
  accessory,
}: TitleBlockProps): ReactElement {
  return (
    <View className="flex-1">
      {overline ? (
        <Typography variant="overline" color="primary" numberOfLines={2}>
          {overline}
        </Typography>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <Typography variant={titleVariant} role="heading" numberOfLines={3} className="shrink">
          {title}
        </Typography>
        {accessory}
      </View>
    </View>
  );
}
