import { Refusal } from '@tackle/core';
import { bankFeed, signedIn, staff, type Viewer } from '../access';
import { type Backend, type Tx, transact } from '../backend';
import { getOrder } from '../orders';
import { dismissAlert, listAlerts } from './alerts';
import { claimPaid, dismissPaymentClaim, listPaymentClaims } from './claims';
import { listClearMatches, matchClear } from './clear-matches';
import { settleDuplicate } from './duplicates';
import { matchTransfer, reorder } from './matching';
import { listUnmatched } from './queue';
import { reportTransfer, simulateTransfer } from './recording';
import { bookTransfer, linkTransfer, returnTransfer, unbookTransfer, unlinkTransfer, voidTransfer } from './strays';
import { suggestionsFor } from './suggestions';
import { type TransferRow, viewOf } from './transfers';

interface Caller {
  backend: Backend;
  viewer: Viewer;
}

const onTransfer = ({ backend, viewer }: Caller, change: (tx: Tx, staffId: string) => Promise<TransferRow>) =>
  transact(backend, async (tx) => viewOf(tx.db, await change(tx, viewer.id)));

async function onOrder({ backend, viewer }: Caller, id: string, change: (tx: Tx, buyerId: string) => Promise<void>) {
  await transact(backend, (tx) => change(tx, viewer.id));
  return getOrder(backend, id, viewer);
}

async function dismiss({ backend, viewer }: Caller, id: string, change: typeof dismissAlert) {
  await transact(backend, (tx) => change(tx, viewer.id, id));
  return { ok: true };
}

const { payments } = staff;

export const paymentsRoutes = {
  feed: bankFeed.payments.feed.handler(({ context, input }) =>
    reportTransfer(context.backend, input, { source: 'feed' }),
  ),
  record: payments.record.handler(({ context, input }) =>
    reportTransfer(context.backend, input, { source: 'staff', staffId: context.viewer.id }),
  ),

  unmatched: payments.unmatched.handler(({ context, input }) => listUnmatched(context.backend.db, input)),
  candidates: payments.candidates.handler(({ context, input }) =>
    suggestionsFor(context.backend, context.viewer.id, input.id),
  ),
  match: payments.match.handler(async ({ context, input }) => {
    const transfer = await onTransfer(context, (tx, staffId) => matchTransfer(tx, staffId, input.id, input.orderId));
    // Refused only now, so that the flag is kept.
    if (transfer.flag) throw new Refusal('ORDER_NOT_PAYABLE');
    return transfer;
  }),
  clearMatches: payments.clearMatches.handler(async ({ context }) => ({
    items: await listClearMatches(context.backend, context.viewer.id),
    nextCursor: null,
  })),
  matchClear: payments.matchClear.handler(async ({ context, input }) => ({
    matchedCount: await matchClear(context.backend, context.viewer.id, input.transferIds),
  })),
  reorder: payments.reorder.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => reorder(tx, staffId, input.id, input.orderId)),
  ),

  link: payments.link.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => linkTransfer(tx, { ...input, staffId }, input.order)),
  ),
  unlink: payments.unlink.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => unlinkTransfer(tx, { ...input, staffId })),
  ),
  sendBack: payments.sendBack.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => returnTransfer(tx, { ...input, staffId })),
  ),
  void: payments.void.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => voidTransfer(tx, { ...input, staffId })),
  ),
  book: payments.book.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => bookTransfer(tx, { ...input, staffId }, input.as)),
  ),
  unbook: payments.unbook.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => unbookTransfer(tx, { ...input, staffId })),
  ),
  settleDuplicate: payments.settleDuplicate.handler(({ context, input }) =>
    onTransfer(context, (tx, staffId) => settleDuplicate(tx, staffId, input.id, input.sameAsId)),
  ),

  alerts: payments.alerts.handler(async ({ context }) => ({
    items: await listAlerts(context.backend.db),
    nextCursor: null,
  })),
  dismissAlert: payments.dismissAlert.handler(({ context, input }) => dismiss(context, input.id, dismissAlert)),

  claimPaid: signedIn.payments.claimPaid.handler(({ context, input }) =>
    onOrder(context, input.id, (tx, buyerId) => claimPaid(tx, buyerId, input.id, input.slipUrl)),
  ),
  claims: payments.claims.handler(({ context, input }) => listPaymentClaims(context.backend, context.viewer.id, input)),
  dismissClaim: payments.dismissClaim.handler(({ context, input }) => dismiss(context, input.id, dismissPaymentClaim)),
  simulate: signedIn.payments.simulate.handler(({ context, input }) =>
    onOrder(context, input.id, (tx, buyerId) => simulateTransfer(tx, buyerId, input.id)),
  ),
};
