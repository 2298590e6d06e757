import { array, type InferType, object } from 'yup';
import { depositBookings, transferFlags, transferSources, transferStatuses } from '../enums';
import { limits } from '../limits';
import { compactCode } from '../thai/text';
import { choice, id, integer, line, paging, photoUrl, problem, satang } from '../validation/fields';
import { noteRequest } from './disbursements';
import { orderCardView, orderView } from './orders';
import { byId, done, is, nothing, pageOf, route } from './route';

// A time in seconds, given by mistake, falls before this.
const EARLIEST_TRANSFER_MS = Date.UTC(2000, 0, 1);

export const MOST_CLEAR_MATCHES = 500;

export const transferRequest = object({
  amountSatang: satang(limits.transferSatang).required(),
  receivedAt: integer().typeError(problem('time')).min(EARLIEST_TRANSFER_MS, problem('time')).required(),
  rawRef: line(limits.bankReference).required(),
  payRef: line({ ...limits.bankReference, min: 0 })
    .transform((value: unknown) => (typeof value === 'string' ? compactCode(value) : value))
    .nullable(),
  senderRef: line(limits.senderName).nullable(),
});
export type TransferFields = InferType<typeof transferRequest>;

const transferView = is.record({
  id: is.text,
  amountSatang: is.integer,
  receivedAt: is.integer,
  /** Empty for a deposit known only from a statement, which has no reference. */
  rawRef: is.text,
  payRef: is.text.nullable(),
  senderRef: is.text.nullable(),
  source: is.oneOf(transferSources),
  status: is.oneOf(transferStatuses),
  onStatement: is.flag,
  /** It cannot be used until staff settle whether a hand entry and a statement line are one deposit. */
  possibleDuplicate: is.flag,
  matchedOrderId: is.text.nullable(),
  /** Set when the transfer was meant for `flaggedOrderId` but cannot pay it. */
  flag: is.oneOf(transferFlags).nullable(),
  flaggedOrderId: is.text.nullable(),
});
export type Transfer = InferType<typeof transferView>;

const candidateView = orderCardView.shape({
  recipientName: is.text,
  placedAfterTransfer: is.flag,
  /** The buyer said "I have paid". */
  claimed: is.flag,
  /** The sender's name resembles the buyer's or the recipient's. */
  nameFits: is.flag,
  /** It expired although the transfer was in time, and the item is still on sale at that total. */
  canReorder: is.flag,
});
export type Candidate = InferType<typeof candidateView>;

const suggestionsView = is.record({
  transfer: transferView,
  /** Best first. */
  open: is.list(candidateView),
  rivals: is.list(candidateView),
  unambiguous: is.flag,
  /** What it may be a duplicate of. */
  twins: is.list(transferView),
  /** What may be done with it now, beside matching and re-ordering. */
  actions: is.list(is.oneOf(['link', 'unlink', 'return', 'void', 'book', 'unbook'])),
});
export type Suggestions = InferType<typeof suggestionsView>;

const pairView = is.record({ transferId: is.text, order: orderCardView });
export type ClearMatch = InferType<typeof pairView>;

const claimView = orderCardView.shape({
  recipientName: is.text,
  claimedAt: is.integer,
  /** A slip proves nothing: it only helps to find the transfer. */
  slipUrl: is.text.nullable(),
  /** Unmatched transfers of the order's total, or meant for it. */
  transfers: is.list(transferView),
});
export type PaymentClaim = InferType<typeof claimView>;

const alertView = is.record({
  id: is.text,
  /** A reference came again with `amountSatang`, or the bank's reference names another order than staff chose. */
  kind: is.oneOf(['amount_conflict', 'reference_conflict']),
  amountSatang: is.integer,
  transfer: transferView,
  createdAt: is.integer,
});
export type TransferAlert = InferType<typeof alertView>;

export const paymentClaimRequest = object({ slipUrl: photoUrl().nullable() });

/** `order` is an order's id or reference, and the note is the evidence. */
export const linkRequest = noteRequest.shape({ order: line(limits.bankReference).required() });

const withOrder = byId.shape({ orderId: id().required() });
const recorded = transferView.shape({ wasKnown: is.flag });

export const paymentsContract = {
  feed: route(
    'POST /bank/events',
    'Report a deposit, with BANK_FEED_TOKEN as the bearer token',
    transferRequest,
    recorded,
  ),
  record: route('POST /admin/payments', 'Enter a transfer; a repeat changes nothing', transferRequest, recorded),
  unmatched: route('GET /admin/payments', 'Unmatched transfers, oldest first', object(paging), pageOf(transferView)),
  candidates: route(
    'GET /admin/payments/{id}/candidates',
    'A transfer, the orders that it could pay, and closed ones that it may have been meant for',
    byId,
    suggestionsView,
  ),
  match: route(
    'POST /admin/payments/{id}/match',
    'Pay an order with a transfer of its exact total',
    withOrder,
    transferView,
  ),
  clearMatches: route('GET /admin/clear-matches', 'Every unambiguous suggestion', nothing, pageOf(pairView)),
  matchClear: route(
    'POST /admin/clear-matches',
    'Match those of the given transfers whose suggestion is still unambiguous',
    object({ transferIds: array(id().required()).max(MOST_CLEAR_MATCHES).required() }),
    is.record({ matchedCount: is.integer }),
  ),
  reorder: route(
    'POST /admin/payments/{id}/reorder',
    'Make a new order for a buyer who paid in time, and match it',
    withOrder,
    transferView,
  ),
  link: route(
    'POST /admin/payments/{id}/link',
    'Say whose a transfer is, which flags it for return',
    linkRequest.concat(byId),
    transferView,
  ),
  unlink: route(
    'POST /admin/payments/{id}/unlink',
    'Undo a link, or a reference, that staff gave',
    noteRequest.concat(byId),
    transferView,
  ),
  sendBack: route('POST /admin/payments/{id}/return', 'Owe a flagged transfer back to its buyer', byId, transferView),
  void: route(
    'POST /admin/payments/{id}/void',
    'Void a mistyped hand entry; if it has paid an order, the operator bears the amount',
    noteRequest.concat(byId),
    transferView,
  ),
  book: route(
    'POST /admin/payments/{id}/book',
    'Book a deposit as the operator’s own',
    byId.shape({ as: choice(depositBookings).required() }),
    transferView,
  ),
  unbook: route('POST /admin/payments/{id}/unbook', 'Undo that booking', noteRequest.concat(byId), transferView),
  settleDuplicate: route(
    'POST /admin/payments/{id}/settle-duplicate',
    'For a hand entry: name the statement deposit that it is, or none',
    byId.shape({ sameAsId: id().nullable() }),
    transferView,
  ),
  alerts: route(
    'GET /admin/payment-alerts',
    'Conflicting reports of transfers, oldest first',
    nothing,
    pageOf(alertView),
  ),
  dismissAlert: route('POST /admin/payment-alerts/{id}/dismiss', 'Dismiss an alert', byId, done),

  claimPaid: route(
    'POST /orders/{id}/claim-paid',
    '"I have paid": lifts the order in the staff queue',
    paymentClaimRequest.concat(byId),
    orderView,
  ),
  claims: route(
    'GET /admin/payment-claims',
    'Unpaid orders whose buyers say that they paid, oldest first',
    object(paging),
    pageOf(claimView),
  ),
  dismissClaim: route(
    'POST /admin/payment-claims/{id}/dismiss',
    'Tell an order’s buyer that no payment was found',
    byId,
    done,
  ),
  simulate: route('POST /orders/{id}/simulate-transfer', 'Test mode only: pretend to pay', byId, orderView),
};
