import fc from 'fast-check';
import { openCachingConnection } from './support/connection';
import { eventTypes } from './support/events';
import { createSimulation } from './support/simulation';

const SEQUENCE_COUNT = 2000;

const FIRST_EVENT = { type: 'saveProduct', itemNumber: '1' };

/** The number of SQL statements and notification calls before the process crashes. */
const crashPointArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant(Infinity) },
  { weight: 1, arbitrary: fc.integer({ min: 4, max: 12 }) },
);

const eventArbitrary = fc.oneof(
  ...Object.entries(eventTypes).map(([type, { fields, weight = 1 }]) => ({
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      crashPoint: crashPointArbitrary,
      ...fields,
    }),
  })),
);

async function runSequence(simulation, events) {
  await simulation.installApp();
  try {
    for (const event of [FIRST_EVENT, ...events]) {
      await eventTypes[event.type].applyEvent(simulation, event);
    }
    await simulation.openApp();
  } finally {
    await simulation.killApp();
  }
}

test('random event sequences give no duplicate and no missed alert', async () => {
  const connection = await openCachingConnection();
  const counts = { checks: 0, alerts: 0, crashes: 0, reposts: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: 24, size: 'max' }),
      events => runSequence(createSimulation(connection, counts), events),
    ),
    { seed: 4, numRuns: SEQUENCE_COUNT, unbiased: true },
  );

  // Guards against generators that no longer reach the states under test.
  expect(counts.alerts).toBeGreaterThan(SEQUENCE_COUNT / 2);
  expect(counts.reposts).toBeGreaterThan(0);
}, 300_000);
