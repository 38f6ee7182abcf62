import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVisibilityStatus } from '~/components/overlay/visibility-status';
import { RowPanel } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { type Pair, type Side, SIDES } from '~/lib/compare/alternative-pair';
import { UNKNOWN_VALUE } from '~/lib/i18n/formatter';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { type Alternative, getMaxTipHeightM } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';

const FIGURE_NAMES = ['turbineCount', 'maxTipHeight', 'nearestTurbine', 'visibleCount'] as const;
const VISIBILITY_STATUSES = ['full', 'partial', 'bladesOnly', 'occluded', 'outOfRange'] as const;

interface FigureTableProps {
  alternatives: Pair<Alternative>;
  /** Null without a viewpoint, and while the terrain loads. */
  scenes: Pair<Scene | null>;
}

export function FigureTable({ alternatives, scenes }: FigureTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatHeight, formatDistance } = useFormatter();

  function getFigures(side: Side): Record<(typeof FIGURE_NAMES)[number], string> {
    const { turbines } = alternatives[side];
    const scene = scenes[side];
    return {
      turbineCount: formatNumber(turbines.length),
      maxTipHeight: formatHeight(getMaxTipHeightM(turbines)),
      nearestTurbine: formatDistance(scene?.nearestTurbine?.distanceM),
      visibleCount: scene
        ? t('compare.countOfTotal', { part: scene.visibleCount, total: turbines.length })
        : UNKNOWN_VALUE,
    };
  }

  /** A screen reader hears a row at once, with each value after its alternative's name. */
  function describeRow(label: string, values: readonly (string | number)[]): string {
    return [label, ...SIDES.map((side) => `${alternatives[side].name}: ${values[side]}`)].join(
      '. ',
    );
  }

  const figures = SIDES.map(getFigures);
  const statusesBySide = scenes.map((scene) =>
    scene ? [...scene.turbines, ...scene.outOfRangeTurbines].map(getVisibilityStatus) : [],
  );
  const visibilityRows = VISIBILITY_STATUSES.map((status) => ({
    label: t(`overlay.visibility.${status}`),
    counts: statusesBySide.map((statuses) => statuses.filter((other) => other === status).length),
  })).filter(({ counts }) => counts.some((count) => count > 0));

  return (
    <RowPanel>
      {FIGURE_NAMES.map((name) => {
        const label = t(`compare.${name}`);
        const values = figures.map((figure) => figure[name]);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={describeRow(label, values)}
            className="py-2"
          >
            <Typography variant="label" color="text-muted" className="text-center">
              {label}
            </Typography>
            <View className="flex-row">
              {SIDES.map((side) => (
                <Typography
                  key={side}
                  variant="figure"
                  testID={`compare-${name}-${side}`}
                  className="flex-1 text-center"
                >
                  {values[side]}
                </Typography>
              ))}
            </View>
          </View>
        );
      })}
      {visibilityRows.length > 0 && (
        <View className="gap-1 py-2.5">
          {visibilityRows.map(({ label, counts }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={describeRow(label, counts)}
              className="flex-row items-center"
            >
              <Typography variant="compact" className="ml-[19.5%] w-[11%] text-center">
                {counts[0]}
              </Typography>
              <Typography variant="caption" color="text-secondary" className="w-[39%] text-center">
                {label}
              </Typography>
              <Typography variant="compact" className="w-[11%] text-center">
                {counts[1]}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </RowPanel>
  );
}
