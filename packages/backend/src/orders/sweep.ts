import { type Backend, transact } from '../backend';
import { lockOrder } from './process';

/** Lets the clock move one batch of overdue orders, and answers how many. One that fails does not hold up the rest. */
export async function sweepOverdueOrders(backend: Backend, batchSize: number): Promise<number> {
  const due = await backend.db
    .selectFrom('orders')
    .select('id')
    .where('dueAt', '<=', backend.now())
    .orderBy('dueAt')
    .limit(batchSize)
    .execute();
  let moved = 0;
  for (const { id } of due) {
    try {
      await transact(backend, (tx) => lockOrder(tx, id));
      moved++;
    } catch (error) {
      backend.reportError(error);
    }
  }
  return moved;
}
