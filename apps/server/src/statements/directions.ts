import { decimalBaht, type LineProblem, type StatementLine } from '@tackle/core';
import { problemAt } from '../sheets/problems';
import type { Entry } from './entries';

/** Gives each entry, oldest first, its sign. Nothing is guessed: where the evidence is missing or split, it says so. */
export function settleDirections(entries: Entry[], openingBalances: number[]) {
  const lines: StatementLine[] = [];
  const problems: LineProblem[] = [];
  const showsMinus = entries.some(({ amount }) => amount.sign === -1);
  const showsPlus = entries.some(({ amount }) => amount.sign === 1);
  // Some banks put a minus on every withdrawal. On only some, it marks a reversal.
  const signsEveryWithdrawal = entries.every(({ direction, amount }) => direction !== -1 || amount.sign === -1);

  function directionOf(entry: Entry, balancesBefore: (number | null)[]): 1 | -1 | LineProblem['code'] {
    const { direction, amount, balanceSatang } = entry;
    if (direction) {
      const isReversal = amount.sign === -direction || (amount.sign === -1 && !signsEveryWithdrawal);
      return isReversal ? 'wrong_sign' : direction;
    }
    if (amount.sign) return amount.sign;
    const byBalance = ([1, -1] as const).find(
      (sign) => balanceSatang !== null && balancesBefore.includes(balanceSatang - sign * amount.satang),
    );
    const isBareDeposit = showsMinus && !showsPlus && direction === undefined;
    if (isBareDeposit) return byBalance === -1 ? 'ambiguous_direction' : 1;
    return byBalance ?? entry.likelyDirection ?? 'ambiguous_direction';
  }

  let balancesBefore: (number | null)[] = openingBalances;
  for (const entry of entries) {
    const { line, at, balanceSatang, description } = entry;
    const direction = directionOf(entry, balancesBefore);
    if (typeof direction === 'string') problems.push(problemAt(line, direction, entry.amountCell));
    else lines.push({ line, amountSatang: direction * entry.amount.satang, at, balanceSatang, description });
    balancesBefore = [balanceSatang];
  }
  return { lines, problems };
}

/**
 * A balance that merely jumps is no fault, since an export may leave rows out. But one that moves by the row's amount in
 * the wrong direction, or a row that stands twice with one balance, would book money that never came.
 */
export function contradictions(lines: StatementLine[]): LineProblem[] {
  return lines.flatMap(({ line, at, amountSatang, balanceSatang }, index) => {
    const before = lines[index - 1];
    if (!before || before.balanceSatang === null || balanceSatang === null) return [];
    const moved = balanceSatang - before.balanceSatang;
    const isRepeat = moved === 0 && before.at === at && before.amountSatang === amountSatang;
    return isRepeat || moved === -amountSatang
      ? problemAt(line, 'against_balance', decimalBaht(Math.abs(amountSatang)))
      : [];
  });
}
