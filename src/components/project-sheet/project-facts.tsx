import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { Figure } from '~/components/ui/figure';
import { IconBadge } from '~/components/ui/icon-badge';
import { Typography } from '~/components/ui/typography';
import { findNearest } from '~/lib/geo/great-circle';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getAlternative, getMaxTipHeightM, type Project } from '~/lib/projects/project';

interface DirectionFactProps {
  label: string;
  value: string;
  /** Where the arrow points, with north up as on the map. Null shows `fallbackIcon`. */
  arrowDeg: number | null;
  arrowIcon: LucideIcon;
  fallbackIcon: LucideIcon;
}

function DirectionFact({
  label,
  value,
  arrowDeg,
  arrowIcon,
  fallbackIcon,
}: DirectionFactProps): ReactElement {
  return (
    <View accessible className="grow flex-row items-center gap-2.5">
      {arrowDeg === null ? (
        <IconBadge icon={fallbackIcon} color="text-muted" sizePx={36} />
      ) : (
        <IconBadge icon={arrowIcon} rotationDeg={arrowDeg} sizePx={36} />
      )}
      <View>
        <Typography variant="label" color="text-muted">
          {label}
        </Typography>
        <Typography>{value}</Typography>
      </View>
    </View>
  );
}

/** The project's key figures. Distance and bearing are to its nearest turbine. */
export function ProjectFacts({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const userPosition = useUserPosition();
  const { turbines } = getAlternative(project);
  const nearest = userPosition && findNearest(userPosition, turbines);
  const { wind } = project;

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 rounded-md border border-b-[3px] border-border bg-surface-muted/60 px-4 py-2.5">
        <Figure
          label={t('map.sheet.turbines')}
          value={formatter.formatNumber(turbines.length)}
          testID="sheet-turbine-count"
        />
        <Figure
          label={t('map.sheet.maxTip')}
          value={formatter.formatHeight(getMaxTipHeightM(turbines))}
          testID="sheet-max-tip"
        />
        <Figure
          label={t('map.sheet.nearest')}
          value={formatter.formatDistance(nearest?.distanceM)}
          testID="sheet-distance"
        />
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <DirectionFact
          label={t('map.sheet.fromYou')}
          value={formatter.formatBearing(nearest?.bearingDeg)}
          arrowDeg={nearest?.bearingDeg ?? null}
          arrowIcon={Navigation2}
          fallbackIcon={Compass}
        />
        <DirectionFact
          label={t('map.sheet.wind')}
          value={
            wind
              ? t('map.sheet.windFrom', {
                  direction: formatter.formatCompassPoint(wind.directionDeg),
                })
              : t('map.sheet.noWind')
          }
          // The arrow points where the wind blows to.
          arrowDeg={wind ? wind.directionDeg + 180 : null}
          arrowIcon={ArrowUp}
          fallbackIcon={Wind}
        />
      </View>
    </>
  );
}
