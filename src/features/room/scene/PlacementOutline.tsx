import { Polygon } from 'react-native-svg';

import { getSpriteCenter } from './propGeometry';
import { RoomSvg } from './RoomSvg';
import { getPropArea, getSurface, isWallItem, type PlacedProp } from '../../../domain/room/placement';
import { projectCell, type Point } from '../../../domain/room/roomGeometry';
import { COLORS_BY_SCHEME } from '../../../ui/theme/colors';
import { getPropSprite } from '../sprites/sprites';

/** The room's art is light in both colour schemes. */
const { receivedBar, jellyBar, tones } = COLORS_BY_SCHEME.light;
export const OUTLINE_COLORS = { valid: receivedBar, blocked: tones.overdue.text, selected: jellyBar };

/** In art pixels, above and below a wall item. */
const WALL_OUTLINE_PADDING = 4;

interface PlacementOutlineProps {
  placedProp: PlacedProp;
  status: keyof typeof OUTLINE_COLORS;
  scale: number;
}

/** Tints the floor cells or the part of the wall that `placedProp` covers. */
export function PlacementOutline({ placedProp, status, scale }: PlacementOutlineProps) {
  const corners = isWallItem(placedProp.propId) ? listWallCorners(placedProp) : listFloorCorners(placedProp);
  // A tint is drawn over a selected rug or wall item, and would change its colours.
  const isTinted = status !== 'selected' || getSurface(placedProp) === 'floor';
  return (
    <RoomSvg scale={scale}>
      <Polygon
        testID={`placement-${status}`}
        points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={OUTLINE_COLORS[status]}
        fillOpacity={isTinted ? 0.35 : 0}
        stroke={OUTLINE_COLORS[status]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </RoomSvg>
  );
}

function listFloorCorners(placedProp: PlacedProp): Point[] {
  const { x, y, width, depth } = getPropArea(placedProp);
  return [
    projectCell(x, y),
    projectCell(x + width, y),
    projectCell(x + width, y + depth),
    projectCell(x, y + depth),
  ];
}

function listWallCorners(placedProp: PlacedProp): Point[] {
  const { x, y, width, depth } = getPropArea(placedProp);
  const start = projectCell(x, y);
  const end = getSurface(placedProp) === 'right' ? projectCell(x + width, y) : projectCell(x, y + depth);
  const halfSlope = (end.y - start.y) / 2;
  const centerY = getSpriteCenter(placedProp).y;
  const halfHeight =
    getPropSprite(placedProp.propId, placedProp.rotation).height / 2 - halfSlope + WALL_OUTLINE_PADDING;
  return [
    { x: start.x, y: centerY - halfSlope - halfHeight },
    { x: end.x, y: centerY + halfSlope - halfHeight },
    { x: end.x, y: centerY + halfSlope + halfHeight },
    { x: start.x, y: centerY - halfSlope + halfHeight },
  ];
}
