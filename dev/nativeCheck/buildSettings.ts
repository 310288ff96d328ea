import { existsSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { version } from '../../package.json';
import { parseBuildSettings } from '../../src/device/buildSettings/parseBuildSettings';
import { readTextFile } from './project';

/** An invalid .env would otherwise fail only when the app launches. */
export function checkBuildSettings(): void {
  for (const path of ['.env.example', '.env'].filter(existsSync)) {
    const variables = parseEnv(readTextFile(path)) as Record<string, string>;
    parseBuildSettings(variables, { appVersion: version, store: 'appStore' });
  }
}
