import type { StatementLine } from '@tackle/core';
import type { Db, Tx } from '../backend';
import { newId } from '../ids';
import { confirmRecords, pairLines, windowAround } from '../ledger';
import { pairWithSentPayments } from './explaining';

/** Which of a statement's withdrawals an earlier statement has shown. */
export async function planWithdrawals(
  db: Db,
  lines: StatementLine[],
  isFree: (record: { seq: number; statementSeq: number }) => boolean,
) {
  if (lines.length === 0) return [];
  const { from, to } = windowAround(lines);
  const known = await db
    .selectFrom('withdrawals')
    .select(['seq', 'amountSatang', 'bankAt', 'balanceSatang', 'statementSeq'])
    .where((eb) => eb.between('bankAt', from, to))
    .orderBy('bankAt')
    .orderBy('seq')
    .execute();
  return pairLines(lines, known.filter(isFree));
}

/** A withdrawal changes the books only once it is explained. */
export async function enterWithdrawals(tx: Tx, lines: StatementLine[], statementSeq: number): Promise<void> {
  const pairs = await planWithdrawals(tx.db, lines, (record) => record.statementSeq !== statementSeq);
  await confirmRecords(tx, 'withdrawals', pairs, statementSeq);
  const known = new Set(pairs.map(([line]) => line));
  const fresh = lines.filter((line) => !known.has(line));
  if (fresh.length === 0) return;

  const rows = fresh.map(({ amountSatang, at, balanceSatang, description }) => ({
    id: newId(tx),
    amountSatang: -amountSatang,
    bankAt: at,
    balanceSatang,
    description,
    statementSeq,
    createdAt: tx.now(),
  }));
  await tx.db.insertInto('withdrawals').values(rows).execute();
  await pairWithSentPayments(tx, windowAround(fresh));
}
