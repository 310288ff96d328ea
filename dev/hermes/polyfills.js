/* global print */

// Only what the Hermes inside React Native has and hermes-engine-cli 0.12 lacks.
// Anything else that is missing must fail here, as it would on a phone.

globalThis.console = { log: print, warn: print, error: print };
globalThis.performance = { now: Date.now };

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
