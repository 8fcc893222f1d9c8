import { range } from 'es-toolkit';
import { Path } from 'react-native-svg';

import { RoomSvg } from './RoomSvg';
import { GRID_SIZE, projectCell, type Point } from '../../../domain/room/roomGeometry';

const GRID_COLOR = 'rgba(74, 54, 50, 0.3)';
const GRID_PATH = range(1, GRID_SIZE)
  .flatMap((index) => [
    createLinePath(projectCell(index, 0), projectCell(index, GRID_SIZE)),
    createLinePath(projectCell(0, index), projectCell(GRID_SIZE, index)),
  ])
  .join('');

export function FloorGrid({ scale }: { scale: number }) {
  return (
    <RoomSvg scale={scale}>
      <Path d={GRID_PATH} stroke={GRID_COLOR} strokeWidth={0.6} />
    </RoomSvg>
  );
}

function createLinePath(start: Point, end: Point): string {
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}
