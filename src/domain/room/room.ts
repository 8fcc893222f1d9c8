import { isPlacementValid, type PlacedProp } from './placement';
import { findFreePlacement } from './placementSearch';
import type { PropId } from './propCatalog';
import type { Wallpaper } from './wallpaper';
import { WALLPAPER_PATTERNS } from './wallpaperPatterns';

export interface Room {
  catName: string | null;
  wallpaper: Wallpaper;
  /** Includes the props that are put away. */
  ownedPropIds: PropId[];
  placedProps: PlacedProp[];
}

export const DEFAULT_WALLPAPER: Wallpaper = { id: 'paws', pixels: WALLPAPER_PATTERNS.paws };

export const STARTER_PLACEMENTS: PlacedProp[] = [
  { propId: 'window', x: 2, y: 0, rotation: 0 },
  { propId: 'rug', x: 2, y: 2, rotation: 0 },
  { propId: 'plant', x: 0, y: 0, rotation: 0 },
  { propId: 'cushion', x: 0, y: 3, rotation: 1 },
  { propId: 'bowl', x: 5, y: 1, rotation: 0 },
];

export function findPlacedProp({ placedProps }: Room, propId: PropId | null): PlacedProp | undefined {
  return placedProps.find((placedProp) => placedProp.propId === propId);
}

/**
 * Returns the placed props once `propId` is among them. With no space left, it replaces the props in its way.
 * The shop's preview and the command that adds a prop both follow it.
 */
export function listPropsAfterAdding(room: Room, propId: PropId | null): PlacedProp[] {
  if (propId === null || findPlacedProp(room, propId)) return room.placedProps;
  const addedProp = findFreePlacement(room.placedProps, propId) ?? findFreePlacement([], propId);
  if (!addedProp) return room.placedProps;
  const placedProps = [addedProp];
  for (const placedProp of room.placedProps) {
    if (isPlacementValid(placedProps, placedProp)) placedProps.push(placedProp);
  }
  return placedProps;
}
