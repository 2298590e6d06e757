import type { Locator } from '@playwright/test';
import { enterTransfer, REEL, saleAt } from '../testkit/trade';
import type { Person } from './support/person';
import { DESKTOP, expect, test } from './support/test';

const MOST_TAB_STOPS = 40;

async function pressByKeyboard({ page }: Person, target: Locator, key = 'Enter') {
  await expect(target).toBeVisible();
  const isFocused = () => target.evaluate((element) => element.matches(':focus'));
  for (let stops = 0; stops < MOST_TAB_STOPS && !(await isFocused()); stops++) await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test('staff work the queue by keyboard alone', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  // A rival of the same total, so that matching asks first.
  await saleAt(market, 'cancelled');
  await enterTransfer(market, 9_900);
  const staff = await visit('/', { as: await market.staff(), ...DESKTOP });
  const { keyboard } = staff.page;
  const topBar = staff.page.getByRole('banner');
  await pressByKeyboard(staff, topBar.getByRole('link', { name: 'Staff queue' }));
  await staff.isOn('฿99.00');

  await pressByKeyboard(staff, staff.control('Enter a transfer'));
  await expect(staff.field('Amount')).toBeFocused();
  await keyboard.type('1250');
  await keyboard.press('Tab');
  await keyboard.press('Tab');
  await keyboard.type('TX88213');
  await keyboard.press('Enter');
  await staff.isOn('฿1,250.00');
  await expect(staff.control(/^฿99\.00/)).toBeInViewport();

  await pressByKeyboard(staff, staff.control('Match'));
  await expect(staff.sheet).toBeVisible();
  await keyboard.press('Escape');
  await expect(staff.control('Match')).toBeFocused();
  await keyboard.press('Enter');
  await pressByKeyboard(staff, staff.control('Yes, mark the order paid'));
  await staff.isOn('฿99.00');
  expect((await sale.buyer.api.orders.get({ id: sale.id })).state).toBe('paid');

  await pressByKeyboard(staff, topBar.getByRole('link', { name: 'Home' }));
  const rods = staff.screen.getByRole('radio', { name: 'Rod' });
  await pressByKeyboard(staff, rods, 'Space');
  await expect(rods).toBeChecked();
});

test('the top bar reaches every tab from any screen', async ({ market, visit }) => {
  const sale = await saleAt(market, 'paid');
  const buyer = await visit(`/listings/${sale.listing.id}`, { as: sale.buyer, ...DESKTOP });
  await buyer.goTo('Orders');
  await buyer.open(REEL.title);
  await buyer.isOn('Timeline');
  await buyer.goTo('Sell');
  await buyer.isOn('Sell an item');
  await buyer.goTo('Me');
  await buyer.press('My storefront');
  await buyer.isOn('Storefront');
  await buyer.goTo('Home');
  await buyer.open(REEL.title);
  await buyer.isOn('Listing');
  await buyer.page.goBack();
  await expect(buyer.screen.getByRole('searchbox')).toBeVisible();
});

test('the keyboard never lands on a tab that is out of sight', async ({ market, visit }) => {
  const angler = await visit('/sell', { as: await market.trader(), ...DESKTOP });
  await angler.isOn('Sell an item');
  await angler.goTo('Orders');
  await angler.isOn('No purchases yet');
  await pressByKeyboard(angler, angler.page.getByRole('banner').getByRole('link', { name: 'Notifications' }), 'Tab');
  await expect(angler.screen.getByRole('tab', { name: 'Buying' })).toBeFocused();
});
