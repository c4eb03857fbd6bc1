import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runProgram } from '../dev/testing/subprocess';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<Platform, unknown>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

export function runReactNative(...cliArguments: string[]): Promise<string> {
  return runProgram(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...cliArguments,
  );
}

export async function readAutolinkingConfig(): Promise<AutolinkingConfig> {
  return JSON.parse(await runReactNative('config')) as AutolinkingConfig;
}

/** Resolves to the paths of the bundle's modules, relative to the project. */
export async function writeReleaseBundle(
  platform: Platform,
  bundlePath: string,
): Promise<string[]> {
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a native release build, Hermes does the minifying.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const { sources } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  ) as { sources: string[] };
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}
