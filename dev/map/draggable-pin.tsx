import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { toCoordinates } from '~/lib/geo/geojson';
import type { MapPin, MapViewProps } from '~/services/map';

import { toPosition } from './map-features';

interface DraggablePinProps {
  map: MapLibreMap;
  pin: MapPin;
  getProps: () => MapViewProps;
}

export const DraggablePin = memo(function DraggablePin({
  map,
  pin,
  getProps,
}: DraggablePinProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({
      element,
      anchor: 'bottom',
      draggable: Boolean(getProps().onPinDragEnd),
    });
    marker.setLngLat(toCoordinates(pin.position)).addTo(map);
    marker.on('dragend', () => getProps().onPinDragEnd?.(pin.id, toPosition(marker.getLngLat())));
    const pressPin = (): void => getProps().onPinPress?.(pin.id);
    element.addEventListener('click', pressPin);
    element.setAttribute('role', 'button');
    element.setAttribute('aria-label', pin.accessibilityLabel);
    element.setAttribute('data-testid', `map-pin-${pin.id}`);
    return () => {
      element.removeEventListener('click', pressPin);
      marker.remove();
    };
  }, [element, getProps, map, pin]);

  return createPortal(
    <svg width={44} height={44} aria-hidden style={{ display: 'block' }}>
      <path
        d="M22 43C16 35 8 28 8 19a14 14 0 0 1 28 0c0 9-8 16-14 24Z"
        fill={pin.color}
        stroke={pin.contentColor}
      />
      <text
        x={22}
        y={24}
        textAnchor="middle"
        fontFamily="ChakraPetch_700Bold"
        fontSize={13}
        fill={pin.contentColor}
      >
        {pin.label}
      </text>
    </svg>,
    element,
  );
});
