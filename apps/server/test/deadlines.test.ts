import { DAY_MS, MINUTE_MS } from '@tackle/core';
import { describe, expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { buy, enterTransfer, pay, saleAt } from '../../../testkit/trade';

test('7 days of silence after shipping complete the order and offer a review', async ({ market }) => {
  const { buyer, listing, id, order } = await saleAt(market, 'shipped');
  const deadline = market.clock.now() + 7 * DAY_MS;
  expect(order.autoCompleteAt).toBe(deadline);

  market.clock.advance(7 * DAY_MS - 1);
  await market.sweep();
  expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'shipped' });
  market.clock.advance(1);
  await market.sweep();

  expect(await market.guest.listings.get({ id: listing.id })).toMatchObject({ status: 'sold' });
  expect(await buyer.api.orders.get({ id })).toMatchObject({
    state: 'completed',
    completedAt: deadline,
    payoutState: 'pending',
    canReview: true,
  });
});

test('a payment matched at 29:59 survives the sweep at 30:00', async ({ market }) => {
  const { buyer, id, order } = await saleAt(market, 'awaiting_payment');
  market.clock.advance(30 * MINUTE_MS - 1000);
  await pay(market, order);

  market.clock.advance(1000);
  await market.sweep();

  expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'paid' });
});

describe.for(['on time', 'late'])('with the sweep %s', (timing) => {
  const pass = async (market: Market, ms: number) => {
    market.clock.advance(ms);
    if (timing === 'on time') await market.sweep();
  };

  test('a transfer at 30:00 is flagged and the order cancelled', async ({ market }) => {
    const { buyer, id, order } = await saleAt(market, 'awaiting_payment');
    await pass(market, 30 * MINUTE_MS);

    expect(await pay(market, order)).toMatchObject({ matchedOrderId: null, flag: 'late', flaggedOrderId: id });
    expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'cancelled', paidAt: null });
  });

  test('staff who match at 30:00 are refused, and the transfer stays flagged', async ({ market }) => {
    const { id } = await saleAt(market, 'awaiting_payment');
    const { wasKnown: _, ...transfer } = await enterTransfer(market, 125_000);
    const { payments } = (await market.staff()).api;
    await pass(market, 30 * MINUTE_MS);

    expect(await outcomeOf(payments.match({ id: transfer.id, orderId: id }))).toBe('ORDER_NOT_PAYABLE');
    expect((await payments.unmatched({})).items).toContainEqual({ ...transfer, flag: 'late', flaggedOrderId: id });
  });

  test('another buyer can take the listing at 30:00', async ({ market }) => {
    const { buyer, listing, id } = await saleAt(market, 'awaiting_payment');
    await pass(market, 30 * MINUTE_MS);

    expect(await buy(await market.trader(), listing)).toMatchObject({ state: 'awaiting_payment' });
    await market.sweep();

    expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'cancelled' });
    expect(await market.guest.listings.get({ id: listing.id })).toMatchObject({ status: 'reserved' });
  });

  test('a confirmation after day 7 finds the order completed at its deadline', async ({ market }) => {
    const { buyer, id, order } = await saleAt(market, 'shipped');
    await pass(market, 7 * DAY_MS);
    market.clock.advance(DAY_MS);

    const { completedAt, timeline } = await buyer.api.orders.confirm({ id });

    expect(completedAt).toBe(order.autoCompleteAt);
    expect(timeline.slice(3)).toEqual([{ move: 'auto_complete', state: 'completed', createdAt: completedAt }]);
  });
});

test('sweeps that overlap expire more than a batch of orders, each once', async ({ market }) => {
  const seller = await market.trader();
  await Promise.all(Array.from({ length: 30 }, () => saleAt(market, 'awaiting_payment', { seller })));
  market.clock.advance(30 * MINUTE_MS);

  await Promise.all([market.sweep(), market.sweep()]);

  const { items } = await seller.api.notifications.list({ limit: 100 });
  expect(items.filter(({ kind }) => kind === 'order_expire')).toHaveLength(30);
  expect((await seller.api.listings.mine({ status: 'active', limit: 100 })).items).toHaveLength(30);
});

test('the timed sweep meets a deadline that passed while the server was down', async ({ storage, openMarket }) => {
  const before = await openMarket({ storage });
  const { listing } = await saleAt(before, 'awaiting_payment');
  await before.close();
  before.clock.advance(30 * MINUTE_MS);

  const { guest } = await openMarket({ storage, clock: before.clock, sweepEveryMs: 10 });

  await expect.poll(async () => (await guest.listings.get({ id: listing.id })).status).toBe('active');
});
