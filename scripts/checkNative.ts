import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from '../dev/testing/subprocess';
import { CommandError, runCommand } from '../server/command';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'scripts', 'server'];

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<Platform, unknown>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

function runReactNative(...cliArguments: string[]): Promise<string> {
  return runProgram(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...cliArguments,
  );
}

async function checkAutolinking(): Promise<void> {
  const config = JSON.parse(
    await runReactNative('config'),
  ) as AutolinkingConfig;
  for (const platform of PLATFORMS) {
    if (!config.project[platform])
      throw new CommandError(`Autolinking found no ${platform} project.`);
    const libraries = Object.values(config.dependencies).filter(
      ({ platforms }) => platforms[platform],
    );
    console.log(`${platform}: ${libraries.length} native libraries are linked`);
  }
}

async function checkBundleSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const relativePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  if (!relativePaths.includes('App.tsx')) {
    throw new CommandError(
      `${sourceMapPath} does not list App.tsx among its sources.`,
    );
  }
  const forbiddenPaths = relativePaths.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      source.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new CommandError(
      `The release bundle holds ${forbiddenPaths.join(', ')}.`,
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
  await checkBundleSources(`${bundlePath}.map`);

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
