import { DAY_MS, HOUR_MS, type Transfer } from '@tackle/core';
import { describe, expect } from 'vitest';
import { feedTransfer, uploadStatement, WITH_FEED } from '../../../testkit/bank';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { payableTrader, paymentTo, payoutDue, sendPayment } from '../../../testkit/payouts';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { buy, enterTransfer, pay, saleAt, transferOf } from '../../../testkit/trade';

const note = 'The buyer’s slip has the same time and name';

const showOnStatement = (market: Market, ...transfers: Transfer[]) =>
  uploadStatement(
    market,
    statementOf(
      transfers.map(({ receivedAt, amountSatang }) => ({ at: receivedAt, amountSatang })),
      null,
    ),
  );

// Keeps the deposits of one test out of the statements of the next.
test.beforeEach(({ market }) => market.clock.advance(DAY_MS));

describe('returning', () => {
  test.for([
    ['late', 'cancelled', 125_000],
    ['wrong_amount', 'awaiting_payment', 120_000],
  ] as const)(
    'a %s transfer goes back once, only after a statement shows it',
    async ([flag, state, amountSatang], { market }) => {
      const { buyer, id: orderId, order } = await saleAt(market, state, { buyer: await payableTrader(market) });
      const { payments } = (await market.staff()).api;
      const transfer = await enterTransfer(market, amountSatang, order.payRef);
      const sendBack = () => payments.sendBack({ id: transfer.id });
      expect(await outcomeOf(sendBack())).toBe('NOT_ON_STATEMENT');
      await showOnStatement(market, transfer);

      await Promise.all([sendBack(), sendBack()]);
      expect(await buyer.api.payouts.earnings({})).toMatchObject({ refundsOwedSatang: amountSatang, owedSatang: 0 });
      await sendPayment(market, await paymentTo(buyer));

      expect((await buyer.api.orders.get({ id: orderId })).strayTransfers).toMatchObject([
        { flag, disbursement: { kind: 'return', state: 'sent', amountSatang } },
      ]);
      const kinds = (await buyer.api.notifications.list({})).items.map(({ kind }) => kind);
      expect(kinds.slice(0, 2)).toEqual(['money_sent', 'transfer_flagged']);
      await expectInvariants(market);
    },
  );

  test('a second payment goes back only when a statement shows the first as well', async ({ market }) => {
    const { order } = await saleAt(market, 'awaiting_payment');
    const { payments } = (await market.staff()).api;
    const first = await pay(market, order);
    market.clock.advance(DAY_MS);
    const second = await pay(market, order);

    await showOnStatement(market, second);
    expect(await outcomeOf(payments.sendBack({ id: second.id }))).toBe('FIRST_NOT_ON_STATEMENT');
    await showOnStatement(market, first, second);
    expect(await payments.sendBack({ id: second.id })).toMatchObject({ status: 'returned', flag: 'second' });
  });

  test('a transfer is either returned or pays its buyer’s next order, never both', async ({ market }) => {
    const { buyer, listing, order } = await saleAt(market, 'cancelled');
    const transfer = await pay(market, order);
    await showOnStatement(market, transfer);
    const next = await buy(buyer, listing);
    const [staff, colleague] = [await market.staff(), await market.admin()];

    const calls = [
      staff.api.payments.sendBack({ id: transfer.id }),
      colleague.api.payments.match({ id: transfer.id, orderId: next.id }),
    ];

    expect((await Promise.all(calls.map(outcomeOf))).toSorted()).toEqual(['TRANSFER_USED', 'ok']);
    await expectInvariants(market);
  });
});

describe('linking', () => {
  test('a transfer without a reference goes back only to a buyer whom staff link, with evidence', async ({
    market,
  }) => {
    const [wrong, right] = [await saleAt(market, 'cancelled'), await saleAt(market, 'cancelled')];
    const { payments, books } = (await market.staff()).api;
    const transfer = await enterTransfer(market, 125_000);
    const { id } = transfer;
    await showOnStatement(market, transfer);
    expect(await outcomeOf(payments.sendBack({ id }))).toBe('NO_KNOWN_PAYER');
    expect(await outcomeOf(payments.link({ id, order: right.id, note: '' }))).toBe('INVALID_INPUT');

    await payments.link({ id, order: wrong.id, note });
    expect(await outcomeOf(payments.link({ id, order: right.id, note }))).toBe('REFERENCE_MISMATCH');
    await payments.unlink({ id, note: 'Wrong buyer' });
    await payments.link({ id, order: right.order.payRef.toLowerCase(), note });
    await payments.sendBack({ id });

    expect(await outcomeOf(payments.unlink({ id, note }))).toBe('TRANSFER_USED');
    expect(await wrong.buyer.api.orders.get({ id: wrong.id })).toMatchObject({ strayTransfers: [] });
    expect((await right.buyer.api.payouts.mine({})).items).toMatchObject([{ kind: 'return', amountSatang: 125_000 }]);
    expect((await books.audit({ limit: 4 })).items).toMatchObject([
      { action: 'transfer_returned', targetId: id, orderId: right.id },
      { action: 'transfer_flagged', orderId: right.id, note },
      { action: 'transfer_unflagged', orderId: wrong.id, note: 'Wrong buyer' },
      { action: 'transfer_flagged', orderId: wrong.id, note },
    ]);
  });

  test('staff cannot link to an unknown or payable order, or take a transfer from the bank’s reference', async ({
    openMarket,
  }) => {
    const market = await openMarket({ settings: WITH_FEED });
    const [open, closed] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'cancelled')];
    const { payments } = (await market.staff()).api;
    const bare = await enterTransfer(market, 125_000);
    const named = await feedTransfer(market, transferOf(market, 125_000, closed.order.payRef));
    await showOnStatement(market, bare, named);

    expect(await outcomeOf(payments.link({ id: bare.id, order: 'NOSUCHREF0', note }))).toBe('INVALID_INPUT');
    expect(await outcomeOf(payments.link({ id: bare.id, order: open.id, note }))).toBe('ORDER_IS_PAYABLE');
    expect(await outcomeOf(payments.unlink({ id: named.id, note }))).toBe('CONFIRMED_BY_BANK');
    expect(await outcomeOf(payments.book({ id: named.id, as: 'interest' }))).toBe('REFERENCE_MISMATCH');
    expect(await payments.candidates({ id: named.id })).toMatchObject({ actions: ['return'] });
  });

  test('staff cannot send a transfer to themselves', async ({ market }) => {
    const buyer = await market.admin();
    const { id: order } = await saleAt(market, 'cancelled', { buyer });
    const transfer = await enterTransfer(market, 125_000);
    const { id } = transfer;
    const { payments } = buyer.api;
    await showOnStatement(market, transfer);

    expect(await outcomeOf(payments.link({ id, order, note }))).toBe('STAFF_IS_PARTY');
    await (await market.staff()).api.payments.link({ id, order, note });
    for (const act of [payments.sendBack, payments.unlink, payments.void]) {
      expect(await outcomeOf(act({ id, note }))).toBe('STAFF_IS_PARTY');
    }
    expect(await payments.candidates({ id })).toMatchObject({ actions: [] });
  });
});

describe('voiding', () => {
  test('a mistyped entry is undone by a new ledger entry, and its reference can be typed again', async ({ market }) => {
    const { payments, books } = (await market.staff()).api;
    const { id: orderId } = await saleAt(market, 'awaiting_payment');
    const before = await books.balances({});
    const typed = transferOf(market, 125_000);
    const { id } = await payments.record(typed);

    await Promise.all([payments.void({ id, note }), payments.void({ id, note })]);

    expect(await books.balances({})).toEqual(before);
    expect((await books.entries({ limit: 2 })).items).toMatchObject([
      { kind: 'correction', transferId: id },
      { kind: 'deposit', transferId: id },
    ]);
    expect(await outcomeOf(payments.match({ id, orderId }))).toBe('TRANSFER_USED');
    expect(await payments.record({ ...typed, amountSatang: 12_500 })).toMatchObject({ wasKnown: false });
  });

  test('what the bank vouches for cannot be voided', async ({ openMarket }) => {
    const market = await openMarket({ settings: WITH_FEED });
    const { payments } = (await market.staff()).api;
    const [typed, fed] = [await enterTransfer(market, 100), await feedTransfer(market, transferOf(market, 200))];
    await showOnStatement(market, typed);

    for (const { id } of [typed, fed]) expect(await outcomeOf(payments.void({ id, note }))).toBe('CONFIRMED_BY_BANK');

    await showOnStatement(market, typed, { ...typed, receivedAt: typed.receivedAt + HOUR_MS });
    await payments.void({ id: fed.id, note: 'The statement goes past it without showing it' });
    expect(await feedTransfer(market, fed)).toMatchObject({ status: 'void', wasKnown: true });
  });

  test('an entry that paid an order costs the operator, until the real deposit is matched', async ({ openMarket }) => {
    const market = await openMarket();
    const { payments, books, disbursements } = (await market.staff()).api;
    const { buyer, id: orderId, payoutId } = await payoutDue(market);
    const funding = await market.backend.db.selectFrom('transfers').select('id').executeTakeFirstOrThrow();

    await payments.void({ id: funding.id, note });

    expect(await buyer.api.orders.get({ id: orderId })).toMatchObject({ state: 'completed' });
    expect(await books.balances({})).toMatchObject({ bankSatang: 0, payoutsOwedSatang: 125_000, feesSatang: -125_000 });
    expect(await disbursements.get({ id: payoutId })).toMatchObject({ warnings: ['funding_voided'] });
    await expectInvariants(market);

    const real = await enterTransfer(market, 125_000);
    await showOnStatement(market, real);
    expect(await payments.candidates({ id: real.id })).toMatchObject({ open: [{ id: orderId }], unambiguous: false });
    await payments.match({ id: real.id, orderId });

    expect(await books.balances({})).toMatchObject({ bankSatang: 125_000, payoutsOwedSatang: 125_000, feesSatang: 0 });
    expect(await disbursements.get({ id: payoutId })).toMatchObject({ warnings: [] });
    await expectInvariants(market);
  });

  test.for(['before', 'after'] as const)(
    'the corrected entry, made %s the void, is the payment and no second one',
    async (when, { market }) => {
      const { buyer, id, order } = await saleAt(market, 'awaiting_payment');
      const { payments, books } = (await market.staff()).api;
      const mistyped = await pay(market, order);
      const before = await books.balances({});

      const steps = [() => pay(market, order), () => payments.void({ id: mistyped.id, note })];
      for (const step of when === 'before' ? steps : steps.reverse()) await step();

      expect(await books.balances({})).toEqual(before);
      expect(await buyer.api.orders.get({ id })).toMatchObject({ state: 'paid', strayTransfers: [] });
      expect(await pay(market, order)).toMatchObject({ flag: 'second' });
      await expectInvariants(market);
    },
  );
});
