import { groupBy, mapValues } from 'es-toolkit';

import { CAT_FRAMES } from './characters/catFrames';
import { EFFECT_FRAMES } from './characters/effects';
import { GHOST_FRAMES } from './characters/ghost';
import { isDrawnPropId, PROP_DRAWINGS } from './propDrawings';
import { PROP_MODELS } from './propModels';
import { addOutline, mirrorRaster, type Raster } from './raster';
import { renderModel } from './rendering/renderModel';
import { ROOM_SHELL } from './roomShell';
import { getPropRotations, ROOM_PROPS, type RoomProp } from '../../src/domain/room/propCatalog';
import { GRID_SIZE, type Rotation } from '../../src/domain/room/roomGeometry';

/** Animation frames or prop rotations, by sprite name. */
export type SpriteGroup = Record<string, Raster[]>;

export interface RenderedModels {
  shell: Raster;
  props: { prop: RoomProp; rotations: Raster[] }[];
}

function renderRotation({ id, footprint }: RoomProp, rotation: Rotation): Raster {
  if (!isDrawnPropId(id)) return renderModel(PROP_MODELS[id], footprint, rotation);
  return rotation % 2 === 0 ? PROP_DRAWINGS[id] : mirrorRaster(PROP_DRAWINGS[id]);
}

/** A rug has no outline, so that it reads as part of the floor. */
function renderProp(prop: RoomProp): Raster[] {
  return getPropRotations(prop).map((rotation) => {
    const raster = renderRotation(prop, rotation);
    return prop.category === 'rug' ? raster : addOutline(raster);
  });
}

export function renderModels(): RenderedModels {
  return {
    shell: renderModel(ROOM_SHELL, { width: GRID_SIZE, depth: GRID_SIZE }, 0),
    props: ROOM_PROPS.map((prop) => ({ prop, rotations: renderProp(prop) })),
  };
}

/** Each group becomes one image directory and one generated module. */
export function groupSprites({ shell, props }: RenderedModels): Record<string, SpriteGroup> {
  const propGroups = mapValues(
    groupBy(props, ({ prop }) => (prop.season ? 'seasonal' : prop.category)),
    (group) => Object.fromEntries(group.map(({ prop, rotations }) => [prop.id, rotations])),
  );
  return {
    ...propGroups,
    room: { shell: [shell] },
    cat: CAT_FRAMES,
    ghost: GHOST_FRAMES,
    effect: EFFECT_FRAMES,
  };
}
