import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tackle/core';
import { expect } from 'vitest';
import { BankAccount, uploadStatement } from '../../../testkit/bank';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { payoutDue, sendPayment, setMethod } from '../../../testkit/payouts';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { enterTransfer } from '../../../testkit/trade';

/** Also checks that they add up. */
async function differencesOf(market: Market) {
  await expectInvariants(market);
  return (await (await market.staff()).api.books.reconciliation({})).differences;
}

const withdrawalIdOf = async (market: Market) =>
  (await differencesOf(market)).find(({ kind }) => kind === 'withdrawal_unexplained')?.id ?? 'none';

test('after a whole sale, the operator’s own movements are the only differences, and can be booked', async ({
  openMarket,
}) => {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3' } });
  const { books, payments } = (await market.staff()).api;
  const at = market.clock.now();
  await sendPayment(market, (await payoutDue(market)).payoutId);
  const own = [-1500, 42].map((amountSatang) => ({ at: at + HOUR_MS, amountSatang, description: 'Bank' }));
  await uploadStatement(
    market,
    statementOf([{ at, amountSatang: 125_000 }, { at, amountSatang: -121_400 }, ...own], 50_000),
  );

  expect(await differencesOf(market)).toMatchObject([
    { kind: 'opening_balance', amountSatang: 50_000 },
    { kind: 'withdrawal_unexplained', amountSatang: -1500, description: 'Bank' },
  ]);
  expect(await outcomeOf(books.bookOpeningBalance({ amountSatang: 49_999 }))).toBe('BOOKS_CHANGED');
  const charge = { id: await withdrawalIdOf(market), as: 'bank_charge' } as const;
  const { items } = await payments.unmatched({});
  const bookAll = () => [
    books.bookOpeningBalance({ amountSatang: 50_000 }),
    books.explainWithdrawal(charge),
    ...items.map(({ id }) => payments.book({ id, as: 'interest' })),
  ];
  await Promise.all([...bookAll(), ...bookAll()]);

  expect(await differencesOf(market)).toEqual([]);
  expect(await books.balances({})).toMatchObject({ bankSatang: 52_142, feesSatang: 52_142 });
});

test('a booking can be changed and undone, each time by new entries', async ({ openMarket }) => {
  const market = await openMarket();
  const { books } = (await market.staff()).api;
  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: -1500 }], null));
  const id = await withdrawalIdOf(market);

  for (const as of ['bank_charge', 'operator_withdrawal', undefined] as const)
    await books.explainWithdrawal({ id, as });

  expect((await books.entries({})).items.map(({ kind }) => kind)).toEqual([
    'correction',
    'operator_withdrawal',
    'correction',
    'bank_charge',
  ]);
  expect(await differencesOf(market)).toMatchObject([{ id }]);
  expect(await books.balances({})).toMatchObject({ bankSatang: 0, feesSatang: 0 });
});

test('what the statement lacks is listed, and what came after it is set aside', async ({ openMarket }) => {
  const market = await openMarket();
  const { books, payments } = (await market.staff()).api;
  const at = market.clock.now();
  const [neverSent, sentLater] = [await payoutDue(market), await payoutDue(market)];
  await sendPayment(market, neverSent.payoutId, 'OUT-1');
  const neverCame = await enterTransfer(market, 700);
  market.clock.advance(2 * HOUR_MS);
  await sendPayment(market, sentLater.payoutId);
  await enterTransfer(market, 900);

  const deposits = [125_000, 125_000].map((amountSatang) => ({ at, amountSatang }));
  await uploadStatement(market, statementOf([...deposits, { at: at + HOUR_MS, amountSatang: 1 }]));

  expect(await differencesOf(market)).toMatchObject([
    { kind: 'transfer_not_on_statement', id: neverCame.id, amountSatang: -700, description: neverCame.rawRef },
    { kind: 'payment_not_on_statement', id: neverSent.payoutId, amountSatang: 125_000, description: 'OUT-1' },
  ]);
  expect(await books.reconciliation({})).toMatchObject({ booksSatang: 125_701, laterSatang: 900 - 125_000 });
  expect(await outcomeOf(payments.book({ id: neverCame.id, as: 'interest' }))).toBe('NOT_ON_STATEMENT');
});

test('a period that no statement covers is a gap, and an earlier one moves the opening balance', async ({
  openMarket,
}) => {
  const market = await openMarket();
  const { books } = (await market.staff()).api;
  const account = new BankAccount(10_000);
  account.movements.push(
    ...[100, 200, 400, 800].map((amountSatang, day) => ({ at: market.clock.now() + (day - 4) * DAY_MS, amountSatang })),
  );
  for (const from of [3, 1]) await uploadStatement(market, account.statement({ from, to: from + 1 }));
  await books.bookOpeningBalance({ amountSatang: 10_100 });
  expect(await differencesOf(market)).toMatchObject([{ kind: 'statement_gap', amountSatang: 400 }]);

  await uploadStatement(market, account.statement({ to: 3 }));

  expect(await differencesOf(market)).toMatchObject([{ kind: 'opening_balance', amountSatang: -100 }]);
  expect(await books.bookOpeningBalance({ amountSatang: -100 })).toMatchObject({
    differences: [],
    booksSatang: 11_500,
  });
});

test('files that begin or end in the middle of a minute leave no gap once the whole is imported', async ({
  openMarket,
}) => {
  const market = await openMarket();
  const account = new BankAccount();
  account.movements.push(
    ...[0, 0, 9, 9].map((minute) => ({ at: market.clock.now() + minute * MINUTE_MS, amountSatang: 25_000 })),
  );

  for (const slice of [{ from: 1 }, { to: 3 }, {}]) await uploadStatement(market, account.statement(slice));

  expect(await differencesOf(market)).toEqual([]);
});

test('a withdrawal that was imported before its payment was marked sent is paired then', async ({ openMarket }) => {
  const market = await openMarket();
  const { disbursements } = (await market.staff()).api;
  const { payoutId: id } = await payoutDue(market);
  await disbursements.claim({ id });
  await uploadStatement(
    market,
    statementOf([125_000, -125_000].map((amountSatang) => ({ at: market.clock.now(), amountSatang }))),
  );
  expect(await differencesOf(market)).toMatchObject([{ kind: 'withdrawal_unexplained' }]);

  market.clock.advance(DAY_MS);
  await disbursements.markSent({ id, bankRef: 'OUT-1' });

  expect(await differencesOf(market)).toEqual([]);
});

test('of two equal payments, a withdrawal confirms the one that was made at its time', async ({ openMarket }) => {
  const market = await openMarket();
  const { disbursements } = (await market.staff()).api;
  const [earlier, later] = [await payoutDue(market), await payoutDue(market)];
  await sendPayment(market, earlier.payoutId);
  market.clock.advance(DAY_MS);
  await sendPayment(market, later.payoutId);

  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: -125_000 }], null));

  expect(await disbursements.get({ id: later.payoutId })).toMatchObject({ actions: [] });
  expect(await differencesOf(market)).toContainEqual(expect.objectContaining({ id: earlier.payoutId }));
});

test('staff pair a slow withdrawal by hand: with one sent payment of its amount, and not their own order’s', async ({
  openMarket,
}) => {
  const market = await openMarket();
  const { books } = (await market.staff()).api;
  const [buyer, seller] = [await market.admin(), await market.admin()];
  await setMethod(seller);
  const { payoutId: disbursementId } = await payoutDue(market, { buyer, seller });
  const at = market.clock.now();
  await sendPayment(market, disbursementId);
  market.clock.advance(5 * DAY_MS);
  const withdrawals = [-125_000, -125_000, -999].map((amountSatang, minute) => ({
    at: market.clock.now() + minute * MINUTE_MS,
    amountSatang,
  }));
  await uploadStatement(market, statementOf([{ at, amountSatang: 125_000 }, ...withdrawals], null));
  const [id = '', twinId = '', otherId = ''] = (await differencesOf(market)).map((difference) => difference.id);

  expect(await outcomeOf(books.explainWithdrawal({ id: otherId, disbursementId }))).toBe('BOOKS_CHANGED');
  await books.explainWithdrawal({ id, disbursementId });
  expect(await outcomeOf(books.explainWithdrawal({ id: twinId, disbursementId }))).toBe('BOOKS_CHANGED');
  for (const { api } of [buyer, seller])
    expect(await outcomeOf(api.books.explainWithdrawal({ id }))).toBe('STAFF_IS_PARTY');

  expect(await differencesOf(market)).toMatchObject([{ id: twinId }, { id: otherId }]);
});
