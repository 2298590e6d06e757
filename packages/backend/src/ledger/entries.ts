import { type Books, compactCode, type EntryKind, type LedgerAccount, type LedgerEntry, type Page } from '@tackle/core';
import type { Db, Tx } from '../backend';
import { mapPage, newestFirst, type PageRequest } from '../database/paging';

export interface Entry {
  kind: EntryKind;
  debit: LedgerAccount;
  credit: LedgerAccount;
  amountSatang: number;
  orderId?: string | null;
  transferId?: string | null;
}

/** A mistake is never edited. It is undone by this. */
export const reversalOf = (entry: Entry): Entry => ({
  ...entry,
  kind: 'correction',
  debit: entry.credit,
  credit: entry.debit,
});

export async function postEntries(tx: Tx, entries: Entry[]): Promise<void> {
  const createdAt = tx.now();
  const rows = entries
    .filter((entry) => entry.amountSatang !== 0)
    .map(({ orderId = null, transferId = null, ...entry }) => ({ ...entry, orderId, transferId, createdAt }));
  if (rows.length > 0) await tx.db.insertInto('ledgerEntries').values(rows).execute();
}

/** Always: bank = unmatched + escrow + payouts owed + refunds owed + fees. With `kind`, of such entries alone. */
export async function readBooks(db: Db, kind?: EntryKind): Promise<Books> {
  const entries = db.selectFrom('ledgerEntries');
  const flows = await (kind ? entries.where('kind', '=', kind) : entries)
    .select(({ fn }) => ['debit', 'credit', fn.sum<number>('amountSatang').as('satang')])
    .groupBy(['kind', 'debit', 'credit'])
    .execute();
  const total = (side: 'debit' | 'credit', account: LedgerAccount) =>
    flows.reduce((sum, flow) => (flow[side] === account ? sum + flow.satang : sum), 0);
  const owed = (account: LedgerAccount) => total('credit', account) - total('debit', account);
  return {
    bankSatang: total('debit', 'bank') - total('credit', 'bank'),
    unmatchedSatang: owed('unmatched'),
    escrowSatang: owed('escrow'),
    payoutsOwedSatang: owed('payouts_owed'),
    refundsOwedSatang: owed('refunds_owed'),
    feesSatang: owed('fees'),
  };
}

/** Staff name an order by its id or by its reference, typed in any way. */
export async function findOrderId(db: Db, idOrReference: string): Promise<string | undefined> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.or([eb('id', '=', idOrReference), eb('payRef', '=', compactCode(idOrReference))]))
    .executeTakeFirst();
  return order?.id;
}

/** An order's entries include the arrival of each transfer that paid it or was meant for it. */
export async function listEntries(
  db: Db,
  { order, ...request }: PageRequest & { order?: string },
): Promise<Page<LedgerEntry>> {
  let query = db
    .selectFrom('ledgerEntries')
    .leftJoin('orders', 'orders.id', 'ledgerEntries.orderId')
    .selectAll('ledgerEntries')
    .select('orders.payRef');
  if (order) {
    const orderId = (await findOrderId(db, order)) ?? '';
    const transfers = await db
      .selectFrom('transfers')
      .select('id')
      .where((eb) => eb.or([eb('matchedOrderId', '=', orderId), eb('linkedOrderId', '=', orderId)]))
      .execute();
    const transferIds = ['', ...transfers.map(({ id }) => id)];
    query = query.where((eb) => eb.or([eb('orderId', '=', orderId), eb('transferId', 'in', transferIds)]));
  }
  return mapPage(await newestFirst(query, 'ledgerEntries', request), ({ seq, ...entry }) => ({
    ...entry,
    id: String(seq),
  }));
}
