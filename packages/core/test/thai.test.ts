import { expect, test } from 'vitest';
import {
  bangkokTime,
  compactCode,
  foldThai,
  isNationalId,
  isPhone,
  nationalPhone,
  parseBangkokTime,
  trackingUrlOf,
} from '../src';

test('a tracking number loses its spaces and lower case', () => {
  expect(compactCode('eb 1234 5678 5 th')).toBe('EB123456785TH');
});

test.for([
  ['1-2345-67890-12-1', true],
  ['๑๒๓๔๕๖๗๘๙๐๑๒๑', true],
  ['1234567890123', false],
  ['123456789012', false],
] as const)('national ID %s is valid: %s', ([typed, valid]) => {
  expect(isNationalId(typed)).toBe(valid);
});

test.for(['081-234-5678', '+66 81 234 5678', '+66 (0)81 234 5678', '66812345678', '๐๘๑ ๒๓๔ ๕๖๗๘'])(
  '%s is 0812345678',
  (typed) => {
    expect(nationalPhone(typed)).toBe('0812345678');
  },
);

test('mobiles have 10 digits and landlines 9', () => {
  expect(['0612345678', '021234567', '081234567', '0212345678'].map(isPhone)).toEqual([true, true, false, false]);
});

test.for([
  ['น\u0e4d\u0e49\u0e32', 'น้ำ'],
  ['น\u0e49\u0e4d\u0e32', 'น้ำ'],
  ['น\u0e33\u0e49', 'น้ำ'],
  ['เเดง', 'แดง'],
  ['ร\u200bอก', 'รอก'],
  ['ท\u0e48\u0e35', 'ที่'],
  ['ท\u0e35\u0e48\u0e48', 'ที่'],
] as const)('%j folds to %s', ([typed, clean]) => {
  expect(foldThai(typed)).toBe(clean);
});

test.for(['10/06/2567 13:13:20', '10/06/2024 13:13:20', '๑๐/๐๖/๒๕๖๗ ๑๓:๑๓:๒๐ น.'])('%s is Bangkok time', (typed) => {
  expect(parseBangkokTime(typed)).toBe(1_718_000_000_000);
});

test('29/02/2567 is the leap day of 2024', () => {
  const midnight = Date.parse('2024-02-29T00:00+07:00');
  expect(bangkokTime({ day: 29, month: 2, year: 2567, hour: 0, minute: 0, second: 0 })).toBe(midnight);
  expect(parseBangkokTime('29/02/2567 00:00')).toBe(midnight);
});

test.for(['29/02/2568 10:00', '31/04/2567 10:00', '10/13/2567 10:00', '10/06/2567 24:00', 'yesterday'])(
  '%s is no time',
  (typed) => {
    expect(parseBangkokTime(typed)).toBeUndefined();
  },
);

test('a known courier has a tracking page under either name, and another has none', () => {
  for (const name of ['flash', 'Flash Express', 'แฟลช']) {
    expect(trackingUrlOf(name, 'TH01')).toBe('https://www.flashexpress.co.th/fle/tracking?se=TH01');
  }
  expect(trackingUrlOf('รถทัวร์', 'TH01')).toBeNull();
});
