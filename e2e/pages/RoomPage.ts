import type { Locator, Page } from '@playwright/test';

import { projectCell, ROOM_WIDTH, type Point } from '../../src/domain/room/roomGeometry';
import { WALLPAPER_SIZE } from '../../src/domain/room/wallpaper';

/** The page object for the cat room and its wallpaper painter. */
export class RoomPage {
  constructor(private readonly page: Page) {}

  /** A tile of the shop or the inventory. Its label continues with the price or the position. */
  getTile(propName: string): Locator {
    return this.page.getByRole('button', { name: `${propName}, ` });
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** `point` is in art pixels. */
  async tapRoom(point: Point) {
    await this.moveInRoom(point);
    await this.page.mouse.down();
    await this.releasePointer();
  }

  async startInventoryDrag(propName: string) {
    await this.getTile(propName).hover();
    const { x, y, width } = await getBounds(this.getTile(propName));
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2, y, { steps: 4 });
  }

  async startRoomDrag(point: Point) {
    await this.moveInRoom(point);
    await this.page.mouse.down();
  }

  /** Aims a one-cell prop from the inventory, which is held a little above the pointer. */
  async dragOverCell(x: number, y: number) {
    await this.moveInRoom(projectCell(x + 1.25, y + 1.25));
  }

  async moveInRoom(point: Point) {
    const { x, y, width } = await getBounds(this.page.getByTestId('room'));
    const scale = width / ROOM_WIDTH;
    await this.page.mouse.move(x + point.x * scale, y + point.y * scale, { steps: 8 });
  }

  /** Returns the horizontal centre of `locator` in art pixels. */
  async getCenterX(locator: Locator) {
    const roomBounds = await getBounds(this.page.getByTestId('room'));
    const { x, width } = await getBounds(locator);
    return Math.round(((x + width / 2 - roomBounds.x) * ROOM_WIDTH) / roomBounds.width);
  }

  /** Counts by style, so that it includes the animations of a hidden screen. */
  countLoopingAnimations() {
    return this.page
      .locator('div')
      .evaluateAll(
        (elements) =>
          elements.filter((element) => getComputedStyle(element).animationIterationCount === 'infinite')
            .length,
      );
  }

  async releasePointer() {
    await this.page.mouse.up();
  }

  /** Sends one move event per cell of `cells`, so the app has to fill in the cells between them. */
  async startStroke(canvas: Locator, ...cells: [column: number, row: number][]) {
    const { x, y, width } = await getBounds(canvas);
    const cellSize = width / WALLPAPER_SIZE;
    for (const [index, [column, row]] of cells.entries()) {
      await this.page.mouse.move(x + (column + 0.5) * cellSize, y + (row + 0.5) * cellSize);
      if (index === 0) await this.page.mouse.down();
    }
  }
}

async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible`);
  return bounds;
}
