import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function getSamplePath(name) {
  return join(__dirname, '../fixtures/samples', name);
}

export function readSample(name) {
  return readFileSync(getSamplePath(name));
}
