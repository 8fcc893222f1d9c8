import type { LocalizedText } from '../language';
import { SEASONAL_PROPS } from './propCatalogSeasonal';
import { YEAR_ROUND_PROPS } from './propCatalogYearRound';
import type { Footprint, Rotation } from './roomGeometry';

export type PropCategory = 'furniture' | 'smallItem' | 'wallItem' | 'rug';

export type Season = 'seollal' | 'cherryBlossom' | 'summer' | 'chuseok' | 'halloween' | 'winter';

/** Ownership and placement rows store this id, so a released id never changes. */
export type PropId = keyof typeof YEAR_ROUND_PROPS | keyof typeof SEASONAL_PROPS;

export interface RoomProp {
  id: PropId;
  name: LocalizedText;
  category: PropCategory;
  /** At rotation 0. A wall item covers `width` cells of its wall. */
  footprint: Footprint;
  /** In jelly. */
  price: number;
  season?: Season;
  /** A starter is free, and owned from the first launch. */
  isStarter: boolean;
}

/** The one-line form of a `RoomProp` that the catalogue tables use. */
export interface CatalogEntry extends LocalizedText {
  category: PropCategory;
  /** Defaults to one cell. */
  cells?: [width: number, depth: number];
  price: number;
  season?: Season;
}

const CATALOG_ENTRIES: Record<PropId, CatalogEntry> = { ...YEAR_ROUND_PROPS, ...SEASONAL_PROPS };

export function isPropId(text: string): text is PropId {
  return Object.hasOwn(CATALOG_ENTRIES, text);
}

export function getProp(id: PropId): RoomProp {
  const { ko, en, category, cells = [1, 1], price, season } = CATALOG_ENTRIES[id];
  const [width, depth] = cells;
  return {
    id,
    name: { ko, en },
    category,
    footprint: { width, depth },
    price,
    season,
    isStarter: price === 0,
  };
}

export const ROOM_PROPS: readonly RoomProp[] = Object.keys(CATALOG_ENTRIES).filter(isPropId).map(getProp);

/** A wall item has one rotation per wall. */
export function getPropRotations({ category }: RoomProp): Rotation[] {
  return category === 'wallItem' ? [0, 1] : [0, 1, 2, 3];
}
