import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from '../dev/testing/subprocess';
import { CommandError, runCommand } from '../server/command';
import {
  PLATFORMS,
  readAutolinkingConfig,
  runReactNative,
  writeReleaseBundle,
  type Platform,
} from './releaseBundle';

const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'scripts', 'server'];

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function checkAutolinking(): Promise<void> {
  const config = await readAutolinkingConfig();
  for (const platform of PLATFORMS) {
    if (!config.project[platform])
      throw new CommandError(`Autolinking found no ${platform} project.`);
    const libraries = Object.values(config.dependencies).filter(
      ({ platforms }) => platforms[platform],
    );
    console.log(`${platform}: ${libraries.length} native libraries are linked`);
  }
}

function checkBundleSources(sourcePaths: string[]): void {
  if (!sourcePaths.includes('App.tsx'))
    throw new CommandError('The release bundle does not hold App.tsx.');
  const forbiddenPaths = sourcePaths.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      source.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new CommandError(
      `The release bundle contains ${forbiddenPaths.join(', ')}.`,
    );
  }
}

async function checkPlatform(
  platform: Platform,
  outputDirectory: string,
): Promise<void> {
  const codegenPath = path.join(outputDirectory, platform);
  await runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    codegenPath,
  );
  console.log(`${platform}: codegen succeeded`);

  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  checkBundleSources(await writeReleaseBundle(platform, bundlePath));

  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    `hermesc/${HERMES_COMPILER_PATHS[process.platform]}`,
  );
  await runProgram(
    compilerPath,
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  );
  const { size } = await stat(`${bundlePath}.hbc`);
  console.log(
    `${platform}: the release bundle compiles to ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

runCommand(async () => {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'nockline-native-'),
  );
  try {
    await checkAutolinking();
    for (const platform of PLATFORMS)
      await checkPlatform(platform, outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
});
