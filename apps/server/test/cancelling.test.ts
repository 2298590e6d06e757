import { DAY_MS } from '@tackle/core';
import { expect } from 'vitest';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { buy, saleAt, ship, shipmentOf } from '../../../testkit/trade';

const WHOLE_REFUND = { kind: 'refund', state: 'pending', amountSatang: 125_000 };

test('the buyer, and not the seller, may cancel an unpaid order', async ({ market }) => {
  const { buyer, seller, listing, id } = await saleAt(market, 'awaiting_payment');

  expect(await outcomeOf(seller.api.orders.cancel({ id }))).toBe('WRONG_ORDER_STATE');
  expect(await buyer.api.orders.cancel({ id })).toMatchObject({ state: 'cancelled', disbursement: null, moves: [] });
  expect(await market.guest.listings.get({ id: listing.id })).toMatchObject({ status: 'active' });
});

test('the buyer may cancel an unshipped order from day 5 and not before', async ({ market }) => {
  const { buyer, id, order } = await saleAt(market, 'paid');
  expect(order.shipBy).toBe(market.clock.now() + 5 * DAY_MS);

  market.clock.advance(5 * DAY_MS - 1);
  expect((await buyer.api.orders.get({ id })).moves).not.toContain('cancel_unshipped');
  expect(await outcomeOf(buyer.api.orders.cancel({ id }))).toBe('TOO_EARLY');

  market.clock.advance(1);
  expect((await buyer.api.orders.get({ id })).moves).toContain('cancel_unshipped');
  expect(await buyer.api.orders.cancel({ id })).toMatchObject({ state: 'refunded', disbursement: WHOLE_REFUND });
});

test('a late seller may still ship, and then nobody can cancel', async ({ market }) => {
  const { buyer, seller, id, order } = await saleAt(market, 'paid');
  market.clock.advance(6 * DAY_MS);
  await market.sweep();

  expect(await ship(seller, order)).toMatchObject({ state: 'shipped' });

  for (const { api } of [buyer, seller]) expect(await outcomeOf(api.orders.cancel({ id }))).toBe('WRONG_ORDER_STATE');
});

test('shipping and cancelling at once have one outcome', async ({ market }) => {
  const { buyer, seller, id } = await saleAt(market, 'paid');
  market.clock.advance(5 * DAY_MS);
  const shipment = await shipmentOf(seller);

  const outcomes = await Promise.all(
    [seller.api.orders.ship({ id, ...shipment }), buyer.api.orders.cancel({ id })].map(outcomeOf),
  );

  expect(outcomes.toSorted()).toEqual(['WRONG_ORDER_STATE', 'ok']);
  expect(await buyer.api.orders.get({ id })).toMatchObject(
    outcomes[0] === 'ok' ? { state: 'shipped', disbursement: null } : { state: 'refunded', disbursement: WHOLE_REFUND },
  );
});

test('a seller who cancels refunds the buyer in full, and can relist', async ({ market }) => {
  const { buyer, seller, listing, id } = await saleAt(market, 'paid');
  const onSale = async () => (await market.guest.listings.search({ sellerId: seller.id })).items;

  expect(await seller.api.orders.cancel({ id })).toMatchObject({
    state: 'refunded',
    disbursement: null,
    payoutState: 'none',
    canRelist: true,
  });
  expect(await buyer.api.orders.get({ id })).toMatchObject({ disbursement: WHOLE_REFUND });
  expect(await market.guest.listings.get({ id: listing.id })).toMatchObject({ status: 'removed' });
  expect(await onSale()).toEqual([]);
  expect(await outcomeOf(buyer.api.listings.relist({ id: listing.id }))).toBe('FORBIDDEN');

  await seller.api.listings.relist({ id: listing.id });

  expect(await onSale()).toMatchObject([{ id: listing.id, status: 'active' }]);
  expect(await seller.api.orders.get({ id })).toMatchObject({ state: 'refunded', canRelist: false });
  expect(await buy(await market.trader(), listing)).toMatchObject({ state: 'awaiting_payment' });
});
