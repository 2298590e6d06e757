import { setImmediate as nextTurn } from 'node:timers/promises';
import { bangkokDay, limits, Refusal, type SheetEncoding, type StatementLine } from '@tackle/core';
import { MAX_PROBLEMS_SHOWN, unreadableRows } from '../sheets/problems';
import { findTable } from '../sheets/table';
import { readColumns } from './columns';
import { contradictions, settleDirections } from './directions';
import { EntryCollector } from './entries';
import { oldestFirst, untangleTies } from './order';

/** Room for a blank line after every movement, and for page headers. */
const MAX_LINES = 2.5 * limits.statementRows;

/** Every movement in a bank's CSV or xlsx statement, oldest first, or a `Refusal`. Never a part of them. */
export async function readStatement(
  bytes: Buffer,
  { encoding, now }: { encoding?: SheetEncoding; now: number },
): Promise<StatementLine[]> {
  const table = await findTable(bytes, { encoding, maxLines: MAX_LINES, readHeader: readColumns });
  if (!table) throw new Refusal('NOT_A_STATEMENT');

  const collector = new EntryCollector(table.header, table.isText, now);
  for (const title of table.titles) collector.addTitle(title);
  for await (const rows of table.body) {
    for (const row of rows) collector.add(row);
    if (collector.entries.length > limits.statementRows) throw new Refusal('SHEET_TOO_LARGE');
    if (collector.problems.length >= MAX_PROBLEMS_SHOWN) break;
  }
  // Some exports write midnight where they have no time.
  const isAllMidnight =
    collector.entries.length > 1 && collector.entries.every(({ at }) => bangkokDay(at - 1) < bangkokDay(at));
  if (collector.lacksTimes || (isAllMidnight && collector.problems.length === 0))
    throw new Refusal('STATEMENT_HAS_NO_TIMES');
  // What follows judges rows by their neighbours, so it would blame good rows for a bad one.
  if (collector.problems.length > 0) throw unreadableRows(collector.problems);
  if (collector.ambiguousDates.length > 0) throw unreadableRows(collector.ambiguousDates);

  const entries = await oldestFirst(collector.entries);
  await nextTurn();
  const { lines, problems } = settleDirections(entries, collector.openingBalances);
  if (problems.length > 0) throw unreadableRows(problems);
  await nextTurn();
  const ordered = untangleTies(lines);
  const contradicted = contradictions(ordered);
  if (contradicted.length > 0) throw unreadableRows(contradicted);
  return ordered;
}
