import type { ListingStatus } from '@tackle/core';
import type { Selectable } from 'kysely';
import type { Tx } from '../backend';
import type { Tables } from '../database/tables';
import { moveBrandCount } from './brands';

export type Product = Selectable<Tables['products']>;

export interface Unit {
  id: string;
  status: ListingStatus;
  product: Product;
}

const isSearchable = ({ status, product }: Unit) =>
  product.visibility === 'public' && (status === 'active' || status === 'reserved');

/** Keeps the search index, the brand counts and open screens in step with a unit that was made or changed. */
export async function announceChange(tx: Tx, before: Unit | undefined, after: Unit): Promise<void> {
  const leaving = before && isSearchable(before) ? before.product : undefined;
  const entering = isSearchable(after) ? after.product : undefined;
  if (leaving !== entering) {
    if (leaving) await tx.search.remove(tx.db, leaving);
    if (entering) await tx.search.add(tx.db, entering);
  }
  await moveBrandCount(tx, leaving?.brand, entering?.brand);

  tx.signal({ topic: `listing:${after.id}` });
  tx.signal({ topic: `user:${after.product.sellerId}` });
  for (const product of [leaving, entering]) {
    if (!product) continue;
    tx.signal({ topic: 'search:all' });
    tx.signal({ topic: `search:${product.category}` });
  }
}
