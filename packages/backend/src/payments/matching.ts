import { cleanDigits, invalidField, MINUTE_MS, Refusal, type TransferFields, type TransferFlag } from '@tackle/core';
import type { Selectable } from 'kysely';
import { found } from '../access';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import type { Tables } from '../database/tables';
import { newId } from '../ids';
import { postEntries } from '../ledger';
import { applyMove, lockOrder, type OrderRow, partyOf } from '../orders';

export type TransferRow = Selectable<Tables['transfers']>;

type Origin = { source: 'staff'; staffId: string } | { source: 'simulation'; staffId?: undefined };

// A bank's clock and ours may differ a little. More than this is a mistyped date.
const CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** The order that a transfer is known to be meant for, by its reference or because staff said so. */
export async function orderIdNamedBy(db: Db, { payRef, flaggedOrderId }: TransferRow): Promise<string | undefined> {
  if (flaggedOrderId !== null) return flaggedOrderId;
  if (payRef === null) return undefined;
  return (await db.selectFrom('orders').select('id').where('payRef', '=', payRef).executeTakeFirst())?.id;
}

function obstacleTo(order: OrderRow, transfer: TransferRow): TransferFlag | null {
  if (order.paidAt !== null) return 'second';
  if (order.state !== 'awaiting_payment') return 'late';
  return order.totalSatang === transfer.amountSatang ? null : 'wrong_amount';
}

/** Pays the order that a transfer was meant for or, if it cannot, flags the transfer for return. */
async function settle(tx: Tx, transfer: TransferRow, order: OrderRow, staffId?: string): Promise<TransferRow> {
  const flag = obstacleTo(order, transfer);
  if (!flag) await applyMove(tx, order, 'pay', { actor: 'payment', userId: staffId, transferId: transfer.id });
  tx.signal({ topic: 'staff' });
  return tx.db
    .updateTable('transfers')
    .set({ flag, flaggedOrderId: flag && order.id, matchedOrderId: flag ? null : order.id })
    .where('id', '=', transfer.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function lockOrderAs(tx: Tx, staffId: string | undefined, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(tx, orderId);
  if (staffId && partyOf(order, staffId)) throw new Refusal('STAFF_IS_PARTY');
  return order;
}

/** Books a transfer once. It pays an order by itself only on both reference and amount, never on amount alone. */
export async function recordTransfer(
  tx: Tx,
  fields: TransferFields,
  { source, staffId }: Origin,
): Promise<TransferRow> {
  const { amountSatang, receivedAt, rawRef } = fields;
  const refKey = cleanDigits(rawRef).replace(/\s/g, '').toUpperCase();
  if (receivedAt > tx.now() + CLOCK_SKEW_MS) throw invalidField({ field: 'receivedAt', code: 'in_future' });

  const transfer = await tx.db
    .insertInto('transfers')
    .values({
      id: newId(tx),
      amountSatang,
      receivedAt,
      rawRef,
      refKey,
      payRef: fields.payRef || null,
      senderRef: fields.senderRef || null,
      source,
      createdAt: tx.now(),
    })
    .onConflict((conflict) => conflict.column('refKey').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!transfer) {
    const known = await tx.db
      .selectFrom('transfers')
      .selectAll()
      .where('refKey', '=', refKey)
      .executeTakeFirstOrThrow();
    if (known.amountSatang !== amountSatang) throw new Refusal('TRANSFER_CONFLICT');
    return known;
  }

  await postEntries(tx, { debit: 'bank', credit: 'unmatched', amountSatang, transferId: transfer.id });
  tx.signal({ topic: 'staff' });
  const orderId = await orderIdNamedBy(tx.db, transfer);
  if (staffId) await logStaffAction(tx, staffId, 'transfer_entered', transfer.id, { amountSatang, rawRef, orderId });
  return orderId ? settle(tx, transfer, await lockOrderAs(tx, staffId, orderId), staffId) : transfer;
}

/** The transfer comes back flagged, not matched, if the order was closed or paid before staff got to it. */
export async function matchTransfer(tx: Tx, staffId: string, id: string, orderId: string): Promise<TransferRow> {
  const transfer = found(
    await tx.db
      .updateTable('transfers')
      .set(({ ref }) => ({ flag: ref('flag') }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
  if (transfer.matchedOrderId === orderId) return transfer;
  if (transfer.matchedOrderId !== null) throw new Refusal('TRANSFER_USED');

  const order = await lockOrderAs(tx, staffId, orderId);
  if (order.totalSatang !== transfer.amountSatang) throw new Refusal('AMOUNT_MISMATCH');
  if (((await orderIdNamedBy(tx.db, transfer)) ?? orderId) !== orderId) throw new Refusal('REFERENCE_MISMATCH');

  const settled = await settle(tx, transfer, order, staffId);
  await logStaffAction(tx, staffId, settled.flag ? 'transfer_flagged' : 'transfer_matched', id, { orderId });
  return settled;
}

/** Stands in for the buyer's bank, and goes through the same matching as a real transfer. */
export async function simulateTransfer(tx: Tx, buyerId: string, orderId: string): Promise<void> {
  if (tx.settings.mode !== 'test') throw new Refusal('NOT_FOUND');
  const order = await lockOrder(tx, orderId);
  if (found(partyOf(order, buyerId)) !== 'buyer') throw new Refusal('FORBIDDEN');
  if (order.paidAt !== null) return;
  const { totalSatang: amountSatang, payRef } = order;
  await recordTransfer(
    tx,
    { amountSatang, payRef, receivedAt: tx.now(), rawRef: `TEST-${payRef}` },
    { source: 'simulation' },
  );
}
