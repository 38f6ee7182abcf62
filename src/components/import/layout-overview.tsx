import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedMap } from '~/components/map/themed-map';
import { Figure } from '~/components/ui/figure';
import { Notice } from '~/components/ui/notice';
import { Panel } from '~/components/ui/panel';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createFittingCamera, createPadding } from '~/lib/map/map-camera';
import { getMaxTipHeightM } from '~/lib/projects/project';
import type { ImportedTurbine, Layout } from '~/lib/turbine-layouts/layout';
import { formatRowRanges, listLayoutWarnings } from '~/lib/turbine-layouts/review-layout';
import type { MapMarker, MapViewHandle } from '~/services/map';
import { usePalette } from '~/theme/theme-provider';

const MAP_PADDING = createPadding(36);
const MARKER_RADIUS_PX = 12;

interface LayoutOverviewProps {
  turbines: ImportedTurbine[];
  rejectedCount: number;
}

/** One alternative on a map, each turbine marked with its row number, above the key figures. */
export function LayoutOverview({ turbines, rejectedCount }: LayoutOverviewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatHeight, formatNumber } = useFormatter();
  const mapRef = useRef<MapViewHandle>(null);
  const turbineValues = useMemo(() => turbines.map(({ values }) => values), [turbines]);
  const camera = useMemo(() => createFittingCamera(turbineValues, MAP_PADDING), [turbineValues]);
  const markers = useMemo(
    () =>
      turbines.map(({ rowNumber, values }, index): MapMarker => ({
        id: String(index),
        position: values,
        radiusPx: MARKER_RADIUS_PX,
        color: palette['own-project'],
        strokeColor: palette.surface,
        contentColor: palette.surface,
        text: String(rowNumber),
      })),
    [turbines, palette],
  );

  useEffect(() => mapRef.current?.moveCamera(camera), [camera]);

  return (
    <Panel className="overflow-hidden">
      {turbines.length > 0 && (
        <View className="h-56 border-b border-border">
          <ThemedMap ref={mapRef} initialCamera={camera} markers={markers} />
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

export function LayoutWarnings({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const warnings = useMemo(() => listLayoutWarnings(layout), [layout]);
  return (
    <>
      {warnings.map(({ code, rowNumbers }) => {
        const rows = t('files.preview.rows', {
          count: rowNumbers.length,
          ranges: formatRowRanges(rowNumbers),
        });
        return <Notice key={code} tone="warning" message={t(`files.warnings.${code}`, { rows })} />;
      })}
    </>
  );
}
