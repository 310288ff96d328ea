import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { createFakeClock, type FakeClock } from '../fakes/clock';
import type { EsmLoaders } from '../node/esmLoaders';
import { createSamplesRouter } from '../samples/router';
import { createFakeAccount } from './account';
import { createFakeCatalog } from './catalog';

interface Options {
  loaders: EsmLoaders;
  /** Pass the device's clock, so that both sides agree on the date. */
  clock?: FakeClock;
  /** Defaults to a free port. */
  port?: number;
}

/** Starts the fake retailer on loopback: catalog, sign-in, receipts and sample files. */
export async function startRetailerServer({
  loaders,
  clock = createFakeClock(Date.now),
  port = 0,
}: Options) {
  const app = express();
  const server = createServer(app).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const catalog = createFakeCatalog(clock);
  const account = await createFakeAccount({ clock, loaders, origin });

  app.use(cors({ exposedHeaders: '*' }));
  app.use('/control', express.json({ limit: '50mb' }));
  app.put('/control/clock', (request, response) => {
    clock.store.setState({ offsetMs: Number(request.body.offsetMs) });
    response.sendStatus(204);
  });
  app.use(catalog.router, createSamplesRouter(clock), account.router);

  async function stopServer() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { origin, catalog, account, stopServer };
}
