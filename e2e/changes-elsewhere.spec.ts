import { limits, MINUTE_MS } from '@tackle/core';
import { photoBytes } from '../testkit/photos';
import { pay, publish, REEL, saleAt } from '../testkit/trade';
import { scanScreen } from './support/qr';
import { describeReel, enterAddress, signIn } from './support/steps';
import { expect, test } from './support/test';

test('a listing edited during checkout has to be read again', async ({ market, visit }) => {
  const [seller, account] = [await market.trader(), await market.trader()];
  const { id } = await publish(seller);
  const buyer = await visit(`/listings/${id}/checkout`, { as: account });
  await enterAddress(buyer);
  await buyer.page.route('**/api/v1/orders', (route) =>
    seller.api.listings.update({ id, description: 'Broken, for parts' }).then(() => route.continue()),
  );
  await buyer.press('Pay ฿1,250.00');

  await expect(buyer.control('Pay ฿1,250.00')).toBeDisabled();
  expect((await account.api.orders.list({})).items).toEqual([]);
  await buyer.press('Read the listing again');
  await buyer.sees('Broken, for parts');
});

test('a countdown that ends offline does not call a paid order expired', async ({ market, visit }) => {
  const { buyer: account, id, order } = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${id}/pay`, { as: account });
  await buyer.page.routeWebSocket('**/live', (socket) => socket.close());
  await buyer.page.reload();
  await expect(buyer.screen.getByRole('timer')).toBeVisible();
  await buyer.page.context().setOffline(true);
  await pay(market, order);
  await buyer.page.clock.setFixedTime(Date.now() + limits.payWithinMs + MINUTE_MS);

  await buyer.sees('Checking your payment');
  await buyer.page.context().setOffline(false);
  await expect(buyer.screen.getByRole('heading', { name: 'Paid', exact: true })).toBeVisible({ timeout: 30_000 });
});

test('an old draft does not undo a price that was changed elsewhere', async ({ market, visit }) => {
  const account = await market.trader();
  const { id } = await publish(account);
  const seller = await visit(`/listings/${id}/edit`, { as: account });
  await seller.fill({ Title: 'A better title' });
  await seller.page.goto('/me');
  await account.api.listings.update({ id, priceSatang: 999_900 });
  await seller.page.goto(`/listings/${id}/edit`);
  await seller.press('Save');

  await expect
    .poll(() => account.api.listings.get({ id }))
    .toMatchObject({ title: 'A better title', priceSatang: 999_900 });
});

test('a draft outlasts a session that ran out, for its own account only', async ({ market, visit }) => {
  const account = await market.trader();
  const seller = await visit('/sell', { as: account });
  await describeReel(seller);
  for (const [user, title] of [
    [account, REEL.title],
    [await market.trader(), ''],
  ] as const) {
    await market.auth.signOut(JSON.parse(await seller.page.evaluate<string>('localStorage.session')));
    await signIn(seller, user);
    await expect(seller.field('Title')).toHaveValue(title);
  }
});

test('a shipping proof survives in the draft after its link has expired', async ({ market, visit }) => {
  const { seller: account, id } = await saleAt(market, 'paid');
  const seller = await visit(`/orders/${id}`, { as: account });
  await seller.fill({ Courier: 'KEX', 'Tracking number': 'KEX1234567' });
  const [chooser] = await Promise.all([seller.page.waitForEvent('filechooser'), seller.press('Add photo')]);
  await chooser.setFiles({ name: 'parcel.jpg', mimeType: 'image/jpeg', buffer: await photoBytes() });
  await expect.poll(() => seller.page.evaluate<string>('localStorage.drafts')).toContain('/media/private/');
  market.clock.advance(11 * MINUTE_MS);
  await seller.page.reload();
  await seller.press('Mark shipped');

  await expect.poll(() => account.api.orders.get({ id })).toMatchObject({ state: 'shipped' });
});

test('the QR is whole at 200% zoom', async ({ market, visit }) => {
  const { buyer: account, id, order } = await saleAt(market, 'awaiting_payment');
  const zoomed = { viewport: { width: 180, height: 640 }, deviceScaleFactor: 4 };
  expect(await scanScreen(await visit(`/orders/${id}/pay`, { as: account, ...zoomed }))).toBe(order.qrPayload);
});
