import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { hermesEnginePath } from './binaries';
import { bundleForHermes } from './bundle';

const CLOSING_MARKER = 'HERMES_RUN_COMPLETED';
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function createLauncher(entryFile: string): string {
  return `
    import { main } from ${JSON.stringify(resolve(entryFile))};
    Promise.resolve().then(main).then(
      () => print(${JSON.stringify(CLOSING_MARKER)}),
      error => print(error?.stack ?? error),
    );`;
}

/**
 * Calls the `main` function, which `entryFile` exports, on Hermes and returns
 * what it printed with `console.log`. `main` may be async. The engine has no
 * file system, `Intl` or `URL`, so import input data as modules or JSON.
 */
export async function runOnHermes(entryFile: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'haulbook-hermes-'));
  try {
    const bundleFile = join(directory, 'bundle.js');
    await writeFile(
      bundleFile,
      await bundleForHermes(createLauncher(entryFile)),
    );
    const { stdout } = await promisify(execFile)(
      hermesEnginePath,
      ['-O', '-w', bundleFile],
      { maxBuffer: MAX_OUTPUT_BYTES },
    );

    // Hermes exits with 0 after a rejection or a promise that never settles.
    const output = stdout.trimEnd();
    if (!output.endsWith(CLOSING_MARKER)) {
      throw new Error(
        `${entryFile} did not complete on Hermes:\n${output.slice(-4000)}`,
      );
    }
    return output.slice(0, -CLOSING_MARKER.length).trimEnd();
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
