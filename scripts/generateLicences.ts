import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { runCommand } from '../server/command';
import {
  PLATFORMS,
  PROJECT_DIRECTORY,
  readAutolinkingConfig,
  writeReleaseBundle,
} from './releaseBundle';

const OUTPUT_PATH = 'src/screens/profile/licences.json';
const FONT_PACKAGE = '@expo-google-fonts/inter';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

async function listBundledPackageDirectories(): Promise<string[]> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'nockline-licences-'),
  );
  const sourcePaths: string[] = [];
  try {
    for (const platform of PLATFORMS) {
      const bundlePath = path.join(outputDirectory, platform);
      sourcePaths.push(...(await writeReleaseBundle(platform, bundlePath)));
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return sourcePaths.flatMap(
    sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
}

async function describeLicence(packageDirectory: string) {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const readText = (fileName: string) =>
    readFile(path.join(directory, fileName), 'utf8');
  const { name, license } = JSON.parse(
    await readText('package.json'),
  ) as Record<'name' | 'license', string>;
  const fileName = (await readdir(directory)).findLast(other =>
    /^licen[sc]e/i.test(other),
  );
  const text = fileName ? await readText(fileName) : '';
  return {
    name,
    licence: license,
    copyright: /Copyright (\(c\)|©|\d).*/i.exec(text)?.[0].trim() ?? null,
    url: `https://spdx.org/licenses/${license.match(/[\w.-]+/g)?.at(-1)}.html`,
  };
}

runCommand(async () => {
  const nativePackages = Object.keys(
    (await readAutolinkingConfig()).dependencies,
  );
  const packageDirectories = uniq([
    ...[FONT_PACKAGE, ...nativePackages].map(name =>
      path.join('node_modules', name),
    ),
    ...(await listBundledPackageDirectories()),
  ]);
  const licences = uniqBy(
    sortBy(await Promise.all(packageDirectories.map(describeLicence)), [
      'name',
    ]),
    licence => licence.name,
  );
  await writeFile(
    path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
    `${JSON.stringify(licences, null, 2)}\n`,
  );
  console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
});
