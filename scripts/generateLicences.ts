import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { preProcessFile } from 'typescript';
import { runCommand } from '../server/command';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/screens/profile/licences.json';
const SOURCE_DIRECTORIES = ['src', 'core'];
const ENTRY_PATHS = ['App.tsx', 'index.js'];
/** Shipped in the app without being imported by it. */
const UNIMPORTED_PACKAGES = [
  '@expo-google-fonts/inter',
  'react-native-screens',
];

function readProjectFile(...segments: string[]): Promise<string> {
  return readFile(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');
}

async function listSourcePaths(directory: string): Promise<string[]> {
  const names = await readdir(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
  });
  return names
    .filter(name => /\.tsx?$/.test(name) && !name.includes('__tests__'))
    .map(name => path.join(directory, name));
}

async function listImportedPackages(sourcePath: string): Promise<string[]> {
  const { importedFiles } = preProcessFile(await readProjectFile(sourcePath));
  return importedFiles.flatMap(
    ({ fileName }) => /^(@[^/]+\/)?[^./][^/]*/.exec(fileName)?.[0] ?? [],
  );
}

async function describeLicence(name: string) {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(
    await readProjectFile(directory, 'package.json'),
  ) as { license: string };
  const fileNames = await readdir(path.join(PROJECT_DIRECTORY, directory));
  const fileName = fileNames.findLast(other => /^licen[sc]e/i.test(other));
  const text = fileName ? await readProjectFile(directory, fileName) : '';
  return {
    name,
    licence: license,
    copyright: /Copyright (\(c\)|©|\d).*/i.exec(text)?.[0].trim() ?? null,
    url: `https://spdx.org/licenses/${license.split(' ').at(-1)}.html`,
  };
}

runCommand(async () => {
  const sourcePaths = await Promise.all(
    SOURCE_DIRECTORIES.map(listSourcePaths),
  );
  const names = [...UNIMPORTED_PACKAGES];
  for (const sourcePath of [...ENTRY_PATHS, ...sourcePaths.flat()])
    names.push(...(await listImportedPackages(sourcePath)));
  const licences = await Promise.all(uniq(names).sort().map(describeLicence));
  await writeFile(
    path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
    `${JSON.stringify(licences, null, 2)}\n`,
  );
  console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
});
