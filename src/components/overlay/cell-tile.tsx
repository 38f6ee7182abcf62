import { memo, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { drawStaticTile, type GridCell, type StaticTile } from '~/lib/overlay/static-tiles';
import type { CameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';

import { DrawingFigure } from './drawing-figure';
import { PIVOT_OFFSET_PX, ProjectedTile, useTilePose } from './projected-tile';

interface CellTileProps {
  cell: GridCell;
  camera: DerivedValue<CameraMatrix>;
  viewport: Viewport;
  showsOutlines: boolean;
}

function DrawnCell({
  tile,
  cell,
  camera,
  viewport,
}: CellTileProps & { tile: StaticTile }): ReactElement {
  const pose = useTilePose(tile.frame, camera, viewport);
  const { left, top, right, bottom } = tile.crop;
  return (
    <ProjectedTile pose={pose} focalLengthPx={viewport.focalLengthPx}>
      <Svg
        width={right - left}
        height={bottom - top}
        viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
        style={{
          position: 'absolute',
          left: PIVOT_OFFSET_PX + left - cell.viewport.width / 2,
          top: PIVOT_OFFSET_PX + top - cell.viewport.height / 2,
        }}
      >
        <DrawingFigure drawing={tile.drawing} />
      </Svg>
    </ProjectedTile>
  );
}

/** The still turbines of one grid cell. They are drawn when it mounts and when the scene changes. */
export const CellTile = memo(function CellTile(props: CellTileProps): ReactElement | null {
  const tile = drawStaticTile(props.cell, props.showsOutlines);
  return tile && <DrawnCell {...props} tile={tile} />;
});
