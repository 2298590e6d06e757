import { expect } from 'vitest';
import { test } from '../../../testkit/server-test';
import { enterTransfer, saleAt } from '../../../testkit/trade';

test('฿19.90 at a 3% fee leaves 59 satang in fees and 1931 for the seller', async ({ openMarket }) => {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3' } });

  const { order } = await saleAt(market, 'completed', { fields: { priceSatang: 1990, shippingSatang: 0 } });

  expect(order).toMatchObject({ feeSatang: 59, disbursement: { kind: 'payout', amountSatang: 1931 } });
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
  const { payments, overview } = (await market.staff()).api;

  expect((await payments.unmatched({})).items).toEqual(deposits);
  expect(await books.balances({})).toMatchObject({ bankSatang: 50_000, unmatchedSatang: 50_000 });
  expect(await overview.counts({})).toMatchObject({ unmatchedTransfers: 2 });
});

test('the database itself refuses to change or delete a ledger entry', async ({ market }) => {
  await saleAt(market, 'paid');
  const { db } = market.backend;

  await expect(db.updateTable('ledgerEntries').set({ amountSatang: 1 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});
