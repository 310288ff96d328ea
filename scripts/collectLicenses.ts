import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import packageJson from '../package.json';

const PROJECT_ROOT = join(__dirname, '..');
const OUTPUT_PATH = join(
  PROJECT_ROOT,
  'src/screens/Licenses/licenses.generated.json',
);

/** Joins hard-wrapped lines, so that paragraphs fit a phone's width. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageLicense(name: string) {
  const directory = join(PROJECT_ROOT, 'node_modules', name);
  const { license }: { license: string } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e(\.\w+)?$/i.test(entry),
  );
  const text = fileName
    ? readLicenseText(join(directory, fileName))
    : `Published under the ${license} license.`;
  return { name, license, text };
}

const licenses = [
  {
    name: 'Inter',
    license: 'OFL-1.1',
    text: readLicenseText(join(PROJECT_ROOT, 'assets/licenses/Inter.txt')),
  },
  ...Object.keys(packageJson.dependencies).map(readPackageLicense),
];

writeFileSync(OUTPUT_PATH, JSON.stringify(licenses));
