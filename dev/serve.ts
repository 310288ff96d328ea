import { join } from 'node:path';
import { esmLoaders } from './node/esmLoaders';
import { DEFAULT_RETAILER_PORT } from './retailer/buildSettings';
import { startRetailerServer } from './retailer/server';

async function main() {
  const { default: getPort } = await import('get-port');
  const { createServer } = await import('vite');

  const retailer = await startRetailerServer({
    loaders: esmLoaders,
    port: await getPort({ port: DEFAULT_RETAILER_PORT, host: '127.0.0.1' }),
  });
  process.env.VITE_RETAILER_ORIGIN = retailer.origin;

  const vite = await createServer({
    configFile: join(__dirname, 'vite.config.mjs'),
  });
  await vite.listen();
  console.log(`Haulbook:      ${vite.resolvedUrls?.local[0]}`);
  console.log(`Fake retailer: ${retailer.origin}`);
}

main();
