import { getCadence } from '../../../src/libs/prices/cadence';
import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import {
  buildPurchase,
  buildPurchaseSeries,
  buildReturn,
  buildSlip,
  GAS,
} from '../../support/purchases';
import { createSeededApp } from './support';

const WEEKLY = { intervalDays: 7, lastDate: '2027-01-05' };
const WEEKLY_AND_DUE = { intervalDays: 7, lastDate: '2026-12-28' };

async function getList(receipts, offers) {
  const { services } = await createSeededApp(receipts, offers);
  return (await services.repeatBuys.listRepeatBuys(5)).value;
}

function getItemNumbers({ repeatBuys }) {
  return repeatBuys.map(repeatBuy => repeatBuy.itemNumber);
}

describe('the list', () => {
  test('an item on two receipts is a repeat buy', async () => {
    const { repeatBuys } = await getList(
      buildPurchaseSeries({ ...WEEKLY, count: 2 }),
    );

    expect(repeatBuys).toMatchObject([
      {
        name: 'PAPER TOWEL',
        purchaseCount: 2,
        cadence: { intervalDays: 7, dueDate: '2027-01-12', status: 'upcoming' },
      },
    ]);
  });

  test('two rows on one receipt are not a repeat buy', async () => {
    const list = await getList([
      buildReceipt({ lines: [buildLine(), buildLine()] }),
    ]);

    expect(list).toEqual({ repeatBuys: [], totalCount: 0 });
  });

  test('returns and slips change neither the count nor the interval', async () => {
    const { repeatBuys } = await getList([
      buildPurchase('2026-11-01'),
      buildReturn('2026-11-03'),
      buildPurchase('2026-12-01'),
      buildSlip('2026-12-03', 300),
    ]);

    expect(repeatBuys).toMatchObject([
      { purchaseCount: 2, cadence: { intervalDays: 30 } },
    ]);
  });

  test.each([
    ['a fee', { kind: 'fee', name: 'CA REDEMP VAL' }],
    ['gas', GAS],
    ['a gift card', { name: 'SHOP CARD' }],
    ['a membership', { name: 'GLD STR REN' }],
  ])('%s is not a repeat buy', async (_, line) => {
    const list = await getList(
      buildPurchaseSeries({ ...WEEKLY, ...line, count: 3 }),
    );

    expect(list.totalCount).toBe(0);
  });

  test('the order is purchase count, then last purchase, then item number', async () => {
    const list = await getList([
      ...buildPurchaseSeries({
        ...WEEKLY_AND_DUE,
        count: 2,
        itemNumber: '100000',
      }),
      ...buildPurchaseSeries({ ...WEEKLY, count: 2, itemNumber: '1000000' }),
      ...buildPurchaseSeries({ ...WEEKLY, count: 2, itemNumber: '900000' }),
      ...buildPurchaseSeries({
        ...WEEKLY_AND_DUE,
        count: 3,
        itemNumber: '950000',
      }),
    ]);

    expect(getItemNumbers(list)).toEqual([
      '950000',
      '900000',
      '1000000',
      '100000',
    ]);
  });

  test('the limit cuts the rows but not the total', async () => {
    const receipts = ['11', '12', '13', '14', '15', '16', '17'].flatMap(
      itemNumber => buildPurchaseSeries({ ...WEEKLY, count: 2, itemNumber }),
    );

    const list = await getList(receipts);

    expect(getItemNumbers(list)).toEqual(['11', '12', '13', '14', '15']);
    expect(list.totalCount).toBe(7);
  });

  test('only an item that is both due and on offer moves to the top', async () => {
    const { repeatBuys } = await getList(
      [
        ...buildPurchaseSeries({
          ...WEEKLY_AND_DUE,
          count: 4,
          itemNumber: '11',
        }),
        ...buildPurchaseSeries({ ...WEEKLY, count: 3, itemNumber: '12' }),
        ...buildPurchaseSeries({
          ...WEEKLY_AND_DUE,
          count: 2,
          itemNumber: '13',
        }),
      ],
      [
        buildOffer({ itemNumber: '11', validFrom: '2027-01-08' }),
        buildOffer({ itemNumber: '12' }),
        buildOffer({ itemNumber: '13' }),
      ],
    );

    expect(repeatBuys).toMatchObject([
      { itemNumber: '13', isDueAndOnOffer: true },
      { itemNumber: '11', isDueAndOnOffer: false, offer: null },
      { itemNumber: '12', isDueAndOnOffer: false },
    ]);
  });

  test('a free user gets no repeat buys', async () => {
    const { services } = await createSeededApp(
      buildPurchaseSeries({ ...WEEKLY, count: 2 }),
      [],
      { status: 'expired' },
    );

    expect(await services.repeatBuys.listRepeatBuys(5)).toEqual({
      isLocked: true,
    });
  });
});

describe('cadence', () => {
  test('a gap in the archive does not stretch the usual interval', () => {
    const dates = ['2026-12-28', '2026-12-14', '2026-11-30', '2026-03-01'];

    expect(getCadence(dates, '2027-01-07').intervalDays).toBe(14);
  });

  test('only recent purchases set the interval', () => {
    const dates = [
      ...buildPurchaseSeries({ ...WEEKLY, count: 9 }),
      ...buildPurchaseSeries({
        count: 20,
        intervalDays: 30,
        lastDate: '2026-10-01',
      }),
    ].map(receipt => receipt.purchaseDate);

    expect(getCadence(dates, '2027-01-07').intervalDays).toBe(7);
  });

  test('purchases on one day give no interval', () => {
    expect(getCadence(['2026-12-28', '2026-12-28'], '2027-01-07')).toBeNull();
  });

  test.each([
    ['2026-05-30', 'upcoming'],
    ['2026-05-31', 'due'],
    ['2026-07-30', 'due'],
    ['2026-07-31', 'lapsed'],
  ])('on %s, a 30-day item last bought on May 1 is %s', (today, status) => {
    expect(getCadence(['2026-05-01', '2026-04-01'], today).status).toBe(status);
  });

  test('a weekly item stays due for 30 days', () => {
    expect(getCadence(['2026-05-08', '2026-05-01'], '2026-06-14').status).toBe(
      'due',
    );
  });
});
