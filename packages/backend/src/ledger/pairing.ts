import { limits, MINUTE_MS, type StatementLine } from '@tackle/core';
import { sql } from 'kysely';
import type { Tx } from '../backend';

/** A movement that is already known, from any source. */
interface Known {
  seq: number;
  amountSatang: number;
  bankAt: number;
  balanceSatang: number | null;
}

type Pairs<Record> = [StatementLine, Record][];

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    groups.get(key)?.push(item) ?? groups.set(key, [item]);
  }
  return groups;
}

/** The times at which records of these lines may lie. The lines are in time order. */
export const windowAround = (lines: StatementLine[]) => ({
  from: (lines[0]?.at ?? 0) - limits.pairingWindowMs,
  to: (lines.at(-1)?.at ?? 0) + limits.pairingWindowMs,
});

/** Walking both lists in time order makes as many pairs as can be made. */
function inTimeOrder<Record extends Known>(lines: StatementLine[], records: Record[]): Pairs<Record> {
  const pairs: Pairs<Record> = [];
  let next = 0;
  for (const line of lines) {
    while ((records[next]?.bankAt ?? Number.POSITIVE_INFINITY) < line.at - limits.pairingWindowMs) next++;
    const record = records[next];
    if (!record || record.bankAt > line.at + limits.pairingWindowMs) continue;
    pairs.push([line, record]);
    next++;
  }
  return pairs;
}

function pairWithin<Record extends Known>(
  lines: StatementLine[],
  records: Record[],
  keyOf: (balanceSatang: number | null, at: number) => unknown,
  pair: typeof inTimeOrder<Record>,
): Pairs<Record> {
  const recordsByKey = groupBy(
    records,
    (record) => `${record.amountSatang} ${keyOf(record.balanceSatang, record.bankAt)}`,
  );
  const linesByKey = groupBy(lines, (line) => `${Math.abs(line.amountSatang)} ${keyOf(line.balanceSatang, line.at)}`);
  return [...linesByKey].flatMap(([key, group]) => pair(group, recordsByKey.get(key) ?? []));
}

function without<Record>(lines: StatementLine[], records: Record[], pairs: Pairs<Record>): [StatementLine[], Record[]] {
  const paired = new Set<unknown>(pairs.flat());
  return [lines.filter((line) => !paired.has(line)), records.filter((record) => !paired.has(record))];
}

/** The same minute is the likeliest pair, unless taking it would leave a line over that could have had one. */
function byTime<Record extends Known>(lines: StatementLine[], records: Record[]): Pairs<Record> {
  const most = inTimeOrder(lines, records);
  if (most.length === 0) return most;
  const sameMinute = pairWithin(lines, records, (_, at) => Math.floor(at / MINUTE_MS), inTimeOrder);
  const likeliest = [...sameMinute, ...inTimeOrder(...without(lines, records, sameMinute))];
  return likeliest.length === most.length ? likeliest : most;
}

/**
 * Pairs a statement's lines one to one with known movements: the same amount, within two minutes, and no running
 * balance that says they differ. Both lists are in time order.
 */
export function pairLines<Record extends Known>(lines: StatementLine[], records: Record[]): Pairs<Record> {
  const hasBalance = ({ balanceSatang }: { balanceSatang: number | null }) => balanceSatang !== null;
  const lacksBalance = (each: { balanceSatang: number | null }) => !hasBalance(each);
  const onAmount = (some: StatementLine[], others: Record[]) => pairWithin(some, others, () => '', byTime);

  const pairs = pairWithin(lines.filter(hasBalance), records.filter(hasBalance), (balance) => balance, byTime);
  const [unpaired, free] = without(lines, records, pairs);
  pairs.push(...onAmount(unpaired.filter(hasBalance), free.filter(lacksBalance)));
  return [...pairs, ...onAmount(...without(lines.filter(lacksBalance), records, pairs))];
}

/**
 * Gives paired records the statement's time and balance, in one statement however many there are. A time that an earlier
 * statement gave moves only with a balance, or files without balances could walk a record away from its own line.
 */
export async function confirmRecords(
  tx: Tx,
  table: 'transfers' | 'withdrawals',
  pairs: Pairs<Known & { statementSeq: number }>,
  statementSeq: number,
) {
  if (pairs.length === 0) return;
  const rows = pairs.map(([line, record]) =>
    record.statementSeq > 0 && line.balanceSatang === null
      ? [record.seq, record.bankAt, record.balanceSatang]
      : [record.seq, line.at, line.balanceSatang],
  );
  const values = rows.map((row) => sql`(${sql.join(row.map((value) => sql`cast(${value} as bigint)`))})`);
  await sql`
    with lines (seq, at, balance) as (values ${sql.join(values)})
    update ${sql.table(table)} set "bankAt" = lines.at, "balanceSatang" = lines.balance, "statementSeq" = ${statementSeq}
    from lines where ${sql.ref(`${table}.seq`)} = lines.seq`.execute(tx.db);
}
