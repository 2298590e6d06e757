import { formatExactBaht, HOUR_MS, limits, MINUTE_MS } from '@tackle/core';
import type { Market } from '../testkit/market';
import { statementOf } from '../testkit/statement-file';
import { enterTransfer, publish, type Sale, saleAt, transferOf } from '../testkit/trade';
import { chooseStatement, csvFile, importStatement } from './support/bank';
import { addPhotos } from './support/photos';
import { recordTransfer } from './support/steps';
import { DESKTOP, expect, test } from './support/test';

const stateOf = async ({ buyer, id }: Sale) => (await buyer.api.orders.get({ id })).state;

/** Orders of different totals, each with a transfer that names no order. */
async function clearSales(market: Market, count: number): Promise<Sale[]> {
  const sales: Sale[] = [];
  for (let nth = 1; nth <= count; nth++) {
    const sale = await saleAt(market, 'awaiting_payment', { fields: { priceSatang: nth * 10_000, shippingSatang: 0 } });
    await enterTransfer(market, sale.order.totalSatang);
    sales.push(sale);
  }
  return sales;
}

test('"I have paid" outlasts the order, and staff order the item again', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
  await buyer.sees(/^Our staff confirm each payment/);
  const paidInTime = transferOf(market, 125_000);
  await buyer.press('I have paid');
  await addPhotos(buyer, 'Transfer slip (optional)');
  await buyer.press('Tell the staff');
  await buyer.isOn('Do not pay again');
  await expect(buyer.screen.getByRole('img', { name: /QR/ })).toBeHidden();

  market.clock.advance(limits.payWithinMs + MINUTE_MS);
  await buyer.sees(/The order has closed meanwhile/);
  await buyer.press('View order');
  await buyer.sees(/^Do not pay again\. When we find your transfer/);

  await (await market.staff()).api.payments.record(paidInTime);
  const staff = await visit('/staff/payments', { as: await market.staff(), ...DESKTOP });
  await expect(staff.control('The buyer’s slip')).toBeVisible();
  await staff.confirm('Order again and match', 'Yes, make the new order');
  await staff.isOn('No transfers are waiting');

  await buyer.press('View the new order');
  await buyer.sees('We are holding your ฿1,250.00. The seller has not been paid.');
});

test('a buyer is told when no payment is found', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}`, { as: sale.buyer });
  await buyer.confirm('I have paid', 'Tell the staff');
  const staff = await visit('/staff/payments', { as: await market.staff() });
  await staff.press(/Says “I have paid”/);
  await staff.confirm('No payment found', 'Yes, tell the buyer');
  await staff.isOn('No transfers are waiting');
  await buyer.sees(/^Our staff found no payment for this order/);
  await expect(buyer.control('Show QR')).toBeVisible();
});

test('clear transfers take one key each, or one confirmation for all', async ({ market, visit }) => {
  const sales = await clearSales(market, 5);
  const rivals = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
  await enterTransfer(market, 125_000);
  const staff = await visit('/staff/payments', { as: await market.staff(), ...DESKTOP });

  await staff.press('Match');
  await staff.isOn('฿200.00');
  await expect(staff.control('Match')).toBeFocused();
  await staff.page.keyboard.press('Enter');
  await staff.isOn('฿300.00');

  await staff.confirm('Match all 3 clear ones', 'Yes, match them all');
  await staff.sees(/^Several orders share this total/);
  expect(await Promise.all(sales.map(stateOf))).toEqual(sales.map(() => 'paid'));
  expect(await Promise.all(rivals.map(stateOf))).toEqual(rivals.map(() => 'awaiting_payment'));
});

test('on a phone, each match opens the next transfer, also past the first page', async ({ market, visit }) => {
  const sales = await clearSales(market, limits.pageSize.usual + 2);
  const staff = await visit('/staff/payments', { as: await market.staff() });
  await staff.press(/^฿100\.00 Clear match/);
  for (const [index, { order }] of sales.entries()) {
    await staff.isOn(formatExactBaht(order.totalSatang));
    await staff.press(index < limits.pageSize.usual ? 'Next' : 'Match');
  }
  await staff.isOn('฿100.00');
  expect((await Promise.all(sales.map(stateOf))).slice(-3)).toEqual(['awaiting_payment', 'paid', 'paid']);
});

test('a transfer is linked to its buyer with evidence, and the link is undone', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}`, { as: sale.buyer });
  const staff = await visit('/staff/payments', { as: await market.staff() });
  await recordTransfer(staff, '1200');
  await staff.press('Link to an order');
  await staff.fill({ 'Order reference': sale.order.payRef, Evidence: 'The sender is the recipient' });
  await staff.press('Link the transfer');
  await staff.sees('Wrong amount: return');
  await buyer.sees(/^It was not the order’s exact total/);

  await staff.press('Undo the link');
  await staff.fill({ Reason: 'Another person of that name' });
  await staff.press('Yes, undo the link');
  await expect(buyer.heading('Transfers that did not pay this order')).toBeHidden();
});

test('a repeated entry adds nothing, and one with another amount raises an alert', async ({ market, visit }) => {
  const staff = await visit('/staff/payments', { as: await market.staff(), ...DESKTOP });
  await recordTransfer(staff, '500');
  await recordTransfer(staff, '500');
  await expect(staff.status('This transfer was already recorded')).toBeVisible();
  await expect(staff.control(/^฿500\.00/)).toHaveCount(1);

  const conflicting = { ...transferOf(market, 60_000), rawRef: 'TX88213' };
  await expect((await market.staff()).api.payments.record(conflicting)).rejects.toThrow('another amount');
  await staff.press(/Amounts conflict/);
  await staff.sees(/reported again with ฿600\.00/);
  await staff.press('Checked: dismiss');
  await expect(staff.control(/Amounts conflict/)).toBeHidden();
});

test('a hand entry and a statement line are settled as one deposit', async ({ market, visit }) => {
  const noonInBangkok = Date.UTC(2026, 0, 5, 5);
  const entry = { ...transferOf(market, 50_000), receivedAt: noonInBangkok };
  await (await market.staff()).api.payments.record(entry);
  const staff = await visit('/staff/payments', { as: await market.staff(), ...DESKTOP });
  await importStatement(
    staff,
    statementOf([{ at: noonInBangkok + HOUR_MS, amountSatang: 50_000, description: 'สมชาย' }]),
  );
  await expect(staff.control(/^฿500\.00 Possible duplicate/)).toHaveCount(2);
  await staff.confirm('The same deposit', 'Yes, count it once');
  await expect(staff.control(/^฿500\.00/)).toHaveCount(1);
});

test('a bad file says what is wrong, and one from Thai Excel can be read', async ({ market, visit }) => {
  const staff = await visit('/staff/import', { as: await market.staff() });
  const text = statementOf([{ at: market.clock.now() - HOUR_MS, amountSatang: 50_000, description: 'สมชาย ใจดี' }]);

  await chooseStatement(staff, csvFile(`${text}31/02/2026,10:00,,5.00,505.00,x`));
  await staff.sees(/^Line 3: “31\/02\/2026.*” is not a date/);
  await chooseStatement(staff, { name: 'statement.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') });
  await staff.isOn('statement.pdf was not imported');
  await staff.sees(/CSV/);
  await chooseStatement(staff, csvFile(Buffer.alloc(limits.sheetBytes + 1)));
  await staff.sees(/^A file can be at most 20 MB/);

  // Windows-874 keeps Thai letters in Unicode's order, from 0xA1.
  const windows874 = [...text]
    .map((letter) => letter.charCodeAt(0))
    .map((code) => (code > 0xe00 ? code - 0xd60 : code));
  await chooseStatement(staff, csvFile(Buffer.from(windows874)));
  await staff.press('Read as Thai (Windows)');
  await staff.sees('สมชาย ใจดี');
  await expect(staff.group('statement.csv')).toContainText('Closing balance฿500.00New deposits1');
  expect((await (await market.staff()).api.payments.unmatched({})).items).toEqual([]);

  await staff.press('Import');
  await staff.sees('New deposits: 1. New withdrawals: 0.');
  await chooseStatement(staff, csvFile(text));
  await expect(staff.group('statement.csv')).toContainText('New deposits0Already known1');
});

test.describe('without a bank feed', () => {
  test.use({ settings: { CHECKOUT_HOURS: '00:00-23:59' } });

  test('checkout names its hours', async ({ market, visit }) => {
    const listing = await publish(await market.trader());
    const buyer = await visit(`/listings/${listing.id}/checkout`, { as: await market.trader() });
    await buyer.sees(/staff.* Checkout is open from 00:00 to 23:59, Bangkok time\.$/);
  });
});
