import { DAY_MS, HOUR_MS, MINUTE_MS, type Order } from '@tackle/core';
import { describe, expect } from 'vitest';
import { feedTransfer, uploadStatement, WITH_FEED } from '../../../testkit/bank';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { enterTransfer, pay, type Sale, saleAt, transferOf } from '../../../testkit/trade';

const settings = WITH_FEED;

const depositFor = (market: Market, { totalSatang, payRef }: Order) => ({
  at: market.clock.now(),
  amountSatang: totalSatang,
  description: `Bill payment ref1 ${payRef}`,
});
const feedFor = (market: Market, { totalSatang, payRef }: Order) =>
  feedTransfer(market, transferOf(market, totalSatang, payRef));
const orderOf = ({ buyer, id }: Sale) => buyer.api.orders.get({ id });
const booksOf = async (market: Market) => (await market.staff()).api.books.balances({});
const queueOf = async (market: Market) => (await (await market.staff()).api.payments.unmatched({})).items;

const PAID_ONCE = { state: 'paid', strayTransfers: [] };

describe.for(['feed', 'hand'] as const)('a report by %s', (reporter) => {
  const report = async (market: Market, receivedAt: number, payRef?: string) => {
    const fields = { ...transferOf(market, 125_000, payRef), receivedAt };
    return reporter === 'feed' ? feedTransfer(market, fields) : (await market.staff()).api.payments.record(fields);
  };

  test('makes one line within two minutes known, and no other', async ({ openMarket }) => {
    const market = await openMarket({ settings });
    const at = market.clock.now() - DAY_MS;
    await report(market, at + 2 * MINUTE_MS);
    await report(market, at + DAY_MS + 2 * MINUTE_MS + 1);

    const { rows } = await uploadStatement(
      market,
      statementOf([at, at, at + DAY_MS].map((time) => ({ at: time, amountSatang: 125_000 }))),
    );

    expect(rows.map(({ known }) => known)).toEqual([true, false, false]);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 4 * 125_000 });
  });

  test('is not new after an import, and its reference pays the order', async ({ openMarket }) => {
    const market = await openMarket({ settings });
    const { id, order } = await saleAt(market, 'awaiting_payment');
    const at = market.clock.now();
    await uploadStatement(market, statementOf([{ at, amountSatang: 125_000 }]));

    expect(await report(market, at + 40_000, order.payRef)).toMatchObject({
      wasKnown: true,
      onStatement: true,
      matchedOrderId: id,
    });
    expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000 });
    expect(await report(market, at + 50_000)).toMatchObject({ wasKnown: false, onStatement: false });
  });
});

test('a callback and an import at once make one deposit', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const sale = await saleAt(market, 'awaiting_payment');
  await market.staff();

  await Promise.all([
    feedFor(market, sale.order),
    uploadStatement(market, statementOf([depositFor(market, sale.order)])),
  ]);

  expect(await orderOf(sale)).toMatchObject(PAID_ONCE);
  expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000 });
});

test('staff are told when the bank’s reference names another order than they chose', async ({ openMarket }) => {
  const market = await openMarket({ settings });
  const [chosen, named] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
  const { payments } = (await market.staff()).api;
  await uploadStatement(market, statementOf([{ at: market.clock.now(), amountSatang: 125_000 }]));
  for (const { id } of await queueOf(market)) await payments.match({ id, orderId: chosen.id });

  await feedFor(market, named.order);

  expect((await payments.alerts({})).items).toMatchObject([
    { kind: 'reference_conflict', transfer: { matchedOrderId: chosen.id } },
  ]);
  expect(await orderOf(named)).toMatchObject({ state: 'awaiting_payment' });
});

describe('a reference in a line’s description', () => {
  test('pays its order on the exact amount, and flags any other', async ({ openMarket }) => {
    const market = await openMarket();
    const [exact, short] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
    const file = statementOf([
      depositFor(market, exact.order),
      { ...depositFor(market, short.order), amountSatang: 124_999 },
    ]);

    await uploadStatement(market, file.toLowerCase());
    await uploadStatement(market, file);

    expect(await orderOf(exact)).toMatchObject(PAID_ONCE);
    expect(await orderOf(short)).toMatchObject({
      state: 'awaiting_payment',
      strayTransfers: [{ flag: 'wrong_amount' }],
    });
  });

  test('pays the order also when the deposit was entered without it', async ({ openMarket }) => {
    const market = await openMarket();
    const sale = await saleAt(market, 'awaiting_payment');
    await enterTransfer(market, 125_000);

    await uploadStatement(market, statementOf([depositFor(market, sale.order)]));

    expect(await orderOf(sale)).toMatchObject(PAID_ONCE);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000 });
  });

  test('is left for a colleague when the importer is party to the order', async ({ openMarket }) => {
    const market = await openMarket();
    const buyer = await market.admin();
    const sale = await saleAt(market, 'awaiting_payment', { buyer });

    await uploadStatement(market, statementOf([depositFor(market, sale.order)]), { as: buyer });

    expect(await orderOf(sale)).toMatchObject({ state: 'awaiting_payment' });
    expect((await buyer.api.payments.clearMatches({})).items).toEqual([]);
    expect((await (await market.staff()).api.payments.clearMatches({})).items).toMatchObject([
      { order: { id: sale.id } },
    ]);
  });

  test('keeps apart two buyers of one minute and total, when only one callback came', async ({ openMarket }) => {
    const market = await openMarket({ settings });
    const [missed, reported] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
    await feedFor(market, reported.order);

    await uploadStatement(market, statementOf([missed, reported].map(({ order }) => depositFor(market, order))));

    expect([await orderOf(missed), await orderOf(reported)]).toMatchObject([PAID_ONCE, PAID_ONCE]);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 250_000, escrowSatang: 250_000 });
  });

  test('makes no second payment of a deposit whose callback a file without its line had taken', async ({
    openMarket,
  }) => {
    const market = await openMarket({ settings });
    const [quoted, silent] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'awaiting_payment')];
    for (const { order } of [quoted, silent]) await feedFor(market, order);
    const deposits = [
      depositFor(market, quoted.order),
      { ...depositFor(market, silent.order), description: 'Transfer' },
    ];
    await uploadStatement(market, statementOf(deposits.slice(1), 125_000));

    await uploadStatement(market, statementOf(deposits));

    expect([await orderOf(quoted), await orderOf(silent)]).toMatchObject([PAID_ONCE, PAID_ONCE]);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 250_000 });
  });

  test('keeps a late buyer’s deposit theirs when another buyer’s callback follows', async ({ openMarket }) => {
    const market = await openMarket({ settings });
    const [late, next] = [await saleAt(market, 'cancelled'), await saleAt(market, 'awaiting_payment')];
    const deposits = [late, next].map(({ order }) => depositFor(market, order));
    await uploadStatement(market, statementOf(deposits.slice(0, 1)));

    expect(await feedFor(market, next.order)).toMatchObject({ wasKnown: false });
    await uploadStatement(market, statementOf(deposits));

    expect([await orderOf(late), await orderOf(next)]).toMatchObject([
      { strayTransfers: [{ flag: 'late' }] },
      PAID_ONCE,
    ]);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 250_000, unmatchedSatang: 125_000 });
  });
});

describe.for(['before', 'after'] as const)('a hand entry of a line’s day and amount, made %s the import', (when) => {
  async function inDoubt(market: Market) {
    const sale = await saleAt(market, 'awaiting_payment');
    const { payments } = (await market.staff()).api;
    const enter = () => payments.record({ ...transferOf(market, 125_000), receivedAt: market.clock.now() - HOUR_MS });
    const file = statementOf([depositFor(market, sale.order)]);
    if (when === 'before') {
      await enter();
      expect((await uploadStatement(market, file)).rows).toMatchObject([{ known: false, possibleDuplicate: true }]);
    } else {
      await uploadStatement(market, statementOf([{ ...depositFor(market, sale.order), description: 'Transfer' }]));
      await enter();
    }
    const queue = await queueOf(market);
    expect(queue).toMatchObject([
      { source: 'staff', possibleDuplicate: true },
      { source: 'statement', possibleDuplicate: true },
    ]);
    const [handId = '', lineId = ''] = queue.map(({ id }) => id);
    return { sale, payments, file, handId, lineId };
  }

  /** The line quoted its reference only in the first case, so only there does it pay by itself. */
  const lineAfterwards = { status: when === 'before' ? 'matched' : 'unmatched', possibleDuplicate: false };

  test('puts both out of use until staff say that they are one', async ({ openMarket }) => {
    const market = await openMarket();
    const { sale, payments, file, handId, lineId } = await inDoubt(market);
    for (const id of [handId, lineId]) {
      expect(await outcomeOf(payments.match({ id, orderId: sale.id }))).toBe('POSSIBLE_DUPLICATE');
      expect(await outcomeOf(payments.book({ id, as: 'interest' }))).toBe('POSSIBLE_DUPLICATE');
    }
    expect(await payments.candidates({ id: handId })).toMatchObject({ twins: [{ id: lineId }], unambiguous: false });
    expect(await outcomeOf(payments.settleDuplicate({ id: handId, sameAsId: handId }))).toBe('NOT_A_DUPLICATE');

    const settle = () => payments.settleDuplicate({ id: handId, sameAsId: lineId });
    await Promise.all([settle(), settle()]);

    expect((await payments.candidates({ id: lineId })).transfer).toMatchObject(lineAfterwards);
    expect((await uploadStatement(market, file)).rows).toMatchObject([{ known: true }]);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000 });
    await expectInvariants(market);
  });

  test('stays a deposit of its own when staff say so, however often the file comes', async ({ openMarket }) => {
    const market = await openMarket();
    const { payments, file, handId, lineId } = await inDoubt(market);

    await payments.settleDuplicate({ id: handId, sameAsId: null });
    await uploadStatement(market, file);

    expect((await payments.candidates({ id: handId })).transfer).toMatchObject({
      status: 'unmatched',
      possibleDuplicate: false,
    });
    expect((await payments.candidates({ id: lineId })).transfer).toMatchObject(lineAfterwards);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 250_000 });
  });

  test('frees the line when it is voided', async ({ openMarket }) => {
    const market = await openMarket();
    const { payments, handId, lineId } = await inDoubt(market);

    await payments.void({ id: handId, note: 'typed from a forged slip' });

    expect((await payments.candidates({ id: lineId })).transfer).toMatchObject(lineAfterwards);
    expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000 });
  });
});

test('a hand entry and a line that name different orders cannot be merged', async ({ openMarket }) => {
  const market = await openMarket();
  const [typedFor, late] = [await saleAt(market, 'awaiting_payment'), await saleAt(market, 'cancelled')];
  const { payments } = (await market.staff()).api;
  const { id } = await pay(market, typedFor.order);
  await uploadStatement(market, statementOf([depositFor(market, late.order)]));
  const [twin] = (await payments.candidates({ id })).twins;

  expect(await outcomeOf(payments.settleDuplicate({ id, sameAsId: twin?.id }))).toBe('NOT_A_DUPLICATE');

  await payments.settleDuplicate({ id, sameAsId: null });
  expect(await orderOf(late)).toMatchObject({ strayTransfers: [{ flag: 'late' }] });
});

test('a deposit that staff typed and the bank then reported is never sent back as a second one', async ({
  openMarket,
}) => {
  const market = await openMarket({ settings });
  const sale = await saleAt(market, 'awaiting_payment');
  const { payments } = (await market.staff()).api;
  const [typed, fed] = [await pay(market, sale.order), await feedFor(market, sale.order)];
  expect(await outcomeOf(payments.sendBack({ id: fed.id }))).toBe('NOT_ON_STATEMENT');
  await uploadStatement(market, statementOf([depositFor(market, sale.order)]));
  expect(await outcomeOf(payments.sendBack({ id: fed.id }))).toBe('POSSIBLE_DUPLICATE');

  const kept = await payments.settleDuplicate({ id: typed.id, sameAsId: fed.id });

  expect(kept).toMatchObject({ id: typed.id, matchedOrderId: sale.id, onStatement: true });
  expect(await outcomeOf(payments.sendBack({ id: fed.id }))).toBe('TRANSFER_USED');
  expect(await feedTransfer(market, fed)).toMatchObject({ id: typed.id, wasKnown: true });
  expect(await orderOf(sale)).toMatchObject(PAID_ONCE);
  expect(await booksOf(market)).toMatchObject({ bankSatang: 125_000, unmatchedSatang: 0 });
  await expectInvariants(market);
});
