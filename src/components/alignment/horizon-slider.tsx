import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { type AlignmentStore, shiftDraft } from '~/lib/alignment/alignment-store';
import { getDragAngleDeg } from '~/lib/alignment/horizon-match';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';

import { useHeadingCorrection } from './use-heading-correction';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_DEG = 1;

interface HorizonSliderProps {
  alignmentStore: AlignmentStore;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
}

/** The surface on which the skyline is dragged. A screen reader adjusts it as a slider. */
export function HorizonSlider({
  alignmentStore,
  viewport,
  orientation,
}: HorizonSliderProps): ReactElement {
  const { t } = useTranslation();
  const { headingDeg, headingText } = useHeadingCorrection(alignmentStore);
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(1)
        .onChange(({ changeX, changeY }) => {
          const angleDeg = getDragAngleDeg(
            { x: changeX, y: changeY },
            orientation.get().rollDeg,
            viewport,
          );
          shiftDraft(alignmentStore, angleDeg);
        }),
    [alignmentStore, orientation, viewport],
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('alignment.horizon.slider')}
        aria-valuemin={-180}
        aria-valuemax={180}
        // Android accepts only integers here.
        aria-valuenow={Math.round(headingDeg)}
        aria-valuetext={headingText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // A greater heading moves the drawing to the left.
        onAccessibilityAction={({ nativeEvent }) =>
          shiftDraft(
            alignmentStore,
            nativeEvent.actionName === 'increment'
              ? -ACCESSIBILITY_STEP_DEG
              : ACCESSIBILITY_STEP_DEG,
          )
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
