import { type Books, isOpenState, type OrderState } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from './market';

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

async function readRows({ backend: { db } }: Market) {
  const [orders, lines, listings, transfers, disbursements] = await Promise.all([
    db.selectFrom('orders').selectAll().execute(),
    db.selectFrom('orderLines').select(['orderId', 'listingId']).execute(),
    db.selectFrom('listings').select(['id', 'status']).execute(),
    db.selectFrom('transfers').select(['amountSatang', 'matchedOrderId']).execute(),
    db.selectFrom('disbursements').select(['sourceId', 'kind', 'userId', 'amountSatang']).execute(),
  ]);
  return { orders, lines, listings, transfers, disbursements };
}

type Rows = Awaited<ReturnType<typeof readRows>>;

// Worked out apart from the product's own arithmetic.
const feeOf = ({ itemSatang, feeBasisPoints }: Rows['orders'][number]) =>
  Number((BigInt(itemSatang) * BigInt(feeBasisPoints)) / 10_000n);

function expectBooksToMatch(books: Books, { orders, transfers, disbursements }: Rows) {
  const ordersIn = (...states: OrderState[]) => orders.filter(({ state }) => states.includes(state));
  const amountOf = (rows: { amountSatang: number }[]) => sum(rows.map((row) => row.amountSatang));
  const { bankSatang, ...claims } = books;

  expect(sum(Object.values(claims))).toBe(bankSatang);
  expect(books).toEqual({
    bankSatang: amountOf(transfers),
    unmatchedSatang: amountOf(transfers.filter((transfer) => transfer.matchedOrderId === null)),
    escrowSatang: sum(ordersIn('paid', 'shipped', 'disputed').map((order) => order.totalSatang)),
    payoutsOwedSatang: amountOf(disbursements.filter(({ kind }) => kind === 'payout')),
    refundsOwedSatang: amountOf(disbursements.filter(({ kind }) => kind === 'refund')),
    feesSatang: sum(ordersIn('completed').map(feeOf)),
  });
}

function expectReservedOnlyWhileOpen({ orders, lines, listings }: Rows) {
  const open = new Set(orders.filter(({ state }) => isOpenState(state)).map(({ id }) => id));
  const held = lines.filter(({ orderId }) => open.has(orderId)).map(({ listingId }) => listingId);
  const reserved = listings.filter(({ status }) => status === 'reserved').map(({ id }) => id);
  expect(held.sort()).toEqual(reserved.sort());
}

function expectOneWayInAndOut({ orders, transfers, disbursements }: Rows) {
  for (const order of orders) {
    const { id, state, totalSatang } = order;
    const funded = state !== 'awaiting_payment' && state !== 'cancelled';
    const owed: Partial<Record<OrderState, object[]>> = {
      completed: [{ kind: 'payout', userId: order.sellerId, amountSatang: totalSatang - feeOf(order) }],
      refunded: [{ kind: 'refund', userId: order.buyerId, amountSatang: totalSatang }],
    };
    expect({
      moneyIn: transfers.filter(({ matchedOrderId }) => matchedOrderId === id),
      moneyOut: disbursements.filter(({ sourceId }) => sourceId === id),
    }).toMatchObject({ moneyIn: funded ? [{ amountSatang: totalSatang }] : [], moneyOut: owed[state] ?? [] });
  }
}

/** What holds after any history. Call it while no request is under way. */
export async function expectInvariants(market: Market): Promise<void> {
  const rows = await readRows(market);
  expectBooksToMatch(await (await market.staff()).api.books.balances({}), rows);
  expectReservedOnlyWhileOpen(rows);
  expectOneWayInAndOut(rows);
}
