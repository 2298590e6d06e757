import type { Db } from '../backend';

/** Stores a fact the first time, and from then on answers with what was stored. */
export async function rememberOnce(db: Db, key: string, value: string): Promise<string> {
  await db
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirstOrThrow();
  return stored.value;
}
