import { EventEmitter, once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { noop } from 'es-toolkit';
import { Router, type Response } from 'express';
import { z } from 'zod';
import { toLocalDate } from '../../../src/libs/dates';
import { MAX_CATALOG_BYTES } from '../../../src/services/catalogClient';
import type { Clock } from '../../../src/types/device/system';
import { offerSchema, type Listing } from '../../../src/types/offer';
import {
  catalogBehaviors,
  SAVINGS_PAGE_PATH,
  type CatalogBehavior,
} from './behaviors';
import { createListings } from './listings';
import {
  createSavingsPageRows,
  renderJsonList,
  renderPayloadPage,
} from './render';

const DELAY_MS = 3000;

const configSchema = z.object({
  behavior: z.enum(catalogBehaviors),
  /** Null serves the default offers, dated from the clock. */
  offers: z.array(offerSchema.omit({ id: true })).nullable(),
});
type Config = z.infer<typeof configSchema>;

type Render = (listings: Listing[]) => string;

function sendAfterDelay(response: Response, body: string) {
  const timer = setTimeout(() => response.send(body), DELAY_MS);
  response.on('close', () => clearTimeout(timer));
}

/** Serves the catalog in both formats. `PUT /control/catalog` calls `updateConfig`. */
export function createFakeCatalog(clock: Clock) {
  const config: Config = { behavior: 'normal', offers: null };
  const requests: { url: string; headers: IncomingHttpHeaders }[] = [];
  const events = new EventEmitter();
  const router = Router();

  function updateConfig(changes: Partial<Config>) {
    Object.assign(config, configSchema.partial().parse(changes));
  }

  function sendCatalog(response: Response, render: Render) {
    const body = render(
      config.offers ?? createListings(toLocalDate(clock.getTime())),
    );
    const handlers: Record<CatalogBehavior, () => void> = {
      normal: () => response.send(body),
      delayed: () => sendAfterDelay(response, body),
      timeout: noop,
      droppedConnection: () => response.destroy(),
      refused: () => response.status(403).type('html').send('<h1>Denied</h1>'),
      serverError: () => response.sendStatus(503),
      empty: () => response.send(render([])),
      oversized: () => response.end(body.padEnd(MAX_CATALOG_BYTES + 1)),
      malformed: () => response.send(body.slice(0, body.length / 2)),
    };
    handlers[config.behavior]();
  }

  function addRoute(path: string, contentType: string, render: Render) {
    router.get(path, ({ originalUrl, headers }, response) => {
      requests.push({ url: originalUrl, headers });
      events.emit('request');
      response.type(contentType).set('Cache-Control', 'no-store');
      sendCatalog(response, render);
    });
  }

  addRoute('/catalog.json', 'json', renderJsonList);
  addRoute(SAVINGS_PAGE_PATH, 'html', listings =>
    renderPayloadPage(createSavingsPageRows(listings)),
  );
  router.put('/control/catalog', (request, response) => {
    updateConfig(request.body);
    response.sendStatus(204);
  });
  router.get('/control/catalog', (_request, response) => {
    response.json({ behavior: config.behavior, requests });
  });

  return {
    router,
    requests,
    updateConfig,
    waitForRequest: () => once(events, 'request'),
  };
}
