import { DAY_MS, type MoveName } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import type { Sale } from '../../../testkit/trade';
import { REEL, saleAt, ship, shipmentOf } from '../../../testkit/trade';

async function waited(market: Market, sale: Sale, days: number): Promise<Sale> {
  market.clock.advance(days * DAY_MS);
  await market.sweep();
  return sale;
}

const histories: [MoveName[], (market: Market) => Promise<Sale>][] = [
  [['place', 'cancel_unpaid'], (market) => saleAt(market, 'cancelled')],
  [['place', 'expire'], async (market) => waited(market, await saleAt(market, 'awaiting_payment'), 1)],
  [['place', 'pay', 'decline'], (market) => saleAt(market, 'refunded')],
  [
    ['place', 'pay', 'cancel_unshipped'],
    async (market) => {
      const sale = await waited(market, await saleAt(market, 'paid'), 5);
      await sale.buyer.api.orders.cancel({ id: sale.id });
      return sale;
    },
  ],
  [['place', 'pay', 'ship', 'confirm'], (market) => saleAt(market, 'completed')],
  [['place', 'pay', 'ship', 'auto_complete'], async (market) => waited(market, await saleAt(market, 'shipped'), 7)],
];

test.for(histories)(
  '%j leaves one event, and one notification for each party, a move',
  async ([made, play], { market }) => {
    const sale = await play(market);

    for (const role of ['buyer', 'seller'] as const) {
      const { orders, notifications } = sale[role].api;
      expect((await orders.get({ id: sale.id })).timeline.map(({ move }) => move)).toEqual(made);
      expect((await notifications.list({})).items.toReversed()).toMatchObject(
        made.map((move) => ({
          kind: `order_${move}`,
          targetId: sale.id,
          params: { role, title: REEL.title, totalSatang: 125_000 },
        })),
      );
    }
  },
);

test('a move by the wrong party or at the wrong step is refused and leaves no trace', async ({ market }) => {
  const { buyer, seller, id, order } = await saleAt(market, 'awaiting_payment');

  expect(await outcomeOf(ship(seller, order))).toBe('WRONG_ORDER_STATE');
  expect(await outcomeOf(ship(buyer, order))).toBe('FORBIDDEN');
  expect(await outcomeOf(buyer.api.orders.confirm({ id }))).toBe('WRONG_ORDER_STATE');
  expect(await outcomeOf(seller.api.orders.confirm({ id }))).toBe('FORBIDDEN');

  expect(await buyer.api.orders.get({ id })).toEqual(order);
  expect((await buyer.api.notifications.list({})).items).toHaveLength(1);
});

test('counts show what waits, and reading one order’s notifications leaves the rest', async ({ market }) => {
  const { buyer, seller, id } = await saleAt(market, 'paid');
  await saleAt(market, 'awaiting_payment', { buyer, seller });

  await buyer.api.notifications.markRead({ targetId: id });

  expect(await buyer.api.overview.counts({})).toMatchObject({
    ordersToPay: 1,
    ordersToShip: 0,
    unreadNotifications: 1,
  });
  expect(await seller.api.overview.counts({})).toMatchObject({
    ordersToPay: 0,
    ordersToShip: 1,
    unreadNotifications: 3,
  });
  await seller.api.notifications.markRead({});
  expect(await seller.api.overview.counts({})).toMatchObject({ unreadNotifications: 0 });
});

test('a tracking number is cleaned and linked', async ({ market }) => {
  const { seller, id } = await saleAt(market, 'paid');
  const shipment = { ...(await shipmentOf(seller)), trackingNo: 'eb 1234 5678 5 th' };
  expect(await seller.api.orders.ship({ id, ...shipment })).toMatchObject({
    trackingNo: 'EB123456785TH',
    trackingUrl: 'https://track.thailandpost.co.th/?trackNumber=EB123456785TH',
  });
});

test('only the buyer reviews, only a completed order, and only once', async ({ market }) => {
  const { buyer, seller, id } = await saleAt(market, 'shipped');
  expect(await outcomeOf(buyer.api.reviews.create({ id, stars: 5 }))).toBe('WRONG_ORDER_STATE');
  await buyer.api.orders.confirm({ id });

  expect(await outcomeOf(seller.api.reviews.create({ id, stars: 5 }))).toBe('FORBIDDEN');
  await buyer.api.reviews.create({ id, stars: 5 });
  expect(await outcomeOf(buyer.api.reviews.create({ id, stars: 1 }))).toBe('ALREADY_REVIEWED');

  expect(await buyer.api.orders.get({ id })).toMatchObject({ review: { stars: 5, comment: '' }, canReview: false });
});
