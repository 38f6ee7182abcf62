import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorToken } from '~/theme/palettes';

import { IconBadge } from './icon-badge';
import { Typography } from './typography';

interface MessageViewProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
  testID?: string;
}

/** An empty or error state. It fills its parent and scrolls when it does not fit. */
export function MessageView({
  icon,
  color,
  title,
  message,
  children,
  testID,
}: MessageViewProps): ReactElement {
  return (
    <ScrollView
      testID={testID}
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-3 px-8 py-6"
    >
      <IconBadge icon={icon} color={color} sizePx={64} />
      <Typography variant="figure" role="heading" className="mt-1 text-center">
        {title}
      </Typography>
      {message ? (
        <Typography color="text-secondary" className="text-center">
          {message}
        </Typography>
      ) : null}
      {children ? <View className="mt-2 w-full max-w-[320px] gap-3">{children}</View> : null}
    </ScrollView>
  );
}
