import { mapValues } from 'es-toolkit';

/** The results of async calls, in call order, keyed by method name and arguments. */
export type Recording = Record<string, unknown[]>;

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

function createCallKey(methodName: PropertyKey, args: unknown[]): string {
  return JSON.stringify([methodName, ...args]);
}

/** Wraps each method of `target`. Arguments and results must survive JSON. */
export function recordCalls<Target extends object>(
  target: Target,
  recording: Recording,
): Target {
  return mapValues(
    target as Record<string, AsyncMethod>,
    (method, methodName): AsyncMethod =>
      async (...args) => {
        const result = await method(...args);
        const results = (recording[createCallKey(methodName, args)] ??= []);
        results.push(structuredClone(result));
        return result;
      },
  ) as Target;
}

/** An object whose methods return the recorded results, and reject any other call. */
export function replayCalls<Target extends object>(
  recording: Recording,
): Target {
  return new Proxy({} as Target, {
    get:
      (_, methodName): AsyncMethod =>
      async (...args) => {
        const key = createCallKey(methodName, args);
        const results = recording[key];
        if (!results?.length) {
          throw new Error(`Call not in the recording: ${key.slice(0, 2000)}`);
        }
        return results.shift();
      },
  });
}
