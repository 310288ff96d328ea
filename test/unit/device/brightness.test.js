import { createBrightness } from '../../../src/device/brightness/createBrightness';

function createFakeDisplay(initialLevel) {
  const display = {
    level: initialLevel,
    getLevel: async () => display.level,
    async setLevel(level) {
      display.level = level;
    },
  };
  return display;
}

test('maximizing sets the level to 1', async () => {
  const display = createFakeDisplay(0.3);
  await createBrightness(display).maximizeBrightness();
  expect(display.level).toBe(1);
});

test('maximizing twice still restores the original level', async () => {
  const display = createFakeDisplay(0.3);
  const brightness = createBrightness(display);
  await brightness.maximizeBrightness();
  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();
  expect(display.level).toBe(0.3);
});

test('restoring waits for a maximize that is still running', async () => {
  const display = createFakeDisplay(0);
  const brightness = createBrightness(display);
  await Promise.all([
    brightness.maximizeBrightness(),
    brightness.restoreBrightness(),
  ]);
  expect(display.level).toBe(0);
});

test('a second restore keeps a level that the user set in between', async () => {
  const display = createFakeDisplay(0.3);
  const brightness = createBrightness(display);
  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();
  display.level = 0.6;
  await brightness.restoreBrightness();
  expect(display.level).toBe(0.6);
});
