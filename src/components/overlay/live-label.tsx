import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { PlacedLabel } from '~/lib/overlay/label-layout';
import { type FreeArea, getLabelStyle } from '~/lib/overlay/label-pose';
import type { CameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';

import { TurbineLabel } from './turbine-label';

const MIN_TOUCH_TARGET_PX = 44;

interface LiveLabelProps {
  label: PlacedLabel;
  camera: DerivedValue<CameraMatrix>;
  orientation: SharedValue<CameraOrientation>;
  viewport: Viewport;
  freeArea: FreeArea;
  isSelected: boolean;
  onPress: (turbineId: string) => void;
}

/** A label that follows its turbine. Screen readers get the same facts from the turbine list. */
export const LiveLabel = memo(function LiveLabel({
  label,
  camera,
  orientation,
  viewport,
  freeArea,
  isSelected,
  onPress,
}: LiveLabelProps): ReactElement {
  // The worklet captures these, and not the label, whose turbine refers to a whole project.
  const { direction, widthPx, heightPx } = label;
  const onScreenStyle = useDerivedValue(() =>
    getLabelStyle(
      { direction, widthPx, heightPx },
      camera.get(),
      orientation.get().rollDeg,
      viewport,
      freeArea,
      isSelected,
    ),
  );
  const animatedStyle = useAnimatedStyle(
    () => onScreenStyle.get() ?? { opacity: 0, transform: [{ translateX: -widthPx }] },
  );
  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', left: -widthPx / 2, top: -heightPx / 2 }, animatedStyle]}
    >
      <Pressable
        tabIndex={-1}
        hitSlop={(MIN_TOUCH_TARGET_PX - heightPx) / 2}
        onPress={() => onPress(label.sceneTurbine.turbine.id)}
        className="active:opacity-60"
      >
        <TurbineLabel label={label} isSelected={isSelected} />
      </Pressable>
    </Animated.View>
  );
});
