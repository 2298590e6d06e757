import type { ShipAddress } from '@tackle/core';
import type { Db, Tx } from '../backend';
import { toJson } from '../database/json';
import { newId } from '../ids';

export async function createUser(tx: Tx, authSubject: string): Promise<void> {
  await tx.db
    .insertInto('users')
    .values({ id: newId(tx), authSubject, createdAt: tx.now() })
    .execute();
}

export async function grantAdmin(db: Db, authSubject: string): Promise<void> {
  await db.updateTable('users').set({ role: 'admin' }).where('authSubject', '=', authSubject).execute();
}

/** Also locks the buyer's row, so that one buyer's orders are placed one at a time. */
export async function rememberAddress(tx: Tx, userId: string, address: ShipAddress): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ lastAddress: toJson(address) })
    .where('id', '=', userId)
    .execute();
  tx.signal({ topic: 'me', userId });
}

export async function addRating(tx: Tx, sellerId: string, stars: number): Promise<void> {
  await tx.db
    .updateTable('users')
    .set((eb) => ({ ratingSum: eb('ratingSum', '+', stars), ratingCount: eb('ratingCount', '+', 1) }))
    .where('id', '=', sellerId)
    .execute();
  tx.signal({ topic: `user:${sellerId}` });
  tx.signal({ topic: 'me', userId: sellerId });
}
