import { setImmediate as nextTurn } from 'node:timers/promises';
import type { StatementLine } from '@tackle/core';
import type { Entry } from './entries';

const ENTRIES_PER_TURN = 10_000;

/** How strongly the times, and then the balances, say that the entries are oldest first. */
async function evidenceFor(entries: Entry[]) {
  let [later, chained] = [0, 0];
  for (const [index, { at, balanceSatang, amount, direction }] of entries.entries()) {
    if (index % ENTRIES_PER_TURN === 0) await nextTurn();
    const previous = entries[index - 1];
    if (!previous) continue;
    if (at > previous.at) later++;
    if (balanceSatang === null || previous.balanceSatang === null) continue;
    const change = balanceSatang - previous.balanceSatang;
    if (change === (direction ?? amount.sign ?? Math.sign(change)) * amount.satang) chained++;
  }
  return { later, chained };
}

export async function oldestFirst(entries: Entry[]): Promise<Entry[]> {
  const reversed = entries.toReversed();
  const [forwards, backwards] = [await evidenceFor(entries), await evidenceFor(reversed)];
  const isNewestFirst = (backwards.later - forwards.later || backwards.chained - forwards.chained) > 0;
  return (isNewestFirst ? reversed : entries).toSorted((one, other) => one.at - other.at);
}

/** Puts lines of the same time in the order of their balances, which sorting in a spreadsheet loses. */
export function untangleTies(lines: StatementLine[]): StatementLine[] {
  const ordered: StatementLine[] = [];
  for (let start = 0, end = 0; start < lines.length; start = end) {
    while (lines[end]?.at === lines[start]?.at) end++;
    const tied = lines.slice(start, end);
    const chain = tied.length > 1 ? chainOf(tied, ordered.at(-1)?.balanceSatang) : undefined;
    for (const line of chain ?? tied) ordered.push(line);
  }
  return ordered;
}

/** Undefined unless the balances link every line. */
function chainOf(tied: StatementLine[], balanceBefore: number | null | undefined): StatementLine[] | undefined {
  const startingAt = new Map<number, StatementLine[]>();
  for (const line of tied.toReversed()) {
    if (line.balanceSatang === null) return undefined;
    const start = line.balanceSatang - line.amountSatang;
    const others = startingAt.get(start);
    if (others) others.push(line);
    else startingAt.set(start, [line]);
  }
  const ends = new Set(tied.map((line) => line.balanceSatang));
  const firstBalance = [...startingAt.keys()].find((start) => !ends.has(start)) ?? balanceBefore;
  const takeNext = (balance: number | null | undefined) => startingAt.get(balance ?? Number.NaN)?.pop();

  const chain: StatementLine[] = [];
  for (let line = takeNext(firstBalance); line; line = takeNext(line.balanceSatang)) chain.push(line);
  return chain.length === tied.length ? chain : undefined;
}
