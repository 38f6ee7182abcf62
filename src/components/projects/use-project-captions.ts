import { useTranslation } from 'react-i18next';

import { useUserPosition } from '~/components/location/use-user-position';
import { findNearest } from '~/lib/geo/great-circle';
import { UNKNOWN_VALUE } from '~/lib/i18n/formatter';
import { preventLineBreaks } from '~/lib/i18n/prevent-line-breaks';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { ProjectSummary } from '~/lib/projects/project';

/** Compares calendar days in the phone's time zone. */
function isDaysAgo(isoDate: string, dayCount: number): boolean {
  const day = new Date();
  day.setDate(day.getDate() - dayCount);
  return new Date(isoDate).toDateString() === day.toDateString();
}

/** Returns a row's two lines, such as "5 turbines · 2 alternatives" and "8.1 km away · edited today". */
export function useProjectCaptions({
  turbinePositions,
  alternativeCount,
  updatedAt,
}: ProjectSummary): [string, string] {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const userPosition = useUserPosition();
  const nearest = userPosition && findNearest(userPosition, turbinePositions);

  function describeLastEdit(): string {
    if (isDaysAgo(updatedAt, 0)) return t('projects.editedToday');
    if (isDaysAgo(updatedAt, 1)) return t('projects.editedYesterday');
    return t('projects.editedOn', { date: formatDate(updatedAt) });
  }

  const turbines = t('common.turbineCount', { count: turbinePositions.length });
  const alternatives = t('common.alternativeCount', { count: alternativeCount });
  const distance = nearest
    ? t('projects.distanceAway', { distance: formatDistance(nearest.distanceM) })
    : UNKNOWN_VALUE;
  return [
    `${turbines} · ${alternatives}`,
    `${distance} · ${preventLineBreaks(describeLastEdit())}`,
  ];
}
