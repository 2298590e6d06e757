import type { Tx } from '../backend';

/**
 * Whether a movement is new depends on every other record of the bank account, so they change one transaction at a time.
 * Take this before any other lock.
 */
export async function lockBank({ db }: Tx): Promise<void> {
  await db.updateTable('meta').set({ value: '' }).where('key', '=', 'bankLock').execute();
}
