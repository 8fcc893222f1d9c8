import { random, sample } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import {
  findCatCell,
  findCatRoute,
  isRouteFree,
  listCatRoutes,
  type CatRoute,
} from '../../../domain/room/cat';
import type { Cell, PlacedProp } from '../../../domain/room/placement';

export const STEP_DURATION_MS = 600;
const MIN_REST_MS = 4000;
const MAX_REST_MS = 9000;

/** Walks the cat one cell at a time to random free cells while `canWalk`. It steps aside for a new prop. */
export function useCatRoute(placedProps: PlacedProp[], canWalk: boolean, initialCell?: Cell) {
  const [storedRoute, setRoute] = useState<CatRoute>(() => [findCatCell(placedProps, initialCell)]);
  const route = useMemo<CatRoute>(() => {
    const [cell, nextCell = cell] = storedRoute;
    return canWalk && isRouteFree(placedProps, storedRoute)
      ? storedRoute
      : [findCatCell(placedProps, nextCell)];
  }, [storedRoute, placedProps, canWalk]);

  useEffect(() => {
    if (!canWalk) return undefined;
    const [cell, nextCell, ...laterCells] = route;
    const timeoutId = nextCell
      ? setTimeout(() => setRoute([nextCell, ...laterCells]), STEP_DURATION_MS)
      : setTimeout(
          () => setRoute(sample(listCatRoutes(placedProps, cell))),
          random(MIN_REST_MS, MAX_REST_MS),
        );
    return () => clearTimeout(timeoutId);
  }, [route, placedProps, canWalk]);

  /** Finishes the current step, then goes as near to `targetCell` as the furniture allows. */
  function walkTo(targetCell: Cell): void {
    if (!canWalk) return;
    const [cell, nextCell] = route;
    const nextRoute = findCatRoute(placedProps, nextCell ?? cell, targetCell);
    setRoute(nextCell ? [cell, ...nextRoute] : nextRoute);
  }

  return { route, walkTo, stopWalking: () => setRoute([route[1] ?? route[0]]) };
}
