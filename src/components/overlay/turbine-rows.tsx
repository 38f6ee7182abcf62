import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { SceneTurbine } from '~/lib/scene/scene';

import { ROLE_COLORS } from './overlay-colors';
import { getVisibilityStatus } from './visibility-status';

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 40;

interface TurbineRowsProps {
  heading: string;
  turbines: readonly SceneTurbine[];
  onSelect: (turbineId: string) => void;
}

/** A titled list of turbines of one role, which grows a page at a time. */
export function TurbineRows({
  heading,
  turbines,
  onSelect,
}: TurbineRowsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatBearing, formatDistance, formatHeight } = useFormatter();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  const [first] = turbines;
  if (!first) return null;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View
          className="size-2.5 rounded-full"
          style={{ backgroundColor: ROLE_COLORS[first.role] }}
        />
        <Typography role="heading" variant="label" color="text-secondary" className="flex-1">
          {heading}
        </Typography>
      </View>
      <RowPanel>
        {turbines.slice(0, rowCount).map((sceneTurbine) => {
          const { turbine, project, role, number, distanceM, bearingDeg, tipHeightM } =
            sceneTurbine;
          const name =
            role === 'viewed' ? t('overlay.turbineName', { number }) : `${project.name} ${number}`;
          const status = t(`overlay.visibility.${getVisibilityStatus(sceneTurbine)}`);
          return (
            <ListRow
              key={turbine.id}
              testID={`turbine-row-${turbine.id}`}
              title={`${name} · ${formatDistance(distanceM)}`}
              subtitle={`${status} · ${formatBearing(bearingDeg)} · ${formatHeight(tipHeightM)}`}
              onPress={() => onSelect(turbine.id)}
            />
          );
        })}
        {turbines.length > rowCount && (
          <TextButton
            label={t('overlay.list.showMore', { remaining: turbines.length - rowCount })}
            onPress={() => setRowCount(rowCount + NEXT_PAGE_SIZE)}
          />
        )}
      </RowPanel>
    </View>
  );
}
