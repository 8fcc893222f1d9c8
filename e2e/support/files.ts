import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import type { App } from './App';

export interface TestFile {
  name: string;
  buffer: Buffer;
}

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 600;

/** Taps `buttonName` and selects `files` in the picker that it opens. */
export async function pickFiles(app: App, buttonName: string, ...files: TestFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButton(buttonName)]);
  await fileChooser.setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}

/** Taps `buttonName` and returns the file that the app shares or previews. */
export async function downloadFile(app: App, buttonName: string): Promise<TestFile> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton(buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Draws a PNG of three ridges, each a darker shade of `skyColor`. */
export function createPhoto(name: string, skyColor: [number, number, number]): TestFile {
  const png = new PNG({ width: PHOTO_WIDTH, height: PHOTO_HEIGHT });
  for (let x = 0; x < PHOTO_WIDTH; x++) {
    const ridgeTops = [240, 350, 460].map((top) => top + 50 * Math.sin(x / 110 + top + skyColor[0]));
    for (let y = 0; y < PHOTO_HEIGHT; y++) {
      const brightness = 1 - 0.2 * ridgeTops.filter((top) => y > top).length;
      png.data.set([...skyColor.map((channel) => channel * brightness), 255], (y * PHOTO_WIDTH + x) * 4);
    }
  }
  return { name, buffer: PNG.sync.write(png) };
}
