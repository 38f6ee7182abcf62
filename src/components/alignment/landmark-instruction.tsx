import MapPin from 'lucide-react-native/icons/map-pin';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '~/components/map/position-picker';
import { RoundButton } from '~/components/ui/round-button';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';

import { InstructionRow } from './instruction-row';
import type { LandmarkChoice } from './use-landmark-choice';

const PICKER_ZOOM = 12;

interface LandmarkInstructionProps {
  choice: LandmarkChoice;
  position: Position;
}

export function LandmarkInstruction({ choice, position }: LandmarkInstructionProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { landmark, isLoading, isTooNear, minDistanceM, suggestNextTurbine, pickPosition } = choice;

  function describeLandmark(): { title?: string; body: string } {
    if (!landmark) {
      if (isLoading) return { body: t('alignment.landmark.searching') };
      return { title: t('alignment.landmark.none'), body: t('alignment.landmark.noneBody') };
    }
    if (isTooNear) {
      const distance = formatter.formatDistance(Math.ceil(minDistanceM / 100) * 100);
      return {
        title: t('alignment.landmark.tooNearTitle'),
        body: t('alignment.landmark.tooNear', { distance }),
      };
    }
    const isTurbine = 'turbineId' in landmark;
    const title = [
      isTurbine ? landmark.projectName : t('alignment.landmark.point'),
      formatter.formatDistance(landmark.distanceM),
      formatter.formatBearing(landmark.bearingDeg),
    ].join(' · ');
    return { title, body: t(`alignment.landmark.${isTurbine ? landmark.side : 'aimAtPoint'}`) };
  }

  return (
    <InstructionRow {...describeLandmark()} isWarning={isTooNear}>
      {suggestNextTurbine && (
        <RoundButton
          icon={SkipForward}
          label={t('alignment.landmark.next')}
          onPress={suggestNextTurbine}
        />
      )}
      <RoundButton
        icon={MapPin}
        label={t('alignment.landmark.pick')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PositionPicker
          title={t('alignment.landmark.pickerTitle')}
          initialCamera={{ center: position, zoom: PICKER_ZOOM }}
          onPick={(pickedPosition) => {
            pickPosition(pickedPosition);
            setIsPickerOpen(false);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </InstructionRow>
  );
}
