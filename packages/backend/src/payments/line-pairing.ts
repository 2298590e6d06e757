import type { StatementLine } from '@tackle/core';
import type { Db } from '../backend';
import { groupBy, pairLines } from '../ledger';
import type { TransferRow } from './transfers';

const PAY_REF = /(?<![0-9A-Z])[0-9A-Z]{10}(?![0-9A-Z])/g;
const MOST_REFERENCES_PER_LINE = 4;

/** A bill payment's line often quotes the QR's reference. */
export async function payRefsIn(db: Db, lines: StatementLine[]): Promise<Map<StatementLine, string>> {
  const quoted = lines.flatMap((line) =>
    (line.description.toUpperCase().match(PAY_REF) ?? [])
      .slice(0, MOST_REFERENCES_PER_LINE)
      .map((word) => [line, word] as const),
  );
  if (quoted.length === 0) return new Map();
  const words = [...new Set(quoted.map(([, word]) => word))];
  const orders = await db.selectFrom('orders').select('payRef').where('payRef', 'in', words).execute();
  const real = new Set(orders.map(({ payRef }) => payRef));
  // Reversed, so that a line's first reference is the one that stays.
  return new Map(quoted.filter(([, word]) => real.has(word)).reverse());
}

type Known = Pick<
  TransferRow,
  'seq' | 'amountSatang' | 'bankAt' | 'balanceSatang' | 'onStatement' | 'seenByFeed' | 'payRef' | 'linkedBy'
>;

const orderRefOf = ({ linkedBy, payRef }: Known) => (linkedBy === 'reference' ? payRef : null);

/**
 * A line and a report that name different orders are two deposits. Pairing them would leave one buyer's order unpaid
 * and send that buyer's money to the other as a second payment. A record that a statement has shown is not held to its
 * reference, which may have come from its neighbour's report: refusing it would count its line twice.
 */
export function pairDeposits<Record extends Known>(
  lines: StatementLine[],
  records: Record[],
  payRefs: Map<StatementLine, string>,
): [StatementLine, Record][] {
  const pairs: [StatementLine, Record][] = [];
  const taken = new Set<object>();
  const isFree = (each: object) => !taken.has(each);
  function pair(some: StatementLine[], others: Record[] = []) {
    for (const [line, record] of pairLines(some.filter(isFree), others.filter(isFree))) {
      pairs.push([line, record]);
      taken.add(line).add(record);
    }
  }

  const hasBalance = ({ balanceSatang }: { balanceSatang: number | null }) => balanceSatang !== null;
  const quoting = lines.filter((line) => payRefs.has(line));
  const silent = lines.filter((line) => !payRefs.has(line));
  const isFromBank = ({ onStatement, seenByFeed }: Record) => onStatement || seenByFeed;
  // A file that was cut between two equal deposits may have given one's report to the other, which now owes its own.
  const shownByOrder = groupBy(
    records.filter(({ onStatement }) => onStatement),
    orderRefOf,
  );
  const hasLentItsReport = (line: StatementLine) =>
    pairLines([{ ...line, balanceSatang: null }], shownByOrder.get(payRefs.get(line) ?? '') ?? []).length > 0;

  pair(lines.filter(hasBalance), records.filter(hasBalance));
  // The bank's own reports pair first. If staff also typed one of them, it is the typed copy that is left over.
  for (const reports of [records.filter(isFromBank), records.filter((record) => !isFromBank(record))]) {
    const byOrder = groupBy(reports, orderRefOf);
    for (const [payRef = '', same] of groupBy(quoting, (line) => payRefs.get(line))) pair(same, byOrder.get(payRef));
    pair(silent, reports);
    pair(
      quoting,
      reports.filter((record) => record.onStatement || orderRefOf(record) === null),
    );
    pair(quoting.filter(hasLentItsReport), reports);
  }
  return pairs;
}
