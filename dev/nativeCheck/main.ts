import assert from 'node:assert';
import { mkdirSync, rmSync } from 'node:fs';
import { isHermesAvailable } from '../hermes/binaries';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking } from './autolinking';
import { checkBuildSettings } from './buildSettings';
import { checkBundles, checkBytecode } from './bundles';
import { checkNativeModules } from './nativeModules';
import { checkHermesParity } from './parity';
import { OUTPUT_DIRECTORY } from './project';
import { checkSqliteVersion } from './sqliteVersion';
import { checkXcodeProject } from './xcodeProject';

interface Check {
  name: string;
  /** Throws on failure. */
  runCheck(): void | Promise<void>;
  isHermesRequired?: boolean;
}

const checks: Check[] = [
  { name: 'Build settings', runCheck: checkBuildSettings },
  { name: 'Autolinking', runCheck: checkAutolinking },
  { name: 'Codegen and native modules', runCheck: checkNativeModules },
  { name: 'Xcode project', runCheck: checkXcodeProject },
  { name: 'Android project', runCheck: checkAndroidProject },
  { name: 'SQLite version', runCheck: checkSqliteVersion },
  { name: 'Metro bundles', runCheck: checkBundles },
  { name: 'Hermes bytecode', runCheck: checkBytecode, isHermesRequired: true },
  {
    name: 'Hermes parity',
    runCheck: checkHermesParity,
    isHermesRequired: true,
  },
];

async function reportCheck({ name, runCheck, isHermesRequired }: Check) {
  if (isHermesRequired && !isHermesAvailable) {
    console.log(`skipped  ${name}: no Hermes binary for ${process.arch}`);
    return;
  }
  try {
    await runCheck();
    console.log(`passed   ${name}`);
  } catch (error) {
    console.error(`FAILED   ${name}\n${error}`);
    process.exitCode = 1;
  }
}

/** An argument selects the checks whose name contains it. */
async function main() {
  const nameFilter = process.argv[2] ?? '';
  const selectedChecks = checks.filter(({ name }) => name.includes(nameFilter));
  assert(selectedChecks.length > 0, `No check name contains "${nameFilter}"`);

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // Most checks occupy one core, so they run concurrently.
  await Promise.all(selectedChecks.map(reportCheck));
}

main();
