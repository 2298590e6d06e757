import { DAY_MS, MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { photoBytes } from '../../../testkit/photos';
import { test } from '../../../testkit/server-test';
import { ADDRESS, enterTransfer, pay, saleAt } from '../../../testkit/trade';

const claimsOn = async (market: Market, orderId: string) =>
  (await (await market.staff()).api.payments.claims({})).items.filter(({ id }) => id === orderId);

test('"I have paid" lifts the order for staff with its slip and likely transfers, and pays nothing', async ({
  market,
}) => {
  const { buyer, id } = await saleAt(market, 'awaiting_payment');
  const { url: slipUrl } = await buyer.upload('slip', await photoBytes());
  const transfer = await enterTransfer(market, 125_000);
  await enterTransfer(market, 125_001);

  await buyer.api.payments.claimPaid({ id, slipUrl });
  const order = await buyer.api.payments.claimPaid({ id });

  expect(order).toMatchObject({ state: 'awaiting_payment', canClaimPayment: false, paymentClaim: { state: 'open' } });
  expect(await claimsOn(market, id)).toMatchObject([
    { recipientName: ADDRESS.name, slipUrl: expect.stringContaining('signature='), transfers: [{ id: transfer.id }] },
  ]);

  await (await market.staff()).api.payments.match({ id: transfer.id, orderId: id });
  expect(await claimsOn(market, id)).toEqual([]);
  expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'paid', paymentClaim: { state: 'settled' } });
});

test('the claim outlives the order, until its transfer turns up', async ({ market }) => {
  const { buyer, id, order } = await saleAt(market, 'awaiting_payment');
  await buyer.api.payments.claimPaid({ id });
  market.clock.advance(30 * MINUTE_MS);
  await market.sweep();

  expect(await claimsOn(market, id)).toMatchObject([{ state: 'cancelled' }]);
  expect(await buyer.api.orders.get({ id })).toMatchObject({ paymentClaim: { state: 'open' } });

  await pay(market, order);
  expect(await claimsOn(market, id)).toEqual([]);
  expect(await buyer.api.orders.get({ id })).toMatchObject({ strayTransfers: [{ flag: 'late' }] });
});

test('staff tell the buyer once that nothing came, and the buyer may ask again for a week', async ({ market }) => {
  const { buyer, id } = await saleAt(market, 'cancelled');
  const { payments } = (await market.staff()).api;
  await buyer.api.payments.claimPaid({ id });

  await Promise.all([payments.dismissClaim({ id }), payments.dismissClaim({ id })]);

  const { items } = await buyer.api.notifications.list({});
  expect(items.filter(({ kind }) => kind === 'payment_not_found')).toHaveLength(1);
  expect(await buyer.api.orders.get({ id })).toMatchObject({
    paymentClaim: { state: 'not_found' },
    canClaimPayment: true,
  });
  expect(await buyer.api.payments.claimPaid({ id })).toMatchObject({ paymentClaim: { state: 'open' } });
  market.clock.advance(8 * DAY_MS);
  expect(await outcomeOf(buyer.api.payments.claimPaid({ id }))).toBe('WRONG_ORDER_STATE');
});

test('only the buyer claims, with a slip of their own, and a seller on the staff cannot dismiss it', async ({
  market,
}) => {
  const { buyer, seller, id } = await saleAt(market, 'awaiting_payment', { seller: await market.admin() });
  const photos = [await seller.upload('slip', await photoBytes()), await buyer.upload('listing', await photoBytes())];

  for (const { url: slipUrl } of photos)
    expect(await outcomeOf(buyer.api.payments.claimPaid({ id, slipUrl }))).toBe('INVALID_INPUT');
  expect(await outcomeOf(seller.api.payments.claimPaid({ id }))).toBe('FORBIDDEN');
  expect(await outcomeOf(seller.api.payments.dismissClaim({ id }))).toBe('STAFF_IS_PARTY');
  expect(await claimsOn(market, id)).toEqual([]);
});

test('a claim made as the payment arrives is not left in the queue', async ({ market }) => {
  const { buyer, id, order } = await saleAt(market, 'awaiting_payment');
  await Promise.all([pay(market, order), buyer.api.payments.claimPaid({ id })]);
  expect(await claimsOn(market, id)).toEqual([]);
});
