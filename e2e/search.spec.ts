import { limits } from '@tackle/core';
import type { Market } from '../testkit/market';
import { buy, listingFields, publish, REEL } from '../testkit/trade';
import { expectPrices, filterBy, pricesShown } from './support/steps';
import { expect, test } from './support/test';

const NEWEST_FIRST = ['฿150', '฿2,500', '฿3,000', '฿1,200'];

async function stock(market: Market) {
  const seller = await market.trader();
  const catalogue = [
    REEL,
    { title: 'Daiwa Tatula', brand: 'Daiwa', condition: 'new', priceSatang: 300_000 },
    { title: 'คันเบ็ดตีเหยื่อปลอม', category: 'rod', brand: 'Daiwa', condition: 'fair', priceSatang: 250_000 },
    { title: 'กบยาง กรุณากรอกที่อยู่', category: 'lure', brand: 'Rapala', condition: 'new', priceSatang: 15_000 },
  ] as const;
  for (const fields of catalogue) await publish(seller, fields);
  return market.trader();
}

test('a Thai word is found inside an unspaced title, but not inside another word', async ({ market, visit }) => {
  const buyer = await visit('/', { as: await stock(market) });
  const box = buyer.screen.getByRole('searchbox');
  await expectPrices(buyer, NEWEST_FIRST);
  await box.pressSequentially('รอก');
  await expect(buyer.page).toHaveURL(`/?q=${encodeURIComponent('รอก')}`);
  await expect(buyer.item('คันเบ็ด')).toBeHidden();
  await expect(buyer.item(REEL.title)).toBeVisible();
  await expect(buyer.item('กรุณากรอกที่อยู่')).toBeHidden();

  await box.fill('zzzzzz');
  await buyer.isOn('No items match – widen your filters.');
  await buyer.press('Clear search and filters');
  await expect(box).toHaveValue('');
  await expectPrices(buyer, NEWEST_FIRST);
});

test('each filter narrows the results, and its chip removes it', async ({ market, visit }) => {
  const buyer = await visit('/', { as: await stock(market) });
  await buyer.choose('Reel');
  await expectPrices(buyer, ['฿3,000', '฿1,200']);
  await buyer.choose('Reel');
  await filterBy(buyer, ['New']);
  await expectPrices(buyer, ['฿150', '฿3,000']);
  await buyer.press('Remove filter: New');

  await filterBy(buyer, [], { 'Minimum price': '1200', 'Maximum price': '2500' });
  await expectPrices(buyer, ['฿2,500', '฿1,200']);
  await buyer.press('Remove filter: Up to ฿2,500');
  await expectPrices(buyer, ['฿2,500', '฿3,000', '฿1,200']);
  await buyer.press('Remove filter: From ฿1,200');

  await buyer.press('Filter & sort');
  await buyer.fill({ Brand: 'da' });
  await expect(buyer.group('Suggestions').getByRole('button')).toHaveText(['Daiwa']);
  await buyer.press('Daiwa');
  await buyer.press('Show results');
  await expectPrices(buyer, ['฿2,500', '฿3,000']);
  await buyer.press('Remove filter: Daiwa');
  await expectPrices(buyer, NEWEST_FIRST);
});

test('sorts order the grid, and filters outlast a reload and a change of tab', async ({ market, visit }) => {
  const buyer = await visit('/', { as: await stock(market) });
  await filterBy(buyer, ['Highest price']);
  await expectPrices(buyer, ['฿3,000', '฿2,500', '฿1,200', '฿150']);
  await filterBy(buyer, ['Lowest price', 'Reel']);
  await expectPrices(buyer, ['฿1,200', '฿3,000']);

  await buyer.page.reload();
  await expectPrices(buyer, ['฿1,200', '฿3,000']);
  await buyer.goTo('Me');
  await buyer.goTo('Home');
  await expect(buyer.control('Remove filter: Lowest price')).toBeVisible();
  await expectPrices(buyer, ['฿1,200', '฿3,000']);
});

test('an open search follows the market live', async ({ market, visit }) => {
  const seller = await market.trader();
  const guest = await visit('/?category=reel');
  await guest.isOn('No items match – widen your filters.');
  const listing = await publish(seller);
  await expectPrices(guest, ['฿1,200']);
  await buy(await market.trader(), listing);
  await expect(guest.item(REEL.title)).toContainText('Reserved');
});

test('scrolling loads further pages, and going back keeps the place', async ({ market, visit }) => {
  const seller = await market.trader();
  const lure = await listingFields(seller, { category: 'lure' });
  const bahts = Array.from({ length: limits.pageSize.usual * 2 + 6 }, (_, index) => index + 100);
  for (const baht of bahts) await seller.api.listings.create({ ...lure, priceSatang: baht * 100 });
  const guest = await visit('/?category=lure&sort=price_asc');
  await guest.item('฿100').hover();

  const seen = new Set<string>();
  async function scrollOn() {
    for (const price of await pricesShown(guest)) seen.add(price);
    await guest.page.mouse.wheel(0, 400);
    return [...seen];
  }
  await expect.poll(scrollOn, { intervals: [50], timeout: 30_000 }).toEqual(bahts.map((baht) => `฿${baht}`));

  const last = guest.item(`฿${bahts.at(-1)}`);
  for (const goBack of [() => guest.press('Back'), () => guest.page.goBack()]) {
    await last.scrollIntoViewIfNeeded();
    await guest.touch(last);
    await guest.isOn('Listing');
    await goBack();
    await expect(last).toBeInViewport();
  }
  await guest.goTo('Orders');
  await guest.isOn('Orders');
  await guest.goTo('Home');
  await expect(last).toBeInViewport();
});
