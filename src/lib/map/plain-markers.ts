import type { Position } from '~/lib/geo/position';
import type { MapMarker } from '~/services/map';
import type { Palette } from '~/theme/palettes';

/** Returns markers that show where turbines stand, for maps on which they cannot be selected. */
export function createTurbineMarkers(
  positions: readonly Position[],
  palette: Palette,
): MapMarker[] {
  return positions.map(({ lat, lon }, index) => ({
    id: `turbine:${index}`,
    position: { lat, lon },
    radiusPx: 8,
    color: palette['public-project'],
    strokeColor: palette.surface,
    contentColor: palette.surface,
    hasRotorIcon: true,
  }));
}

/** Returns the marker of a point that the user has chosen. */
export function createPointMarker(position: Position, palette: Palette): MapMarker {
  return {
    id: 'point',
    position,
    radiusPx: 12,
    color: palette.warning,
    strokeColor: palette.surface,
    contentColor: palette.surface,
    text: '+',
  };
}
