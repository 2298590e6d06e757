import { setImmediate, setTimeout } from 'node:timers/promises';
import { type Backend, sweep } from '@tackle/backend';

/** Sweeps until nothing is due, letting requests through between batches. */
export async function sweepAll(backend: Backend, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await sweep(backend)).more) await setImmediate();
}

/** Answers with a function that stops the sweeper and waits for its last batch. */
export function startSweeper(backend: Backend, everyMs: number): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (await setTimeout(everyMs, true, { signal }).catch(() => false)) {
      await sweepAll(backend, signal).catch(backend.reportError);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
