import type { Device } from '../../src/types/device';
import type { BuildSettings } from '../../src/types/device/buildSettings';
import { createFakes } from '../fakes';
import { createFakeClock } from '../fakes/clock';
import type { EsmLoaders } from './esmLoaders';
import { createNodePdfText } from './pdfText';
import { createNodeSignIn } from './signIn';
import { createNodeSqlite } from './sqlite';

export type NodeDevice = ReturnType<typeof createNodeDevice>;

/** A Device with real SQLite and pdf.js and a frozen clock, for tests and scripts. */
export function createNodeDevice(
  loaders: EsmLoaders,
  buildSettings: Partial<BuildSettings> = {},
) {
  const startTime = Date.now();
  return {
    ...createFakes(
      createFakeClock(() => startTime),
      buildSettings,
    ),
    pdfText: createNodePdfText(loaders),
    signIn: createNodeSignIn(),
    sqlite: createNodeSqlite(loaders),
  } satisfies Device;
}
