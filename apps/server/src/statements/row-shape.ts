import type { LineProblem } from '@tackle/core';
import { problemAt } from '../sheets/problems';
import { cellText, type Row } from '../sheets/rows';
import type { Columns } from './columns';

const DELIMITERS = /[,;\t|]/g;

/** A quote left open can run on until one in a later row closes it, taking the rows between into its cell. */
export const hasSwallowedRows = ({ cells, flaw }: Row, { lastLabelled }: Columns): boolean =>
  flaw === 'unclosed_quote' ||
  cells.some(
    (cell) => typeof cell === 'string' && /[\r\n]/.test(cell) && (cell.match(DELIMITERS)?.length ?? 0) >= lastLabelled,
  );

/** Whether a row of text has too many or too few cells to be read by the header's columns. */
export function misalignment({ line, cells, flaw }: Row, columns: Columns): LineProblem | undefined {
  const money = [columns.deposit, columns.withdrawal, columns.amount, columns.balance];
  if (cells.length > columns.width) {
    const split = money.find((at) => /^\D?\d{1,3},\d{2,3}(?:\.\d+)?$/.test(cells.slice(at, at + 2).join()));
    const stray = split === undefined ? cells.slice(columns.lastLabelled + 1).findLast(Boolean) : cells[split + 1];
    return stray === undefined ? undefined : problemAt(line, 'shifted_cells', stray);
  }
  // Some programs leave out a row's last blank cells, but they end the line.
  const lastNeeded = flaw === 'no_line_end' ? columns.lastLabelled : Math.max(...money, columns.direction);
  return cells.length > lastNeeded ? undefined : problemAt(line, 'cut_short', cells.findLast(Boolean));
}

/** Whether the file stops in what began like the row before, such as in its account number. */
export function isStumpOf({ cells, flaw }: Row, previous: Row | undefined): boolean {
  if (flaw !== 'no_line_end' || !previous) return false;
  return cells.every((cell, index) => cellText(previous.cells[index]).startsWith(cellText(cell)));
}
