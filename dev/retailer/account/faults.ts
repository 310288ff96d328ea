import { noop } from 'es-toolkit';
import type { Response } from 'express';
import type { AccountCall, AccountFault, FaultRule } from './faultRule';
import { REDIRECT_TARGET_PATH } from './settings';

export function sendBadArgument(response: Response, description: string) {
  response.status(400).json({
    context: {
      statusMessage: { statusCode: 400, errorCode: 'BadRequest', description },
    },
  });
}

function sendHtmlError(response: Response, status: number, heading: string) {
  response.status(status).send(`<html><body><h1>${heading}</h1></body></html>`);
}

/** `noLines` is absent because it alters a regular response instead of replacing it. */
export const faultHandlers: Record<
  Exclude<AccountFault, 'noLines'>,
  (response: Response) => void
> = {
  unauthorized: response => response.sendStatus(401),
  forbidden: response => sendHtmlError(response, 403, 'Access Denied'),
  rateLimited: response => response.sendStatus(429),
  rateLimitedForAnHour: response =>
    response.set('Retry-After', '3600').sendStatus(429),
  serverError: response => response.sendStatus(503),
  badArgument: response => sendBadArgument(response, 'Invalid argument'),
  graphqlErrors: response =>
    response.json({
      data: { receiptsWithCounts: { receipts: [] } },
      errors: [{ message: 'Upstream service failed' }],
    }),
  invalidGrant: response =>
    response.status(400).json({ error: 'invalid_grant' }),
  invalidGrantHtml: response => sendHtmlError(response, 400, 'Bad Request'),
  // 307 makes a client repeat the method and the body.
  redirect: response => response.redirect(307, REDIRECT_TARGET_PATH),
  hang: noop,
  drop: response => response.destroy(),
};

export type FaultSchedule = ReturnType<typeof createFaultSchedule>;

export function createFaultSchedule() {
  let rule: FaultRule | null = null;
  let matchCount = 0;

  function setRule(nextRule: FaultRule | null) {
    rule = nextRule;
    matchCount = 0;
  }

  /** Counts one request, and returns the fault that is due for it. */
  function takeFault(call: AccountCall): AccountFault | null {
    if (!rule || (rule.call && rule.call !== call)) {
      return null;
    }
    const { fault, skipCount = 0, faultCount = Infinity } = rule;
    matchCount += 1;
    const isDue =
      matchCount > skipCount && matchCount <= skipCount + faultCount;
    return isDue ? fault : null;
  }

  return { getRule: () => rule, setRule, takeFault };
}
