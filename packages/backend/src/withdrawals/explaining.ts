import { DAY_MS, limits, MINUTE_MS, Refusal, type WithdrawalBooking } from '@tackle/core';
import { found } from '../access';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { type Entry, groupBy, lockBank, postEntries, reversalOf } from '../ledger';

// A transfer to another bank, made before a weekend, can take this long to show.
const SLOWEST_POSTING_MS = 3 * DAY_MS;
// A shorter one would turn up in a description by chance.
const SHORTEST_QUOTED_REF = 6;

/** Sent payments that no statement has shown yet. */
export const unconfirmedPayments = (db: Db) =>
  db
    .selectFrom('disbursements')
    .where('sentAt', 'is not', null)
    .where('amountSatang', '>', 0)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('withdrawals').select('disbursementId').whereRef('disbursementId', '=', 'disbursements.id')),
      ),
    );

export const unexplainedWithdrawals = (db: Db) =>
  db.selectFrom('withdrawals').where('disbursementId', 'is', null).where('bookedAs', 'is', null);

type PaymentTimes = { claimedAt: number | null; sentAt: number | null };

/** The times at which the bank may show a payment: from its claim until shortly after it was marked sent. */
export const postingWindowOf = ({ claimedAt, sentAt }: PaymentTimes) => ({
  from: (claimedAt ?? 0) - limits.pairingWindowMs,
  to: (sentAt ?? 0) + SLOWEST_POSTING_MS,
});

/**
 * The payment that was being made nearest to the bank's time. With statements imported out of order, the oldest that
 * fits could be another, and the one that did leave would then look unpaid.
 */
function likeliestPayment<Payment extends PaymentTimes>(payments: Payment[], bankAt: number): Payment | undefined {
  const distanceOf = ({ claimedAt, sentAt }: Payment) =>
    Math.max(0, (claimedAt ?? 0) - (bankAt + MINUTE_MS - 1), bankAt - (sentAt ?? 0));
  return payments
    .filter((payment) => postingWindowOf(payment).from <= bankAt && bankAt <= postingWindowOf(payment).to)
    .sort((one, other) => distanceOf(one) - distanceOf(other) || (other.claimedAt ?? 0) - (one.claimedAt ?? 0))[0];
}

/** Pairs the unexplained withdrawals of a period with sent payments of the same amount, whichever was recorded first. */
export async function pairWithSentPayments({ db }: Tx, { from, to }: { from: number; to: number }): Promise<void> {
  const payments = await unconfirmedPayments(db)
    .select(['id', 'amountSatang', 'claimedAt', 'sentAt', 'bankRef'])
    .where('sentAt', '>=', from - SLOWEST_POSTING_MS)
    .where('claimedAt', '<=', to + limits.pairingWindowMs)
    .orderBy('sentAt')
    .execute();
  if (payments.length === 0) return;
  const waiting = groupBy(payments, (payment) => payment.amountSatang);
  const withdrawals = await unexplainedWithdrawals(db)
    .select(['id', 'amountSatang', 'bankAt', 'description'])
    .where((eb) => eb.between('bankAt', from, to))
    .orderBy('bankAt')
    .execute();

  for (const { id, amountSatang, bankAt, description } of withdrawals) {
    const sameAmount = waiting.get(amountSatang) ?? [];
    const quoted = sameAmount.filter(
      ({ bankRef }) => bankRef && bankRef.length >= SHORTEST_QUOTED_REF && description.includes(bankRef),
    );
    const payment = likeliestPayment(quoted.length > 0 ? quoted : sameAmount, bankAt);
    if (!payment) continue;
    sameAmount.splice(sameAmount.indexOf(payment), 1);
    await db.updateTable('withdrawals').set({ disbursementId: payment.id }).where('id', '=', id).execute();
  }
}

/** Replaces whatever explained a withdrawal before. */
export async function explainWithdrawal(
  tx: Tx,
  staffId: string,
  { id, as, disbursementId }: { id: string; as?: WithdrawalBooking; disbursementId?: string },
): Promise<void> {
  await lockBank(tx);
  const { db } = tx;
  const withdrawal = found(await db.selectFrom('withdrawals').selectAll().where('id', '=', id).executeTakeFirst());
  const { amountSatang } = withdrawal;
  const explanation = { disbursementId: disbursementId ?? null, bookedAs: disbursementId ? null : (as ?? null) };
  if (explanation.disbursementId === withdrawal.disbursementId && explanation.bookedAs === withdrawal.bookedAs) return;

  // Unpairing would let a payment be marked failed and sent again, so no party to its order may touch it.
  // Nor may they book away a withdrawal that could be that payment.
  const concerned = [withdrawal.disbursementId ?? '', disbursementId ?? ''];
  const own = await db
    .selectFrom('disbursements')
    .innerJoin('orders', 'orders.id', 'disbursements.orderId')
    .leftJoin('withdrawals', 'withdrawals.disbursementId', 'disbursements.id')
    .select('orders.id')
    .where((eb) =>
      eb.or([
        eb('disbursements.id', 'in', concerned),
        eb.and([eb('disbursements.amountSatang', '=', amountSatang), eb('withdrawals.id', 'is', null)]),
      ]),
    )
    .where((eb) => eb.or([eb('buyerId', '=', staffId), eb('sellerId', '=', staffId)]))
    .executeTakeFirst();
  if (own) throw new Refusal('STAFF_IS_PARTY');
  if (disbursementId) {
    const payment = await unconfirmedPayments(db)
      .select('amountSatang')
      .where('id', '=', disbursementId)
      .executeTakeFirst();
    if (payment?.amountSatang !== amountSatang) throw new Refusal('BOOKS_CHANGED');
  }

  const booking = (kind: WithdrawalBooking | null): Entry[] =>
    kind ? [{ kind, debit: 'fees', credit: 'bank', amountSatang }] : [];
  await postEntries(tx, [...booking(withdrawal.bookedAs).map(reversalOf), ...booking(explanation.bookedAs)]);
  await db.updateTable('withdrawals').set(explanation).where('id', '=', id).execute();
  const note = explanation.bookedAs ?? explanation.disbursementId;
  await logStaffAction(tx, staffId, { action: 'withdrawal_explained', targetId: id, amountSatang, note });
}
