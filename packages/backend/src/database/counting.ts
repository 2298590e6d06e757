import { type SelectQueryBuilder, sql } from 'kysely';

export async function countOf<Db, Table extends keyof Db>(
  query: SelectQueryBuilder<Db, Table, object>,
): Promise<number> {
  return (await query.select(sql<number>`count(*)`.as('count')).$castTo<{ count: number }>().executeTakeFirstOrThrow())
    .count;
}

export async function satangOf<Db, Table extends keyof Db>(
  query: SelectQueryBuilder<Db, Table, object>,
): Promise<number> {
  const total = sql<number>`coalesce(sum("amountSatang"), 0)`.as('satang');
  return (await query.select(total).$castTo<{ satang: number }>().executeTakeFirstOrThrow()).satang;
}
