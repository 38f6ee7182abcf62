import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { BearingScale } from '~/components/overlay/bearing-scale';
import { useSampledOrientation } from '~/components/overlay/use-sampled-orientation';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getHorizontalFovDeg } from '~/lib/projection/viewport';
import { turnOrientation } from '~/lib/viewpoints/look-direction';

import type { LookAround } from './use-look-around';

/** The heading and pitch change of each action, in horizontal fields of view. */
const ACTION_TURNS: Record<string, [number, number]> = {
  increment: [0.5, 0],
  decrement: [-0.5, 0],
  lookUp: [0, 0.25],
  lookDown: [0, -0.25],
};

/** The compass strip, as the control with which a screen reader does what a drag does. */
export function DirectionControl({
  orientation,
  viewport,
}: Pick<LookAround, 'orientation' | 'viewport'>): ReactElement {
  const { t } = useTranslation();
  const { formatBearing } = useFormatter();
  const { headingDeg } = useSampledOrientation(orientation);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const [headingRatio, pitchRatio] = ACTION_TURNS[nativeEvent.actionName] ?? [0, 0];
    const fovDeg = getHorizontalFovDeg(viewport);
    orientation.set(turnOrientation(orientation.get(), headingRatio * fovDeg, pitchRatio * fovDeg));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('viewpoint.view.direction')}
      aria-valuemin={0}
      aria-valuemax={360}
      aria-valuenow={Math.round(headingDeg)}
      aria-valuetext={formatBearing(headingDeg)}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'lookUp', label: t('viewpoint.view.lookUp') },
        { name: 'lookDown', label: t('viewpoint.view.lookDown') },
      ]}
      onAccessibilityAction={handleAction}
      testID="direction-control"
    >
      <View aria-hidden>
        <BearingScale orientation={orientation} />
      </View>
    </View>
  );
}
