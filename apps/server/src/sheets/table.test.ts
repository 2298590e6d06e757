import { limits } from '@tackle/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import type { Row } from './rows';
import { findTable } from './table';
import { MAX_INFLATED_BYTES } from './workbook-size';

const SHEET = 'xl/worksheets/sheet1.xml';

async function bodyOf(file: Uint8Array | string) {
  const readHeader = ({ cells }: Row) => (cells[0] === 'name' ? cells : undefined);
  const table = await findTable(Buffer.from(file), { maxLines: 100_000, readHeader });
  const rows: Row[] = [];
  for await (const batch of table?.body ?? []) rows.push(...batch);
  return rows.map(({ line, cells }) => [line, ...cells]);
}

async function workbookWith(rowsXml: string) {
  const parts = unzipSync(await writeXlsx([[{ value: 'name' }]]).toBuffer());
  const xml = strFromU8(parts[SHEET] ?? new Uint8Array()).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...parts, [SHEET]: strToU8(xml) });
}

test.each(['\n', '\r\n', '\r'])('rows keep their line numbers with %j line ends', async (end) => {
  const file = ['"a', 'title"', 'name;price', '', ' รอก ;"1', '2"', 'rod;3'].join(end);
  expect(await bodyOf(file)).toEqual([
    [5, 'รอก', `1${end}2`],
    [7, 'rod', '3'],
  ]);
});

test('Thai text, quotes and line ends survive the joins between chunks', async () => {
  const rows = await bodyOf(`name,price\r\n${'"เหยื่อ\r\n7"" ยาว",12\r\n'.repeat(10_000)}`);
  expect(rows).toEqual(Array.from({ length: 10_000 }, (_, index) => [2 * index + 2, 'เหยื่อ\r\n7" ยาว', '12']));
});

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7\n'],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['a zip that is no workbook', zipSync({ 'word/document.xml': strToU8('<document/>') })],
])('%s is not a sheet', async (_name, file) => {
  await expect(bodyOf(file)).rejects.toMatchObject({ code: 'NOT_A_SHEET' });
});

test('half a workbook is not a sheet', async () => {
  const workbook = await workbookWith('');
  await expect(bodyOf(workbook.subarray(0, workbook.length / 2))).rejects.toMatchObject({ code: 'NOT_A_SHEET' });
});

test.each([
  ['bytes', Buffer.alloc(limits.sheetBytes + 1, 'a')],
  ['lines', `name\n${'\n'.repeat(200_000)}`],
])('too many %s', async (_name, file) => {
  await expect(bodyOf(file)).rejects.toMatchObject({ code: 'SHEET_TOO_LARGE', status: 413 });
});

test('a workbook is measured by what it inflates to, not by what it declares', { timeout: 60_000 }, async () => {
  const zip = Buffer.from(zipSync({ [SHEET]: new Uint8Array(MAX_INFLATED_BYTES + 1) }, { level: 1 }));
  const DECLARED_SIZE_OFFSET = 22;
  zip.writeUInt32LE(100, DECLARED_SIZE_OFFSET);
  await expect(bodyOf(zip)).rejects.toMatchObject({ code: 'WORKBOOK_TOO_LARGE', status: 413 });
});

test.each([
  '<row r="1048576"><c r="A1048576"><v>1</v></c></row>',
  '<row r="9000"><c s="0" r="XFD9000"><v>1</v></c></row>',
  '<row r="99999999999"/>',
])('a far address is refused: %s', async (rowsXml) => {
  await expect(bodyOf(await workbookWith(rowsXml))).rejects.toMatchObject({ code: 'WORKBOOK_TOO_LARGE' });
});

test('formatting far from the table is harmless', async () => {
  const workbook = await workbookWith(
    '<row r="3"><c r="A3"><v>7</v></c></row><row r="200000"><c r="XFD200000" s="0"/></row>',
  );
  expect(await bodyOf(workbook)).toEqual([[3, 7]]);
});
