import { Refusal } from '@tackle/core';
import { signedIn, staff } from '../access';
import { transact } from '../backend';
import { readBooks } from '../ledger';
import { getOrder } from '../orders';
import { matchTransfer, recordTransfer, simulateTransfer } from './matching';
import { candidatesFor, listUnmatched, transferView } from './queue';

export const paymentsRoutes = {
  record: staff.payments.record.handler(async ({ context: { backend, viewer }, input }) =>
    transferView(await transact(backend, (tx) => recordTransfer(tx, input, { source: 'staff', staffId: viewer.id }))),
  ),

  unmatched: staff.payments.unmatched.handler(({ context, input }) => listUnmatched(context.backend.db, input)),

  candidates: staff.payments.candidates.handler(({ context, input }) =>
    candidatesFor(context.backend, context.viewer.id, input.id),
  ),

  match: staff.payments.match.handler(async ({ context: { backend, viewer }, input }) => {
    const transfer = await transact(backend, (tx) => matchTransfer(tx, viewer.id, input.id, input.orderId));
    // Refused only now, so that the flag is kept.
    if (transfer.flag) throw new Refusal('ORDER_NOT_PAYABLE');
    return transferView(transfer);
  }),

  simulate: signedIn.payments.simulate.handler(async ({ context: { backend, viewer }, input }) => {
    await transact(backend, (tx) => simulateTransfer(tx, viewer.id, input.id));
    return getOrder(backend, input.id, viewer);
  }),

  books: staff.payments.books.handler(({ context }) => readBooks(context.backend.db)),
};
