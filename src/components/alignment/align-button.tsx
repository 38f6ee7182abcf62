import { clsx } from 'clsx';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Typography } from '~/components/ui/typography';
import { usePalette } from '~/theme/theme-provider';

interface AlignButtonProps {
  isAligned: boolean;
  onPress: () => void;
}

export function AlignButton({ isAligned, onPress }: AlignButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const color = isAligned ? 'primary' : 'text-primary';
  return (
    <Pressable
      role="button"
      aria-label={t('alignment.open')}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border bg-surface/95 px-3 active:bg-surface-muted',
        isAligned ? 'border-primary' : 'border-border',
      )}
    >
      <Crosshair size={18} color={palette[color]} />
      <Typography
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {t('alignment.open')}
      </Typography>
    </Pressable>
  );
}
