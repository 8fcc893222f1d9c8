import type { TFunction } from 'i18next';

import { getSurface, type PlacedProp } from '../../../domain/room/placement';

/** Says where a prop is, for screen readers. Positions count from 1 at the back corner. */
export function describePlacement(t: TFunction, placedProp: PlacedProp | undefined): string {
  if (!placedProp) return t('room.arrange.stored');
  const surface = getSurface(placedProp);
  const column = placedProp.x + 1;
  const row = placedProp.y + 1;
  if (surface === 'left') return t('room.arrange.wallPosition.left', { position: row });
  if (surface === 'right') return t('room.arrange.wallPosition.right', { position: column });
  return t('room.arrange.floorPosition', { row, column });
}
