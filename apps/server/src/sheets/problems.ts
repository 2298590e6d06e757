import { type LineProblem, Refusal } from '@tackle/core';
import { type Cell, cellText } from './rows';
import { printable } from './text';

export const MAX_PROBLEMS_SHOWN = 20;
const MAX_VALUE_LENGTH = 60;

export const problemAt = (line: number, code: LineProblem['code'], cell?: Cell): LineProblem =>
  cell === undefined ? { line, code } : { line, code, value: printable(cellText(cell), MAX_VALUE_LENGTH) };

export const unreadableRows = (problems: LineProblem[]): Refusal =>
  new Refusal('SHEET_ROWS_UNREADABLE', {
    lines: problems.toSorted((one, other) => one.line - other.line).slice(0, MAX_PROBLEMS_SHOWN),
  });
