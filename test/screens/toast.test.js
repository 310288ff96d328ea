import { act, screen } from '@testing-library/react-native';
import { enterDemo } from '../../src/hooks/appStore';
import { showToast } from '../../src/hooks/toastStore';
import { createTestApp } from '../support/testApp';
import { openTab, pressButton, renderHome } from './support/renderApp';

const MESSAGE = 'Removed from Saved';

async function displayToast() {
  act(() => showToast(MESSAGE, { label: 'Undo', onPress() {} }));
  await screen.findByText(MESSAGE);
}

test('opening a screen dismisses the toast', async () => {
  await renderHome(await createTestApp());
  await displayToast();

  await pressButton('Settings');

  await screen.findByText('Export backup');
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('changing tabs dismisses the toast', async () => {
  await renderHome(await createTestApp());
  await displayToast();

  await openTab('Saved');

  await screen.findByText('Saved is part of Plus');
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('exiting the demo dismisses the toast', async () => {
  enterDemo();
  await renderHome(await createTestApp());
  await displayToast();

  await pressButton('Exit demo');

  await screen.findByText('No receipts yet');
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});
