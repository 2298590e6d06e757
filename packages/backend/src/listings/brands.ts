import type { Db, Tx } from '../backend';
import { brandKeyOf, brandKeysStartingWith, brandNameOf } from '../search';

const MOST_SUGGESTIONS = 8;

export async function moveBrandCount({ db }: Tx, from = '', to = ''): Promise<void> {
  const changes = [
    { key: brandKeyOf(from), name: brandNameOf(from), listingCount: -1 },
    { key: brandKeyOf(to), name: brandNameOf(to), listingCount: 1 },
  ];
  if (changes[0]?.key === changes[1]?.key) return;
  await db
    .insertInto('brands')
    // In key order, so that two opposite edits cannot deadlock.
    .values(changes.filter(({ key }) => key !== '').sort((a, b) => (a.key < b.key ? -1 : 1)))
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ listingCount: eb('brands.listingCount', '+', eb.ref('excluded.listingCount')) })),
    )
    .execute();
}

export function suggestBrands(db: Db, typed: string) {
  const { prefix, knownKeys } = brandKeysStartingWith(typed);
  return db
    .selectFrom('brands')
    .select(['name', 'listingCount'])
    .where('listingCount', '>', 0)
    .where((eb) => eb.or([eb('key', 'like', `${prefix}%`), eb('key', 'in', ['', ...knownKeys])]))
    .orderBy('listingCount', 'desc')
    .orderBy('key')
    .limit(MOST_SUGGESTIONS)
    .execute();
}
