import { clsx } from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconBadge } from '~/components/ui/icon-badge';
import { PANEL_CLASSES } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { useViewpointLabel } from '~/components/viewpoint/use-viewpoint-label';
import type { ViewpointChoice } from '~/components/viewpoint/viewpoint-options';

interface ViewpointCardProps {
  /** Null stands for the user's position. */
  choice: ViewpointChoice | null;
  hasPosition: boolean;
  onPress: () => void;
}

export function ViewpointCard({ choice, hasPosition, onPress }: ViewpointCardProps): ReactElement {
  const { t } = useTranslation();
  const { label } = useViewpointLabel(choice);
  const name = hasPosition ? label : t('compare.noViewpoint');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID="compare-viewpoint"
      className={clsx(
        PANEL_CLASSES,
        'flex-row items-center gap-3 py-3 pl-3 pr-4 active:bg-surface-muted',
      )}
    >
      <IconBadge icon={MapPin} color={hasPosition ? 'primary' : 'warning'} />
      <View className="flex-1">
        <Typography variant="label" color="text-muted">
          {t('compare.viewpoint')}
        </Typography>
        <Typography numberOfLines={2}>{name}</Typography>
      </View>
      <Typography variant="label" color="primary">
        {t(hasPosition ? 'compare.change' : 'compare.choose')}
      </Typography>
    </Pressable>
  );
}
