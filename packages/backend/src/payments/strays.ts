import { invalidField, Refusal, type RefusalCode, type StaffAction, type Suggestions } from '@tackle/core';
import { found } from '../access';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { oweReturn } from '../disbursements';
import { findOrderId, postEntries, reversalOf } from '../ledger';
import { titleOf } from '../orders';
import { followTwins } from './duplicates';
import { flagForReturn, obstacleTo, promoteSecondTransfer } from './matching';
import {
  changeTransfer,
  depositEntry,
  fundingOf,
  hasTypedReference,
  loadDuplicateTest,
  lockOrderAs,
  lockTransfer,
  type TransferRow,
} from './transfers';

type Action = Suggestions['actions'][number];

/** A feed's report is doubted only once a statement has reached past it without showing it. */
async function isVouchedFor(db: Db, { onStatement, source, bankAt }: TransferRow): Promise<boolean> {
  if (onStatement || source !== 'feed') return onStatement === 1;
  return !(await db
    .selectFrom('statements')
    .select('seq')
    .where('firstAt', '<=', bankAt)
    .where('lastAt', '>', bankAt)
    .executeTakeFirst());
}

/** Until a statement shows the first payment as well, a "second" one may be another record of the same deposit. */
async function mayBeOnlyPayment(db: Db, { flag, linkedOrderId, amountSatang }: TransferRow): Promise<boolean> {
  const first = flag === 'second' && linkedOrderId !== null ? await fundingOf(db, linkedOrderId) : undefined;
  return first?.amountSatang === amountSatang && !first.onStatement && first.source !== 'simulation';
}

/** Why each action is closed for a transfer, if it is. The queue and the routes both ask here. */
export async function obstaclesFor(db: Db, transfer: TransferRow): Promise<Record<Action, RefusalCode | false>> {
  const { status, flag, linkedOrderId, linkedBy, onStatement } = transfer;
  const used = status !== 'unmatched' && 'TRANSFER_USED';
  const unusable = used || ((await loadDuplicateTest(db))(transfer) && 'POSSIBLE_DUPLICATE');
  const unconfirmed = !onStatement && 'NOT_ON_STATEMENT';
  return {
    link: unusable || (flag !== null && 'REFERENCE_MISMATCH'),
    unlink:
      used ||
      ((linkedBy === null || (linkedBy === 'reference' && !hasTypedReference(transfer))) && 'CONFIRMED_BY_BANK'),
    return:
      unusable ||
      (flag === null && 'NO_KNOWN_PAYER') ||
      unconfirmed ||
      ((await mayBeOnlyPayment(db, transfer)) && 'FIRST_NOT_ON_STATEMENT'),
    void: ((await isVouchedFor(db, transfer)) && 'CONFIRMED_BY_BANK') || (status !== 'matched' && used),
    book: unusable || (linkedOrderId !== null && 'REFERENCE_MISMATCH') || unconfirmed,
    unbook: status !== 'booked' && 'TRANSFER_USED',
  };
}

const logged: Record<Action, StaffAction> = {
  link: 'transfer_flagged',
  unlink: 'transfer_unflagged',
  return: 'transfer_returned',
  void: 'transfer_voided',
  book: 'transfer_booked',
  unbook: 'transfer_unbooked',
};

interface Deed {
  staffId: string;
  id: string;
  note?: string;
}

/** Locks, refuses what is closed, acts and logs. A repeat of what has been done changes nothing. */
async function act(
  tx: Tx,
  action: Action,
  { staffId, id, note }: Deed,
  isDone: (transfer: TransferRow) => boolean,
  change: (locked: Awaited<ReturnType<typeof lockTransfer>>) => Promise<TransferRow>,
): Promise<TransferRow> {
  const locked = await lockTransfer(tx, staffId, id);
  const { transfer, order } = locked;
  if (isDone(transfer)) return transfer;
  const obstacle = (await obstaclesFor(tx.db, transfer))[action];
  if (obstacle) throw new Refusal(obstacle);

  const changed = await change(locked);
  const orderId = order?.id ?? changed.linkedOrderId;
  await logStaffAction(tx, staffId, {
    action: logged[action],
    targetId: id,
    orderId,
    amountSatang: transfer.amountSatang,
    note,
  });
  if (order) tx.signal({ topic: 'orders', userId: order.buyerId });
  return changed;
}

export async function linkTransfer(tx: Tx, deed: Deed, idOrReference: string): Promise<TransferRow> {
  const orderId = await findOrderId(tx.db, idOrReference);
  if (!orderId) throw invalidField({ field: 'order', code: 'order_unknown' });
  const isDone = ({ flag, linkedOrderId }: TransferRow) => flag !== null && linkedOrderId === orderId;
  return act(tx, 'link', deed, isDone, async ({ transfer }) => {
    if ((transfer.linkedOrderId ?? orderId) !== orderId) throw new Refusal('REFERENCE_MISMATCH');
    const order = await lockOrderAs(tx, deed.staffId, orderId);
    const flag = await obstacleTo(tx.db, order, transfer);
    if (!flag) throw new Refusal('ORDER_IS_PAYABLE');
    return flagForReturn(tx, transfer, order, flag);
  });
}

export const unlinkTransfer = (tx: Tx, deed: Deed) =>
  act(
    tx,
    'unlink',
    deed,
    ({ status, linkedOrderId }) => status === 'unmatched' && linkedOrderId === null,
    ({ transfer }) => changeTransfer(tx, transfer, { flag: null, linkedOrderId: null, linkedBy: null, payRef: null }),
  );

export const returnTransfer = (tx: Tx, deed: Deed) =>
  act(
    tx,
    'return',
    deed,
    ({ status }) => status === 'returned',
    async ({ transfer, order }) => {
      await oweReturn(tx, transfer, found(order), await titleOf(tx.db, found(order).id));
      return changeTransfer(tx, transfer, { status: 'returned' });
    },
  );

/** An order that it has paid stays paid, since the seller may have shipped, so the missing money is the operator's loss. */
export const voidTransfer = (tx: Tx, deed: Deed) =>
  act(
    tx,
    'void',
    deed,
    ({ status }) => status === 'void',
    async ({ transfer, order }) => {
      const reversal = reversalOf(depositEntry(transfer));
      await postEntries(tx, [
        transfer.status === 'matched' ? { ...reversal, debit: 'fees', orderId: transfer.matchedOrderId } : reversal,
      ]);
      // Frees a typed reference for the corrected entry. A feed's stays, so that its retries change nothing.
      if (transfer.source === 'staff')
        await tx.db.deleteFrom('transferRefs').where('transferId', '=', transfer.id).execute();
      const voided = await changeTransfer(tx, transfer, { status: 'void', suspected: 0, flag: null });
      if (transfer.suspected) await followTwins(tx, transfer, deed.staffId);
      if (transfer.status === 'matched') await promoteSecondTransfer(tx, found(order));
      return voided;
    },
  );

export const bookTransfer = (tx: Tx, deed: Deed, kind: 'interest' | 'operator_deposit') =>
  act(
    tx,
    'book',
    { ...deed, note: kind },
    ({ status }) => status === 'booked',
    async ({ transfer }) => {
      await postEntries(tx, [
        { kind, debit: 'unmatched', credit: 'fees', amountSatang: transfer.amountSatang, transferId: transfer.id },
      ]);
      return changeTransfer(tx, transfer, { status: 'booked' });
    },
  );

export const unbookTransfer = (tx: Tx, deed: Deed) =>
  act(
    tx,
    'unbook',
    deed,
    ({ status }) => status === 'unmatched',
    async ({ transfer }) => {
      const { id: transferId, amountSatang } = transfer;
      await postEntries(tx, [{ kind: 'correction', debit: 'fees', credit: 'unmatched', amountSatang, transferId }]);
      return changeTransfer(tx, transfer, { status: 'unmatched' });
    },
  );
