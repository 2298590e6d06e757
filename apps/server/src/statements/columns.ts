import { problemAt, unreadableRows } from '../sheets/problems';
import type { Row } from '../sheets/rows';
import { type ColumnRole, columnRoleOf } from './labels';

/** Where each fact is in a row. A column that the statement lacks is at -1, where no row has a cell. */
export interface Columns {
  date: number;
  time: number;
  deposit: number;
  withdrawal: number;
  amount: number;
  direction: number;
  kind: number;
  balance: number;
  descriptions: number[];
  /** Of the header row, with its blank cells. */
  width: number;
  lastLabelled: number;
}

export const ABSENT = -1;

/** Undefined unless the row names a date column and a money column. */
export function readColumns({ line, cells }: Row): Columns | undefined {
  const roles = cells.map(columnRoleOf);
  const has = (role: ColumnRole) => roles.includes(role);
  const dateRole = (['transactionDate', 'date', 'valueDate'] as const).find(has);
  const amountRole = has('deposit') && has('withdrawal') ? undefined : (['amount', 'eitherWay'] as const).find(has);
  if (!dateRole || !(amountRole || has('deposit') || has('withdrawal'))) return undefined;
  // A title such as "Date, 04/01/2027, Deposits, 3" has the labels too.
  if (cells.some((cell) => typeof cell !== 'string' || /^\d[\d\s,./:-]*$/.test(cell))) return undefined;

  const only = (role: ColumnRole) => {
    const last = roles.lastIndexOf(role);
    if (last !== roles.indexOf(role)) throw unreadableRows([problemAt(line, 'repeated_column', cells[last])]);
    return last;
  };
  return {
    date: roles.indexOf(dateRole),
    time: roles.indexOf('time'),
    deposit: amountRole ? ABSENT : only('deposit'),
    withdrawal: amountRole ? ABSENT : only('withdrawal'),
    amount: amountRole ? only(amountRole) : ABSENT,
    direction: amountRole === 'amount' ? roles.indexOf('eitherWay') : ABSENT,
    kind: roles.indexOf('kind'),
    balance: roles.indexOf('balance'),
    descriptions: roles.flatMap((role, index) => (role === 'kind' || role === 'description' ? [index] : [])),
    width: cells.length,
    lastLabelled: cells.findLastIndex(Boolean),
  };
}
