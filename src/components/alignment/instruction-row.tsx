import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '~/components/ui/typography';
import { useIosAnnouncement } from '~/components/ui/use-ios-announcement';

interface InstructionRowProps {
  title?: string;
  body: string;
  isWarning?: boolean;
  /** Round buttons beside the text. */
  children?: ReactNode;
}

export function InstructionRow({
  title,
  body,
  isWarning = false,
  children,
}: InstructionRowProps): ReactElement {
  useIosAnnouncement(title ? `${title}. ${body}` : body);
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        {title ? <Typography variant="compact">{title}</Typography> : null}
        <Typography variant="caption" color={isWarning ? 'warning' : 'text-secondary'}>
          {body}
        </Typography>
      </View>
      {children}
    </View>
  );
}
