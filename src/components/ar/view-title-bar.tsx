import { clsx } from 'clsx';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import { RoundButton } from '~/components/ui/round-button';
import { Typography } from '~/components/ui/typography';
import { usePalette } from '~/theme/theme-provider';

export interface ViewTitleBarProps {
  title: string;
  /** The badge below the title: what the view is based on. */
  status: string;
  statusIcon: LucideIcon;
  /** Turns the badge amber. */
  isWarning?: boolean;
  /** Without it the list button is disabled. */
  onOpenList?: () => void;
}

/** The close button, the project's name with its badge, and the list button, over a landscape. */
export function ViewTitleBar({
  title,
  status,
  statusIcon: StatusIcon,
  isWarning = false,
  onOpenList,
}: ViewTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View pointerEvents="box-none" className="flex-row items-start gap-2">
      <RoundButton icon={X} label={t('common.close')} onPress={navigateBack} testID="close-view" />
      <View
        className={clsx(
          'min-h-11 flex-1 justify-center rounded-lg border bg-surface py-1 pl-3.5 pr-2',
          isWarning ? 'border-warning' : 'border-border',
        )}
      >
        <Typography variant="compact" role="heading" numberOfLines={1}>
          {title}
        </Typography>
        <View testID={isWarning ? 'view-badge-warning' : 'view-badge'} className="flex-row gap-1">
          <View aria-hidden className="pt-0.5">
            <StatusIcon size={12} color={isWarning ? palette.warning : palette.primary} />
          </View>
          <Typography
            variant="fine"
            color={isWarning ? 'warning' : 'text-secondary'}
            className="flex-1"
          >
            {status}
          </Typography>
        </View>
      </View>
      <RoundButton
        icon={List}
        label={t('ar.turbineList')}
        isDisabled={!onOpenList}
        onPress={() => onOpenList?.()}
        testID="open-turbine-list"
      />
    </View>
  );
}
