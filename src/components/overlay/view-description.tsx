import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Formatter } from '~/lib/i18n/formatter';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { EDGE_SIDES, type ViewSummary } from '~/lib/overlay/view-summary';

/** The description is announced once it has stayed the same this long, and so not during a pan. */
const ANNOUNCEMENT_DELAY_MS = 1500;

interface ViewDescriptionProps {
  summary: ViewSummary;
  /** Turbines of other planned and permitted projects that can be seen on the screen. */
  nearbyCount: number;
  isAnnounced: boolean;
}

function describeView(
  { summary, nearbyCount }: ViewDescriptionProps,
  t: TFunction,
  formatter: Formatter,
): string {
  const visibleTurbines = summary.onScreenTurbines.filter(
    ({ visibility }) => visibility !== 'occluded',
  );
  const occludedCount = summary.onScreenTurbines.length - visibleTurbines.length;
  const [nearest] = visibleTurbines;
  const sentences: string[] = [
    nearest
      ? t('overlay.description.inView', {
          count: visibleTurbines.length,
          distance: formatter.formatDistance(nearest.distanceM),
          height: formatter.formatHeight(nearest.tipHeightM),
        })
      : t('overlay.description.noneInView'),
  ];
  if (occludedCount > 0)
    sentences.push(t('overlay.description.occluded', { count: occludedCount }));
  if (nearbyCount > 0) sentences.push(t('overlay.description.nearby', { count: nearbyCount }));
  for (const side of EDGE_SIDES) {
    const count = summary.offScreenCounts[side];
    if (count > 0)
      sentences.push(
        t(`overlay.description.${side}`, { turbines: t('common.turbineCount', { count }) }),
      );
  }
  return sentences.join(' ');
}

/** Tells a screen reader what is in view, on focus and whenever the phone comes to rest. */
export function ViewDescription(props: ViewDescriptionProps): ReactElement {
  const { t } = useTranslation();
  const description = describeView(props, t, useFormatter());
  useEffect(() => {
    if (!props.isAnnounced) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(description),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [description, props.isAnnounced]);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID="view-description"
      style={StyleSheet.absoluteFill}
    />
  );
}
