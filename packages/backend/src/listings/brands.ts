import type { Db, Tx } from '../backend';
import { brandKeyOf, brandKeysStartingWith, brandNameOf } from '../search';

const MOST_SUGGESTIONS = 8;

export async function countBrand({ db }: Tx, brand: string, change: 1 | -1): Promise<void> {
  const key = brandKeyOf(brand);
  if (key === '') return;
  await db
    .insertInto('brands')
    .values({ key, name: brandNameOf(brand), listingCount: change })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ listingCount: eb('brands.listingCount', '+', change) })),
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
