import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// `.web.js` selects the browser builds that libraries ship. The app has none.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the Babel plugin that Metro runs, on the app and on the libraries that need it. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [
          /^(?!.*node_modules).*\.tsx?$/,
          /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/,
        ],
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(source, filename) {
        const syntax = filename.endsWith('.ts') ? [] : ['jsx'];
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: [...syntax, 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('browser', import.meta.url)),
  plugins: [react(), createWorkletsPlugin()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // Only op-sqlite's worker imports it; late discovery would reload the page.
    include: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  worker: {
    format: 'es',
    rolldownOptions: { external: [/opsqlite-web-wasm-asset/] },
  },
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5391),
    // op-sqlite's web build requires cross-origin isolation.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: `../../out/web-${mode}`,
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
