import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedMap } from '~/components/map/themed-map';
import { Figure } from '~/components/ui/figure';
import { Panel } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createFittingCamera, createPadding } from '~/lib/map/map-camera';
import { getMaxTipHeightM } from '~/lib/projects/project';
import type { ImportedTurbine } from '~/lib/turbine-layouts/layout';
import type { MapMarker, MapViewHandle } from '~/services/map';
import { useServices } from '~/services/services';
import { usePalette } from '~/theme/theme-provider';

const MAP_PADDING = createPadding(44);
const MIN_MAP_RADIUS_M = 500;
const NUMBERED_RADIUS_PX = 12;
const DOT_RADIUS_PX = 5;
/** More numbered markers than this would cover each other. */
const MAX_NUMBERED_COUNT = 25;

interface LayoutOverviewProps {
  turbines: ImportedTurbine[];
  rejectedCount: number;
}

/** One alternative on a map, each turbine marked with its row number, above the key figures. */
export function LayoutOverview({ turbines, rejectedCount }: LayoutOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const palette = usePalette();
  const { formatHeight, formatNumber } = useFormatter();
  const mapRef = useRef<MapViewHandle>(null);
  const turbineValues = useMemo(() => turbines.map(({ values }) => values), [turbines]);
  const camera = useMemo(
    () => createFittingCamera(turbineValues, MAP_PADDING, MIN_MAP_RADIUS_M),
    [turbineValues],
  );
  const isNumbered = turbines.length <= MAX_NUMBERED_COUNT;
  const markers = useMemo(
    () =>
      turbines.map(({ rowNumber, values }, index): MapMarker => ({
        id: String(index),
        position: values,
        radiusPx: isNumbered ? NUMBERED_RADIUS_PX : DOT_RADIUS_PX,
        color: palette['own-project'],
        strokeColor: palette.surface,
        contentColor: palette.surface,
        text: isNumbered ? String(rowNumber) : undefined,
      })),
    [turbines, isNumbered, palette],
  );

  useEffect(() => {
    mapRef.current?.moveCamera(camera);
  }, [camera]);

  return (
    <Panel className="overflow-hidden">
      {turbines.length > 0 && (
        <View className="h-56 border-b border-border">
          <ThemedMap ref={mapRef} initialCamera={camera} markers={markers} />
          {map && isNumbered && (
            <View
              pointerEvents="none"
              className="absolute right-2 top-2 rounded-full border border-border bg-surface/95 px-2.5 py-0.5"
            >
              <Typography variant="fine" color="text-secondary">
                {t('files.preview.markerLegend')}
              </Typography>
            </View>
          )}
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-3 px-4 py-3">
        <Figure
          label={t('files.preview.turbines')}
          value={formatNumber(turbines.length)}
          testID="import-turbine-count"
        />
        <Figure
          label={t('files.preview.maxTipHeight')}
          value={formatHeight(getMaxTipHeightM(turbineValues))}
          testID="import-tip-height"
        />
        <Figure
          label={t('files.preview.rejected')}
          value={formatNumber(rejectedCount)}
          color={rejectedCount > 0 ? 'danger' : undefined}
        />
      </View>
    </Panel>
  );
}
