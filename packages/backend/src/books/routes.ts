import { staff } from '../access';
import { listStaffActions } from '../audit';
import { type Backend, type Tx, transact } from '../backend';
import { listEntries, lockBank, readBooks } from '../ledger';
import { explainWithdrawal } from '../withdrawals';
import { bookOpeningBalance, reconcile } from './reconciliation';

/** Under the lock, so that all its figures are of one moment. */
const reconcileAfter = (backend: Backend, change: (tx: Tx) => Promise<void>) =>
  transact(backend, async (tx) => {
    await change(tx);
    return reconcile(tx.db);
  });

export const booksRoutes = {
  balances: staff.books.balances.handler(({ context }) => readBooks(context.backend.db)),
  entries: staff.books.entries.handler(({ context, input }) => listEntries(context.backend.db, input)),
  reconciliation: staff.books.reconciliation.handler(({ context }) => reconcileAfter(context.backend, lockBank)),
  bookOpeningBalance: staff.books.bookOpeningBalance.handler(({ context: { backend, viewer }, input }) =>
    reconcileAfter(backend, (tx) => bookOpeningBalance(tx, viewer.id, input.amountSatang)),
  ),
  explainWithdrawal: staff.books.explainWithdrawal.handler(({ context: { backend, viewer }, input }) =>
    reconcileAfter(backend, (tx) => explainWithdrawal(tx, viewer.id, input)),
  ),
  audit: staff.books.audit.handler(({ context, input }) => listStaffActions(context.backend, input)),
};
