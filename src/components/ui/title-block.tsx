import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from './typography';

interface TitleBlockProps {
  overline?: string;
  title: string;
  titleVariant?: 'title' | 'figure';
}

/** A small uppercase line above a title. It takes the free width of a row. */
export function TitleBlock({
  overline,
  title,
  titleVariant = 'title',
}: TitleBlockProps): ReactElement {
  return (
    <View className="flex-1">
      {overline ? (
        <Typography variant="overline" color="primary" numberOfLines={2}>
          {overline}
        </Typography>
      ) : null}
      <Typography variant={titleVariant} role="heading" numberOfLines={3}>
        {title}
      </Typography>
    </View>
  );
}
