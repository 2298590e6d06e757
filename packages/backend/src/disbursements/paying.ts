import { Refusal, type StaffAction } from '@tackle/core';
import type { Updateable } from 'kysely';
import { logStaffAction } from '../audit';
import type { Tx } from '../backend';
import type { Tables } from '../database/tables';
import { type Entry, lockBank, postEntries, reversalOf } from '../ledger';
import { notify } from '../notifications';
import { pairWithSentPayments, postingWindowOf } from '../withdrawals';
import { owedAccountOf } from './owing';
import { obstacleTo, type PayingAction, type ToPayRow } from './permissions';
import { loadToPay } from './queue';

const UNCLAIMED = { destination: null, claimedBy: null, claimedAt: null };

/** The locked row, or nothing if the request repeats what has already been done. */
async function begin(tx: Tx, staffId: string, id: string, action: PayingAction, isDone: (row: ToPayRow) => boolean) {
  await lockBank(tx);
  const row = await loadToPay(tx, id);
  if (isDone(row)) return undefined;
  const obstacle = obstacleTo(action, row, staffId, tx.now());
  if (obstacle) throw new Refusal(obstacle);
  return row;
}

async function finish(
  tx: Tx,
  staffId: string,
  row: ToPayRow,
  action: StaffAction,
  change: Updateable<Tables['disbursements']>,
) {
  const { id, orderId, amountSatang, userId } = row;
  await tx.db.updateTable('disbursements').set(change).where('id', '=', id).execute();
  await logStaffAction(tx, staffId, {
    action,
    targetId: id,
    orderId,
    amountSatang,
    note: change.bankRef ?? change.failure,
  });
  tx.signal({ topic: 'money', userId });
  for (const party of [row.buyerId, row.sellerId]) tx.signal({ topic: 'orders', userId: party });
}

const tell = (
  tx: Tx,
  { userId, sellerId, orderId, title, amountSatang }: ToPayRow,
  kind: 'money_sent' | 'money_failed',
) =>
  notify(tx, {
    userId,
    kind,
    targetType: 'order',
    targetId: orderId,
    params: { role: userId === sellerId ? 'seller' : 'buyer', title, totalSatang: amountSatang },
  });

const sentEntry = ({ kind, amountSatang, orderId }: ToPayRow): Entry => ({
  kind: 'sent',
  debit: owedAccountOf(kind),
  credit: 'bank',
  amountSatang,
  orderId,
});

export async function claimPayment(tx: Tx, staffId: string, id: string): Promise<void> {
  const row = await begin(
    tx,
    staffId,
    id,
    'claim',
    ({ state, claimedBy }) => state === 'claimed' && claimedBy === staffId,
  );
  if (!row) return;
  await finish(tx, staffId, row, 'disbursement_claimed', {
    state: 'claimed',
    destination: row.method,
    claimedBy: staffId,
    claimedAt: tx.now(),
    failure: null,
  });
}

export async function releasePayment(tx: Tx, staffId: string, id: string): Promise<void> {
  const row = await begin(tx, staffId, id, 'release', ({ state }) => state === 'pending');
  if (row) await finish(tx, staffId, row, 'disbursement_released', { state: 'pending', ...UNCLAIMED });
}

export async function markSent(tx: Tx, staffId: string, id: string, bankRef: string): Promise<void> {
  const row = await begin(tx, staffId, id, 'sent', (known) => known.bankRef === bankRef);
  if (!row) return;
  const sentAt = tx.now();
  await finish(tx, staffId, row, 'disbursement_sent', { state: 'sent', bankRef, sentAt });
  await postEntries(tx, [sentEntry(row)]);
  await pairWithSentPayments(tx, postingWindowOf({ ...row, sentAt }));
  await tell(tx, row, 'money_sent');
}

/** Also undoes a mistaken "sent", unless a statement shows that the money left. */
export async function markFailed(tx: Tx, staffId: string, id: string, failure: string): Promise<void> {
  const row = await begin(tx, staffId, id, 'failed', (known) => known.failure === failure);
  if (!row) return;
  if (row.state === 'sent') await postEntries(tx, [reversalOf(sentEntry(row))]);
  await finish(tx, staffId, row, 'disbursement_failed', {
    state: 'failed',
    ...UNCLAIMED,
    bankRef: null,
    sentAt: null,
    failure,
    failedAt: tx.now(),
  });
  await tell(tx, row, 'money_failed');
}
