import { anyone, signedIn, trader, viewerOf } from '../access';
import { transact } from '../backend';
import { suggestBrands } from './brands';
import { getListing, ownListings, searchListings } from './browsing';
import { deleteListing, editListing, publishListing, relist } from './selling';

export const listingsRoutes = {
  search: anyone.listings.search.handler(({ context, input }) => searchListings(context.backend, input)),

  brands: anyone.listings.brands.handler(async ({ context, input }) => ({
    items: await suggestBrands(context.backend.db, input.q ?? ''),
    nextCursor: null,
  })),

  mine: signedIn.listings.mine.handler(({ context: { backend, viewer }, input }) =>
    ownListings(backend, viewer.id, input),
  ),

  get: anyone.listings.get.handler(async ({ context, input }) =>
    getListing(context.backend, input.id, { viewerId: (await viewerOf(context))?.id }),
  ),

  create: trader.listings.create.handler(async ({ context: { backend, viewer }, input }) => {
    const id = await transact(backend, (tx) => publishListing(tx, viewer.id, input));
    return getListing(backend, id, { viewerId: viewer.id, evenIfDeleted: true });
  }),

  update: signedIn.listings.update.handler(async ({ context: { backend, viewer }, input: { id, ...fields } }) => {
    await transact(backend, (tx) => editListing(tx, viewer.id, id, fields));
    return getListing(backend, id, { viewerId: viewer.id });
  }),

  remove: signedIn.listings.remove.handler(async ({ context: { backend, viewer }, input: { id } }) => {
    await transact(backend, (tx) => deleteListing(tx, viewer.id, id));
    return getListing(backend, id, { evenIfDeleted: true });
  }),

  relist: signedIn.listings.relist.handler(async ({ context: { backend, viewer }, input: { id } }) => {
    await transact(backend, (tx) => relist(tx, viewer.id, id));
    return getListing(backend, id, { viewerId: viewer.id });
  }),
};
