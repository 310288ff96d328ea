import assert from 'node:assert';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { difference, xor } from 'es-toolkit';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { version } from '../../package.json';
import { APP_ID } from '../../src/device/buildSettings/parseBuildSettings';
import { listLinkedLibraries } from './autolinking';
import { parseXcodeProject } from './pbxproj';
import { assertEmpty, findCaptures, findFiles, readTextFile } from './project';

const SOURCE_DIRECTORY = 'ios/Haulbook';
const BUILT_SUFFIXES = [
  '.swift',
  '.mm',
  '.storyboard',
  '.xcassets',
  '.xcprivacy',
];

const infoPlistSchema = z.looseObject({
  CFBundleURLTypes: z.tuple([
    z.object({ CFBundleURLSchemes: z.tuple([z.literal(APP_ID)]) }),
  ]),
  UIAppFonts: z.array(z.string()),
  UILaunchStoryboardName: z.string(),
});

function listAssetCatalogImages(): string[] {
  return findFiles(SOURCE_DIRECTORY, 'Contents.json').flatMap(path =>
    findCaptures(readTextFile(path), /"filename" : "(.+)"/g).map(name =>
      join(dirname(path), name),
    ),
  );
}

async function checkInfoPlist(appFontPaths: string[]) {
  const infoPlist = infoPlistSchema.parse(
    parsePlist(readTextFile(join(SOURCE_DIRECTORY, 'Info.plist'))),
  );
  assert(
    !('NSAppTransportSecurity' in infoPlist),
    'Info.plist must not relax App Transport Security in release builds',
  );
  const storyboardName = `${infoPlist.UILaunchStoryboardName}.storyboard`;
  assert(
    existsSync(join(SOURCE_DIRECTORY, storyboardName)),
    `${storyboardName} does not exist`,
  );

  const libraryFontPaths = (await listLinkedLibraries()).flatMap(({ root }) =>
    findFiles(join(root, 'fonts'), '.ttf'),
  );
  const fontNames = [...appFontPaths, ...libraryFontPaths].map(path =>
    basename(path),
  );
  assertEmpty(
    xor(fontNames, infoPlist.UIAppFonts),
    'UIAppFonts and the bundled fonts differ in',
  );
}

export async function checkXcodeProject(): Promise<void> {
  const { referencedPaths, builtPaths, buildSettings } = parseXcodeProject();
  const fontPaths = findFiles('assets/fonts', '.ttf');
  const sourcePaths = BUILT_SUFFIXES.flatMap(suffix =>
    findFiles(SOURCE_DIRECTORY, suffix),
  );

  assertEmpty(
    [...referencedPaths, ...listAssetCatalogImages()].filter(
      path => !existsSync(path),
    ),
    'Referenced files that do not exist',
  );
  assertEmpty(
    difference([...sourcePaths, ...fontPaths], builtPaths),
    'Files that are in no build phase',
  );
  for (const settings of buildSettings) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
    assert.equal(
      settings.MARKETING_VERSION,
      version,
      `MARKETING_VERSION must equal version ${version} in package.json`,
    );
  }
  await checkInfoPlist(fontPaths);
}
