import { readFileSync } from 'node:fs';
import { limits, Refusal, refusalBody, type SheetEncoding } from '@tackle/core';
import { describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { readStatement } from './read';

const bangkok = (wallClock: string) => Date.parse(`${wallClock}+07:00`);
const now = bangkok('2027-01-06T12:00');
const sample = (bank: string) =>
  readFileSync(new URL(`../../../../testkit/fixtures/statements/${bank}.csv`, import.meta.url));
const csv = (...lines: string[]) => `${lines.join('\n')}\n`;

const read = (file: Buffer | string, encoding?: SheetEncoding) => readStatement(Buffer.from(file), { encoding, now });
const figures = async (file: Buffer | string) =>
  (await read(file)).map(({ at, amountSatang, balanceSatang }) => [at, amountSatang, balanceSatang]);
const amounts = async (file: string) => (await read(file)).map((line) => line.amountSatang);

async function refusalOf(file: Buffer | string): Promise<Refusal> {
  const outcome = await read(file).catch((error: unknown) => error);
  if (outcome instanceof Refusal) return outcome;
  throw new Error('The file was not refused.', { cause: outcome });
}
const problemsOf = async (file: Buffer | string) => (await refusalOf(file)).data.lines;

const HEADER = 'Date,Time,Withdrawal,Deposit,Balance,Details';
const GOOD_ROW = '04/01/2027,09:00,,100.00,100.00,first';
const theDay = [
  [bangkok('2027-01-04T09:15'), 125_000, 1_125_000],
  [bangkok('2027-01-04T10:02'), 25_000, 1_150_000],
  [bangkok('2027-01-04T10:02'), 25_000, 1_175_000],
  [bangkok('2027-01-04T16:40'), -100_000, 1_075_000],
];

describe('layouts', () => {
  test.each([
    ['kbank', [7, 8, 9, 10], 'รับโอนเงิน · จาก X0001 ผู้ซื้อ หนึ่ง++'],
    ['scb', [2, 3, 4, 5], 'รับโอน · รับโอนจาก x0001 ผู้ซื้อ หนึ่ง'],
    ['bangkok-bank', [8, 7, 6, 5], 'PromptPay Transfer'],
  ])('%s', async (bank, lineNumbers, description) => {
    const lines = await read(sample(bank));
    expect(await figures(sample(bank))).toEqual(theDay);
    expect(lines.map(({ line }) => line)).toEqual(lineNumbers);
    expect(lines[0]?.description).toBe(description);
  });

  const spellings = {
    'semicolons, decimal commas, upper case, a repeated header and totals': csv(
      'Statement, January',
      'Date;04/01/2027;Deposits;3',
      'DATE;;TIME;DEBIT (THB);CREDIT (THB);BALANCE',
      '4.1.2027;;9:15;0,00;1.250,00;11.250,00',
      ';;;;;',
      'DATE;;TIME;DEBIT (THB);CREDIT (THB);BALANCE',
      '4.1.2027;;10:02;-;250;11 500,00',
      '4.1.2027;;10:02;;250,0;11750',
      '4.1.2027;;16:40;-1.000,00;;10.750,00',
      'Total (4 items);;;1.000,00;1.750,00;',
      'Page 1 of 1',
    ),
    'tabs, bilingual labels, a value date and a signed amount': csv(
      'วันที่มีผล\tวันที่ทำรายการ / Transaction Date\tจำนวนเงิน (บาท)\tยอดเงินคงเหลือ',
      '5 ม.ค. 70\t4 ม.ค. 70 09.15 น.\t฿1,250\t11,250.00',
      '5 ม.ค. 70\t๔ ม.ค. ๗๐ ๑๐:๐๒\t๒๕๐ บาท\t11,500.00',
      '5 ม.ค. 70\t4 มกราคม 2570 10:02\t250.-\t11,750.00',
      '5 ม.ค. 70\t4 ม.ค. 70 16:40\t(1,000.00)\t10,750.00',
      'รวมทั้งสิ้น\t\t750.00\t',
    ),
    'a CR/DR column, sorted newest first with ties left alone': csv(
      'Date/Time,Amount,Dr/Cr,Balance',
      '2027-01-04 16:40,1000,DR,10750',
      '2027-01-04 10:02,250,CR,11500',
      '2027-01-04 10:02,250,CR,11750',
      '2027-01-04 09:15,1250,CR,11250',
    ),
    'one unsigned amount, told by the balance': csv(
      'วัน/เวลา,รายการ,ถอน/ฝาก,ยอดคงเหลือ',
      ',ยอดยกมา,,10000.00',
      '04/01/2570 09:15:00,โอน,1250.00,11250.00',
      '04/01/2570 10:02:00,โอน,250.00,11500.00',
      '04/01/2570 10:02:00,โอน,250.00,11750.00',
      '04/01/2570 16:40:00,โอน,1000.00,10750.00',
    ),
  };
  test.each(Object.entries(spellings))('%s', async (_name, file) => {
    expect(await figures(file)).toEqual(theDay);
  });

  test('the balance tells the order when every time ties', async () => {
    const file = csv(HEADER, '04/01/2027,09:00,,250,750,', '04/01/2027,09:00,,250,500,', '04/01/2027,09:00,,250,250,');
    expect((await read(file)).map(({ line }) => line)).toEqual([4, 3, 2]);
  });

  test('a balance that does not chain is accepted', async () => {
    expect(await amounts(csv(HEADER, GOOD_ROW, '04/01/2027,10:00,,5,9000,'))).toEqual([10_000, 500]);
  });

  test('a header alone has no movements', async () => {
    expect(await read(HEADER)).toEqual([]);
  });

  test('a payer’s note that reads like a summary is still money', async () => {
    expect(await amounts(csv(HEADER, '04/01/2027,09:00,,5,5,Total', '04/01/2027,09:01,,6,,ยอดยกมา'))).toEqual([
      500, 600,
    ]);
  });

  test('a description is one printable line of at most 200 characters', async () => {
    const file = csv(HEADER, `04/01/2027,09:00,,5,,"a\x07\nb ${'x'.repeat(195)}🎣"`, '04/01/2027,09:01,,5,,7" rod');
    expect((await read(file)).map((line) => line.description)).toEqual([`a b ${'x'.repeat(195)}`, '7" rod']);
  });

  test('Thai (Windows) text is read only when asked for', async () => {
    const text = sample('scb').toString();
    const bytes = Buffer.from([...text].map((char) => char.charCodeAt(0) - (char > '~' ? 0x0d60 : 0)));
    expect((await refusalOf(bytes)).code).toBe('SHEET_NOT_UTF8');
    expect(await read(bytes, 'windows-874')).toEqual(await read(text));
  });
});

describe('workbooks', () => {
  const text = (...values: string[]) => values.map((value) => ({ value }));
  const dateCell = (wallClock: string, format: string) => ({ value: new Date(`${wallClock}Z`), format });

  test('date, time and number cells, on the first sheet with a header', async () => {
    const row = (time: string, baht: number, balance: number) => [
      dateCell('2027-01-04T00:00', 'dd/mm/yyyy'),
      dateCell(`1899-12-30T${time}`, 'hh:mm'),
      { value: baht },
      { value: balance, format: '#,##0.00' },
    ];
    const rows = [row('09:15', 1250, 11_250), row('10:02', 250.00000000001, 11_500), row('10:02', 250, 11_750)];
    const data = [text('Title'), [], text('วันที่', 'เวลา', 'จำนวนเงิน', 'คงเหลือ'), ...rows, row('16:40', -1000, 10_750)];
    const file = await writeXlsx([{ data: [text('Cover')] }, { data }]).toBuffer();
    expect(await figures(file)).toEqual(theDay);
    expect((await read(file)).map(({ line }) => line)).toEqual([4, 5, 6, 7]);
  });

  test('midnight is a time only beside other times', async () => {
    const workbook = (...moments: string[]) =>
      writeXlsx([
        text('Date', 'Deposit'),
        ...moments.map((moment) => [dateCell(moment, 'dd/mm/yyyy hh:mm'), { value: 1 }]),
      ]).toBuffer();
    expect(await figures(await workbook('2027-01-04T00:00', '2570-01-04T09:15'))).toEqual([
      [bangkok('2027-01-04T00:00'), 100, null],
      [bangkok('2027-01-04T09:15'), 100, null],
    ]);
    expect((await refusalOf(await workbook('2027-01-04T00:00'))).code).toBe('STATEMENT_HAS_NO_TIMES');
  });
});

describe('dates', () => {
  const dated = (...moments: string[]) => csv('Date,Deposit', ...moments.map((moment) => `"${moment}",1`));

  test.each([
    ['10/06/2567 13:13:20', 1_718_000_000_000],
    ['29/02/2567 00:00', bangkok('2024-02-29T00:00')],
    ['04-01-70 9:15', bangkok('2027-01-04T09:15')],
    ['04-Jan-27 12:05 AM', bangkok('2027-01-04T00:05')],
    ['Mon, January 4, 2027 4:40 p.m.', bangkok('2027-01-04T16:40')],
    ['01-ก.ค.-2568 8:38:29', bangkok('2025-07-01T08:38:29')],
    ['4 มกราคม พ.ศ. 2570 เวลา 09.15 น.', bangkok('2027-01-04T09:15')],
    ['2027-01-04T09:15:00+07:00', bangkok('2027-01-04T09:15')],
    ['2027-01-03T20:15:00.000Z', bangkok('2027-01-04T03:15')],
    ['08/01/2027 09:15', bangkok('2027-01-08T09:15')],
  ])('%s', async (moment, at) => {
    expect(await figures(dated(moment))).toEqual([[at, 100, null]]);
  });

  test('a future date that is past if month first needs a row that proves the day is first', async () => {
    const value = '01/04/2027 09:15';
    expect(await problemsOf(dated(value))).toEqual([{ line: 2, code: 'ambiguous_date', value }]);
    expect((await read(dated('31/12/2026 09:15', value)))[1]?.at).toBe(bangkok('2027-04-01T09:15'));
  });
});

describe('rows that cannot be read', () => {
  test.each([
    [',,,250.00,350.00,Total Fishing', 'no_date', '250.00'],
    ['29/02/2570,09:15,,250.00,350.00,Total', 'bad_date', '29/02/2570'],
    ['01/13/2027,09:15,,250.00,350.00,', 'bad_date', '01/13/2027'],
    ['04/02/2028,09:15,,250.00,350.00,', 'distant_date', '04/02/2028'],
    ['04/01/2016,09:15,,250.00,350.00,', 'distant_date', '04/01/2016'],
    ['04/01/2027,,,250.00,350.00,Total', 'no_time', '04/01/2027'],
    ['04/01/2027,25:00,,250.00,350.00,', 'bad_time', '25:00'],
    ['04/01/2027,09:15,,,350.00,', 'no_amount', '04/01/2027'],
    ['04/01/2027,09:15,,$250,350.00,', 'bad_amount', '$250'],
    ['04/01/2027,09:15,,250.00,#REF!,', 'bad_amount', '#REF!'],
    ['04/01/2027,09:15,,1.250,350.00,', 'ambiguous_amount', '1.250'],
    ['04/01/2027,09:15,,"12,50",350.00,', 'ambiguous_amount', '12,50'],
    ['04/01/2027,09:15,,100000001,,', 'huge_amount', '100000001'],
    ['04/01/2027,09:15,5.00,250.00,350.00,', 'both_directions', '250.00 / 5.00'],
    ['04/01/2027,09:15,,-250.00,350.00,', 'wrong_sign', '-250.00'],
    ['04/01/2027,09:15,,1,250.00,1350.00,', 'shifted_cells', '250.00'],
    ['04/01/2027,09:15,,250.00,350.00,one,two', 'shifted_cells', 'two'],
    ['04/01/2027,09:15,,25', 'cut_short', '25'],
    ['04/01/20', 'cut_short', '04/01/20'],
    ['04/01/2027;09:15;;250.00;350.00;', 'cut_short', '04/01/2027;09:15;;250.00;350.00;'],
    ['04/01/2027,09:15,,250.00,350.00,"open', 'unclosed_quote', undefined],
    ['04/01/2027,09:15,,250.00,350.00,"open\n04/01/2027,09:16,,"1,250.00",,', 'unclosed_quote', undefined],
    ['04/01/2027,09:15,,250.00,350.00,"open\n04/01/2027,09:16,,5.00,,rod 7"', 'unclosed_quote', undefined],
  ])('%s', async (row, code, value) => {
    expect(await problemsOf(csv(HEADER, GOOD_ROW, row, GOOD_ROW))).toEqual([{ line: 3, code, value }]);
  });

  test('a file that stops anywhere before its last row’s description is refused', async () => {
    const text = sample('scb').toString();
    for (let end = text.lastIndexOf('0000000000,') + 1; end < text.lastIndexOf('โอนไป'); end++) {
      expect(await problemsOf(text.slice(0, end))).toMatchObject([{ line: 5, code: 'cut_short' }]);
    }
  });

  test('an amount with nothing to tell its direction', async () => {
    const file = csv('Date,Amount,Balance', '04/01/2027 09:00,100,600', '04/01/2027 09:01,50,650');
    expect(await problemsOf(file)).toEqual([{ line: 2, code: 'ambiguous_direction', value: '100' }]);
  });

  test('a minus on only some withdrawals', async () => {
    const file = csv(HEADER, '04/01/2027,09:00,5,,,', '04/01/2027,09:01,-5,,,');
    expect(await problemsOf(file)).toEqual([{ line: 3, code: 'wrong_sign', value: '-5' }]);
  });

  test('a transaction above the header, and two deposit columns', async () => {
    expect(await problemsOf(csv(GOOD_ROW, HEADER))).toEqual([{ line: 1, code: 'above_header', value: '04/01/2027' }]);
    expect(await problemsOf('Date,Deposit,Credit')).toEqual([{ line: 1, code: 'repeated_column', value: 'Credit' }]);
  });

  test('the first 20 are named, with line, value and cause', async () => {
    const refusal = await refusalOf(csv(HEADER, ...Array(30).fill('04/01/2027,09:00,,abc,,')));
    expect(refusal.data.lines?.map(({ line }) => line)).toEqual(Array.from({ length: 20 }, (_, index) => index + 2));
    expect(refusalBody(refusal, 'en').message).toContain('nothing was imported. Line 2: “abc” is not an amount.');
  });
});

describe('whole files that are refused', () => {
  test.each([
    ['NOT_A_STATEMENT', csv('Title,Price', 'Reel,1200')],
    ['STATEMENT_HAS_NO_TIMES', csv('Date,Deposit', '04/01/2027,5')],
  ])('%s', async (code, file) => {
    expect((await refusalOf(file)).code).toBe(code);
  });

  test('one movement past the limit', { timeout: 60_000 }, async () => {
    const full = `Date,Deposit\n${'04/01/2027 09:00,1\n'.repeat(limits.statementRows)}`;
    expect(await read(full)).toHaveLength(limits.statementRows);
    expect(await refusalOf(`${full}04/01/2027 09:00,1\n`)).toMatchObject({ code: 'SHEET_TOO_LARGE', status: 413 });
  });
});

test('a bare date among dates with times is midnight', async () => {
  expect(await figures(csv('Date,Deposit', '29/02/2567,100.00', '10/06/2567 13:13:20,200.00'))).toEqual([
    [bangkok('2024-02-29T00:00'), 10_000, null],
    [1_718_000_000_000, 20_000, null],
  ]);
});
