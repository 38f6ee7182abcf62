import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/theme/theme-provider';

import { Typography } from './typography';
import { useIosAnnouncement } from './use-ios-announcement';

const TONES = {
  info: { icon: Info, color: 'text-secondary', classes: '' },
  success: { icon: CircleCheck, color: 'primary', classes: 'rounded-sm bg-primary/10 p-3' },
  warning: { icon: TriangleAlert, color: 'warning', classes: 'rounded-sm bg-warning/10 p-3' },
  danger: { icon: CircleAlert, color: 'danger', classes: 'rounded-sm bg-danger/10 p-3' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  className?: string;
  testID?: string;
}

/** An inline message. Every tone but `info` has a tinted ground and is announced. */
export function Notice({
  message,
  tone = 'info',
  icon,
  className,
  testID,
}: NoticeProps): ReactElement {
  const { icon: toneIcon, color, classes } = TONES[tone];
  const Icon = icon ?? toneIcon;
  const palette = usePalette();
  useIosAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      aria-live={tone === 'info' ? undefined : 'polite'}
      testID={testID}
      className={clsx('flex-row gap-2', classes, className)}
    >
      <View className="pt-px">
        <Icon size={16} color={palette[color]} />
      </View>
      <Typography variant="caption" color={color} className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
