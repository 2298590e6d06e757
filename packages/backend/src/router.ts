import { anyone } from './access';
import { accountsRoutes } from './accounts';
import { addressesRoutes } from './addresses';
import { booksRoutes } from './books';
import { disbursementsRoutes, payoutsRoutes } from './disbursements';
import { listingsRoutes } from './listings';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { overviewRoutes } from './overview';
import { paymentsRoutes } from './payments';
import { reviewsRoutes } from './reviews';

export const router = anyone.router({
  overview: overviewRoutes,
  accounts: accountsRoutes,
  addresses: addressesRoutes,
  listings: listingsRoutes,
  orders: ordersRoutes,
  reviews: reviewsRoutes,
  payments: paymentsRoutes,
  payouts: payoutsRoutes,
  disbursements: disbursementsRoutes,
  books: booksRoutes,
  notifications: notificationsRoutes,
});
