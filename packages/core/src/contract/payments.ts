import { type InferType, object } from 'yup';
import { transferFlags } from '../enums';
import { limits } from '../limits';
import { compactCode } from '../thai/text';
import { id, integer, line, paging, problem, satang } from '../validation/fields';
import { orderCardView, orderView } from './orders';
import { byId, is, nothing, pageOf, route } from './route';

// A time in seconds, given by mistake, falls before this.
const EARLIEST_TRANSFER_MS = Date.UTC(2000, 0, 1);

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
  rawRef: is.text,
  payRef: is.text.nullable(),
  senderRef: is.text.nullable(),
  matchedOrderId: is.text.nullable(),
  /** Set when the transfer was meant for `flaggedOrderId` but cannot pay it. */
  flag: is.oneOf(transferFlags).nullable(),
  flaggedOrderId: is.text.nullable(),
});
export type Transfer = InferType<typeof transferView>;

const candidateView = orderCardView.shape({ recipientName: is.text, placedAfterTransfer: is.flag });
export type Candidate = InferType<typeof candidateView>;

const booksView = is.record({
  bankSatang: is.integer,
  unmatchedSatang: is.integer,
  escrowSatang: is.integer,
  payoutsOwedSatang: is.integer,
  refundsOwedSatang: is.integer,
  feesSatang: is.integer,
});
export type Books = InferType<typeof booksView>;

export const paymentsContract = {
  record: route('POST /admin/payments', 'Enter a transfer; a repeat changes nothing', transferRequest, transferView),
  unmatched: route('GET /admin/payments', 'Unmatched transfers, oldest first', object(paging), pageOf(transferView)),
  candidates: route(
    'GET /admin/payments/{id}/candidates',
    'Orders that a transfer could pay, and closed ones that it may have been meant for',
    byId,
    is.record({ open: is.list(candidateView), rivals: is.list(candidateView) }),
  ),
  match: route(
    'POST /admin/payments/{id}/match',
    'Pay an order with a transfer of its exact total',
    byId.shape({ orderId: id().required() }),
    transferView,
  ),
  simulate: route('POST /orders/{id}/simulate-transfer', 'Test mode only: pretend to pay', byId, orderView),
  books: route('GET /admin/books', 'The ledger’s balances', nothing, booksView),
};
