import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { deserialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@tackle/core';
import pLimit from 'p-limit';
import type { Cell, Sheet } from './rows';
import { checkWorkbookSize, MAX_INFLATED_BYTES } from './workbook-size';

type StoredCell = Cell | boolean | null;
type PackedSheets = Uint8Array[][];

const MAX_HEAP_MB = 1024;
const BATCH_SIZE = 100_000;

// Rows come back packed in batches, because receiving them as one message would stall the server.
// Their size is counted again, since any number of cells can share one long string.
const READ_IN_WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { serialize } = require('node:v8');
  let total = 0;
  function pack({ data }) {
    const batches = [];
    for (let start = 0, end = 0; start < data.length && total <= ${MAX_INFLATED_BYTES}; start = end) {
      let size = 0;
      while (end < data.length && size < ${BATCH_SIZE}) {
        size += data[end++].reduce((sum, cell) => sum + 8 + (cell?.length ?? 0), 8);
      }
      total += size;
      if (total <= ${MAX_INFLATED_BYTES}) batches.push(serialize(data.slice(start, end)));
    }
    return batches;
  }
  require(workerData.reader)(Buffer.from(workerData.bytes)).then(
    (sheets) => {
      const packed = sheets.map(pack);
      parentPort.postMessage(total > ${MAX_INFLATED_BYTES} ? 'WORKBOOK_TOO_LARGE' : packed);
    },
    () => parentPort.postMessage('NOT_A_SHEET'),
  );`;

/** A large workbook takes hundreds of megabytes to read. */
const oneAtATime = pLimit(1);

export async function workbookSheets(bytes: Buffer, maxLines: number): Promise<Sheet[]> {
  await checkWorkbookSize(bytes, maxLines);
  return (await oneAtATime(readInWorker, bytes)).map(rowsOf);
}

async function readInWorker(bytes: Buffer): Promise<PackedSheets> {
  const reader = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(READ_IN_WORKER, {
    eval: true,
    execArgv: [],
    workerData: { reader, bytes },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const reply: PackedSheets | 'WORKBOOK_TOO_LARGE' | 'NOT_A_SHEET' = (await once(worker, 'message'))[0];
    if (typeof reply === 'string') throw new Refusal(reply);
    return reply;
  } catch (error) {
    throw Object(error).code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('WORKBOOK_TOO_LARGE') : error;
  } finally {
    await worker.terminate();
  }
}

async function* rowsOf(batches: Uint8Array[]): Sheet {
  let line = 0;
  for (const batch of batches) {
    await nextTurn();
    const stored: StoredCell[][] = deserialize(batch);
    yield stored
      .map((cells) => ({ line: ++line, cells: cells.map(cellOf) }))
      .filter(({ cells }) => cells.some((cell) => cell !== ''));
  }
}

function cellOf(stored: StoredCell): Cell {
  if (stored instanceof Date) {
    // A fraction of a day puts 09:15 at 09:14:59.999.
    const rounded = new Date(Math.round(stored.getTime() / 1000) * 1000);
    return Number.isNaN(rounded.getTime()) ? '#####' : rounded;
  }
  return typeof stored === 'number' ? stored : String(stored ?? '');
}
