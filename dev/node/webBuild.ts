import { join } from 'node:path';

/** Builds the browser entry and serves it on a free loopback port. */
export async function serveWebBuild(mode: 'development' | 'production') {
  // Vite selects React's development or production build from NODE_ENV.
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const config = {
    configFile: join(__dirname, '../vite.config.mjs'),
    logLevel: 'error' as const,
    mode,
  };
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return {
    url: String(server.resolvedUrls?.local[0]),
    stopServer: () => server.close(),
  };
}
