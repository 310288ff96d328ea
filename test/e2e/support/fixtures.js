import { test as base, expect } from '@playwright/test';
import { createFakeClock } from '../../../dev/fakes/clock';
import { esmLoaders } from '../../../dev/node/esmLoaders';
import { startRetailerServer } from '../../../dev/retailer/server';
import { DEFAULT_NOW } from '../../support/builders';
import { createAppDriver } from './appDriver';

export { expect };

/** Chromium logs the request failures that tests inject, and Reanimated their motion setting. */
const EXPECTED_LOG = /^(Failed to load resource|\[Reanimated\] Reduced motion)/;

export const test = base.extend({
  /** The time at which the phone's and the retailer's clocks start. */
  now: [DEFAULT_NOW, { option: true }],

  clock: async ({ now }, provide) => {
    const clock = createFakeClock(Date.now);
    clock.setTime(now);
    await provide(clock);
  },

  retailer: async ({ clock }, provide) => {
    const retailer = await startRetailerServer({ loaders: esmLoaders, clock });
    await provide(retailer);
    await retailer.stopServer();
  },

  /** The app driver. Any console error or warning fails the test. */
  app: async ({ page, retailer, clock }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_LOG.test(message.text())) {
        problems.push(message.text());
      }
    });
    await provide(createAppDriver(page, { retailer, clock }));
    expect(problems).toEqual([]);
  },
});
