import type { ColorName } from './palette';
import type { Model, Vector } from './rendering/model';
import { cycleColors } from './rendering/paints';
import { createBox } from './rendering/shapes';
import { WALL_HEIGHT, WALL_WIDTH } from '../../src/domain/room/roomGeometry';

const PLANK_WIDTH = 8;
const PLANK_LENGTH = 48;
const PLANK_STAGGER = 18;

function getPlankColor([x, y]: Vector): ColorName {
  const plankIndex = Math.floor(y / PLANK_WIDTH);
  const isSeam = y % PLANK_WIDTH < 1 || (x + plankIndex * PLANK_STAGGER) % PLANK_LENGTH < 1;
  return isSeam ? 'floorSeam' : cycleColors(plankIndex, ['floorDark', 'floorLight']);
}

/** The walls themselves are left open for the user's wallpaper. */
export const ROOM_SHELL: Model = {
  foundation: [createBox([0, 0, -5], [WALL_WIDTH, WALL_WIDTH, 4]), 'wood'],
  planks: [createBox([0, 0, -1], [WALL_WIDTH, WALL_WIDTH, 1]), getPlankColor],
  rightSkirting: [createBox([0, -1, 0], [WALL_WIDTH, 1, 3]), 'white', 'unlit'],
  leftSkirting: [createBox([-1, 0, 0], [1, WALL_WIDTH, 3]), 'cream', 'unlit'],
  rightBeam: [createBox([-3, -3, WALL_HEIGHT], [WALL_WIDTH + 4, 3, 1]), 'wood'],
  leftBeam: [createBox([-3, -3, WALL_HEIGHT], [3, WALL_WIDTH + 4, 1]), 'wood'],
  rightPost: [createBox([WALL_WIDTH, -3, -5], [1, 3, WALL_HEIGHT + 5]), 'wood'],
  leftPost: [createBox([-3, WALL_WIDTH, -5], [3, 1, WALL_HEIGHT + 5]), 'wood'],
};
