import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const DECODE_IN_WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoder)({ buffer: workerData.bytes })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));`;

/** sharp cannot decode HEIC. The decoder that can is synchronous and slow, so it gets a thread of its own. */
export async function decodeHeic(bytes: Uint8Array): Promise<RgbaPixels> {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODE_IN_WORKER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { decoder, bytes },
  });
  try {
    const [pixels] = await once(worker, 'message');
    return pixels;
  } finally {
    await worker.terminate();
  }
}
