const callbacks = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function registerCleanup(callback) {
  callbacks.push(callback);
}

afterEach(async () => {
  for (const callback of callbacks.splice(0).reverse()) {
    await callback();
  }
});
