export const accountFaults = [
  'unauthorized',
  'forbidden',
  'rateLimited',
  'rateLimitedForAnHour',
  'serverError',
  'badArgument',
  'graphqlErrors',
  'noLines',
  'invalidGrant',
  'invalidGrantHtml',
  'redirect',
  'hang',
  'drop',
] as const;
export type AccountFault = (typeof accountFaults)[number];

export const accountCalls = ['token', 'list', 'detail'] as const;
export type AccountCall = (typeof accountCalls)[number];

export interface FaultRule {
  fault: AccountFault;
  /** Defaults to every call. */
  call?: AccountCall;
  /** Matching requests that succeed before the first fault. */
  skipCount?: number;
  /** Matching requests that fail. Defaults to all that remain. */
  faultCount?: number;
}
