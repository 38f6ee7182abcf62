import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { TitleBar } from '~/components/navigation/title-bar';
import { ActionBar } from '~/components/ui/action-bar';
import { FullScreenModal } from '~/components/ui/full-screen-modal';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextField } from '~/components/ui/text-field';
import { parseCoordinatePair } from '~/lib/coordinates/parse-coordinates';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createFittingCamera, createPadding } from '~/lib/map/map-camera';
import { createPointMarker, createTurbineMarkers } from '~/lib/map/plain-markers';
import type { MapCamera, MapViewHandle } from '~/services/map';
import { usePalette } from '~/theme/theme-provider';

import { ThemedMap } from './themed-map';

const CAMERA_PADDING = createPadding(56);
const SURROUNDINGS_RADIUS_M = 5000;

interface PositionPickerProps {
  title: string;
  /** Drawn for reference. */
  turbinePositions?: readonly Position[];
  /** By default the map shows `turbinePositions` with their surroundings. */
  initialCamera?: MapCamera;
  onPick: (position: Position) => void;
  onCancel: () => void;
}

/**
 * Covers the screen while mounted, and lets the user choose a point by a tap or by coordinates.
 * The field is also the path for screen readers and for a build without a map.
 */
export function PositionPicker({
  title,
  turbinePositions = [],
  initialCamera,
  onPick,
  onCancel,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const userPosition = useUserPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [text, setText] = useState('');
  const { value: position, error } = parseCoordinatePair(text);

  const markers = createTurbineMarkers(turbinePositions, palette);
  if (position) markers.push(createPointMarker(position, palette));
  const selectPosition = (tappedPosition: Position): void =>
    setText(formatter.formatPosition(tappedPosition));
  const showTypedPosition = (): void => {
    if (position)
      mapRef.current?.moveCamera(
        createFittingCamera([position, ...turbinePositions], CAMERA_PADDING),
      );
  };

  return (
    <FullScreenModal label={title} onClose={onCancel} testID="position-picker">
      <TitleBar overline={t('map.picker.overline')} title={title} onBack={onCancel} />
      <TextField
        label={t('map.picker.field')}
        hint={t('map.picker.hint')}
        errorMessage={error && error !== 'empty' ? t(`coordinates.${error}`) : undefined}
        placeholder="59.61400, 15.08300"
        value={text}
        onChangeText={setText}
        onSubmitEditing={showTypedPosition}
        autoCorrect={false}
        returnKeyType="done"
        className="px-5 pb-3"
        testID="picker-coordinates"
      />
      <View className="flex-1 border-t border-border">
        <ThemedMap
          ref={mapRef}
          initialCamera={
            initialCamera ??
            createFittingCamera(turbinePositions, CAMERA_PADDING, SURROUNDINGS_RADIUS_M)
          }
          markers={markers}
          userPosition={userPosition}
          onPress={selectPosition}
          onLongPress={selectPosition}
          onMarkersPress={(_markerIds, tappedPosition) => selectPosition(tappedPosition)}
        />
      </View>
      <ActionBar>
        <RaisedButton
          label={t('map.picker.confirm')}
          icon={Check}
          isDisabled={!position}
          onPress={() => position && onPick(position)}
          className="flex-1"
          testID="picker-confirm"
        />
      </ActionBar>
    </FullScreenModal>
  );
}
