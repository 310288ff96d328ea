import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { XMLValidator } from 'fast-xml-parser';
import { APP_ID } from '../../src/device/buildSettings/parseBuildSettings';
import { listLinkedLibraries } from './autolinking';
import { assertEmpty, findCaptures, findFiles, readTextFile } from './project';

const SOURCE_DIRECTORY = 'android/app/src/main';

/** Resources as `type/name`, such as `drawable/ic_notification`. */
function listDefinedResources(): string[] {
  return findFiles(join(SOURCE_DIRECTORY, 'res'), '.xml').flatMap(path => {
    const [directoryType] = basename(dirname(path)).split('-');
    if (directoryType !== 'values') {
      return `${directoryType}/${basename(path, '.xml')}`;
    }
    return [...readTextFile(path).matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    );
  });
}

function listReferencedResources(): string[] {
  const xml = findFiles(SOURCE_DIRECTORY, '.xml').map(readTextFile).join('\n');
  const kotlin = findFiles(SOURCE_DIRECTORY, '.kt')
    .map(readTextFile)
    .join('\n');
  return [
    ...findCaptures(xml, /@(\w+\/\w+)/g),
    ...findCaptures(kotlin, /\bR\.(\w+\.\w+)/g).map(id => id.replace('.', '/')),
  ];
}

function listComponentPaths(manifest: string): string[] {
  return findCaptures(manifest, /android:name="\.(\w+)"/g).map(className =>
    join(SOURCE_DIRECTORY, 'java', ...APP_ID.split('.'), `${className}.kt`),
  );
}

function listPermissions(manifest: string): string[] {
  return findCaptures(manifest, /<uses-permission\s+android:name="(.+?)"/g);
}

/** Covers npm packages only: the manifests of Maven dependencies need Gradle. */
async function listLibraryPermissions(): Promise<string[]> {
  const permissions = (await listLinkedLibraries())
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .map(directory => join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => listPermissions(readTextFile(path)));
  return uniq(permissions);
}

export async function checkAndroidProject(): Promise<void> {
  const manifest = readTextFile(join(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
  assertEmpty(
    findFiles(SOURCE_DIRECTORY, '.xml').filter(
      path => XMLValidator.validate(readTextFile(path)) !== true,
    ),
    'Malformed XML files',
  );
  assertEmpty(
    difference(listReferencedResources(), listDefinedResources()),
    'Referenced resources that are not defined',
  );
  assertEmpty(
    listComponentPaths(manifest).filter(path => !existsSync(path)),
    'Manifest components that do not exist',
  );
  assertEmpty(
    difference(await listLibraryPermissions(), listPermissions(manifest)),
    'Library permissions that the manifest neither declares nor removes',
  );
}
