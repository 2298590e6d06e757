import { type Page, sorts } from '@tackle/core';
import { expect } from 'vitest';
import { test } from '../../../testkit/server-test';
import { enterTransfer, listingFields, publish, saleAt } from '../../../testkit/trade';

async function walk(
  read: (paging: { cursor?: string; limit: number }) => Promise<Page<{ id: string }>>,
  limit: number,
  betweenPages?: () => Promise<unknown>,
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
    await betweenPages?.();
  } while (cursor);
  return ids;
}

test('100 lures at ฿150 each appear once in every sort while more are added', async ({ market }) => {
  const seller = await market.trader();
  const lure = await listingFields(seller, { title: 'เหยื่อกบยาง', category: 'lure', priceSatang: 15_000 });
  const add = async () => (await publish(seller, lure)).id;
  const originals = await Promise.all(Array.from({ length: 100 }, add));

  for (const sort of sorts) {
    const seen = await walk((paging) => market.guest.listings.search({ category: 'lure', sort, ...paging }), 24, add);
    expect(seen.filter((id) => originals.includes(id)).sort(), sort).toEqual(originals.toSorted());
  }
});

test('every other list reads the same in pages as at once', async ({ market }) => {
  const [seller, buyer] = [await market.trader(), await market.trader()];
  const { payments } = (await market.staff()).api;
  for (const stars of [3, 4, 5]) {
    const { id } = await saleAt(market, 'completed', { seller, buyer });
    await buyer.api.reviews.create({ id, stars });
    await enterTransfer(market, 100);
  }

  const lists: [Parameters<typeof walk>[0], number][] = [
    [(paging) => seller.api.listings.mine(paging), 3],
    [(paging) => seller.api.orders.list({ role: 'seller', ...paging }), 3],
    [(paging) => buyer.api.orders.list({ role: 'buyer', ...paging }), 3],
    [(paging) => buyer.api.notifications.list(paging), 12],
    [(paging) => market.guest.reviews.ofSeller({ id: seller.id, ...paging }), 3],
    [(paging) => payments.unmatched(paging), 3],
  ];
  for (const [read, count] of lists) {
    const atOnce = await walk(read, 100);
    expect(atOnce).toHaveLength(count);
    expect(await walk(read, 2)).toEqual(atOnce);
  }
});
