import { importStatement } from '@tackle/backend';
import { DAY_MS, limits, MINUTE_MS, type StatementResult } from '@tackle/core';
import { expect } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import {
  BankAccount,
  feedTransfer,
  SAMPLE_BANKS,
  sampleStatement,
  uploadStatement,
  WITH_FEED,
} from '../../../testkit/bank';
import { expectInvariants } from '../../../testkit/invariants';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { test } from '../../../testkit/server-test';
import { statementOf } from '../../../testkit/statement-file';
import { transferOf } from '../../../testkit/trade';

const bangkok = (time: string) => Date.parse(`2027-01-04T${time}+07:00`);
const SAMPLE_DEPOSITS = [
  { amountSatang: 125_000, receivedAt: bangkok('09:15') },
  { amountSatang: 25_000, receivedAt: bangkok('10:02') },
  { amountSatang: 25_000, receivedAt: bangkok('10:02') },
];

const knownOf = ({ rows }: StatementResult) => rows.map(({ known }) => known);
const bankSatangOf = async (market: Market) => (await (await market.staff()).api.books.balances({})).bankSatang;

/** Deposits of ฿250, so many minutes after 09:00. */
function accountWith(minutes: number[]): BankAccount {
  const account = new BankAccount();
  account.movements.push(
    ...minutes.map((minute) => ({ at: bangkok('09:00') + minute * MINUTE_MS, amountSatang: 25_000 })),
  );
  return account;
}

const sevenAMinute = (count: number) => accountWith(Array.from({ length: count }, (_, index) => Math.floor(index / 7)));

test('a preview shows the deposits of each bank’s file and changes nothing', async ({ market }) => {
  for (const bank of SAMPLE_BANKS) {
    expect(await uploadStatement(market, await sampleStatement(bank), { dryRun: true })).toMatchObject({
      rows: SAMPLE_DEPOSITS.map((deposit) => ({ ...deposit, known: false })),
      newWithdrawalCount: 1,
      closingSatang: 1_075_000,
    });
  }

  const { books } = (await market.staff()).api;
  expect(await books.reconciliation({})).toMatchObject({ statement: null, booksSatang: 0 });
  expect((await books.audit({})).items).toEqual([]);
});

test.for(SAMPLE_BANKS)(
  '%s keeps both ฿250 deposits of one minute, and no bank’s file then adds any',
  async (first, { openMarket }) => {
    const market = await openMarket();
    expect(knownOf(await uploadStatement(market, await sampleStatement(first)))).toEqual([false, false, false]);

    for (const bank of SAMPLE_BANKS) {
      const again = await uploadStatement(market, await sampleStatement(bank));
      expect(knownOf(again)).toEqual([true, true, true]);
      expect(again).toMatchObject({ withdrawalCount: 1, newWithdrawalCount: 0, missingLineCount: 0 });
    }

    const { payments, books } = (await market.staff()).api;
    expect((await payments.unmatched({})).items).toMatchObject(SAMPLE_DEPOSITS);
    expect((await books.reconciliation({})).differences.map(({ amountSatang }) => amountSatang)).toEqual([
      1_000_000, -100_000,
    ]);
  },
);

test('the running balance tells equal deposits apart in overlapping and partial files', async ({ openMarket }) => {
  const market = await openMarket();
  const account = accountWith([0, 0, 0, 1, 30]);
  const upload = async (slice: { from?: number; to?: number }) =>
    knownOf(await uploadStatement(market, account.statement(slice)));

  expect(await upload({ from: 1, to: 2 })).toEqual([false]);
  expect(await upload({ from: 2, to: 4 })).toEqual([false, false]);
  expect(await upload({ to: 3 })).toEqual([false, true, true]);
  expect(await upload({})).toEqual([true, true, true, true, false]);
  expect(await bankSatangOf(market)).toBe(account.balanceBefore());
});

test('files with and without a balance column are paired one to one', async ({ openMarket }) => {
  const market = await openMarket();
  const account = accountWith([0, 0, 0, 30]);

  expect(knownOf(await uploadStatement(market, account.statement({ to: 2, balances: false })))).toEqual([false, false]);
  expect(knownOf(await uploadStatement(market, account.statement({ to: 3 })))).toEqual([true, true, false]);
  expect(await uploadStatement(market, account.statement({ balances: false }))).toMatchObject({
    rows: [true, true, true, false].map((known) => ({ known })),
    closingSatang: null,
  });
  expect(await bankSatangOf(market)).toBe(account.balanceBefore());
});

test('partial files without balances cannot make a deposit count twice', async ({ openMarket }) => {
  const market = await openMarket();
  const account = accountWith([0, 2, 4]);
  await uploadStatement(market, account.statement({ to: 1 }));
  for (const from of [1, 2]) await uploadStatement(market, account.statement({ from, to: from + 1, balances: false }));

  await uploadStatement(market, account.statement());

  expect(await bankSatangOf(market)).toBe(account.balanceBefore());
});

test('a preview warns when earlier statements showed lines that this file lacks', async ({ openMarket }) => {
  const market = await openMarket();
  await uploadStatement(market, accountWith([0, 10, 20, 30]).statement());
  expect(await uploadStatement(market, accountWith([-5, 35]).statement(), { dryRun: true })).toMatchObject({
    missingLineCount: 4,
  });
});

test.for([true, false])(
  'two long imports at once add each line once (balances: %s)',
  async (balances, { openMarket }) => {
    const market = await openMarket();
    const account = sevenAMinute(1100);
    const [colleague] = [await market.admin(), await market.staff()];

    await Promise.all([
      uploadStatement(market, account.statement({ balances })),
      uploadStatement(market, account.statement({ from: 3, balances }), { as: colleague }),
    ]);

    expect(await bankSatangOf(market)).toBe(account.balanceBefore());
  },
);

test('equal deposits of one minute are all kept where a long file is cut into chunks', async ({ openMarket }) => {
  const market = await openMarket();
  const account = sevenAMinute(1010);
  const newIn = async (to: number, dryRun: boolean) =>
    knownOf(await uploadStatement(market, account.statement({ to, balances: false }), { dryRun })).filter(
      (known) => !known,
    ).length;

  expect(await newIn(502, false)).toBe(502);
  expect(await bankSatangOf(market)).toBe(502 * 25_000);
  expect([await newIn(1010, true), await newIn(1010, false), await newIn(1010, true)]).toEqual([508, 508, 0]);
  expect(await bankSatangOf(market)).toBe(account.balanceBefore());
});

test('the 500th line does not take the report that the 501st needs', async ({ openMarket }) => {
  const market = await openMarket({ settings: WITH_FEED });
  const account = accountWith([...Array.from({ length: 499 }, (_, index) => (index - 499) * 10), 2, 4]);
  for (const time of ['09:01:30', '09:02:50'])
    await feedTransfer(market, { ...transferOf(market, 25_000), receivedAt: bangkok(time) });

  expect(knownOf(await uploadStatement(market, account.statement())).slice(-2)).toEqual([true, true]);
  expect(await bankSatangOf(market)).toBe(account.balanceBefore());
});

test('an import that was cut off midway is finished by the sweep after a restart', async ({ storage, openMarket }) => {
  const before = await openMarket({ storage });
  const staff = await before.staff();
  const account = sevenAMinute(1100);
  const lines = account.movements.map((movement, line) => ({
    ...movement,
    line,
    description: '',
    balanceSatang: null,
  }));
  let commitCount = 0;
  const publish = () => {
    if (++commitCount === 2) throw new Error('Power cut');
  };
  await expect(importStatement({ ...before.backend, publish }, staff.id, lines)).rejects.toThrow('Power cut');
  expect(await bankSatangOf(before)).toBe(500 * 25_000);
  await before.close();

  const after = await openMarket({ storage });
  await Promise.all([after.sweep(), after.sweep()]);

  expect(await bankSatangOf(after)).toBe(account.balanceBefore());
  await expectInvariants(after);
});

test('a bad row is named by line, and nothing is imported', async ({ market }) => {
  const file = `${sevenAMinute(600).statement()}31/02/2027,12:00,Transfer,,250.00,150250.00\r\n`;

  await expect(uploadStatement(market, file)).rejects.toMatchObject({
    code: 'SHEET_ROWS_UNREADABLE',
    data: { lines: [{ line: 602, code: 'bad_date' }] },
  });
  await market.sweep();
  expect(await bankSatangOf(market)).toBe(0);
});

test('Windows-874 is refused as UTF-8, and read when the user says so', async ({ market }) => {
  const text = (await sampleStatement('scb')).toString();
  const THAI_BLOCK_OFFSET = 0x0e00 - 0xa0;
  const bytes = Uint8Array.from(text, (letter) => letter.charCodeAt(0) - (letter > '\x7f' ? THAI_BLOCK_OFFSET : 0));

  expect(await outcomeOf(uploadStatement(market, bytes))).toBe('SHEET_NOT_UTF8');
  expect(await uploadStatement(market, bytes, { dryRun: true, encoding: 'windows-874' })).toEqual(
    await uploadStatement(market, text, { dryRun: true }),
  );
});

test('Buddhist years are read from a workbook, leap day included', async ({ market }) => {
  const rows = [
    ['วันที่', 'ฝากเงิน'],
    ['29/02/2567 00:00', '10'],
    ['10/06/2567 13:13:20', '20'],
  ];
  const workbook = await writeXlsx(rows).toBuffer();

  expect((await uploadStatement(market, workbook, { dryRun: true })).rows).toMatchObject([
    { amountSatang: 1000, receivedAt: Date.parse('2024-02-29T00:00+07:00') },
    { amountSatang: 2000, receivedAt: 1_718_000_000_000 },
  ]);
});

test('a PDF, an empty file, a list of goods and a file over 20 MB are each refused as such', async ({ market }) => {
  const oversized = statementOf([{ at: market.clock.now() - DAY_MS, amountSatang: 100 }]).padEnd(limits.sheetBytes + 1);

  for (const [file, refusal] of [
    ['%PDF-1.7\n', 'NOT_A_SHEET'],
    ['', 'NOT_A_SHEET'],
    ['sku,title\n1,reel\n', 'NOT_A_STATEMENT'],
    [oversized, 'SHEET_TOO_LARGE'],
  ] as const) {
    expect(await outcomeOf(uploadStatement(market, file))).toBe(refusal);
  }
  expect(await bankSatangOf(market)).toBe(0);
});
