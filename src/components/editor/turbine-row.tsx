import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { getTurbineEditorRoute } from '~/components/navigation/routes';
import { Typography } from '~/components/ui/typography';
import { isTurbineValid } from '~/lib/editor/invalid-turbines';
import { getBearingDeg, getDistanceM } from '~/lib/geo/great-circle';
import { UNKNOWN_VALUE } from '~/lib/i18n/formatter';
import { preventLineBreaks } from '~/lib/i18n/prevent-line-breaks';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getAlternative, getTipHeightM, isSizeAssumed } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

import { useDraftProject } from './draft-provider';

/** Subscribes to the turbine at `index` of the active alternative, and to no other. */
export const TurbineRow = memo(function TurbineRow({
  index,
}: {
  index: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatCompassPoint, formatDistance, formatHeight } = useFormatter();
  const userPosition = useUserPosition();
  const turbine = useDraftProject((project) => getAlternative(project).turbines[index]);
  if (!turbine) return null;

  const isValid = isTurbineValid(turbine);
  const tip = t('editor.tipSummary', { height: formatHeight(getTipHeightM(turbine)) });
  const direction = userPosition
    ? `${formatDistance(getDistanceM(userPosition, turbine))} ${formatCompassPoint(getBearingDeg(userPosition, turbine))}`
    : UNKNOWN_VALUE;
  const size = t('editor.sizeSummary', {
    hub: formatHeight(turbine.hubHeightM),
    rotor: formatHeight(turbine.rotorDiameterM),
  });
  const title = `${tip} · ${preventLineBreaks(direction)}`;
  const caption = isSizeAssumed(turbine) ? `${size} · ${t('editor.assumed')}` : size;
  const correction = isValid ? [] : [t('editor.needsCorrection')];

  return (
    <Pressable
      role="button"
      aria-label={[
        t('editor.turbineTitle', { number: index + 1 }),
        title,
        caption,
        ...correction,
      ].join(', ')}
      onPress={() => router.navigate(getTurbineEditorRoute(turbine.id))}
      testID={`turbine-row-${index + 1}`}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View
        className={clsx(
          'size-10 items-center justify-center rounded-[12px]',
          isValid ? 'bg-own-project/10' : 'bg-danger/10',
        )}
      >
        <Typography variant="compact" color={isValid ? 'own-project' : 'danger'}>
          {index + 1}
        </Typography>
      </View>
      <View className="flex-1">
        <Typography>{title}</Typography>
        <Typography variant="caption" color="text-secondary">
          {caption}
        </Typography>
        {!isValid && (
          <Typography variant="caption" color="danger">
            {t('editor.needsCorrection')}
          </Typography>
        )}
      </View>
      <ChevronRight size={18} color={palette['text-muted']} />
    </Pressable>
  );
});
