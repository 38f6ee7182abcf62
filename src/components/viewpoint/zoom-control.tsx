import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { stepZoom } from '~/lib/viewpoints/zoom';
import { usePalette } from '~/theme/theme-provider';

interface ZoomControlProps {
  zoom: number;
  onChange: (zoom: number) => void;
}

function ZoomButton({
  zoom,
  onChange,
  direction,
}: ZoomControlProps & { direction: 1 | -1 }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const Icon = direction === 1 ? Plus : Minus;
  const nextZoom = stepZoom(zoom, direction);
  const isDisabled = nextZoom === zoom;
  return (
    <Pressable
      role="button"
      aria-label={t(direction === 1 ? 'viewpoint.view.zoomIn' : 'viewpoint.view.zoomOut')}
      disabled={isDisabled}
      onPress={() => onChange(nextZoom)}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:bg-surface-muted',
        isDisabled && 'opacity-45',
      )}
    >
      <Icon size={20} color={palette['text-primary']} />
    </Pressable>
  );
}

export function ZoomControl(props: ZoomControlProps): ReactElement {
  const { t } = useTranslation();
  const zoomText = useFormatter().formatNumber(props.zoom, 1);
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface/95">
      <ZoomButton {...props} direction={-1} />
      <Typography
        variant="compact"
        color="primary"
        allowFontScaling={false}
        accessibilityLabel={t('viewpoint.view.zoomLevel', { zoom: zoomText })}
        aria-live="polite"
        testID="zoom-level"
        className="-mx-1.5 w-9 text-center"
      >
        {`${zoomText}×`}
      </Typography>
      <ZoomButton {...props} direction={1} />
    </View>
  );
}
