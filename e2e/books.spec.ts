import { DAY_MS, HOUR_MS, limits, MINUTE_MS } from '@tackle/core';
import { PASSWORD } from '../testkit/market';
import { type Movement, statementOf } from '../testkit/statement-file';
import { enterTransfer, saleAt, ship } from '../testkit/trade';
import { bankReports, importStatement, payableTrader, WITH_BANK_FEED } from './support/bank';
import { fieldsOf, scanScreen } from './support/qr';
import { DESKTOP, expect, test } from './support/test';

const EQUAL = 'The books equal the statement, to the satang.';

test.use({ settings: { ...WITH_BANK_FEED, PLATFORM_FEE_PERCENT: '5' } });

test('a sale is paid out, a late transfer goes back, and the books equal the statement', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const lateBuyer = await payableTrader(market);
  const staff = await visit('/staff/payments', { as: await market.staff() });
  const movements: Movement[] = [];
  const bankMoves = (amountSatang: number) =>
    movements.push({ at: market.clock.now(), amountSatang, description: 'PromptPay' });
  const statement = () => statementOf(movements, 1_000_000);

  async function payOut(row: RegExp, bankRef: string) {
    await staff.switchTo(/^To pay/);
    await staff.press(row);
    await staff.press('Claim and pay');
    const qr = fieldsOf(await scanScreen(staff));
    bankMoves(-Number(qr['54']) * 100);
    await staff.fill({ 'Bank’s reference': bankRef });
    await staff.press('Mark sent');
    await staff.isOn('Nobody is waiting to be paid');
    return { amount: qr['54'], mobile: fieldsOf(qr['29'])['01'] };
  }

  await test.step('the bank’s callback pays the order', async () => {
    const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
    await buyer.sees(/^This screen updates by itself when the bank reports/);
    await bankReports(market, sale.order);
    bankMoves(125_000);
    await buyer.isOn('Paid');
    await ship(sale.seller, sale.order);
    await sale.buyer.api.orders.confirm({ id: sale.id });
  });

  await test.step('the seller says where to send the money, and staff send it', async () => {
    const seller = await visit(`/orders/${sale.id}`, { as: sale.seller });
    await seller.sees('We can send it to you once you add a payout method.');
    await seller.press('Add a payout method');
    await seller.fill({ 'PromptPay number': '081-234-5678', Password: PASSWORD });
    await seller.press('Save');
    await seller.sees(/^PromptPay [•-]+5678$/);
    await seller.press('Back');
    await seller.sees(/^On hold until /);
    market.clock.advance(limits.payoutHoldMs);

    expect(await payOut(/^฿1,190\.00/, 'OUT1')).toEqual({ amount: '1190.00', mobile: '0066812345678' });
    await seller.sees('Your payout of ฿1,190.00 has been sent.');
    await seller.sees(/Bank’s reference: OUT1$/);
    await seller.page.goto('/earnings');
    await expect(seller.group('Earnings')).toContainText('Sent to you฿1,190.00Platform fees฿60.00');
  });

  const latePayRef = await test.step('a late transfer is returned once a statement shows it', async () => {
    const late = await saleAt(market, 'awaiting_payment', { buyer: lateBuyer, fields: { priceSatang: 75_000 } });
    market.clock.advance(limits.payWithinMs + MINUTE_MS);
    await bankReports(market, late.order);
    bankMoves(80_000);
    const buyer = await visit(`/orders/${late.id}`, { as: late.buyer });
    await buyer.sees(/is marked for return to you/);

    await staff.switchTo(/^Payments/);
    await staff.press(/^฿800\.00 Late: return/);
    await staff.sees(/A return waits until a statement shows this deposit/);
    await importStatement(staff, statement());
    await staff.confirm('Return it', 'Yes, return it');
    await buyer.sees(/We will send it to PromptPay [•-]+5432/);
    expect(await payOut(/^฿800\.00/, 'OUT2')).toEqual({ amount: '800.00', mobile: '0066898765432' });
    await buyer.sees(/Bank’s reference: OUT2$/);
    return late.order.payRef;
  });

  await test.step('the books equal the statement', async () => {
    await staff.switchTo('Books');
    await expect(staff.page).toHaveURL(/\/staff\/books$/);
    await importStatement(staff, statement());
    await staff.sees('Differences to explain: 1');
    await staff.confirm('Book the opening balance', 'Yes, book it');
    await staff.sees(EQUAL);
    await expect(staff.group('Whose money it is')).toContainText('Operator’s balance฿10,060.00In the bank฿10,060.00');
  });

  await test.step('the order leads to its entries, and the log names each action', async () => {
    await staff.page.goto(`/orders/${sale.id}`);
    await staff.press('Ledger entries');
    await expect(staff.item('Payment sent')).toContainText('฿1,190.00');
    await expect(staff.item('฿800.00')).toHaveCount(0);
    await staff.screen.getByRole('searchbox').fill(latePayRef);
    await expect(staff.item('Payment sent')).toContainText('฿800.00');
    await staff.choose('Audit log');
    await staff.sees('Booked the opening balance');
  });
});

test('each difference is cleared by its own action', async ({ market, visit }) => {
  const mistyped = await enterTransfer(market, 9_900);
  const now = market.clock.now();
  const staff = await visit('/staff/books', { as: await market.staff(), ...DESKTOP });
  await staff.isOn('No statement yet');
  market.clock.advance(2 * DAY_MS);
  await importStatement(
    staff,
    statementOf([
      { at: now - DAY_MS, amountSatang: 5_000, description: 'ดอกเบี้ย' },
      { at: now + DAY_MS + HOUR_MS, amountSatang: -2_000, description: 'ค่าธรรมเนียม' },
    ]),
  );
  await staff.sees('Differences to explain: 2');

  await staff.press('Book as own withdrawal');
  await staff.sees('Differences to explain: 1');
  await staff.press('Undo');
  await staff.press('Book as bank charge');
  await staff.sees('฿20.00 was booked as a bank charge.');

  await staff.press('Open the transfer', staff.group('Deposit not on the statement'));
  await staff.sees(mistyped.rawRef);
  await staff.press('Void this entry');
  await staff.fill({ Reason: 'Typed from a slip' });
  await staff.press('Yes, void it');
  await staff.isOn('฿50.00');
  await staff.confirm('Book as interest', 'Yes, book it');
  await staff.isOn('No transfers are waiting');

  await staff.switchTo('Books');
  await staff.sees(EQUAL);
  await expect(staff.group('Whose money it is')).toContainText('Operator’s balance฿30.00In the bank฿30.00');
});

test('a withdrawal is paired with a payment that was marked sent days later', async ({ market, visit }) => {
  const sale = await saleAt(market, 'completed', { seller: await payableTrader(market) });
  const now = market.clock.now();
  market.clock.advance(20 * DAY_MS);
  const { api } = await market.staff();
  const id = (await api.orders.get({ id: sale.id })).disbursement?.id ?? '';
  await api.disbursements.claim({ id });
  await api.disbursements.markSent({ id, bankRef: 'OUT1' });

  const staff = await visit('/staff/books', { as: await market.staff() });
  await importStatement(
    staff,
    statementOf([
      { at: now, amountSatang: 125_000, description: 'in' },
      { at: now + HOUR_MS, amountSatang: -119_000, description: 'out' },
    ]),
  );
  await staff.press(/^Pair with OUT1/);
  await staff.press('Yes, pair them');
  await staff.sees(EQUAL);
});
