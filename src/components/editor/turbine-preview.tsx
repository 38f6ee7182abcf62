import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { Figure } from '~/components/ui/figure';
import { Panel } from '~/components/ui/panel';
import { getBearingDeg, getDistanceM } from '~/lib/geo/great-circle';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getTipHeightM } from '~/lib/projects/project';

import { ScaleDrawing } from './scale-drawing';
import { useEnteredDimensions, useEnteredPosition } from './turbine-form-context';

/** The drawing and the figures that follow from the fields as they are typed. */
export function TurbinePreview(): ReactElement {
  const { t } = useTranslation();
  const { formatBearing, formatDistance, formatHeight } = useFormatter();
  const userPosition = useUserPosition();
  const position = useEnteredPosition();
  const dimensions = useEnteredDimensions();

  return (
    <Panel className="flex-row overflow-hidden">
      <ScaleDrawing dimensions={dimensions} />
      <View className="flex-1 justify-center gap-2.5 py-3 pl-4 pr-2">
        <Figure
          label={t('editor.tipHeight')}
          value={formatHeight(dimensions && getTipHeightM(dimensions))}
          color="primary"
          testID="tip-height"
        />
        <Figure
          label={t('editor.distance')}
          value={formatDistance(userPosition && position && getDistanceM(userPosition, position))}
          testID="turbine-distance"
        />
        <Figure
          label={t('editor.bearing')}
          value={formatBearing(userPosition && position && getBearingDeg(userPosition, position))}
          testID="turbine-bearing"
        />
      </View>
    </Panel>
  );
}
