import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits, Refusal } from '@tackle/core';
import { Unzip, UnzipInflate } from 'fflate';

/** Leaves room for 100,000 rows of 15 columns. */
export const MAX_INFLATED_BYTES = 10 * limits.sheetBytes;
/** The reader fills in every cell between A1 and the furthest value. */
const MAX_GRID_CELLS = 10_000_000;
const EXCEL_LAST_ROW = 1_048_576;
/** Deflate packs about 1000 to 1 at best, so a step unpacks 4 MB at most. */
const STEP_BYTES = 4096;
const LONGEST_TAG = 300;
const ADDRESSED_TAG = /<(?:\w{1,20}:)?(c|row)\s(?:[^<>]{0,200}?\s)??r=["']([^"'<>]{0,40})["'][^<>]{0,200}>/g;
const ADDRESS = /^([A-Z]{0,3})(\d+)$/;

function columnNumber(letters: string): number {
  let number = 0;
  for (let index = 0; index < letters.length; index++) number = number * 26 + letters.charCodeAt(index) - 64;
  return number;
}

/** Unpacks a workbook without keeping it, since the sizes that a zip declares prove nothing. */
export async function checkWorkbookSize(bytes: Buffer, maxLines: number): Promise<void> {
  let inflatedBytes = 0;
  let gridCells = 0;
  let refusal: Refusal | undefined;

  const archive = new Unzip((part) => {
    const grid = { rows: 0, columns: 0 };
    let tail = '';
    part.ondata = (error, data) => {
      if (error) throw error;
      inflatedBytes += data.length;
      const xml = tail + Buffer.from(data.buffer, data.byteOffset, data.length).toString('latin1');
      tail = xml.slice(-LONGEST_TAG);
      gridCells -= grid.rows * grid.columns;
      stretch(grid, xml);
      gridCells += grid.rows * grid.columns;
      if (inflatedBytes > MAX_INFLATED_BYTES || gridCells > MAX_GRID_CELLS || grid.rows > maxLines) {
        refusal = new Refusal('WORKBOOK_TOO_LARGE');
      }
    };
    part.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length && !refusal; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    try {
      archive.push(bytes.subarray(start, end), end >= bytes.length);
    } catch {
      refusal ??= new Refusal('NOT_A_SHEET');
    }
    await nextTurn();
  }
  if (refusal) throw refusal;
}

/** Formatting alone often reaches the edge of a sheet and costs little, so only cells with content count. */
function stretch(grid: { rows: number; columns: number }, xml: string): void {
  for (const [tag, name, address = ''] of xml.matchAll(ADDRESSED_TAG)) {
    const [, letters = '', digits] = ADDRESS.exec(address) ?? [];
    const row = Number(digits);
    if (!(row <= EXCEL_LAST_ROW)) grid.rows = EXCEL_LAST_ROW + 1;
    else if (name === 'c' && !tag.endsWith('/>')) {
      grid.rows = Math.max(grid.rows, row);
      grid.columns = Math.max(grid.columns, columnNumber(letters));
    }
  }
}
