import { createDirection, type Direction, getSeparationDeg } from '~/lib/projection/direction';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { getDiagonalFovDeg, type Viewport } from '~/lib/projection/viewport';
import { compareDistances, type Scene, type SceneTurbine } from '~/lib/scene/scene';

import type { DrawingItem } from './drawing';
import { createRotorTile, type RotorTile } from './rotor-tile';
import { assignToCells, type GridCell } from './static-tiles';

/** Rotor tiles are painted over the cells of their layer. */
export interface OverlayLayer {
  cells: GridCell[];
  /** Farthest first. */
  rotorTiles: RotorTile[];
}

/** Each takes up to five of the 100 animated views that a frame may update. */
const MAX_TURNING_ROTOR_COUNT = 9;

/** Views stay mounted this many diagonal fields of view from the camera's axis. */
const MOUNT_RADIUS_RATIO = 1.75;

/** Returns every turbine and marker in the view range, nearest first. */
export function listDrawnTurbines(scene: Scene): SceneTurbine[] {
  return scene.turbines.concat(scene.nearbyTurbines, scene.builtTurbines).sort(compareDistances);
}

/**
 * Splits `turbines`, sorted nearest first, into a back and a front layer. The nearest rotors turn.
 * The front layer holds the turbines that are too large for a tile of their own.
 */
export function planOverlay(turbines: readonly SceneTurbine[], viewport: Viewport): OverlayLayer[] {
  const back = { items: [] as DrawingItem[], rotorTiles: [] as RotorTile[] };
  const front = { items: [] as DrawingItem[], rotorTiles: [] as RotorTile[] };
  let candidateCount = 0;

  for (const sceneTurbine of turbines) {
    const showsRotor =
      sceneTurbine.role !== 'built' && sceneTurbine.occludedHeightM < sceneTurbine.tipHeightM;
    if (!showsRotor || candidateCount === MAX_TURNING_ROTOR_COUNT) {
      back.items.push({ sceneTurbine });
      continue;
    }
    candidateCount += 1;
    const rotorTile = createRotorTile(sceneTurbine, viewport);
    if (rotorTile?.includesTower) {
      back.rotorTiles.push(rotorTile);
    } else {
      front.items.push({ sceneTurbine, isTowerOnly: rotorTile !== null });
      if (rotorTile) front.rotorTiles.push(rotorTile);
    }
  }
  return [back, front].map(({ items, rotorTiles }) => ({
    cells: assignToCells(items.reverse(), viewport),
    rotorTiles: rotorTiles.reverse(),
  }));
}

/** Returns a test for the directions that a fast pan can bring into view before the next render. */
export function createMountFilter(
  orientation: CameraOrientation,
  viewport: Viewport,
): (unitDirection: Direction) => boolean {
  const forward = createDirection(orientation.headingDeg, orientation.pitchDeg);
  const radiusDeg = getDiagonalFovDeg(viewport) * MOUNT_RADIUS_RATIO;
  return (unitDirection) => getSeparationDeg(unitDirection, forward) <= radiusDeg;
}
