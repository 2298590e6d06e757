import { expect } from 'vitest';
import { uploadStatement } from '../../../testkit/bank';
import { payoutDue, sendPayment } from '../../../testkit/payouts';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { enterTransfer, saleAt } from '../../../testkit/trade';

test('฿19.90 at a 3% fee leaves 59 satang in fees and 1931 for the seller', async ({ openMarket }) => {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3' } });

  const { seller, id } = await saleAt(market, 'completed', { fields: { priceSatang: 1990, shippingSatang: 0 } });

  expect(await seller.api.orders.get({ id })).toMatchObject({
    feeSatang: 59,
    disbursement: { kind: 'payout', amountSatang: 1931 },
  });
  expect(await (await market.staff()).api.books.balances({})).toEqual({
    bankSatang: 1990,
    unmatchedSatang: 0,
    escrowSatang: 0,
    payoutsOwedSatang: 1931,
    refundsOwedSatang: 0,
    feesSatang: 59,
  });
});

test('a 100% fee still completes, and takes nothing from a refund', async ({ openMarket }) => {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '100' } });
  await saleAt(market, 'completed', { fields: { shippingSatang: 0 } });
  await saleAt(market, 'refunded');

  const books = await (await market.staff()).api.books.balances({});

  expect(books).toMatchObject({ feesSatang: 120_000, payoutsOwedSatang: 0, refundsOwedSatang: 125_000 });
});

test('two ฿250 deposits in one minute are both kept', async ({ openMarket }) => {
  const market = await openMarket();
  const deposits = [await enterTransfer(market, 25_000), await enterTransfer(market, 25_000)];
  const { payments, overview, books } = (await market.staff()).api;

  expect((await payments.unmatched({})).items.map((item) => ({ ...item, wasKnown: false }))).toEqual(deposits);
  expect(await books.balances({})).toMatchObject({ bankSatang: 50_000, unmatchedSatang: 50_000 });
  expect(await overview.counts({})).toMatchObject({ unmatchedTransfers: 2 });
});

test('the ledger lists one order’s entries, by its id or its reference', async ({ openMarket }) => {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3' } });
  const { id, order, payoutId } = await payoutDue(market);
  await saleAt(market, 'refunded');
  await sendPayment(market, payoutId);
  const { books } = (await market.staff()).api;

  for (const named of [id, order.payRef.toLowerCase()]) {
    const { items } = await books.entries({ order: named });
    expect(items.map(({ kind, debit, credit, amountSatang }) => [kind, debit, credit, amountSatang])).toEqual([
      ['sent', 'payouts_owed', 'bank', 121_400],
      ['fee', 'escrow', 'fees', 3600],
      ['payout', 'escrow', 'payouts_owed', 121_400],
      ['escrow', 'unmatched', 'escrow', 125_000],
      ['deposit', 'bank', 'unmatched', 125_000],
    ]);
  }
  expect((await books.entries({ order: 'NOSUCHREF0' })).items).toEqual([]);
  expect((await books.entries({})).items).toHaveLength(8);
});

test('the audit log says who did what, newest first, a page at a time', async ({ openMarket }) => {
  const market = await openMarket();
  const [staff, colleague] = [await market.staff(), await market.admin('ฝ่ายบัญชี')];
  const { id: orderId, payoutId: id } = await payoutDue(market);
  const { disbursements, books } = colleague.api;
  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: 700 }], 50));
  await books.bookOpeningBalance({ amountSatang: 50 });
  for (const act of [disbursements.claim, disbursements.claim, disbursements.release]) await act({ id });
  await sendPayment(market, id, 'OUT-1');
  await disbursements.markFailed({ id, note: 'It bounced' });
  await disbursements.exportCsv({});

  const first = await books.audit({ limit: 5 });
  const rest = await books.audit({ cursor: first.nextCursor ?? undefined });

  const [byStaff, byColleague] = [{ staff: { id: staff.id } }, { staff: { id: colleague.id, displayName: 'ฝ่ายบัญชี' } }];
  expect([...first.items, ...rest.items]).toMatchObject([
    { ...byColleague, action: 'disbursements_exported' },
    { ...byColleague, action: 'disbursement_failed', note: 'It bounced' },
    { ...byStaff, action: 'disbursement_sent', targetId: id, orderId, amountSatang: 125_000, note: 'OUT-1' },
    { ...byStaff, action: 'disbursement_claimed' },
    { ...byColleague, action: 'disbursement_released' },
    { ...byColleague, action: 'disbursement_claimed' },
    { ...byColleague, action: 'opening_balance_booked', amountSatang: 50 },
    { ...byStaff, action: 'statement_imported', amountSatang: 700 },
    { ...byStaff, action: 'transfer_entered', orderId },
  ]);
});

test('the database itself refuses to change or delete a ledger entry', async ({ market }) => {
  await saleAt(market, 'paid');
  const { db } = market.backend;

  await expect(db.updateTable('ledgerEntries').set({ amountSatang: 1 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});
