import { dirname, join } from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const binaryDirectory = BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';

function getPackageDirectory(packageName: string): string {
  return dirname(require.resolve(`${packageName}/package.json`));
}

/** The Linux binaries are published for x64 only. */
export const isHermesAvailable =
  process.platform !== 'linux' || process.arch === 'x64';

/** The standalone engine, an older release than the one inside React Native. */
export const hermesEnginePath = join(
  getPackageDirectory('hermes-engine-cli'),
  binaryDirectory,
  'hermes',
);

/** The bytecode compiler that release builds use. */
export const hermesCompilerPath = join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  binaryDirectory,
  'hermesc',
);
