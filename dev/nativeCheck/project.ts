import assert from 'node:assert';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

// Paths are relative to the project root, where npm runs its scripts.
export const OUTPUT_DIRECTORY = 'out/nativeCheck';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export async function runCommand(file: string, args: string[]) {
  const { stdout } = await promisify(execFile)(file, args).catch(error => {
    throw new Error(`${error.message}${error.stdout}`);
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

export function readTextFile(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Searches `directory` recursively for paths that end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .map(path => join(directory, path))
        .filter(path => path.endsWith(suffix))
    : [];
}

export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, capture]) => capture ?? []);
}

export function assertEmpty(values: string[], message: string): void {
  assert(values.length === 0, [`${message}:`, ...values].join('\n  '));
}
