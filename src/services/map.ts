import type { ComponentType, Ref } from 'react';

import type { Bounds, Position } from '~/lib/geo/position';
import type { ColorScheme } from '~/theme/palettes';

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  | { center: Position; zoom: number; padding?: EdgeInsets }
  | { bounds: Bounds; padding: EdgeInsets };

export interface MapRegion {
  bounds: Bounds;
  center: Position;
  zoom: number;
}

/** A disc drawn by a map layer, with no React view. Later markers are drawn above earlier ones. */
export interface MapMarker {
  id: string;
  position: Position;
  radiusPx: number;
  color: string;
  strokeColor: string;
  /** The colour of `text` or of the rotor icon. */
  contentColor: string;
  text?: string;
  hasRotorIcon?: boolean;
  /** A name drawn below the disc, where it does not collide with another. */
  caption?: string;
}

/** A translucent polygon with an outline, or a dashed line. */
export interface MapShape {
  id: string;
  kind: 'area' | 'line';
  /** The ring of an area is not closed: the first position is not repeated. */
  positions: Position[];
  color: string;
}

/** A draggable, numbered pin. The map re-renders a pin only when its object identity changes. */
export interface MapPin {
  id: string;
  position: Position;
  label: string;
  accessibilityLabel: string;
  color: string;
  contentColor: string;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  colorScheme: ColorScheme;
  initialCamera: MapCamera;
  markers?: readonly MapMarker[];
  shapes?: readonly MapShape[];
  pins?: readonly MapPin[];
  userPosition?: Position | null;
  /** Keeps the provider's logo and attribution above whatever covers the map's bottom edge. */
  attributionInsetPx?: number;
  /** A tap on empty ground. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Receives every marker within a 44-point square around the tap. */
  onMarkersPress?: (markerIds: string[], position: Position) => void;
  onPinPress?: (pinId: string) => void;
  onPinDragEnd?: (pinId: string, position: Position) => void;
  /** Fires when the map first appears and whenever the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** The style or a tile failed to load, or the provider refused. It can repeat. */
  onLoadError?: () => void;
}

export interface OfflinePack {
  name: string;
  title: string;
  sizeBytes: number;
  isComplete: boolean;
}

export interface OfflinePackRequest {
  /** Unique. An existing pack with this name is replaced. */
  name: string;
  title: string;
  bounds: Bounds;
  colorScheme: ColorScheme;
  onProgress: (fraction: number) => void;
  /** Aborting removes the partial pack and rejects the download. */
  signal: AbortSignal;
}

export interface MapService {
  /** North stays up. It fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Resolves when the download is complete. A failed download leaves no pack. */
  downloadOfflinePack(request: OfflinePackRequest): Promise<void>;
  listOfflinePacks(): Promise<OfflinePack[]>;
  deleteOfflinePack(name: string): Promise<void>;
}
