import { DAY_MS, type StatementLine } from '@tackle/core';
import type { Db, Tx } from '../backend';
import { newId } from '../ids';
import { confirmRecords, postEntries, windowAround } from '../ledger';
import { followTwins } from './duplicates';
import { pairDeposits, payRefsIn } from './line-pairing';
import { followReference } from './matching';
import { changeTransfer, dayAndAmountOf, depositEntry, loadTransfer, unconfirmedTransfers } from './transfers';

type IsFree = (record: { seq: number; statementSeq: number }) => boolean;

/** Which of a statement's deposits are known, and which of the rest share a day and amount with a hand entry. */
export async function planDeposits(db: Db, lines: StatementLine[], isFree: IsFree) {
  const { from, to } = windowAround(lines);
  const nearby = await db
    .selectFrom('transfers')
    .select([
      'seq',
      'id',
      'amountSatang',
      'bankAt',
      'balanceSatang',
      'statementSeq',
      'onStatement',
      'seenByFeed',
      'seenByHand',
      'suspected',
      'payRef',
      'linkedBy',
    ])
    .where((eb) => eb.between('bankAt', from, to))
    .where('status', '!=', 'void')
    .orderBy('bankAt')
    .orderBy('seq')
    .execute();
  const payRefs = await payRefsIn(db, lines);
  const pairs = pairDeposits(lines, nearby.filter(isFree), payRefs);

  const recordOf = new Map(pairs);
  const pairedSeqs = new Set(pairs.map(([, record]) => record.seq));
  const handEntries = await unconfirmedTransfers(db)
    .select(['seq', 'statementSeq', 'bankAt', 'amountSatang'])
    .where((eb) => eb.between('bankAt', from - DAY_MS, to + DAY_MS))
    .where('seenByFeed', '=', 0)
    .execute();
  const firstShown = lines.filter((line) => !recordOf.get(line)?.onStatement && !recordOf.get(line)?.seenByHand);
  const shown = new Set(firstShown.map(({ at, amountSatang }) => dayAndAmountOf({ bankAt: at, amountSatang })));
  const suspects = handEntries.filter(
    (entry) => isFree(entry) && !pairedSeqs.has(entry.seq) && shown.has(dayAndAmountOf(entry)),
  );
  return { pairs, fresh: lines.filter((line) => !recordOf.has(line)), suspects, payRefs };
}

export async function enterDeposits(
  tx: Tx,
  lines: StatementLine[],
  statement: { seq: number; staffId: string },
): Promise<void> {
  if (lines.length === 0) return;
  const { db } = tx;
  const { pairs, fresh, suspects, payRefs } = await planDeposits(
    db,
    lines,
    (record) => record.statementSeq !== statement.seq,
  );
  const confirmed = pairs.filter(([, record]) => !record.onStatement);
  const mark = async (records: { seq: number }[], change: { onStatement?: 1; suspected: 0 | 1 }) =>
    records.length > 0 &&
    db
      .updateTable('transfers')
      .set(change)
      .where(
        'seq',
        'in',
        records.map(({ seq }) => seq),
      )
      .execute();
  await confirmRecords(tx, 'transfers', pairs, statement.seq);
  await mark(
    confirmed.map(([, record]) => record),
    { onStatement: 1, suspected: 0 },
  );
  await mark(suspects, { suspected: 1 });

  const rows = fresh.map((line) => ({
    id: newId(tx),
    amountSatang: line.amountSatang,
    receivedAt: line.at,
    bankAt: line.at,
    balanceSatang: line.balanceSatang,
    statementSeq: statement.seq,
    rawRef: '',
    payRef: payRefs.get(line) ?? null,
    senderRef: line.description || null,
    source: 'statement' as const,
    onStatement: 1 as const,
    seenByFeed: 0 as const,
    seenByHand: 0 as const,
    createdAt: tx.now(),
  }));
  if (rows.length > 0) await db.insertInto('transfers').values(rows).execute();
  await postEntries(tx, rows.map(depositEntry));

  const follow = async ({ id }: { id: string }) => followReference(tx, await loadTransfer(db, id), statement.staffId);
  for (const [line, record] of confirmed) {
    const learntRef = record.linkedBy === 'reference' ? undefined : payRefs.get(line);
    if (learntRef) await changeTransfer(tx, record, { payRef: learntRef });
    if (learntRef || record.suspected) await follow(record);
    if (record.suspected) await followTwins(tx, record, statement.staffId);
  }
  for (const row of rows) if (row.payRef) await follow(row);
}
