import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '~/components/ui/figure';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { Tag } from '~/components/ui/tag';
import { UNKNOWN_VALUE } from '~/lib/i18n/formatter';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Eye } from '~/lib/projection/placement';
import type { SceneTurbine } from '~/lib/scene/scene';
import { findNearestTown } from '~/lib/towns/nearest-town';

import { getVisibilityStatus, VISIBILITY_COLORS } from './visibility-status';

interface TurbineDetailsProps {
  sceneTurbine: SceneTurbine;
  eye: Eye;
}

/** One turbine's distance, direction, size and surroundings. */
export function TurbineDetails({ sceneTurbine, eye }: TurbineDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatBearing, formatCompassPoint, formatDistance, formatHeight, formatNumber } =
    useFormatter();
  const { turbine, project, distanceM, bearingDeg, tipHeightM, groundElevationM, occludedHeightM } =
    sceneTurbine;
  const status = getVisibilityStatus(sceneTurbine);
  const town = findNearestTown(turbine);
  const riseM = Math.round(sceneTurbine.riseM);
  const riseKey = riseM === 0 ? 'level' : riseM > 0 ? 'higher' : 'lower';
  const tipHeightCount = distanceM / tipHeightM;

  const rows = {
    occludedHeight:
      status === 'partial' || status === 'bladesOnly'
        ? occludedHeightM > 0 &&
          t('overlay.details.lowest', { height: formatHeight(Math.round(occludedHeightM)) })
        : null,
    hubHeight: formatHeight(turbine.hubHeightM),
    rotorDiameter: formatHeight(turbine.rotorDiameterM),
    relativeDistance: t('overlay.details.tipHeights', {
      ratio: formatNumber(tipHeightCount, tipHeightCount < 10 ? 1 : 0),
    }),
    groundElevation:
      groundElevationM === null
        ? UNKNOWN_VALUE
        : t('overlay.details.aboveSeaLevel', { height: formatNumber(groundElevationM) }),
    relativeElevation:
      groundElevationM === null || eye.groundElevationM === null
        ? UNKNOWN_VALUE
        : t(`overlay.details.${riseKey}`, { height: formatHeight(Math.abs(riseM)) }),
    nearestTown:
      town &&
      `${town.item.name}, ${formatDistance(town.distanceM)} ${formatCompassPoint(town.bearingDeg)}`,
    municipality: project.municipality,
  };

  return (
    <View testID="turbine-details" className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Tag label={t(`overlay.visibility.${status}`)} color={VISIBILITY_COLORS[status]} />
        <Tag
          label={t(`common.status.${project.source === 'own' ? 'own' : project.status}`)}
          color={project.source === 'own' ? 'own-project' : 'public-project'}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure label={t('overlay.details.distance')} value={formatDistance(distanceM)} />
        <Figure label={t('overlay.details.direction')} value={formatBearing(bearingDeg)} />
        <Figure label={t('overlay.details.tipHeight')} value={formatHeight(tipHeightM)} />
      </View>
      <RowPanel>
        {(Object.keys(rows) as (keyof typeof rows)[]).map((key) => {
          const value = rows[key];
          return value ? (
            <ListRow key={key} title={t(`overlay.details.${key}`)} value={value} />
          ) : null;
        })}
      </RowPanel>
      {(turbine.dimensionsSource === 'derived' || turbine.dimensionsSource === 'default') && (
        <Notice message={t(`common.caveats.${turbine.dimensionsSource}Dimensions`)} />
      )}
    </View>
  );
}
