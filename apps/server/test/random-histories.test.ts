import {
  DAY_MS,
  type Listing,
  MINUTE_MS,
  moveNames,
  type Order,
  orderStates,
  type Transfer,
  transferFlags,
} from '@tackle/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market, MarketOptions } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { buy, enterTransfer, publish, ship } from '../../../testkit/trade';
import type { ScriptedUser } from '../../../testkit/user';

interface World {
  market: Market;
  seller: ScriptedUser;
  buyers: ScriptedUser[];
  listings: Listing[];
  orders: { order: Order; buyer: ScriptedUser }[];
  transfers: Transfer[];
}

/** Favours the last few, which are the likeliest to be still open. */
const recent = <Item>(items: Item[], pick: number) => items.at(-1 - (pick % Math.min(items.length, 3)));

type Action = (world: World, pick: number) => Promise<unknown> | undefined;

const onOrder =
  (act: (world: World, order: Order, buyer: ScriptedUser) => Promise<unknown>): Action =>
  (world, pick) => {
    const sale = world.orders.length > 0 && recent(world.orders, pick);
    return sale ? act(world, sale.order, sale.buyer) : undefined;
  };

const onListing =
  (act: (world: World, listing: Listing, pick: number) => Promise<unknown>): Action =>
  (world, pick) => {
    const listing = recent(world.listings, pick);
    return listing && act(world, listing, pick);
  };

const transferring = (fields: (order: Order) => [amountSatang: number, payRef?: string]) =>
  onOrder(async ({ market, transfers }, order) => transfers.push(await enterTransfer(market, ...fields(order))));

async function order({ buyers, orders }: World, listing: Listing, pick: number) {
  const buyer = recent(buyers, pick >> 2);
  if (buyer) orders.push({ order: await buy(buyer, listing), buyer });
}

const actions = {
  async listAndBuy(world, pick) {
    const listing = await publish(world.seller, {
      priceSatang: 1990 + (pick % 2),
      photoUrls: world.listings[0]?.photoUrls,
    });
    world.listings.push(listing);
    await order(world, listing, pick);
  },
  buy: onListing(order),
  relist: onListing(({ seller }, { id }) => seller.api.listings.relist({ id })),
  remove: onListing(({ seller }, { id }) => seller.api.listings.remove({ id })),
  pay: transferring(({ totalSatang, payRef }) => [totalSatang, payRef]),
  payShort: transferring(({ totalSatang, payRef }) => [totalSatang - 1, payRef]),
  payWithoutReference: transferring(({ totalSatang }) => [totalSatang]),
  match: onOrder(async ({ market, transfers }, { id: orderId }) => {
    const transfer = transfers.findLast(({ payRef }) => payRef === null);
    return transfer && (await market.staff()).api.payments.match({ id: transfer.id, orderId });
  }),
  simulate: onOrder((_, { id }, buyer) => buyer.api.payments.simulate({ id })),
  ship: onOrder(({ seller }, order) => ship(seller, order)),
  confirm: onOrder((_, { id }, buyer) => buyer.api.orders.confirm({ id })),
  cancel: onOrder((_, { id }, buyer) => buyer.api.orders.cancel({ id })),
  decline: onOrder(({ seller }, { id }) => seller.api.orders.cancel({ id })),
  read: onOrder((_, { id }, buyer) => buyer.api.orders.get({ id })),
  sweep: ({ market }) => market.sweep(),
} satisfies Record<string, Action>;

const names = Object.keys(actions) as (keyof typeof actions)[];
const likelier = ['listAndBuy', 'listAndBuy', 'pay', 'pay', 'pay', 'ship', 'ship', 'confirm', 'cancel'] as const;
const action = fc.record({ name: fc.constantFrom(...names, ...likelier), pick: fc.nat(11) });

/** The clock may jump, and then up to three actions follow. */
const turn = fc.record({
  jumpMs: fc.oneof(
    { weight: 9, arbitrary: fc.constant(0) },
    { weight: 1, arbitrary: fc.constantFrom(30 * MINUTE_MS - 1, 30 * MINUTE_MS, 5 * DAY_MS, 7 * DAY_MS, 8 * DAY_MS) },
  ),
  steps: fc.array(action, { minLength: 1, maxLength: 3 }),
});

const DISPUTE_MOVES = ['dispute', 'release', 'refund'];

/** Plays seeded histories, checks the invariants after every turn, and answers with all that they reached. */
async function playHistories(openMarket: (options: MarketOptions) => Promise<Market>, numRuns: number, race: boolean) {
  const reached = new Set<string | null>();
  const property = fc.asyncProperty(fc.array(turn, { minLength: 60, maxLength: 60 }), async (turns) => {
    const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3' } });
    const [seller, ...buyers] = await Promise.all([market.trader(), market.trader(), market.trader()]);
    const world: World = { market, seller, buyers, listings: [await publish(seller)], orders: [], transfers: [] };

    for (const { jumpMs, steps } of turns) {
      market.clock.advance(jumpMs);
      const started = [];
      for (const { name, pick } of steps) {
        started.push(outcomeOf(Promise.resolve(actions[name](world, pick))));
        if (!race) await started.at(-1);
      }
      await Promise.all(started);
      await expectInvariants(market);
    }

    const events = await market.backend.db.selectFrom('orderEvents').select(['move', 'state']).execute();
    for (const { move, state } of events) reached.add(move).add(state);
    for (const { flag } of world.transfers) reached.add(flag);
    await market.close();
  });
  // Shrinking would start hundreds of servers, so the first history that fails is reported whole.
  await fc.assert(property, { seed: 88_213, numRuns, unbiased: true, endOnFailure: true });
  return reached;
}

const slow = { timeout: 240_000 };

test(
  'random moves, transfers and clock jumps keep the books, reservations and payouts right',
  slow,
  async ({ openMarket }) => {
    const reached = await playHistories(openMarket, 8, false);

    // No route opens a dispute yet.
    const reachable = [...orderStates, ...moveNames, ...transferFlags].filter(
      (name) => !['disputed', ...DISPUTE_MOVES].includes(name),
    );
    expect(reachable.filter((name) => !reached.has(name))).toEqual([]);
  },
);

test('the same holds when each turn’s actions race', slow, async ({ openMarket }) => {
  expect(await playHistories(openMarket, 4, true)).toContain('paid');
});
