import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

/** Bundles `source` and its imports into one script that hermes-engine-cli can run. */
export async function bundleForHermes(source: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: __dirname },
    inject: [join(__dirname, 'polyfills.js')],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
  });

  const result = await transformAsync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    cwd: __dirname,
    babelrc: false,
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { dev: false, enableBabelRuntime: false, compact: false },
      ],
    ],
    // Version 0.12 mishandles async arrow functions and Symbol.hasInstance.
    plugins: [
      '@babel/plugin-transform-arrow-functions',
      '@babel/plugin-transform-instanceof',
    ],
  });
  if (!result?.code) {
    throw new Error('Babel produced no output for the Hermes bundle');
  }
  return result.code;
}
