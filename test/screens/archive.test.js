import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCoupon, buildLine, buildReceipt } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { openTab, pressButton, renderHome } from './support/renderApp';

const ROW_NAME = /^Dec 28, 2026/;

async function openReceiptList(...receipts) {
  const app = await createTestApp();
  await app.services.archive.appendReceipts(receipts);
  await renderHome(app);
  await openTab('Receipts');
}

async function openReceiptDetail(overrides) {
  await openReceiptList(buildReceipt(overrides));
  await pressButton(ROW_NAME);
}

async function openSettings() {
  const app = await createTestApp();
  await renderHome(app);
  await pressButton('Settings');
  return app;
}

describe('the receipt list', () => {
  test('offers Import while it is empty', async () => {
    await openReceiptList();
    await screen.findByText(/grouped by warehouse/);

    await pressButton('Import receipt');

    expect(await screen.findByText('Choose files')).toBeVisible();
  });

  test('marks returns, price adjustments and warnings', async () => {
    await openReceiptList(
      buildReceipt({ lines: [buildLine({ lineTotal: -1499 })] }),
      buildReceipt({ lines: [buildCoupon('123456', 300)] }),
      buildReceipt({ warnings: [{ type: 'totalMismatch' }] }),
    );

    expect(await screen.findByText('Return')).toBeVisible();
    expect(screen.getByText('Price adjustment')).toBeVisible();
    expect(screen.getByText('1 warning')).toBeVisible();
  });

  test('folds a warehouse', async () => {
    await openReceiptList(buildReceipt());

    await pressButton(/Sampletown #901/);

    await screen.findByRole('button', { expanded: false });
    expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull();
  });

  test('hides a receipt through an accessibility action', async () => {
    await openReceiptList(buildReceipt());
    const row = await screen.findByRole('button', { name: ROW_NAME });
    const [{ name: actionName }] = row.props.accessibilityActions;

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

    await waitFor(() => expect(row).toHaveTextContent(/Hidden/));
  });
});

describe('Receipt detail', () => {
  test("shows a line's number, category, quantity and unit price", async () => {
    await openReceiptDetail({
      lines: [buildLine({ quantity: 2, department: 14 })],
    });

    expect(
      await screen.findByText('#123456 · Household · 2 × $14.99'),
    ).toBeVisible();
  });

  test('explains a warning', async () => {
    await openReceiptDetail({
      warnings: [{ type: 'unparsedRows', rowCount: 1 }],
    });

    expect(await screen.findByText("1 row couldn't be read.")).toBeVisible();
  });

  test('opens the original text', async () => {
    await openReceiptDetail({ sourceText: '123456 PAPER TOWEL 14.99 Y' });

    await pressButton(/^Original text/);

    expect(await screen.findByText('123456 PAPER TOWEL 14.99 Y')).toBeVisible();
  });
});

describe('the backup settings', () => {
  test('share a CSV file', async () => {
    const { device } = await openSettings();

    await pressButton(/Export CSV/);

    await screen.findByText('CSV exported');
    expect(device.shareSheet.store.getState().sharedFiles).toMatchObject([
      { mimeType: 'text/csv' },
    ]);
  });

  test('name a full disk as the cause of a failed export', async () => {
    const { device } = await openSettings();
    device.files.appendText = () => Promise.reject(new Error('ENOSPC'));

    await pressButton(/Export backup/);

    expect(await screen.findByText(/out of space/)).toBeVisible();
  });

  test('export nothing in the demo', async () => {
    const { device } = await openSettings();
    await pressButton(/Try demo/);
    await screen.findByLabelText('Main');
    await pressButton('Settings');

    await pressButton(/Export backup/);

    expect(await screen.findByText('Leave the demo first?')).toBeVisible();
    expect(device.shareSheet.store.getState().sharedFiles).toEqual([]);
  });
});
