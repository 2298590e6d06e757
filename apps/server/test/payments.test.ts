import { MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { buy, enterTransfer, pay, saleAt, transferOf } from '../../../testkit/trade';

test('TX88213 posted twice while staff match it is one event and one move', async ({ openMarket }) => {
  const market = await openMarket();
  const { buyer, seller, id } = await saleAt(market, 'awaiting_payment');
  const { payments, books } = (await market.staff()).api;
  const deposit = { amountSatang: 125_000, receivedAt: 1_718_000_000_000, rawRef: 'TX88213' };
  const first = await payments.record(deposit);

  const replies = await Promise.all([
    payments.record(deposit),
    payments.match({ id: first.id, orderId: id }),
    payments.record(deposit),
  ]);

  expect(replies.map((reply) => reply.id)).toEqual([first.id, first.id, first.id]);
  expect(await books.balances({})).toMatchObject({ bankSatang: 125_000, escrowSatang: 125_000, unmatchedSatang: 0 });
  for (const { api } of [buyer, seller]) {
    expect((await api.notifications.list({})).items.map(({ kind }) => kind)).toEqual(['order_pay', 'order_place']);
  }
  expect(await outcomeOf(payments.record({ ...deposit, amountSatang: 125_001 }))).toBe('TRANSFER_CONFLICT');
});

test('a transfer for an expired order does not pay the next buyer’s', async ({ market }) => {
  const first = await saleAt(market, 'awaiting_payment', { fields: { priceSatang: 77_700 } });
  const { payments } = (await market.staff()).api;
  const deposit = transferOf(market, first.order.totalSatang);
  market.clock.advance(31 * MINUTE_MS);
  const nextBuyer = await market.trader();
  const next = await buy(nextBuyer, first.listing);

  const transfer = await payments.record(deposit);

  expect(transfer.matchedOrderId).toBeNull();
  expect(await nextBuyer.api.orders.get({ id: next.id })).toMatchObject({ state: 'awaiting_payment' });
  expect(await payments.candidates({ id: transfer.id })).toMatchObject({
    open: [{ id: next.id, placedAfterTransfer: true }],
    rivals: [{ id: first.id, state: 'cancelled', placedAfterTransfer: false }],
  });
});

test('reference and amount together pay an order, however the reference was typed', async ({ market }) => {
  const { id, order } = await saleAt(market, 'awaiting_payment');
  const typed = ` ${order.payRef.slice(0, 5)}-${order.payRef.slice(5)} `.toLowerCase();
  expect(await enterTransfer(market, 125_000, typed)).toMatchObject({ matchedOrderId: id, flag: null });
});

test('of two transfers for one order, one pays it and the other is flagged', async ({ market }) => {
  const { id, order } = await saleAt(market, 'awaiting_payment');
  expect(await Promise.all([pay(market, order), pay(market, order)])).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ matchedOrderId: id, flag: null }),
      expect.objectContaining({ matchedOrderId: null, flag: 'second', flaggedOrderId: id }),
    ]),
  );
});

test('one transfer matched to two orders at once pays one', async ({ market }) => {
  const sales = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
  const transfer = await enterTransfer(market, 125_000);
  const { payments } = (await market.staff()).api;

  const outcomes = await Promise.all(
    sales.map(({ id }) => outcomeOf(payments.match({ id: transfer.id, orderId: id }))),
  );

  expect(outcomes.toSorted()).toEqual(['TRANSFER_USED', 'ok']);
});

test('a transfer that names one order cannot be matched to another', async ({ market }) => {
  const [named, other] = [await saleAt(market, 'cancelled'), await saleAt(market, 'awaiting_payment')];
  const { id } = await pay(market, named.order);
  const { payments } = (await market.staff()).api;
  expect(await outcomeOf(payments.match({ id, orderId: other.id }))).toBe('REFERENCE_MISMATCH');
});

test.for(['buyer', 'seller'] as const)('staff who are the %s cannot mark the order paid', async (role, { market }) => {
  const insider = await market.admin();
  const { id, order } = await saleAt(market, 'awaiting_payment', { [role]: insider });
  const { payments, orders } = insider.api;
  const transfer = await enterTransfer(market, 125_000);

  expect(await outcomeOf(payments.match({ id: transfer.id, orderId: id }))).toBe('STAFF_IS_PARTY');
  expect(await outcomeOf(payments.record(transferOf(market, 125_000, order.payRef)))).toBe('STAFF_IS_PARTY');
  expect(await orders.get({ id })).toMatchObject({ state: 'awaiting_payment', viewerRole: role });
});

test('payments are closed to all but staff', async ({ market }) => {
  const { buyer, id: orderId } = await saleAt(market, 'awaiting_payment');
  const { id } = await enterTransfer(market, 125_000);

  for (const [{ payments, books }, refusal] of [
    [buyer.api, 'FORBIDDEN'],
    [market.guest, 'UNAUTHORIZED'],
  ] as const) {
    const calls = [
      payments.record(transferOf(market, 100)),
      payments.unmatched({}),
      payments.candidates({ id }),
      payments.match({ id, orderId }),
      books.balances({}),
    ];
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => refusal));
  }
  expect(await buyer.api.overview.counts({})).toMatchObject({ unmatchedTransfers: 0 });
});

test('what staff do is in the audit log', async ({ market }) => {
  const { id: orderId } = await saleAt(market, 'awaiting_payment');
  const staff = await market.staff();
  const { id } = await enterTransfer(market, 125_000);
  await staff.api.payments.match({ id, orderId });

  const log = market.backend.db.selectFrom('auditLog').select(['staffId', 'action']).orderBy('seq');
  expect(await log.where('targetId', '=', id).execute()).toEqual([
    { staffId: staff.id, action: 'transfer_entered' },
    { staffId: staff.id, action: 'transfer_matched' },
  ]);
});

test('a transfer that was flagged for one order cannot then pay another', async ({ market }) => {
  const first = await saleAt(market, 'awaiting_payment');
  const { payments } = (await market.staff()).api;
  const { id } = await enterTransfer(market, 125_000);
  market.clock.advance(31 * MINUTE_MS);
  const next = await buy(await market.trader(), first.listing);

  expect(await outcomeOf(payments.match({ id, orderId: first.id }))).toBe('ORDER_NOT_PAYABLE');
  expect(await outcomeOf(payments.match({ id, orderId: next.id }))).toBe('REFERENCE_MISMATCH');
  expect(await payments.candidates({ id })).toMatchObject({ open: [], rivals: [{ id: first.id }] });
});

test('a bank reference is the same however it is typed', async ({ market }) => {
  const { payments } = (await market.staff()).api;
  const ids = new Set();
  for (const rawRef of ['TX77104', 'tx77104', 'TX 77104', 'TX77104\u200b', 'TX๗๗๑๐๔']) {
    ids.add((await payments.record({ ...transferOf(market, 4200), rawRef })).id);
  }
  expect(ids.size).toBe(1);
});

test('the order that was open when the money came is not crowded out by later ones', async ({ market }) => {
  const fields = { priceSatang: 31_300 };
  const { id: orderId, order } = await saleAt(market, 'awaiting_payment', { fields });
  const { id } = await enterTransfer(market, order.totalSatang);
  market.clock.advance(2 * MINUTE_MS);
  for (let later = 0; later < 21; later++) await saleAt(market, 'awaiting_payment', { fields });
  const { payments } = (await market.staff()).api;

  expect((await payments.candidates({ id })).open[0]?.id).toBe(orderId);
  market.clock.advance(8 * 24 * 60 * MINUTE_MS);
  expect((await payments.candidates({ id })).rivals[0]?.id).toBe(orderId);
});
