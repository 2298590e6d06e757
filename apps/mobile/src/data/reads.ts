import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import {
  HOUR_MS,
  type ListingStatus,
  MINUTE_MS,
  type Page,
  type Party,
  type SearchFilters,
  type Topic,
} from '@tackle/core';
import { api } from '@/services';

const orpc = createTanstackQueryUtils(api);

const live = (...topics: Topic[]) => ({ meta: { topics } });

const paged = <Input extends object>(input: Input) => ({
  input: (cursor: string | undefined) => ({ ...input, cursor }),
  initialPageParam: undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
});

/** Every read of the app, each with the topics whose signals make it stale. */
export const reads = {
  site: () => orpc.overview.site.queryOptions({ input: {}, staleTime: HOUR_MS }),
  counts: (isStaff: boolean) =>
    orpc.overview.counts.queryOptions({
      input: {},
      staleTime: MINUTE_MS,
      ...live('orders', 'notifications', ...(isStaff ? ['staff' as const] : [])),
    }),
  me: () => orpc.accounts.me.queryOptions({ input: {}, staleTime: MINUTE_MS, ...live('me') }),
  storefront: (id: string) => orpc.accounts.storefront.queryOptions({ input: { id }, ...live(`user:${id}`) }),
  reviews: (id: string) => orpc.reviews.ofSeller.infiniteOptions({ ...paged({ id }), ...live(`user:${id}`) }),
  areas: (postcode: string) => orpc.addresses.areas.queryOptions({ input: { postcode }, staleTime: HOUR_MS }),

  search: (filters: SearchFilters) =>
    orpc.listings.search.infiniteOptions({
      ...paged(filters),
      ...live(filters.sellerId ? `user:${filters.sellerId}` : `search:${filters.category ?? 'all'}`),
    }),
  brands: (q: string) => orpc.listings.brands.queryOptions({ input: { q } }),
  listing: (id: string) => orpc.listings.get.queryOptions({ input: { id }, ...live(`listing:${id}`) }),
  myListings: (myId: string, status?: ListingStatus) =>
    orpc.listings.mine.infiniteOptions({ ...paged({ status }), ...live(`user:${myId}`) }),

  orders: (role: Party) => orpc.orders.list.infiniteOptions({ ...paged({ role }), ...live('orders') }),
  order: (id: string) => orpc.orders.get.queryOptions({ input: { id }, ...live('orders') }),
  notifications: () => orpc.notifications.list.infiniteOptions({ ...paged({}), ...live('notifications') }),

  unmatchedTransfers: () => orpc.payments.unmatched.infiniteOptions({ ...paged({}), ...live('staff') }),
  candidates: (id: string) => orpc.payments.candidates.queryOptions({ input: { id }, ...live('staff') }),
};
