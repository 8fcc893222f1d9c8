import type { Locator, Page } from '@playwright/test';

export class ScheduleTypesPage {
  constructor(private readonly page: Page) {}

  async listTypeNames(): Promise<(string | undefined)[]> {
    const handles = this.page.getByRole('button', { name: /^Reorder / });
    return handles.evaluateAll((elements) =>
      elements.map((element) => element.ariaLabel?.replace('Reorder ', '')),
    );
  }

  /** Drags the handle of `name` to the position of `targetName`. */
  async dragType(name: string, targetName: string) {
    await this.getHandle(name).hover();
    const target = await this.getHandle(targetName).boundingBox();
    if (!target) throw new Error(`The handle of targetName ${targetName} is not visible`);
    await this.page.mouse.down();
    // The handle starts the drag on press-in, which react-native-web delays.
    await this.page.waitForTimeout(300);
    await this.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
    await this.page.mouse.up();
  }

  private getHandle(name: string): Locator {
    return this.page.getByRole('button', { name: `Reorder ${name}` });
  }
}
