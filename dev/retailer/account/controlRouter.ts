import { Router } from 'express';
import type { FaultSchedule } from './faults';
import type { IdentityProvider } from './identityProvider';

/** The routes behind the developer panel's account section. */
export function createControlRouter(
  identityProvider: IdentityProvider,
  faults: FaultSchedule,
) {
  const router = Router();
  router.get('/fault', (_request, response) => {
    response.json({ rule: faults.getRule() });
  });
  router.put('/fault', (request, response) => {
    faults.setRule(request.body.rule);
    response.sendStatus(204);
  });
  router.put('/expire-id-tokens', (_request, response) => {
    identityProvider.expireIdTokens();
    response.sendStatus(204);
  });
  router.put('/revoke-tokens', async (_request, response) => {
    await identityProvider.revokeTokens();
    response.sendStatus(204);
  });
  return router;
}
