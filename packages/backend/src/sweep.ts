import type { Backend } from './backend';
import { resumeImport } from './books';
import { sweepUnusedPhotos } from './media';
import { sweepOverdueOrders } from './orders';

const BATCH_SIZE = 25;

/** Does one bounded round of whatever deadlines have made due. Several nodes may run it at once. */
export async function sweep(backend: Backend): Promise<{ more: boolean }> {
  const done = [await sweepOverdueOrders(backend, BATCH_SIZE), await sweepUnusedPhotos(backend, BATCH_SIZE)];
  return { more: (await resumeImport(backend)) || done.includes(BATCH_SIZE) };
}
