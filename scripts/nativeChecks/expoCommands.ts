import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_BINARY: process.execPath,
};

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Runs `scriptPath`, which is relative to `node_modules`. A failure throws an error that holds the output. */
export function runPackageScript(
  scriptPath: string,
  scriptArguments: string[],
  cwd = PROJECT_DIRECTORY,
): void {
  const absolutePath = path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath);
  execFileSync(process.execPath, [absolutePath, ...scriptArguments], {
    cwd,
    env: ENVIRONMENT,
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

/** Generates `ios/` and `android/` in `outputDirectory`, so that the checkout stays unchanged. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins', 'src']) {
    symlinkSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), 'junction');
  }
  runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
}
