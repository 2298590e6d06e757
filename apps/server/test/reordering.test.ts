import { MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { ADDRESS, buy, listingFields, type Sale, saleAt, transferOf } from '../../../testkit/trade';

/** An expired order whose transfer reached the bank so long after it was placed, and staff only later. */
async function paidAfter(market: Market, waitMs: number, given?: Parameters<typeof saleAt>[2]) {
  const sale = await saleAt(market, 'awaiting_payment', given);
  const deposit = { ...transferOf(market, 125_000, sale.order.payRef), receivedAt: market.clock.now() + waitMs };
  market.clock.advance(40 * MINUTE_MS);
  const { payments } = (await market.staff()).api;
  const { id } = await payments.record(deposit);
  const isOffered = async () => (await payments.candidates({ id })).rivals.some(({ canReorder }) => canReorder);
  return { sale, id, isOffered, reorder: () => payments.reorder({ id, orderId: sale.id }) };
}

test('a buyer who paid in time gets one new, paid order, and sees where the money went', async ({ market }) => {
  const { sale, isOffered, reorder } = await paidAfter(market, 30 * MINUTE_MS - 1);
  expect(await isOffered()).toBe(true);

  const [transfer, again] = await Promise.all([reorder(), reorder()]);

  const { orders } = sale.buyer.api;
  expect(again).toEqual(transfer);
  expect((await orders.list({})).items).toMatchObject([
    { id: transfer.matchedOrderId, state: 'paid' },
    { state: 'cancelled' },
  ]);
  expect(await orders.get({ id: transfer.matchedOrderId ?? '' })).toMatchObject({
    listingId: sale.listing.id,
    totalSatang: 125_000,
    shipAddress: ADDRESS,
  });
  expect(await orders.get({ id: sale.id })).toMatchObject({
    strayTransfers: [{ paidOrderId: transfer.matchedOrderId, flag: null }],
  });
  await expectInvariants(market);
});

test('a transfer made at 30:00 is too late for it', async ({ market }) => {
  const { isOffered, reorder } = await paidAfter(market, 30 * MINUTE_MS);
  expect([await isOffered(), await outcomeOf(reorder())]).toEqual([false, 'CANNOT_REORDER']);
});

const edit =
  (change: object) =>
  async (_: Market, { seller, listing }: Sale) =>
    seller.api.listings.update({ id: listing.id, ...(await listingFields(seller, change)) });

test.for(
  Object.entries({
    reserved: async (market: Market, { listing }: Sale) => buy(await market.trader(), listing),
    deleted: (_: Market, { seller, listing }: Sale) => seller.api.listings.remove({ id: listing.id }),
    repriced: edit({ priceSatang: 120_001 }),
    'turned into another item': edit({ title: 'คันเบ็ดหัก ขายซาก' }),
  }),
)('there is no new order once the listing is %s', async ([, change], { market }) => {
  const { sale, isOffered, reorder } = await paidAfter(market, MINUTE_MS);
  await change(market, sale);
  expect([await isOffered(), await outcomeOf(reorder())]).toEqual([false, 'CANNOT_REORDER']);
});

test('of a re-order and another buyer at once, one gets the item', async ({ market }) => {
  const { sale, reorder } = await paidAfter(market, MINUTE_MS);
  const rival = await market.trader();

  const outcomes = await Promise.all([reorder(), buy(rival, sale.listing)].map(outcomeOf));

  expect([
    ['ok', 'ITEM_RESERVED'],
    ['CANNOT_REORDER', 'ok'],
  ]).toContainEqual(outcomes);
  await expectInvariants(market);
});

test('it is not for another buyer’s order, nor for staff who are party', async ({ market }) => {
  const other = await saleAt(market, 'awaiting_payment');
  const { sale, id } = await paidAfter(market, MINUTE_MS, { seller: await market.admin() });

  expect(await outcomeOf((await market.staff()).api.payments.reorder({ id, orderId: other.id }))).toBe(
    'REFERENCE_MISMATCH',
  );
  expect(await outcomeOf(sale.seller.api.payments.reorder({ id, orderId: sale.id }))).toBe('STAFF_IS_PARTY');
});
