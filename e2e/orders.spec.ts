import { HOUR_MS, limits } from '@tackle/core';
import { pay, REEL, saleAt, ship } from '../testkit/trade';
import { expect, test } from './support/test';

const YES = 'Yes, cancel the order';

test('a buyer cancels an unpaid order', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
  await buyer.confirm('Cancel order', 'Not now');
  await buyer.sees('Time left to pay');
  await buyer.confirm('Cancel order', YES);
  await buyer.isOn('Cancelled by the buyer');
  await buyer.press('Back to the listing');
  await expect(buyer.control('Buy')).toBeEnabled();
});

test('a buyer can cancel a paid order only after day 5', async ({ market, visit }) => {
  const sale = await saleAt(market, 'paid');
  market.clock.advance(limits.shipWithinMs - HOUR_MS);
  const buyer = await visit(`/orders/${sale.id}`, { as: sale.buyer });
  await buyer.sees(/^The seller ships by/);
  await expect(buyer.control(/Cancel/)).toBeHidden();

  market.clock.advance(HOUR_MS);
  await buyer.page.reload();
  await buyer.sees(/^The seller was due to ship by/);
  await buyer.confirm('Cancel and get a refund', YES);
  await buyer.isOn('Refunded');
  await buyer.sees('Your full refund of ฿1,250.00 is pending.');
});

test('a seller who cannot ship refunds the buyer, and relists in one tap', async ({ market, visit }) => {
  const sale = await saleAt(market, 'paid');
  const buyer = await visit('/', { as: sale.buyer });
  const seller = await visit(`/orders/${sale.id}`, { as: sale.seller });
  await expect(buyer.item(REEL.title)).toContainText('Reserved');
  await Promise.all([
    seller.confirm('I cannot ship this', YES),
    expect(buyer.status('The seller cannot ship. You get ฿1,250 back.')).toBeVisible(),
  ]);
  await seller.isOn('Refunded');
  await expect(buyer.item(REEL.title)).toBeHidden();

  await seller.press('Relist');
  await expect(buyer.item(REEL.title)).not.toContainText('Reserved');
  await expect(seller.control('Relist')).toBeHidden();
});

test('an open order follows each step live, up to completing by itself', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}`, { as: sale.buyer });
  await buyer.isOn('Awaiting payment');
  await pay(market, sale.order);
  await buyer.isOn('Paid');
  await ship(sale.seller, sale.order);
  await buyer.isOn('Shipped');
  market.clock.advance(limits.confirmWithinMs);
  await buyer.isOn('Completed');
  await expect(buyer.screen.getByRole('listitem')).toHaveText([
    /^Order placed/,
    /^Payment received/,
    /^Handed to the courier/,
    /^Completed automatically/,
  ]);
  await expect(buyer.control('Post review')).toBeVisible();
});

test('notifications are read by opening their order, or all at once', async ({ market, visit }) => {
  const { seller: account } = await saleAt(market, 'paid');
  await saleAt(market, 'awaiting_payment', { seller: account });
  const seller = await visit('/', { as: account });
  const unread = seller.screen.getByRole('img', { name: 'Unread' });
  await seller.press('Notifications (3)');
  await seller.open('Time to ship');
  await seller.isOn('Paid');
  await seller.press('Back');
  await expect(unread).toHaveCount(1);
  await seller.press('Mark all as read');
  await expect(unread).toHaveCount(0);
});
