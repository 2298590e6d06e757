import { anyone, signedIn } from '../access';
import { countUnread } from '../notifications';
import { countWaitingOrders } from '../orders';
import { countUnmatched } from '../payments';

export const overviewRoutes = {
  site: anyone.overview.site.handler(({ context }) => {
    const { mode, feeBasisPoints, payee, payeeName } = context.backend.settings;
    return { mode, feeBasisPoints, payeeId: payee.id, payeeName };
  }),

  counts: signedIn.overview.counts.handler(async ({ context: { backend, viewer } }) => ({
    ...(await countWaitingOrders(backend, viewer.id)),
    unreadNotifications: await countUnread(backend.db, viewer.id),
    unmatchedTransfers: viewer.role === 'admin' ? await countUnmatched(backend.db) : 0,
  })),
};
