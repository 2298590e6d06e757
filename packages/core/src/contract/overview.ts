import type { InferType } from 'yup';
import { modes } from '../enums';
import { is, nothing, route } from './route';

const siteView = is.record({
  mode: is.oneOf(modes),
  feeBasisPoints: is.integer,
  payeeId: is.text,
  payeeName: is.text.nullable(),
});
export type Site = InferType<typeof siteView>;

const countsView = is.record({
  unreadNotifications: is.integer,
  ordersToPay: is.integer,
  ordersToShip: is.integer,
  /** Zero for anyone but staff. */
  unmatchedTransfers: is.integer,
});
export type Counts = InferType<typeof countsView>;

export const overviewContract = {
  site: route('GET /site', 'The marketplace’s mode, fee and payee', nothing, siteView),
  counts: route('GET /me/counts', 'What is waiting for the caller', nothing, countsView),
};
