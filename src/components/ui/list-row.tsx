import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

import { IconBadge } from './icon-badge';
import { Typography } from './typography';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Tints the icon and the title, for a destructive action. */
  color?: ColorToken;
  /** Shown at the end of the row. */
  value?: string;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A row in a `RowPanel` or a sheet. It has no horizontal padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={color} />}
      <View className="flex-1">
        <Typography color={color}>{title}</Typography>
        {subtitle ? (
          <Typography variant="caption" color="text-secondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography color="text-secondary" className="max-w-[50%] text-right">
          {value}
        </Typography>
      ) : null}
      {trailing ?? (onPress && <ChevronRight size={18} color={palette['text-muted']} />)}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={testID}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
