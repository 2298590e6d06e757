import { MINUTE_MS, Refusal, type TransferFlag } from '@tackle/core';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { postEntries } from '../ledger';
import { notify } from '../notifications';
import { applyMove, lockOrder, type OrderRow, partyOf, placeAgain, titleOf } from '../orders';
import { closePaymentClaim } from './claims';
import {
  changeTransfer,
  fundingOf,
  loadDuplicateTest,
  lockOrderAs,
  lockTransfer,
  orderNamedBy,
  refuseUnusable,
  type TransferRow,
  unmatchedTransfers,
} from './transfers';

/** An order whose payment was voided stays paid, but its money has yet to come, so the next transfer is no second one. */
export async function obstacleTo(db: Db, order: OrderRow, transfer: TransferRow): Promise<TransferFlag | null> {
  if (order.paidAt === null && order.state !== 'awaiting_payment') return 'late';
  if (order.paidAt !== null && (await fundingOf(db, order.id))?.status !== 'void') return 'second';
  return order.totalSatang === transfer.amountSatang ? null : 'wrong_amount';
}

/** A time that is a whole minute, as most statements give, may stand for any second of it. */
export const wasPlacedBefore = (order: { createdAt: number }, { receivedAt }: TransferRow): boolean =>
  receivedAt % MINUTE_MS === 0 ? order.createdAt < receivedAt + MINUTE_MS : order.createdAt <= receivedAt;

export const wasInTime = (order: OrderRow, transfer: TransferRow): boolean =>
  order.totalSatang === transfer.amountSatang &&
  wasPlacedBefore(order, transfer) &&
  transfer.receivedAt < order.expiresAt;

/** Gives the operator back what the voided payment cost. */
async function makeGood(tx: Tx, { id: transferId, amountSatang }: TransferRow, { id: orderId, buyerId }: OrderRow) {
  await tx.db
    .updateTable('transfers')
    .set({ matchedOrderId: null, linkedOrderId: orderId })
    .where('matchedOrderId', '=', orderId)
    .execute();
  await postEntries(tx, [
    { kind: 'correction', debit: 'unmatched', credit: 'fees', amountSatang, orderId, transferId },
  ]);
  tx.signal({ topic: 'orders', userId: buyerId });
}

/** Nothing shows that the money came but the word of a party to the order. */
export const isOwnWord = ({ enteredBy, onStatement, seenByFeed }: TransferRow, order: OrderRow): boolean =>
  enteredBy !== null && partyOf(order, enteredBy) !== undefined && !onStatement && !seenByFeed;

async function pay(tx: Tx, transfer: TransferRow, order: OrderRow, staffId?: string): Promise<TransferRow> {
  if (order.paidAt !== null) await makeGood(tx, transfer, order);
  else await applyMove(tx, order, 'pay', { actor: 'payment', userId: staffId, transferId: transfer.id });
  await closePaymentClaim(tx, [order.id, transfer.linkedOrderId ?? order.id]);
  return changeTransfer(tx, transfer, { status: 'matched', matchedOrderId: order.id, flag: null });
}

/** After an order's payment is voided, a transfer that was flagged as a second one is the payment. */
export async function promoteSecondTransfer(tx: Tx, order: OrderRow): Promise<void> {
  const isDuplicate = await loadDuplicateTest(tx.db);
  const seconds = await unmatchedTransfers(tx.db)
    .selectAll()
    .where('linkedOrderId', '=', order.id)
    .where('amountSatang', '=', order.totalSatang)
    .where('flag', '=', 'second')
    .orderBy('onStatement', 'desc')
    .orderBy('seq')
    .execute();
  const second = seconds.find((each) => !isDuplicate(each));
  if (second && !(await obstacleTo(tx.db, order, second))) await pay(tx, second, order);
}

export async function flagForReturn(
  tx: Tx,
  transfer: TransferRow,
  order: OrderRow,
  flag: TransferFlag,
): Promise<TransferRow> {
  const params = { role: 'buyer' as const, title: await titleOf(tx.db, order.id), totalSatang: transfer.amountSatang };
  await notify(tx, {
    userId: order.buyerId,
    kind: 'transfer_flagged',
    targetType: 'order',
    targetId: order.id,
    params,
  });
  tx.signal({ topic: 'orders', userId: order.buyerId });
  await closePaymentClaim(tx, [order.id]);
  return changeTransfer(tx, transfer, { flag, linkedOrderId: order.id, linkedBy: transfer.linkedBy ?? 'staff' });
}

/**
 * A transfer pays an order by itself only on both reference and amount, never on amount alone. If its reference names
 * an order that it cannot pay, it is flagged. It is left for a colleague if whoever reported it is party to the order.
 */
export async function followReference(tx: Tx, reported: TransferRow, staffId?: string): Promise<TransferRow> {
  if (reported.status !== 'unmatched') return reported;
  const named = await orderNamedBy(tx.db, reported.payRef);
  if (!named || (reported.flag && reported.linkedOrderId === named.id)) return reported;

  const order = await lockOrder(tx, named.id);
  const transfer = await changeTransfer(tx, reported, { linkedOrderId: order.id, linkedBy: 'reference', flag: null });
  if ((staffId && partyOf(order, staffId)) || (await loadDuplicateTest(tx.db))(transfer)) return transfer;
  const flag = await obstacleTo(tx.db, order, transfer);
  return flag ? flagForReturn(tx, transfer, order, flag) : pay(tx, transfer, order, staffId);
}

/** The transfer comes back flagged, not matched, if the order was closed or paid before staff got to it. */
export async function matchTransfer(tx: Tx, staffId: string, id: string, orderId: string): Promise<TransferRow> {
  const { transfer, order: meant } = await lockTransfer(tx, staffId, id);
  if (transfer.status === 'matched' && transfer.matchedOrderId === orderId) return transfer;
  await refuseUnusable(tx.db, transfer);

  const order = await lockOrderAs(tx, staffId, orderId);
  if (order.totalSatang !== transfer.amountSatang) throw new Refusal('AMOUNT_MISMATCH');
  // A buyer who paid an old QR may have ordered again, and the money is still theirs.
  if (meant && meant.buyerId !== order.buyerId) throw new Refusal('REFERENCE_MISMATCH');
  const flag = await obstacleTo(tx.db, order, transfer);
  if (flag && transfer.flag) return transfer;
  if (isOwnWord(transfer, order)) throw new Refusal('NOT_ON_STATEMENT');

  const action = flag ? 'transfer_flagged' : 'transfer_matched';
  // What staff had before them is the evidence for a link that a failed match leaves.
  const note = [transfer.senderRef, transfer.rawRef].filter(Boolean).join(' · ');
  await logStaffAction(tx, staffId, { action, targetId: id, orderId, amountSatang: transfer.amountSatang, note });
  return flag ? flagForReturn(tx, transfer, order, flag) : pay(tx, transfer, order, staffId);
}

export async function reorder(tx: Tx, staffId: string, id: string, orderId: string): Promise<TransferRow> {
  const { transfer } = await lockTransfer(tx, staffId, id);
  if (transfer.status === 'matched' && transfer.linkedOrderId === orderId) return transfer;
  await refuseUnusable(tx.db, transfer);
  if ((transfer.linkedOrderId ?? orderId) !== orderId) throw new Refusal('REFERENCE_MISMATCH');
  const expired = await lockOrderAs(tx, staffId, orderId);
  if (!wasInTime(expired, transfer)) throw new Refusal('CANNOT_REORDER');
  if (isOwnWord(transfer, expired)) throw new Refusal('NOT_ON_STATEMENT');

  const order = await placeAgain(tx, expired, staffId);
  await logStaffAction(tx, staffId, {
    action: 'transfer_reordered',
    targetId: id,
    orderId: order.id,
    amountSatang: transfer.amountSatang,
    note: expired.payRef,
  });
  const linked = await changeTransfer(tx, transfer, { linkedOrderId: orderId, linkedBy: transfer.linkedBy ?? 'staff' });
  return pay(tx, linked, order, staffId);
}
