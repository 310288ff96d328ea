import assert from 'node:assert';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runOnHermes } from '../../hermes/runOnHermes';
import { createNodeDevice } from '../../node/device';
import { esmLoaders } from '../../node/esmLoaders';
import { createListings } from '../../retailer/catalog/listings';
import {
  createSavingsPageRows,
  renderPayloadPage,
} from '../../retailer/catalog/render';
import { OUTPUT_DIRECTORY, readTextFile } from '../project';
import { recordCalls, type Recording } from './recording';
import { runScenario, type ScenarioInput } from './scenario';

const SAMPLES_DIRECTORY = 'test/fixtures/samples';
/** The date that the samples are written for. */
const TODAY = '2027-01-07';

async function recordScenario(input: ScenarioInput) {
  const { files, pdfText, shareSheet, sqlite } = createNodeDevice(esmLoaders);
  files.setNextSelection(
    readdirSync(SAMPLES_DIRECTORY).map(name =>
      files.addFile(name, readFileSync(join(SAMPLES_DIRECTORY, name))),
    ),
  );
  const recording: Recording = {};
  const results = await runScenario(
    {
      connection: recordCalls(await sqlite.openInMemory(), recording),
      files: recordCalls(files, recording),
      pdfText: recordCalls(pdfText, recording),
      shareSheet: recordCalls(shareSheet, recording),
    },
    input,
  );
  return { results, recording };
}

function writeReplayEntry(input: ScenarioInput, recording: Recording): string {
  const entryFile = join(OUTPUT_DIRECTORY, 'parity.js');
  const argumentsJson = JSON.stringify([input, recording]);
  writeFileSync(
    entryFile,
    `import { printReplayedScenario } from ${JSON.stringify(
      join(__dirname, 'replay'),
    )};
    export const main = () => printReplayedScenario(...JSON.parse(${JSON.stringify(
      argumentsJson,
    )}));`,
  );
  return entryFile;
}

/** On Hermes, the services must make the same I/O calls and return the same results. */
export async function checkHermesParity(): Promise<void> {
  const input: ScenarioInput = {
    today: TODAY,
    catalogBodies: [
      readTextFile(join(SAMPLES_DIRECTORY, 'catalog.json')),
      renderPayloadPage(createSavingsPageRows(createListings(TODAY))),
    ],
  };
  const { results, recording } = await recordScenario(input);
  assert(results.importResult.addedCount > 0, 'The scenario imported nothing');
  assert(results.adjustments.count > 0, 'The scenario found no adjustment');

  const hermesOutput = await runOnHermes(writeReplayEntry(input, recording));
  assert.deepStrictEqual(
    JSON.parse(hermesOutput),
    JSON.parse(JSON.stringify(results)),
  );
}
