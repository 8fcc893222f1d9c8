// After a change in scripts/art, `npm run generate:sprites` makes these tests pass again.
import { execFileSync } from 'node:child_process';

import { SITTING_CAT } from './characters/catFrames';
import { getCatPixels } from '../../src/features/room/sprites/spritePixels';

test('the committed images and pixel data match the definitions', () => {
  // A child process, because ray casting is several times slower under Jest's transform and sandbox.
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/listStaleSprites.ts']);

  expect(JSON.parse(output.toString())).toEqual([]);
});

test('the committed pixel data decodes to the drawn colours', () => {
  const { indices, palette } = getCatPixels();

  expect(Array.from(indices, (index) => palette[index - 1])).toEqual(SITTING_CAT.rows.flat());
});
