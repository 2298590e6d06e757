import { HOUR_MS, MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { buy, pay, publish, saleAt } from '../../../testkit/trade';

// The clock starts at 10:00 in Bangkok.

test('checkout closes on the minute, and an order made before can still be paid', async ({ openMarket }) => {
  const market = await openMarket({ settings: { CHECKOUT_HOURS: '08:00-10:01' } });
  market.clock.advance(MINUTE_MS - 1);
  const { buyer, seller, listing, id, order } = await saleAt(market, 'awaiting_payment');
  market.clock.advance(1);

  expect(await outcomeOf(buy(buyer, await publish(seller)))).toBe('CHECKOUT_CLOSED');
  expect(await buy(buyer, listing)).toMatchObject({ id });
  expect(await pay(market, order)).toMatchObject({ matchedOrderId: id });
  expect(await market.guest.overview.site({})).toMatchObject({
    checkoutHours: { opensMinute: 480, closesMinute: 601 },
  });
});

test('the hours may run past midnight', async ({ openMarket }) => {
  const market = await openMarket({ settings: { CHECKOUT_HOURS: '18:00-02:00' } });
  const outcomes = [];

  for (const hours of [0, 8, 7, 1]) {
    market.clock.advance(hours * HOUR_MS);
    outcomes.push(await outcomeOf(saleAt(market, 'awaiting_payment')));
  }

  expect(outcomes).toEqual(['CHECKOUT_CLOSED', 'ok', 'ok', 'CHECKOUT_CLOSED']);
});
