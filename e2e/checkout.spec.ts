import { readFile } from 'node:fs/promises';
import { ADDRESS, buy, publish, saleAt } from '../testkit/trade';
import { decodeQr, fieldsOf, scanScreen } from './support/qr';
import { checkOut, enterAddress } from './support/steps';
import { expect, test } from './support/test';

const BILLER_ID = '010555512345601';

test('the QR reopens from Orders, and is saved as a picture that scans the same', async ({ market, visit }) => {
  const { buyer: account, order } = await saleAt(market, 'awaiting_payment');
  const buyer = await visit('/orders', { as: account, colorScheme: 'dark' });
  await buyer.press('Show QR');
  expect(await scanScreen(buyer)).toBe(order.qrPayload);

  const [download] = await Promise.all([buyer.page.waitForEvent('download'), buyer.press('Save QR')]);
  expect(download.suggestedFilename()).toBe(`promptpay-${order.payRef}.png`);
  expect(await decodeQr(await readFile(await download.path()))).toBe(order.qrPayload);
  await expect(buyer.status('QR saved')).toBeVisible();
});

test('test mode says so, and can simulate the transfer', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
  await expect(buyer.status('Test mode: no real money moves')).toBeVisible();
  await buyer.press('Simulate transfer');
  await buyer.isOn('Paid');
  await buyer.press('View order');
  await buyer.sees('We are holding your ฿1,250.00. The seller has not been paid.');
});

test.describe('in live mode', () => {
  test.use({ settings: { PROMPTPAY_BILLER_ID: BILLER_ID } });

  test('the QR pays the biller, with no banner and no simulation', async ({ market, visit }) => {
    const sale = await saleAt(market, 'awaiting_payment');
    const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
    const qr = fieldsOf(await scanScreen(buyer));
    expect(qr['54']).toBe('1250.00');
    expect(fieldsOf(qr['30'])).toMatchObject({ '01': BILLER_ID, '02': sale.order.payRef });
    await expect(buyer.control('Simulate transfer')).toBeHidden();
    await expect(buyer.status('Test mode')).toBeHidden();
  });
});

test('a buyer who is beaten to it sees "Item just reserved"', async ({ market, visit }) => {
  const listing = await publish(await market.trader());
  const rival = await market.trader();
  const buyer = await visit(`/listings/${listing.id}/checkout`, { as: await market.trader() });
  await enterAddress(buyer);
  // The rival's order lands while this one is on its way.
  await buyer.page.route('**/api/v1/orders', (route) => buy(rival, listing).then(() => route.continue()));
  await buyer.press('Pay ฿1,250.00');
  await expect(buyer.screen.getByRole('alert')).toHaveText('Item just reserved');
  await expect(buyer.control('Pay ฿1,250.00')).toBeDisabled();
});

test('a price raised during checkout makes no order, and shows the new total', async ({ market, visit }) => {
  const seller = await market.trader();
  const account = await market.trader();
  const listing = await publish(seller);
  const raised = { priceSatang: 140_000 };
  const buyer = await visit(`/listings/${listing.id}/checkout`, { as: account });
  await enterAddress(buyer);
  await buyer.page.route(
    '**/api/v1/orders',
    (route) => seller.api.listings.update({ id: listing.id, ...raised }).then(() => route.continue()),
    { times: 1 },
  );
  await buyer.press('Pay ฿1,250.00');
  await buyer.sees('The seller changed the price. Check the new total before you pay.');
  expect((await account.api.orders.list({ role: 'buyer' })).items).toEqual([]);

  await buyer.press('Pay ฿1,450.00');
  expect(fieldsOf(await scanScreen(buyer))['54']).toBe('1450.00');
});

test('a postcode suggests its areas, and a bad one is named at its field', async ({ market, visit }) => {
  const listing = await publish(await market.trader());
  const buyer = await visit(`/listings/${listing.id}/checkout`, { as: await market.trader() });
  await enterAddress(buyer);
  await buyer.fill({ Postcode: '101' });
  await buyer.press('Pay ฿1,250.00');
  await expect(buyer.field('Postcode')).toHaveAccessibleDescription('A postcode has 5 digits.');

  await buyer.fill({ Postcode: '10110' });
  await buyer.press(/^คลองตัน, /);
  await expect(buyer.field('Subdistrict')).toHaveValue('คลองตัน');
  await expect(buyer.field('District')).toHaveValue(/คลองเตย/);
  await expect(buyer.field('Province')).toHaveValue('กรุงเทพมหานคร');
});

test('the address is remembered for the next order', async ({ market, visit }) => {
  const seller = await market.trader();
  const [first, second] = [await publish(seller), await publish(seller)];
  const buyer = await visit(`/listings/${first.id}`, { as: await market.trader() });
  await checkOut(buyer);
  await buyer.page.goto(`/listings/${second.id}/checkout`);
  await expect(buyer.field('Address')).toHaveValue(ADDRESS.line1);
});
