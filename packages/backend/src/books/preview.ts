import { limits, type StatementLine, type StatementResult } from '@tackle/core';
import { type Backend, letOthersRun } from '../backend';
import { countOf } from '../database/counting';
import { dayAndAmountOf, planDeposits } from '../payments';
import { planWithdrawals } from '../withdrawals';

/** Small enough that a request waiting behind one hardly notices. */
const CHUNK_LINES = 500;

/** Cuts at a pause where there is one, so that no line takes the record that a line of the next chunk needs. */
export function chunksOf(lines: StatementLine[]): StatementLine[][] {
  const followsPause = (index: number) =>
    (lines[index]?.at ?? Number.POSITIVE_INFINITY) - (lines[index - 1]?.at ?? 0) > 2 * limits.pairingWindowMs;
  const chunks: StatementLine[][] = [];
  for (let start = 0, end = 0; start < lines.length; start = end) {
    end = start + CHUNK_LINES;
    while (end > start + CHUNK_LINES / 2 && !followsPause(end)) end--;
    if (!followsPause(end)) end = start + CHUNK_LINES;
    chunks.push(lines.slice(start, end));
  }
  return chunks;
}

export const isDeposit = (line: StatementLine): boolean => line.amountSatang > 0;
export const isWithdrawal = (line: StatementLine): boolean => line.amountSatang < 0;

/** What importing these lines, which are in time order, would do. It changes nothing. */
export async function previewStatement({ db }: Backend, lines: StatementLine[]): Promise<StatementResult> {
  const [first, last] = [lines[0], lines.at(-1)];
  const taken = { deposits: new Set<number>(), withdrawals: new Set<number>() };
  const known = new Set<StatementLine>();
  const suspects: { seq: number; bankAt: number; amountSatang: number }[] = [];
  // A period's ends are left out, since an export may begin or end in the middle of a minute.
  const [from, to] = [(first?.at ?? 0) + limits.pairingWindowMs, (last?.at ?? 0) - limits.pairingWindowMs];
  let shownAgainCount = 0;

  for (const chunk of chunksOf(lines)) {
    const deposits = await planDeposits(db, chunk.filter(isDeposit), ({ seq }) => !taken.deposits.has(seq));
    const withdrawals = await planWithdrawals(db, chunk.filter(isWithdrawal), ({ seq }) => !taken.withdrawals.has(seq));
    for (const [line, record] of [...deposits.pairs, ...withdrawals]) {
      known.add(line);
      taken[isDeposit(line) ? 'deposits' : 'withdrawals'].add(record.seq);
      if (record.statementSeq > 0 && record.bankAt >= from && record.bankAt <= to) shownAgainCount++;
    }
    suspects.push(...deposits.suspects);
    await letOthersRun();
  }

  const doubtful = new Set(suspects.filter(({ seq }) => !taken.deposits.has(seq)).map(dayAndAmountOf));
  const shownBeforeCount =
    (await countOf(
      db
        .selectFrom('transfers')
        .where((eb) => eb.between('bankAt', from, to))
        .where('onStatement', '=', 1),
    )) + (await countOf(db.selectFrom('withdrawals').where((eb) => eb.between('bankAt', from, to))));
  const withdrawalCount = lines.filter(isWithdrawal).length;
  return {
    rows: lines.filter(isDeposit).map((deposit) => {
      const { line, amountSatang, at, description } = deposit;
      const possibleDuplicate = !known.has(deposit) && doubtful.has(dayAndAmountOf({ bankAt: at, amountSatang }));
      return { line, amountSatang, receivedAt: at, description, known: known.has(deposit), possibleDuplicate };
    }),
    withdrawalCount,
    newWithdrawalCount: withdrawalCount - taken.withdrawals.size,
    firstAt: first?.at ?? null,
    lastAt: last?.at ?? null,
    closingSatang: last?.balanceSatang ?? null,
    missingLineCount: Math.max(0, shownBeforeCount - shownAgainCount),
  };
}
