import { HOUR_MS, MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import { feedTransfer, uploadStatement, WITH_FEED } from '../../../testkit/bank';
import { expectInvariants } from '../../../testkit/invariants';
import { outcomeOf } from '../../../testkit/outcomes';
import { payableTrader, paymentTo, payoutDue, sendPayment, setMethod } from '../../../testkit/payouts';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { enterTransfer, pay, saleAt, transferOf } from '../../../testkit/trade';

const note = 'Entered by mistake';

test('a reference typed over a statement’s deposit can be undone, and the payer’s name stays', async ({
  openMarket,
}) => {
  const market = await openMarket();
  const [wrong, right] = [await saleAt(market, 'cancelled'), await saleAt(market, 'awaiting_payment')];
  const { payments } = (await market.staff()).api;
  await uploadStatement(
    market,
    statementOf([{ at: market.clock.now(), amountSatang: 125_000, description: 'From May' }]),
  );

  const { id, ...typed } = await payments.record({
    ...transferOf(market, 125_000, wrong.order.payRef),
    senderRef: 'Someone',
  });
  expect(typed).toMatchObject({ flag: 'late', senderRef: 'From May' });
  await payments.unlink({ id, note });

  expect(await payments.match({ id, orderId: right.id })).toMatchObject({ matchedOrderId: right.id, payRef: null });
});

test('a deposit booked as interest can be taken back and pay its order', async ({ openMarket }) => {
  const market = await openMarket();
  const { id: orderId } = await saleAt(market, 'awaiting_payment');
  const { payments, books } = (await market.staff()).api;
  const { id } = await enterTransfer(market, 125_000);
  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: 125_000 }]));
  await payments.book({ id, as: 'interest' });

  await Promise.all([payments.unbook({ id, note }), payments.unbook({ id, note })]);
  await payments.match({ id, orderId });

  expect(await books.balances({})).toMatchObject({ feesSatang: 0, escrowSatang: 125_000 });
  await expectInvariants(market);
});

test('the bank’s callback adds the reference to a deposit that staff typed first', async ({ openMarket }) => {
  const market = await openMarket({ settings: WITH_FEED });
  const { id: orderId, order } = await saleAt(market, 'awaiting_payment');
  const deposit = transferOf(market, 125_000);
  const { id } = await (await market.staff()).api.payments.record(deposit);

  expect(await feedTransfer(market, { ...deposit, payRef: order.payRef })).toMatchObject({
    id,
    matchedOrderId: orderId,
  });
  await expectInvariants(market);
});

test('nothing is refunded to a buyer whose payment was voided', async ({ openMarket }) => {
  const market = await openMarket();
  const { buyer, seller, id, order } = await saleAt(market, 'awaiting_payment', { buyer: await payableTrader(market) });
  const { payments, disbursements } = (await market.staff()).api;
  await payments.void({ id: (await pay(market, order)).id, note });
  await seller.api.orders.cancel({ id });

  expect(await outcomeOf(disbursements.claim({ id: await paymentTo(buyer) }))).toBe('NEVER_PAID');
  expect((await disbursements.list({})).items).toEqual([]);
  expect((await disbursements.list({ stage: 'waiting' })).items).toMatchObject([{ warnings: ['funding_voided'] }]);
});

test('staff cannot vouch for their own payment, by hand or by a statement', async ({ openMarket }) => {
  const market = await openMarket();
  const insider = await market.admin();
  const { seller, id: orderId } = await saleAt(market, 'awaiting_payment', { buyer: insider });
  const { payments, disbursements } = (await market.staff()).api;
  const { id } = await insider.api.payments.record(transferOf(market, 125_000));
  expect((await payments.clearMatches({})).items).toEqual([]);
  expect(await outcomeOf(payments.match({ id, orderId }))).toBe('NOT_ON_STATEMENT');

  const statement = statementOf([{ at: market.clock.now(), amountSatang: 125_000 }]);
  await uploadStatement(market, statement, { as: insider });
  await payments.match({ id, orderId });
  await seller.api.orders.cancel({ id: orderId });
  const warnings = async () => (await disbursements.get({ id: await paymentTo(insider) })).warnings;
  expect(await warnings()).toEqual(['funding_not_on_statement']);
  await uploadStatement(market, statement);
  expect(await warnings()).toEqual([]);
});

test('staff cannot book away the withdrawal of their own payout', async ({ openMarket }) => {
  const market = await openMarket();
  const insider = await market.admin();
  await setMethod(insider);
  const { payoutId } = await payoutDue(market, { seller: insider });
  await (await market.staff()).api.disbursements.claim({ id: payoutId });
  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: -125_000 }]));
  const { books } = insider.api;
  const { id } = (await books.reconciliation({})).differences.find(({ kind }) => kind === 'withdrawal_unexplained');

  expect(await outcomeOf(books.explainWithdrawal({ id, as: 'bank_charge' }))).toBe('STAFF_IS_PARTY');
});

test('a withdrawal that quotes a payment’s reference confirms that payment', async ({ openMarket }) => {
  const market = await openMarket();
  const [quoted, nearer] = [await payoutDue(market), await payoutDue(market)];
  await sendPayment(market, quoted.payoutId, 'REF-AAAA');
  market.clock.advance(HOUR_MS);
  await sendPayment(market, nearer.payoutId, 'REF-BBBB');
  await uploadStatement(
    market,
    statementOf([{ at: market.clock.now(), amountSatang: -125_000, description: 'REF-AAAA' }]),
  );
  const { disbursements } = (await market.staff()).api;

  expect(await outcomeOf(disbursements.markFailed({ id: quoted.payoutId, note }))).toBe('CONFIRMED_BY_BANK');
});

test('missing days are not offered as an opening balance', async ({ openMarket }) => {
  const market = await openMarket();
  const at = market.clock.now() - HOUR_MS;
  await uploadStatement(market, statementOf([{ at, amountSatang: 10_000 }], null));
  await uploadStatement(market, statementOf([{ at: at + 30 * MINUTE_MS, amountSatang: 20_000 }], 510_000));

  const { differences } = await (await market.staff()).api.books.reconciliation({});
  expect(differences).toMatchObject([{ kind: 'statement_gap', amountSatang: 500_000 }]);
});

test.for([
  [
    'a day and month that Excel swapped',
    '2027-04-01,09:15,,250.00,1250.00',
    { lines: [{ line: 3, code: 'swapped_date' }] },
  ],
  ['a row that stands twice', '04/01/2027,09:00,,1000.00,1000.00', { lines: [{ code: 'against_balance' }] }],
  [
    'a withdrawal in the deposit column',
    '04/01/2027,09:15,,400.00,600.00',
    { lines: [{ line: 3, code: 'against_balance' }] },
  ],
])('a statement with %s imports nothing', async ([, row, data], { market }) => {
  const file = `Date,Time,Withdrawal,Deposit,Balance\n04/01/2027,09:00,,1000.00,1000.00\n${row}`;
  await expect(uploadStatement(market, file)).rejects.toMatchObject({ code: 'SHEET_ROWS_UNREADABLE', data });
});

test('a statement whose every time is midnight has no times', async ({ market }) => {
  const file = 'Date,Time,Deposit\n03/01/2027,00:00,100.00\n04/01/2027,00:00,200.00';
  expect(await outcomeOf(uploadStatement(market, file))).toBe('STATEMENT_HAS_NO_TIMES');
});
