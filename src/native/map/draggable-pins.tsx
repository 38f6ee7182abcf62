import { PointAnnotation } from '@rnmapbox/maps';
import { memo, type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { toCoordinates } from '~/lib/geo/geojson';
import type { MapPin, MapViewProps } from '~/services/map';

import { toPosition } from './mapbox-values';

type PinListeners = Pick<MapViewProps, 'onPinPress' | 'onPinDragEnd'>;

interface DraggablePinProps {
  pin: MapPin;
  listenersRef: RefObject<PinListeners>;
}

const styles = StyleSheet.create({
  target: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
  },
  label: { fontFamily: 'ChakraPetch_700Bold', fontSize: 13 },
});

const DraggablePin = memo(function DraggablePin({
  pin,
  listenersRef,
}: DraggablePinProps): ReactElement {
  const { id, position, label, accessibilityLabel, color, contentColor } = pin;
  // A native pin keeps state of its own: a second tap only deselects it, and it stays where it
  // was dropped even when the move is rejected. Remounting after each gesture resets both.
  const [gestureCount, setGestureCount] = useState(0);
  // The children are rasterized once, so a change of appearance needs a remount too.
  const annotationId = [id, gestureCount, label, color, contentColor].join('-');

  return (
    <PointAnnotation
      key={annotationId}
      id={annotationId}
      coordinate={toCoordinates(position)}
      draggable
      // The geometry of this event is not the pin's on iOS.
      onSelected={() => {
        setGestureCount(gestureCount + 1);
        listenersRef.current.onPinPress?.(id);
      }}
      onDragEnd={({ geometry }) => {
        setGestureCount(gestureCount + 1);
        listenersRef.current.onPinDragEnd?.(id, toPosition(geometry.coordinates));
      }}
    >
      <View collapsable={false} aria-label={accessibilityLabel} style={styles.target}>
        <View style={[styles.disc, { backgroundColor: color, borderColor: contentColor }]}>
          <Text allowFontScaling={false} style={[styles.label, { color: contentColor }]}>
            {label}
          </Text>
        </View>
      </View>
    </PointAnnotation>
  );
});

/** On iOS each updated pin refreshes all pins, so new listeners must not re-render them. */
export function DraggablePins({
  pins,
  onPinPress,
  onPinDragEnd,
}: PinListeners & Pick<MapViewProps, 'pins'>): ReactElement {
  const listenersRef = useRef<PinListeners>({});
  useEffect(() => {
    listenersRef.current = { onPinPress, onPinDragEnd };
  }, [onPinPress, onPinDragEnd]);

  return (
    <>
      {pins?.map((pin) => (
        <DraggablePin key={pin.id} pin={pin} listenersRef={listenersRef} />
      ))}
    </>
  );
}
