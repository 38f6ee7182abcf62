import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getPositionGrade, isCalibrationNeeded } from '~/lib/ar/accuracy';
import type { SensorState, SensorStore } from '~/lib/ar/sensor-store';
import { usePalette } from '~/theme/theme-provider';

import { FigureEightPicture } from './figure-eight-picture';
import { FloatingMessage } from './floating-message';

type Warning = 'tooUncertain' | 'positionSilent' | 'calibrate';

function selectWarning(state: SensorState): Warning | null {
  if (getPositionGrade(state) === 'tooUncertain') return 'tooUncertain';
  if (state.positionStatus === 'silent') return 'positionSilent';
  return isCalibrationNeeded(state) ? 'calibrate' : null;
}

interface SensorWarningProps {
  sensorStore: SensorStore;
  /** Android's compass level can be wrong in both directions, so its hint can be dismissed. */
  isCalibrationHintDismissed: boolean;
  onDismissCalibrationHint: () => void;
  /** A lesser message, shown while there is no warning. */
  children?: ReactNode;
}

/** The one most serious warning about the sensors. The overlay stays on below it. */
export function SensorWarning({
  sensorStore,
  isCalibrationHintDismissed,
  onDismissCalibrationHint,
  children,
}: SensorWarningProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const warning = useStore(sensorStore, selectWarning);
  const isCalibrationHint = warning === 'calibrate';
  if (!warning || (isCalibrationHint && isCalibrationHintDismissed)) return <>{children}</>;

  return (
    <FloatingMessage
      graphic={
        isCalibrationHint ? (
          <FigureEightPicture />
        ) : (
          <TriangleAlert size={22} color={palette.warning} />
        )
      }
      title={t(`ar.warnings.${warning}.title`)}
      body={t(`ar.warnings.${warning}.body`)}
      color="warning"
      onDismiss={isCalibrationHint ? onDismissCalibrationHint : undefined}
      testID="sensor-warning"
    />
  );
}
