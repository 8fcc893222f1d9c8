// Checks what a phone build is made from, without Xcode or the Android SDK.
// Usage: npm run check:native [-- projects widgets bundles]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './nativeChecks/checkBundles';
import { checkProjects } from './nativeChecks/checkProjects';
import { checkWidgets } from './nativeChecks/checkWidgets';

type Check = (outputDirectory: string) => Promise<void> | void;

const CHECKS: Record<string, Check> = {
  projects: checkProjects,
  widgets: checkWidgets,
  bundles: checkBundles,
};

function getCheck(name: string): Check {
  const check = CHECKS[name];
  if (!check) throw new RangeError(`name must be one of ${Object.keys(CHECKS).join(', ')}, received ${name}`);
  return check;
}

async function runChecks(names: string[]): Promise<void> {
  for (const check of names.map(getCheck)) {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
    try {
      await check(outputDirectory);
    } finally {
      rmSync(outputDirectory, { recursive: true });
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS));
