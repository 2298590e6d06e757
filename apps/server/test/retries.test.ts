import { expect } from 'vitest';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { ADDRESS, buy, listingFields, pay, saleAt, shipmentOf, transferOf } from '../../../testkit/trade';

/** Sends a request three times at once and then once more, and expects one answer. */
async function repeated<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  const together = await Promise.all([send(), send(), send()]);
  const later = await send();
  expect(together).toEqual([later, later, later]);
  return later;
}

test('every step of a sale can be repeated and happens once', async ({ openMarket }) => {
  const market = await openMarket();
  const [seller, buyer] = [await market.trader(), await market.trader()];
  const { payments, books } = (await market.staff()).api;
  const fields = await listingFields(seller);
  const shipment = await shipmentOf(seller);
  const deposit = transferOf(market, 125_000);

  const listing = await repeated(() => seller.api.listings.create({ ...fields, requestId: 'first-reel' }));
  const { id } = await repeated(() => buy(buyer, listing));
  const known: boolean[] = [];
  const transfer = await repeated(async () => {
    const { wasKnown, ...recorded } = await payments.record(deposit);
    known.push(wasKnown);
    return recorded;
  });
  await repeated(() => payments.match({ id: transfer.id, orderId: id }));
  await repeated(() => seller.api.orders.ship({ id, ...shipment }));
  const { timeline } = await repeated(() => buyer.api.orders.confirm({ id }));
  await repeated(() => buyer.api.reviews.create({ id, stars: 4 }));

  expect(known.toSorted()).toEqual([false, true, true, true]);
  expect(timeline.map(({ move }) => move)).toEqual(['place', 'pay', 'ship', 'confirm']);
  expect((await seller.api.listings.mine({})).items).toHaveLength(1);
  expect((await buyer.api.notifications.list({})).items).toHaveLength(4);
  expect((await seller.api.notifications.list({})).items).toHaveLength(5);
  expect(await seller.api.accounts.me({})).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  expect(await books.balances({})).toMatchObject({ bankSatang: 125_000, payoutsOwedSatang: 125_000, escrowSatang: 0 });
});

test('cancelling, simulating, refunding, relisting and deleting can be repeated', async ({ openMarket }) => {
  const market = await openMarket();
  const { seller, buyer, listing, id: firstId } = await saleAt(market, 'awaiting_payment');
  await repeated(() => buyer.api.orders.cancel({ id: firstId }));
  const { id } = await buy(buyer, listing);

  await repeated(() => buyer.api.payments.simulate({ id }));
  await repeated(() => seller.api.orders.cancel({ id }));
  await repeated(() => seller.api.listings.relist({ id: listing.id }));
  expect((await market.guest.listings.brands({})).items).toEqual([{ name: 'Shimano', listingCount: 1 }]);
  await repeated(() => seller.api.listings.remove({ id: listing.id }));

  expect((await market.guest.listings.brands({})).items).toEqual([]);
  const books = await (await market.staff()).api.books.balances({});
  expect(books).toMatchObject({ bankSatang: 125_000, refundsOwedSatang: 125_000, escrowSatang: 0 });
});

test('two sellers may use the same requestId', async ({ market }) => {
  for (const seller of [await market.trader(), await market.trader()]) {
    const listing = await seller.api.listings.create({ ...(await listingFields(seller)), requestId: 'same' });
    expect(listing.sellerId).toBe(seller.id);
  }
});

test('Pay again corrects the address of an unpaid order, but not of a paid one', async ({ market }) => {
  const { buyer, listing, id, order } = await saleAt(market, 'awaiting_payment');
  const corrected = { ...ADDRESS, line1: '99/2 ถนนริมคลอง' };

  expect(await buy(buyer, listing, corrected)).toMatchObject({ id, payRef: order.payRef, shipAddress: corrected });
  await pay(market, order);
  expect(await buy(buyer, listing, ADDRESS)).toMatchObject({ id, state: 'paid', shipAddress: corrected });
});

test('shipping again with another tracking number is no retry', async ({ market }) => {
  const { seller, id } = await saleAt(market, 'shipped');
  const shipment = { ...(await shipmentOf(seller)), trackingNo: 'TH0000000001' };
  expect(await outcomeOf(seller.api.orders.ship({ id, ...shipment }))).toBe('WRONG_ORDER_STATE');
});
