import { bangkokDay, Refusal, type Transfer } from '@tackle/core';
import { type Selectable, sql, type Updateable } from 'kysely';
import { found } from '../access';
import type { Db, Tx } from '../backend';
import type { Tables } from '../database/tables';
import { type Entry, lockBank } from '../ledger';
import { lockOrder, type OrderRow, partyOf } from '../orders';

export type TransferRow = Selectable<Tables['transfers']>;

// Literals, because a partial index is not chosen for a bound parameter.
export const unmatchedTransfers = (db: Db) =>
  db.selectFrom('transfers').where('status', '=', sql.lit('unmatched' as const));
export const unconfirmedTransfers = (db: Db) =>
  db
    .selectFrom('transfers')
    .where('onStatement', '=', sql.lit(0 as const))
    .where('status', '!=', 'void');

/** The transfer that paid an order. It may have been voided since. */
export const fundingOf = (db: Db, orderId: string): Promise<TransferRow | undefined> =>
  db.selectFrom('transfers').selectAll().where('matchedOrderId', '=', orderId).executeTakeFirst();

export const depositEntry = ({ id, amountSatang }: { id: string; amountSatang: number }): Entry => ({
  kind: 'deposit',
  debit: 'bank',
  credit: 'unmatched',
  amountSatang,
  transferId: id,
});

export const loadTransfer = async (db: Db, id: string): Promise<TransferRow> =>
  found(await db.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirst());

export async function changeTransfer(
  tx: Tx,
  { id }: { id: string },
  change: Updateable<Tables['transfers']>,
): Promise<TransferRow> {
  tx.signal({ topic: 'staff' });
  return tx.db.updateTable('transfers').set(change).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export const orderNamedBy = async (db: Db, payRef: string | null | undefined) =>
  payRef ? db.selectFrom('orders').select('id').where('payRef', '=', payRef).executeTakeFirst() : undefined;

export async function lockOrderAs(tx: Tx, staffId: string | undefined, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(tx, orderId);
  if (staffId && partyOf(order, staffId)) throw new Refusal('STAFF_IS_PARTY');
  return order;
}

/** For a staff action. Refuses a member of staff who is party to the order that the transfer paid or was meant for. */
export async function lockTransfer(
  tx: Tx,
  staffId: string,
  id: string,
): Promise<{ transfer: TransferRow; order?: OrderRow }> {
  await lockBank(tx);
  const transfer = await loadTransfer(tx.db, id);
  const orderId = transfer.matchedOrderId ?? transfer.linkedOrderId;
  return { transfer, order: orderId === null ? undefined : await lockOrderAs(tx, staffId, orderId) };
}

/** Its reference rests on staff's typing alone, and so may be a mistake. */
export const hasTypedReference = ({ payRef, senderRef, seenByHand, seenByFeed }: TransferRow): boolean =>
  payRef !== null && seenByHand === 1 && seenByFeed === 0 && !senderRef?.toUpperCase().includes(payRef);

export const dayAndAmountOf = ({ bankAt, amountSatang }: { bankAt: number; amountSatang: number }): string =>
  `${bangkokDay(bankAt)} ${amountSatang}`;

export type DuplicateTest = (transfer: TransferRow) => boolean;

/** A suspected hand entry puts itself, and every statement deposit that it might be, out of use. */
export async function loadDuplicateTest(db: Db): Promise<DuplicateTest> {
  const suspects = await db
    .selectFrom('transfers')
    .select(['bankAt', 'amountSatang'])
    .where('suspected', '=', sql.lit(1 as const))
    .execute();
  const doubtful = new Set(suspects.map(dayAndAmountOf));
  return (transfer) =>
    transfer.suspected === 1 ||
    (transfer.onStatement === 1 && transfer.seenByHand === 0 && doubtful.has(dayAndAmountOf(transfer)));
}

export async function refuseUnusable(db: Db, transfer: TransferRow): Promise<void> {
  if (transfer.status !== 'unmatched') throw new Refusal('TRANSFER_USED');
  if ((await loadDuplicateTest(db))(transfer)) throw new Refusal('POSSIBLE_DUPLICATE');
}

export function transferView(row: TransferRow, isDuplicate: DuplicateTest): Transfer {
  const { id, amountSatang, receivedAt, rawRef, payRef, senderRef, source, status, matchedOrderId, flag } = row;
  return {
    ...{ id, amountSatang, receivedAt, rawRef, payRef, senderRef, source, status, matchedOrderId, flag },
    onStatement: row.onStatement === 1,
    possibleDuplicate: isDuplicate(row),
    flaggedOrderId: flag && row.linkedOrderId,
  };
}

export const viewOf = async (db: Db, row: TransferRow): Promise<Transfer> =>
  transferView(row, await loadDuplicateTest(db));
