import type { Listing, ListingCard, ListingStatus, Page, SearchFilters } from '@tackle/core';
import { type InferResult, sql } from 'kysely';
import { found } from '../access';
import { personColumns, personView } from '../accounts';
import type { Backend, Db } from '../backend';
import { fromJson } from '../database/json';
import { cursorValues, mapPage, newestFirst, type PageRequest, pageSizeOf, toPage } from '../database/paging';
import { photoView } from '../media';

const cardColumns = [
  'listings.id',
  'listings.status',
  'products.seq',
  'products.title',
  'products.category',
  'products.brand',
  'products.condition',
  'products.priceSatang',
  'products.shippingSatang',
  'products.photos',
  'products.createdAt',
  ...personColumns,
] as const;

const productCards = (db: Db) =>
  db
    .selectFrom('products')
    .innerJoin('listings', 'listings.id', 'products.shownListingId')
    .innerJoin('users', 'users.id', 'products.sellerId')
    .select(cardColumns);

type CardRow = InferResult<ReturnType<typeof productCards>>[number];

function cardView(backend: Backend, row: CardRow): ListingCard {
  const [cover] = fromJson(row.photos);
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    brand: row.brand,
    condition: row.condition,
    priceSatang: row.priceSatang,
    shippingSatang: row.shippingSatang,
    status: row.status,
    photo: photoView(backend, found(cover)),
    createdAt: row.createdAt,
    seller: personView(backend, row),
  };
}

export async function searchListings(
  backend: Backend,
  request: SearchFilters & PageRequest,
): Promise<Page<ListingCard>> {
  const [seq, priceSatang = 0] = cursorValues(request);
  const pageSize = pageSizeOf(request);
  const after = seq === undefined ? undefined : { seq, priceSatang };
  const hits = await backend.search.find(backend.db, { ...request, after, limit: pageSize + 1 });
  const page = toPage(hits, pageSize, (hit) => [hit.seq, hit.priceSatang]);
  if (page.items.length === 0) return { items: [], nextCursor: null };

  const seqs = page.items.map((hit) => hit.seq);
  const rows = await productCards(backend.db).where('products.seq', 'in', seqs).execute();
  rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
  return { items: rows.map((row) => cardView(backend, row)), nextCursor: page.nextCursor };
}

export async function ownListings(
  backend: Backend,
  sellerId: string,
  { status, ...request }: PageRequest & { status?: ListingStatus },
): Promise<Page<ListingCard>> {
  const own = productCards(backend.db)
    .where('products.sellerId', '=', sellerId)
    .where('products.deletedAt', 'is', null);
  const page = await newestFirst(status ? own.where('listings.status', '=', status) : own, 'products', request);
  return mapPage(page, (row) => cardView(backend, row));
}

async function openOrderIdFor(db: Db, listingId: string, viewerId: string): Promise<string | null> {
  const order = await db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select(['orders.id', 'orders.buyerId', 'orders.sellerId'])
    .where('orderLines.listingId', '=', listingId)
    .where('orderLines.open', '=', sql.lit(1 as const))
    .executeTakeFirst();
  return order && [order.buyerId, order.sellerId].includes(viewerId) ? order.id : null;
}

export async function getListing(
  backend: Backend,
  id: string,
  { viewerId, evenIfDeleted = false }: { viewerId?: string; evenIfDeleted?: boolean },
): Promise<Listing> {
  const row = found(
    await backend.db
      .selectFrom('listings')
      .innerJoin('products', 'products.id', 'listings.productId')
      .innerJoin('users', 'users.id', 'products.sellerId')
      .select([...cardColumns, 'products.description', 'products.version'])
      .where('listings.id', '=', id)
      .$if(!evenIfDeleted, (query) => query.where('products.deletedAt', 'is', null))
      .executeTakeFirst(),
  );
  const photos = fromJson(row.photos).map((photo) => photoView(backend, photo));
  return {
    ...cardView(backend, row),
    sellerId: row.personId,
    version: row.version,
    description: row.description,
    photos,
    photoUrls: photos.map((photo) => photo.url),
    openOrderId: viewerId && row.status === 'reserved' ? await openOrderIdFor(backend.db, id, viewerId) : null,
  };
}
