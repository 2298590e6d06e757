import { type InferType, object } from 'yup';
import { parties } from '../enums';
import { moveNames } from '../orders/moves';
import { id, paging } from '../validation/fields';
import { done, is, pageOf, route } from './route';

const notificationKinds = [
  ...moveNames.map((move) => `order_${move}` as const),
  ...([
    'review_received',
    'transfer_flagged',
    'payment_not_found',
    'money_sent',
    'money_failed',
    'payout_method_changed',
  ] as const),
];
export type NotificationKind = (typeof notificationKinds)[number];

/** Holds a kind and parameters rather than words, so that it is shown in the reader's language. */
const notificationView = is.record({
  id: is.text,
  userId: is.text,
  kind: is.oneOf(notificationKinds),
  targetType: is.oneOf(['order', 'post', 'user']),
  targetId: is.text,
  /** Empty for one that is about no order. `totalSatang` is the amount in question. */
  params: is.record({ role: is.oneOf(parties), title: is.text, totalSatang: is.integer }).partial(),
  read: is.flag,
  createdAt: is.integer,
});
export type Notification = InferType<typeof notificationView>;

export const notificationsContract = {
  list: route(
    'GET /notifications',
    'The caller’s notifications, newest first',
    object(paging),
    pageOf(notificationView),
  ),
  markRead: route(
    'POST /notifications/read',
    'Mark as read those about one target, or all',
    object({ targetId: id() }),
    done,
  ),
};
