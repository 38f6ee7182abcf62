import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import {
  type Alignment,
  type AlignmentStore,
  selectCorrection,
  setAlignment,
} from '~/lib/alignment/alignment-store';
import { computeCorrection, isImplausible } from '~/lib/alignment/correction';
import { getSunTarget } from '~/lib/alignment/sun';
import type { SensorState, SensorStore } from '~/lib/ar/sensor-store';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Eye } from '~/lib/projection/placement';
import type { Viewport } from '~/lib/projection/viewport';
import { useUpdateSettings } from '~/lib/settings/use-setting';

import { AimingCross } from './aiming-cross';
import { AlignmentPanel } from './alignment-panel';
import { HorizonInstruction } from './horizon-instruction';
import { HorizonLine } from './horizon-line';
import { HorizonSlider } from './horizon-slider';
import { LandmarkInstruction } from './landmark-instruction';
import { SunInstruction } from './sun-instruction';
import { useHorizonMatch } from './use-horizon-match';
import { useLandmarkChoice } from './use-landmark-choice';

/** The sun moves about 0.02° in this time. */
const SUN_UPDATE_INTERVAL_MS = 5000;

interface AlignmentModeProps {
  eye: Eye;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
  sensorStore: SensorStore;
  alignmentStore: AlignmentStore;
  onClose: () => void;
}

function selectCoarseTimeMs({ sample }: SensorState): number {
  const timestampMs = sample?.timestamp ?? 0;
  return timestampMs - (timestampMs % SUN_UPDATE_INTERVAL_MS);
}

/** The aiming aids over the camera's picture, and the panel that operates them. */
export function AlignmentMode({
  eye,
  viewport,
  orientation,
  sensorStore,
  alignmentStore,
  onClose,
}: AlignmentModeProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const [method, setMethod] = useState(alignmentStore.getState().alignment?.method ?? 'landmark');
  const [unconfirmedAlignment, setUnconfirmedAlignment] = useState<Alignment | null>(null);

  const landmarkChoice = useLandmarkChoice(eye, alignmentStore, sensorStore);
  const sun = getSunTarget(eye, useStore(sensorStore, selectCoarseTimeMs));
  const horizon = useHorizonMatch(
    method === 'horizon' ? eye : null,
    alignmentStore,
    orientation,
    viewport,
  );
  const landmark = landmarkChoice.isTooNear ? null : landmarkChoice.landmark;
  const target = { landmark, sun, horizon: null }[method];

  useEffect(() => {
    updateSettings({ isAlignmentHintDismissed: true });
  }, [updateSettings]);
  // An unconfirmed skyline drag ends with its method.
  useEffect(
    () => () => alignmentStore.setState({ draftCorrection: null }),
    [alignmentStore, method],
  );

  function commitAlignment(alignment: Alignment): void {
    setAlignment(alignmentStore, alignment);
    onClose();
  }

  function applyMethod(): void {
    const { sample } = sensorStore.getState();
    if (!sample) return;
    const shownCorrection = selectCorrection(alignmentStore.getState());
    const correction = target
      ? computeCorrection(sample, target, shownCorrection)
      : shownCorrection;
    const alignment = { method, correction, position: eye };
    if (isImplausible(correction)) setUnconfirmedAlignment(alignment);
    else commitAlignment(alignment);
  }

  const formatAngle = (angleDeg: number): string =>
    `${formatter.formatNumber(Math.abs(angleDeg))}°`;
  return (
    <>
      {target && <AimingCross />}
      {horizon.status === 'ready' && (
        <>
          <HorizonLine
            horizonProfile={horizon.horizonProfile}
            viewport={viewport}
            orientation={orientation}
          />
          <HorizonSlider
            alignmentStore={alignmentStore}
            viewport={viewport}
            orientation={orientation}
          />
        </>
      )}
      <AlignmentPanel
        alignmentStore={alignmentStore}
        screenHeightPx={viewport.height}
        method={method}
        onMethodChange={setMethod}
        onApply={target || horizon.status === 'ready' ? applyMethod : undefined}
        onClose={onClose}
      >
        {method === 'landmark' && <LandmarkInstruction choice={landmarkChoice} position={eye} />}
        {method === 'sun' && <SunInstruction sun={sun} />}
        {method === 'horizon' && (
          <HorizonInstruction status={horizon.status} alignmentStore={alignmentStore} />
        )}
      </AlignmentPanel>
      {unconfirmedAlignment && (
        <ConfirmDialog
          isOpen
          title={t('alignment.implausible.title')}
          message={t('alignment.implausible.body', {
            heading: formatAngle(unconfirmedAlignment.correction.headingDeg),
            pitch: formatAngle(unconfirmedAlignment.correction.pitchDeg),
          })}
          confirmLabel={t('alignment.implausible.confirm')}
          cancelLabel={t('common.retry')}
          onConfirm={() => commitAlignment(unconfirmedAlignment)}
          onCancel={() => setUnconfirmedAlignment(null)}
        />
      )}
    </>
  );
}
