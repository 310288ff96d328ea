import { join, relative } from 'node:path';
import { memoize } from 'es-toolkit';
import { hermesCompilerPath } from '../hermes/binaries';
import { listLinkedLibraries } from './autolinking';
import {
  assertEmpty,
  OUTPUT_DIRECTORY,
  platforms,
  readTextFile,
  runCommand,
  runReactNativeCli,
  type Platform,
} from './project';

async function buildBundle(
  name: string,
  entryFile: string,
  platform: Platform,
) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${name}.js`);
  await runReactNativeCli([
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readTextFile(`${bundlePath}.map`),
  );
  return { bundlePath, modulePaths: sources.map(path => relative('.', path)) };
}

const buildReleaseBundle = memoize((platform: Platform) =>
  buildBundle(platform, 'index.js', platform),
);

async function checkReleaseBundle(platform: Platform) {
  const { modulePaths } = await buildReleaseBundle(platform);
  assertEmpty(
    modulePaths.filter(path => /^(dev|test)\//.test(path)),
    `Development modules in the ${platform} release bundle`,
  );
  assertEmpty(
    (await listLinkedLibraries())
      .filter(library => !library.platforms[platform])
      .map(library => `node_modules/${library.name}/`)
      .filter(root => modulePaths.some(path => path.startsWith(root))),
    `Libraries that are bundled but not linked on ${platform}`,
  );
}

export async function checkBundles(): Promise<void> {
  await Promise.all(platforms.map(checkReleaseBundle));
  // Fails if a fake that the phone dev entry imports needs Node or a browser.
  await buildBundle('devEntry', 'dev/phone/index.js', 'android');
}

export async function checkBytecode(): Promise<void> {
  await Promise.all(
    platforms.map(async platform => {
      const { bundlePath } = await buildReleaseBundle(platform);
      await runCommand(hermesCompilerPath, [
        // Release builds use -O, which accepts the same syntax and is much slower.
        '-O0',
        '-w',
        '-emit-binary',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ]);
    }),
  );
}
