import { minBy, remove } from 'es-toolkit';
import { z } from 'zod';

import { createOptionalTextSchema } from '../validation';
import { getDistance, listFreeCells, type Cell, type CellArea, type PlacedProp } from './placement';

/** The cat's cell, then each cell that it is going to walk to. */
export type CatRoute = [Cell, ...Cell[]];

const DEFAULT_CAT_CELL: Cell = { x: 3, y: 3 };
const SLEEP_START_HOUR = 22;
const SLEEP_END_HOUR = 6;

export const catNameSchema = z.object({
  catName: createOptionalTextSchema(10).transform((name) => name || null),
});

/** `hour` is the hour of the day in the device's time zone. */
export function isCatAsleep({ hour }: { hour: number }): boolean {
  return hour >= SLEEP_START_HOUR || hour < SLEEP_END_HOUR;
}

/** The cat sleeps on the cushion, which is the only floor prop that it can step on. */
export function findCushion(placedProps: PlacedProp[]): PlacedProp | undefined {
  return placedProps.find(({ propId }) => propId === 'cushion');
}

/** Returns the walkable cell nearest to `preferredCell`. */
export function findCatCell(placedProps: PlacedProp[], preferredCell = DEFAULT_CAT_CELL): Cell {
  return minBy(listWalkableCells(placedProps), (cell) => getDistance(cell, preferredCell)) ?? preferredCell;
}

/** Returns a shortest route around the furniture to each reachable cell, by breadth-first search. */
export function listCatRoutes(placedProps: PlacedProp[], startCell: Cell): CatRoute[] {
  const unvisitedCells = listWalkableCells(placedProps).filter((cell) => getDistance(cell, startCell) > 0);
  const routes: CatRoute[] = [[startCell]];
  for (const route of routes) {
    const neighbors = remove(unvisitedCells, (cell) => getDistance(cell, getDestination(route)) === 1);
    for (const neighbor of neighbors) routes.push([...route, neighbor]);
  }
  return routes;
}

/** Returns the route to the reachable cell that is nearest to `targetCell`. */
export function findCatRoute(placedProps: PlacedProp[], startCell: Cell, targetCell: Cell): CatRoute {
  const routes = listCatRoutes(placedProps, startCell);
  return minBy(routes, (route) => getDistance(getDestination(route), targetCell)) ?? [startCell];
}

export function isRouteFree(placedProps: PlacedProp[], route: CatRoute): boolean {
  const freeCells = listWalkableCells(placedProps);
  return route.every(({ x, y }) => freeCells.some((cell) => cell.x === x && cell.y === y));
}

/** Returns the cells that the cat covers during the first step of the route. */
export function getCatArea([cell, nextCell = cell]: CatRoute): CellArea {
  return {
    x: Math.min(cell.x, nextCell.x),
    y: Math.min(cell.y, nextCell.y),
    width: Math.abs(nextCell.x - cell.x) + 1,
    depth: Math.abs(nextCell.y - cell.y) + 1,
  };
}

function listWalkableCells(placedProps: PlacedProp[]): Cell[] {
  const cushion = findCushion(placedProps);
  return listFreeCells(placedProps.filter((placedProp) => placedProp !== cushion));
}

function getDestination(route: CatRoute): Cell {
  return route.at(-1) ?? route[0];
}
