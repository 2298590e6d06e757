import { limits, MINUTE_MS, type StatementLine } from '@tackle/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pairLines } from './pairing';

type Known = Parameters<typeof pairLines>[1][number];

const mayPair = (line: StatementLine, record: Known) =>
  line.amountSatang === record.amountSatang &&
  Math.abs(line.at - record.bankAt) <= limits.pairingWindowMs &&
  (line.balanceSatang === null || record.balanceSatang === null || line.balanceSatang === record.balanceSatang);

function mostPairs([line, ...rest]: StatementLine[], records: Known[]): number {
  if (!line) return 0;
  const taking = (taken: Known) =>
    1 +
    mostPairs(
      rest,
      records.filter((record) => record !== taken),
    );
  return Math.max(mostPairs(rest, records), ...records.filter((record) => mayPair(line, record)).map(taking));
}

/** Few amounts and close times, so that most could pair in several ways. */
const movements = fc
  .array(
    fc.record({
      amountSatang: fc.constantFrom(100, 100, 200),
      at: fc.nat(14).map((halves) => (halves * MINUTE_MS) / 2),
      balanceSatang: fc.option(fc.nat(5), { freq: 2 }),
    }),
    { maxLength: 6, size: 'max' },
  )
  .map((some) => some.toSorted((one, other) => one.at - other.at));

const anyLines = movements.map((some) => some.map((each, line) => ({ ...each, line, description: '' })));
const anyRecords = movements.map((some) => some.map(({ at, ...each }, seq) => ({ ...each, seq, bankAt: at })));
const settings = { seed: 88_213, numRuns: 2000 };

test('every pair is allowed, nothing is paired twice, and no two that could pair are both left over', () => {
  const property = fc.property(anyLines, anyRecords, (lines, records) => {
    const pairs = pairLines(lines, records);
    const paired = new Set<object>(pairs.flat());
    const isLeft = (each: object) => !paired.has(each);

    expect(pairs.filter(([line, record]) => !mayPair(line, record))).toEqual([]);
    expect(paired.size).toBe(2 * pairs.length);
    expect(mostPairs(lines.filter(isLeft), records.filter(isLeft))).toBe(0);
  });
  fc.assert(property, settings);
});

// An equal balance proves a pair, even one that costs two others, so a file that mixes the two kinds has no such bound.
test.for([
  ['no balances', () => null],
  ['a balance on every line', (index: number) => index],
] as const)('a statement with %s gets as many pairs as trying every way would', ([, balanceOf]) => {
  const property = fc.property(anyLines, anyRecords, (some, records) => {
    const lines = some.map((line, index) => ({ ...line, balanceSatang: balanceOf(index) }));
    expect(pairLines(lines, records)).toHaveLength(mostPairs(lines, records));
  });
  fc.assert(property, settings);
});
