import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeSatangOf, formatBaht, formatExactBaht, parseBaht } from '../src';

test.for(['1,200', '฿1200', '๑๒๐๐', '1200.-', '1200 บาท', ' ฿ 1,200.00 ', 'THB 1200'])(
  '%j is 120000 satang',
  (typed) => {
    expect(parseBaht(typed)).toBe(120_000);
  },
);

test('satang are read without floating-point error', () => {
  expect(['19.90', '19.9', '0.07', '1.15'].map(parseBaht)).toEqual([1990, 1990, 7, 115]);
});

test.for(['', 'บาท', '12,50', '1.200', '-5', '1e3', '1 200', '1200-1500', '9'.repeat(13)])(
  '%j is not guessed at',
  (typed) => {
    expect(parseBaht(typed)).toBeUndefined();
  },
);

test('amounts are shown grouped, with satang only where they matter', () => {
  expect([125_000, 1990, 50_000_000, -5].map(formatBaht)).toEqual(['฿1,250', '฿19.90', '฿500,000', '-฿0.05']);
  expect(formatExactBaht(125_000)).toBe('฿1,250.00');
});

test('any amount reads back as it was shown', () => {
  const readsBack = fc.property(fc.integer({ min: 0, max: 10_000_000_000 }), (satang) => {
    expect(parseBaht(formatBaht(satang))).toBe(satang);
  });
  fc.assert(readsBack, { seed: 1 });
});

test('the fee rounds down', () => {
  expect([feeSatangOf(1990, 300), feeSatangOf(100, 99), feeSatangOf(120_000, 0)]).toEqual([59, 0, 0]);
});
