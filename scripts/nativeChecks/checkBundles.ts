import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, readTextFile, runPackageScript } from './expoCommands';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(benchmarks|dev|e2e|plugins|scripts)\//,
  /\.(test|spec)\.tsx?$/,
  /\/node_modules\/(@testing-library|fast-check|jest[^/]*|react-native-web|sql\.js)\//,
];

/** Exports both release bundles, and checks that they are Hermes bytecode with no development code. */
export function checkBundles(outputDirectory: string): void {
  runPackageScript('expo/bin/cli', ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(readTextFile(outputDirectory, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const bytecode = readFileSync(bundlePath);
    const sources: string[] = JSON.parse(readTextFile(`${bundlePath}.map`)).sources;

    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${bundlePath} is not Hermes bytecode`);
    assert.ok(sources.includes('/src/Root.tsx'), `The ${platform} source map does not list /src/Root.tsx`);
    assert.deepEqual(sources.filter(isDevelopmentSource), []);
    console.log(
      `${platform} bundle: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
    );
  }
}

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath));
}
