import { DAY_MS, MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { enterTransfer, saleAt, transferOf } from '../../../testkit/trade';

// Each test has a total of its own, so that none is another's rival.
const costing = (priceSatang: number) => ({ fields: { priceSatang, shippingSatang: 0 } });

const suggestionsFor = async (market: Market, { id }: { id: string }) =>
  (await market.staff()).api.payments.candidates({ id });

test('one open order of that total is unambiguous, and still is not paid by itself', async ({ market }) => {
  const { id } = await saleAt(market, 'awaiting_payment', costing(10_100));
  await saleAt(market, 'awaiting_payment', costing(10_101));

  expect(await suggestionsFor(market, await enterTransfer(market, 10_100))).toMatchObject({
    transfer: { status: 'unmatched' },
    open: [{ id, state: 'awaiting_payment' }],
    rivals: [],
    unambiguous: true,
  });
});

test.for([
  ['cancelled', 10_200],
  ['paid', 10_300],
  ['completed', 10_400],
] as const)('a %s order of the same total is a rival for 7 days', async ([state, total], { market }) => {
  const rival = await saleAt(market, state, costing(total));
  market.clock.advance(7 * DAY_MS - MINUTE_MS);
  await saleAt(market, 'awaiting_payment', costing(total));

  const transfer = await enterTransfer(market, total);

  expect(await suggestionsFor(market, transfer)).toMatchObject({ rivals: [{ id: rival.id }], unambiguous: false });
});

test('an order of more than a week ago is no rival', async ({ market }) => {
  await saleAt(market, 'cancelled', costing(10_500));
  market.clock.advance(8 * DAY_MS);
  await saleAt(market, 'awaiting_payment', costing(10_500));
  expect(await suggestionsFor(market, await enterTransfer(market, 10_500))).toMatchObject({
    rivals: [],
    unambiguous: true,
  });
});

test('an order made after the bank’s time is never unambiguous', async ({ market }) => {
  const { payments } = (await market.staff()).api;
  const transfer = await payments.record({ ...transferOf(market, 10_600), receivedAt: market.clock.now() - 1 });
  await saleAt(market, 'awaiting_payment', costing(10_600));
  expect(await suggestionsFor(market, transfer)).toMatchObject({
    open: [{ placedAfterTransfer: true }],
    unambiguous: false,
  });
});

test('two transfers that could each pay one order are both ambiguous', async ({ market }) => {
  await saleAt(market, 'awaiting_payment', costing(10_700));
  for (const transfer of [await enterTransfer(market, 10_700), await enterTransfer(market, 10_700)]) {
    expect(await suggestionsFor(market, transfer)).toMatchObject({ unambiguous: false });
  }
});

test('the sender’s name ranks first, then "I have paid", and a later order last', async ({ market }) => {
  const orderBy = async (name: string) =>
    saleAt(market, 'awaiting_payment', { ...costing(10_800), buyer: await market.trader(name) });
  const [named, claimed, plain] = [await orderBy('นายประเสริฐ'), await orderBy('มานี'), await orderBy('ปิติ')];
  await claimed.buyer.api.payments.claimPaid({ id: claimed.id });
  const transfer = await (await market.staff()).api.payments.record({
    ...transferOf(market, 10_800),
    senderRef: 'นาย ประเสริฐ ส++',
  });
  market.clock.advance(2 * MINUTE_MS);
  const later = await orderBy('ประเสริฐ');

  expect(await suggestionsFor(market, transfer)).toMatchObject({
    open: [{ id: named.id, nameFits: true }, { id: claimed.id, claimed: true }, { id: plain.id }, { id: later.id }],
    unambiguous: false,
  });
});

test('match-all pays each clear order once, and passes over one that has become ambiguous', async ({ openMarket }) => {
  const market = await openMarket();
  const [staff, colleague] = [await market.staff(), await market.admin()];
  const totals = [100, 200, 300];
  for (const total of [...totals, 400, 400]) await saleAt(market, 'awaiting_payment', costing(total));
  for (const total of [...totals, 400, 500]) await enterTransfer(market, total);
  const { items } = await staff.api.payments.clearMatches({});
  expect(items.map(({ order }) => order.totalSatang)).toEqual(totals);
  await saleAt(market, 'awaiting_payment', costing(300));

  const transferIds = items.map(({ transferId }) => transferId);
  const [mine, theirs] = await Promise.all([
    staff.api.payments.matchClear({ transferIds }),
    colleague.api.payments.matchClear({ transferIds }),
  ]);

  expect(mine.matchedCount + theirs.matchedCount).toBe(2);
  expect((await staff.api.payments.unmatched({})).items.map(({ amountSatang }) => amountSatang)).toEqual([
    300, 400, 500,
  ]);
  expect(await staff.api.books.balances({})).toMatchObject({ escrowSatang: 300 });
});

test('match-all leaves an order that has expired, or to which the caller is party', async ({ market }) => {
  const insider = await market.admin();
  await saleAt(market, 'awaiting_payment', { ...costing(10_900), seller: insider });
  const transferIds = [(await enterTransfer(market, 10_900)).id];

  expect(await insider.api.payments.matchClear({ transferIds })).toEqual({ matchedCount: 0 });
  market.clock.advance(30 * MINUTE_MS);
  const { payments } = (await market.staff()).api;
  expect(await payments.matchClear({ transferIds })).toEqual({ matchedCount: 0 });
  expect(await outcomeOf(payments.candidates({ id: 'unknown' }))).toBe('NOT_FOUND');
});
