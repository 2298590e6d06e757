import { DAY_MS, type StatementLine } from '@tackle/core';
import type { Db, Tx } from '../backend';
import { newId } from '../ids';
import { confirmRecords, pairLines, postEntries, windowAround } from '../ledger';
import { followReference } from './matching';
import { dayAndAmountOf, depositEntry, loadTransfer, unconfirmedTransfers } from './transfers';

const PAY_REF = /(?<![0-9A-Z])[0-9A-Z]{10}(?![0-9A-Z])/g;
const MOST_REFERENCES_PER_LINE = 4;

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
    ])
    .where((eb) => eb.between('bankAt', from, to))
    .where('status', '!=', 'void')
    .orderBy('bankAt')
    .orderBy('seq')
    .execute();
  const known = nearby.filter(isFree);

  // The bank's own reports pair first. If staff also typed one of them, it is the typed copy that is left over.
  const isByHandAlone = (record: (typeof known)[number]) => !record.onStatement && !record.seenByFeed;
  const pairs = pairLines(
    lines,
    known.filter((record) => !isByHandAlone(record)),
  );
  const taken = new Set(pairs.map(([line]) => line));
  pairs.push(
    ...pairLines(
      lines.filter((line) => !taken.has(line)),
      known.filter(isByHandAlone),
    ),
  );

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
  return { pairs, fresh: lines.filter((line) => !recordOf.has(line)), suspects };
}

/** A bill payment's line often quotes the QR's reference. */
async function payRefsIn(db: Db, lines: StatementLine[]): Promise<(string | null)[]> {
  const quoted = lines.map(
    ({ description }) => description.toUpperCase().match(PAY_REF)?.slice(0, MOST_REFERENCES_PER_LINE) ?? [],
  );
  const words = [...new Set(quoted.flat())];
  const orders =
    words.length > 0 ? await db.selectFrom('orders').select('payRef').where('payRef', 'in', words).execute() : [];
  const real = new Set(orders.map(({ payRef }) => payRef));
  return quoted.map((some) => some.find((word) => real.has(word)) ?? null);
}

/** Answers whether the lines showed anything that no statement had shown before. */
export async function enterDeposits(
  tx: Tx,
  lines: StatementLine[],
  statement: { seq: number; staffId: string },
): Promise<boolean> {
  if (lines.length === 0) return false;
  const { db } = tx;
  const { pairs, fresh, suspects } = await planDeposits(db, lines, (record) => record.statementSeq !== statement.seq);
  const confirmed = pairs.map(([, record]) => record).filter((record) => !record.onStatement);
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
  await mark(confirmed, { onStatement: 1, suspected: 0 });
  await mark(suspects, { suspected: 1 });

  const payRefs = await payRefsIn(db, fresh);
  const rows = fresh.map(({ amountSatang, at, balanceSatang, description }, index) => ({
    id: newId(tx),
    amountSatang,
    receivedAt: at,
    bankAt: at,
    balanceSatang,
    statementSeq: statement.seq,
    rawRef: '',
    payRef: payRefs[index] ?? null,
    senderRef: description || null,
    source: 'statement' as const,
    onStatement: 1 as const,
    seenByFeed: 0 as const,
    seenByHand: 0 as const,
    createdAt: tx.now(),
  }));
  if (rows.length > 0) await db.insertInto('transfers').values(rows).execute();
  await postEntries(tx, rows.map(depositEntry));

  const toFollow = [...confirmed.filter(({ suspected }) => suspected), ...rows.filter(({ payRef }) => payRef)];
  for (const { id } of toFollow) await followReference(tx, await loadTransfer(db, id), statement.staffId);
  return rows.length + confirmed.length > 0;
}
