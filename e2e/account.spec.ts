import { HOUR_MS } from '@tackle/core';
import { publish, REEL, saleAt } from '../testkit/trade';
import { addPhotos } from './support/photos';
import { signIn, signUp } from './support/steps';
import { expect, test } from './support/test';

test('closing the sheet stays on Sign-in with a message', async ({ visit }) => {
  const guest = await visit('/');
  await guest.press('Sign in');
  await guest.press('Close');
  await guest.sees('You are not signed in yet. Sign in whenever you are ready.');
  await guest.press('Look around first');
  await guest.isOn('No items match – widen your filters.');
});

test('a wrong password is refused, and the right one then signs in', async ({ market, visit }) => {
  const account = await market.trader('Somchai');
  const angler = await visit('/me');
  await signIn(angler, { ...account, password: 'a catfish at dusk' });
  await expect(angler.sheet.getByRole('alert')).toHaveText('The username or password is wrong.');
  await angler.fill({ Password: account.password });
  await angler.field('Password').press('Enter');
  await angler.sees('Somchai');
});

test('a guest follows a link, taps Buy, signs up and lands on that checkout', async ({ market, visit }) => {
  const listing = await publish(await market.trader());
  const guest = await visit(`/listings/${listing.id}`);
  await guest.press('Buy');
  await signUp(guest, 'May');
  await expect(guest.control('Pay ฿1,250.00')).toBeEnabled();
  await guest.sees(REEL.title);
  await expect(guest.page).toHaveURL(`/listings/${listing.id}/checkout`);
});

test('a sign-in lasts through a reload and an expired token', async ({ market, visit }) => {
  const sale = await saleAt(market, 'paid');
  const buyer = await visit('/me');
  await signIn(buyer, sale.buyer);
  await buyer.sees('น้องเมย์');
  await buyer.page.reload();
  await buyer.sees('น้องเมย์');

  market.clock.advance(HOUR_MS);
  await buyer.goTo('Orders');
  await expect(buyer.item(REEL.title)).toContainText('Paid');
  market.clock.advance(HOUR_MS);
  await buyer.page.reload();
  await expect(buyer.item(REEL.title)).toContainText('Paid');
});

test('signing out leaves nothing of the account, even for a next user who is offline', async ({ market, visit }) => {
  const sale = await saleAt(market, 'paid');
  const device = await visit('/orders', { as: sale.buyer });
  const stored = () => device.page.context().storageState().then(JSON.stringify);
  await expect(device.item(REEL.title)).toBeVisible();
  await device.goTo('Sell');
  await device.fill({ Title: 'A private draft' });
  await expect.poll(stored).toContain('A private draft');
  await device.goTo('Me');
  await device.confirm('Sign out', 'Sign out');
  await expect(device.control('Sign in')).toBeVisible();
  expect(await stored()).not.toMatch(/A private draft|Token/);

  await signIn(device, await market.trader('Somchai'));
  await device.sees('Somchai');
  await device.page.context().setOffline(true);
  await device.goTo('Sell');
  await expect(device.field('Title')).toHaveValue('');
  await device.goTo('Orders');
  await device.isOn('Orders');
  await expect(device.page.locator('body')).not.toContainText(new RegExp(`${REEL.title}|น้องเมย์`));
});

test('an edited profile shows on Me and on the storefront', async ({ market, visit }) => {
  const account = await market.trader();
  const seller = await visit('/me', { as: account });
  await seller.press('Edit profile');
  await seller.fill({ 'Display name': 'Chai’s Tackle', Phone: '12', 'About you or your shop': 'Reels since 2540.' });
  await addPhotos(seller, 'Profile photo');
  await seller.press('Save');
  await expect(seller.field('Phone')).toHaveAccessibleDescription(/^Enter a Thai phone number/);
  await seller.fill({ Phone: '089-876-5432' });
  await seller.press('Save');
  await seller.isOn('Me');
  await seller.sees('Chai’s Tackle');
  await seller.press('My storefront');
  await seller.sees('Reels since 2540.');
  expect(await account.api.accounts.me({})).toMatchObject({ phone: '0898765432', avatarUrl: expect.any(String) });
});

test('the language switches at once and is kept', async ({ market, visit }) => {
  const angler = await visit('/me', { as: await market.trader() });
  await angler.choose('ภาษาไทย');
  await angler.isOn('ฉัน');
  await angler.page.reload();
  await angler.press('หน้าร้านของฉัน');
  await angler.sees(/^เป็นสมาชิกตั้งแต่ .+ 25\d\d$/);
  await expect(angler.page.locator('html')).toHaveAttribute('lang', 'th');
});
