import type { IncomingHttpHeaders } from 'node:http';
import { once } from 'es-toolkit';
import { json, Router, type Request, type RequestHandler } from 'express';
import { toLocalDate } from '../../../src/libs/dates';
import { createEmitter } from '../../../src/libs/emitter';
import { createControlRouter } from './controlRouter';
import type { AccountCall } from './faultRule';
import { createFaultSchedule, faultHandlers } from './faults';
import {
  createIdentityProvider,
  type IdentityProviderOptions,
} from './identityProvider';
import { createAccountReceipts } from './receipts';
import {
  sendQueryResult,
  type AccountReceipt,
  type GraphqlRequest,
} from './receiptsService';
import {
  AUTHORIZATION_HEADER,
  EXTRA_HEADERS,
  OAUTH_PATH,
  RECEIPTS_CONTENT_TYPE,
  RECEIPTS_PATH,
  REDIRECT_TARGET_PATH,
} from './settings';

interface LoggedRequest {
  call: AccountCall | 'redirectTarget';
  headers: IncomingHttpHeaders;
  /** Present for the list and detail calls. */
  body?: GraphqlRequest;
}

function getCall(request: Request): AccountCall {
  if (request.path !== RECEIPTS_PATH) {
    return 'token';
  }
  return request.body?.variables?.barcode ? 'detail' : 'list';
}

/** Returns null unless the request has every header that the service requires. */
function getBearerToken(request: Request): string | null {
  const hasRequiredHeaders =
    request.is(RECEIPTS_CONTENT_TYPE) &&
    Object.entries(EXTRA_HEADERS).every(
      ([name, value]) => request.get(name) === value,
    );
  const token = request.get(AUTHORIZATION_HEADER)?.match(/^Bearer (.+)$/)?.[1];
  return hasRequiredHeaders && token ? token : null;
}

/** The retailer's sign-in provider and receipts service, with one member. */
export function createFakeAccount(options: IdentityProviderOptions) {
  const identityProvider = createIdentityProvider(options);
  const faults = createFaultSchedule();
  const requests: LoggedRequest[] = [];
  const requestEmitter = createEmitter<LoggedRequest>();
  const getToday = () => toLocalDate(options.clock.getTime());
  const getAnchorDate = once(getToday);
  let customReceipts: AccountReceipt[] | null = null;

  function listReceipts(): AccountReceipt[] {
    return customReceipts ?? createAccountReceipts(getAnchorDate(), getToday());
  }

  function logRequest(call: LoggedRequest['call'], { headers, body }: Request) {
    const entry = { call, headers, body };
    requests.push(entry);
    requestEmitter.emit(entry);
  }

  const injectFault: RequestHandler = (request, response, next) => {
    const call = getCall(request);
    logRequest(call, request);
    const fault = faults.takeFault(call);
    if (fault === null || fault === 'noLines') {
      response.locals.hasNoLines = fault === 'noLines';
      next();
    } else {
      faultHandlers[fault](response);
    }
  };

  const handleQuery: RequestHandler = (request, response) => {
    const token = getBearerToken(request);
    if (!token || !identityProvider.isIdTokenValid(token)) {
      response.sendStatus(401);
      return;
    }
    const receipts = response.locals.hasNoLines
      ? listReceipts().map(receipt => ({ ...receipt, itemArray: [] }))
      : listReceipts();
    sendQueryResult(response, request.body, receipts);
  };

  const router = Router();
  router.post(`${OAUTH_PATH}/token`, injectFault);
  router.use(identityProvider.router);
  router.post(
    RECEIPTS_PATH,
    json({ type: RECEIPTS_CONTENT_TYPE }),
    injectFault,
    handleQuery,
  );
  router.all(REDIRECT_TARGET_PATH, (request, response) => {
    logRequest('redirectTarget', request);
    response.sendStatus(204);
  });
  router.use('/control/account', createControlRouter(identityProvider, faults));

  return {
    router,
    requests,
    /** The listener runs before the request is answered. */
    onRequest: requestEmitter.subscribe,
    listReceipts,
    setReceipts(receipts: AccountReceipt[]) {
      customReceipts = receipts;
    },
    setFault: faults.setRule,
    expireIdTokens: identityProvider.expireIdTokens,
    revokeTokens: identityProvider.revokeTokens,
  };
}
