import assert from 'node:assert';
import { join } from 'node:path';
import { difference } from 'es-toolkit';
import { codegenConfig } from '../../package.json';
import {
  assertEmpty,
  findCaptures,
  findFiles,
  OUTPUT_DIRECTORY,
  readTextFile,
  runReactNativeCli,
} from './project';

const CODEGEN_DIRECTORY = join(OUTPUT_DIRECTORY, 'codegen');
const KOTLIN_DIRECTORY = 'android/app/src/main/java';

function findSource(directory: string, suffix: string, text: string): string {
  const source = findFiles(directory, suffix)
    .map(readTextFile)
    .find(candidate => candidate.includes(text));
  assert(source, `No *${suffix} file in ${directory} contains "${text}"`);
  return source;
}

function listEventEmitters(source: string): string[] {
  return findCaptures(source, /\b(emitOn\w+)/g);
}

/** `void a(String b)` → `a(b: String)` */
function convertJavaSignatures(source: string): string[] {
  return findCaptures(source, /abstract void (.+);/g).map(signature =>
    signature.replace(/(\w+) (\w+)/g, '$2: $1'),
  );
}

function listKotlinSignatures(source: string): string[] {
  return findCaptures(source, /override fun (\w+\(.*?\))/g);
}

function listObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

function checkAndroidModule(specName: string) {
  const spec = findSource(CODEGEN_DIRECTORY, `/${specName}.java`, specName);
  const source = findSource(KOTLIN_DIRECTORY, '.kt', `${specName}(context)`);
  const specImport = `${codegenConfig.android.javaPackageName}.${specName}`;
  assertEmpty(
    [
      ...difference([specImport], findCaptures(source, /^import (.+)/gm)),
      ...difference(convertJavaSignatures(spec), listKotlinSignatures(source)),
      ...difference(listEventEmitters(spec), listEventEmitters(source)),
    ],
    `The Kotlin implementation of ${specName} lacks`,
  );
  findSource(KOTLIN_DIRECTORY, 'Package.kt', `${specName}.NAME`);
}

function checkIosModule(specName: string, className: string) {
  const header = findSource(
    join(CODEGEN_DIRECTORY, 'build'),
    `/${codegenConfig.name}.h`,
    `@protocol ${specName} `,
  );
  const [protocol = '', baseClass = ''] = header
    .slice(header.indexOf(`@protocol ${specName} `))
    .split('@end');
  const source = findSource(
    'ios/Haulbook',
    '.mm',
    `@interface ${className} : ${specName}Base <${specName}>`,
  );
  assertEmpty(
    [
      ...difference(
        listObjectiveCSignatures(protocol),
        listObjectiveCSignatures(source),
      ),
      ...difference(listEventEmitters(baseClass), listEventEmitters(source)),
    ],
    `${className} lacks`,
  );
}

/** Runs Codegen, then compares the app's modules with the generated interfaces as text. */
export async function checkNativeModules(): Promise<void> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const { modulesProvider } = codegenConfig.ios;
  for (const [moduleName, className] of Object.entries(modulesProvider)) {
    checkAndroidModule(`${moduleName}Spec`);
    checkIosModule(`${moduleName}Spec`, className);
  }
}
