import type { Books } from '@tackle/core';
import type { Db, Tx } from '../backend';
import type { LedgerAccount } from '../database/tables';

/** `bank` grows by debits. Every other account says whose that money is, and grows by credits. */
export interface Entry {
  debit: LedgerAccount;
  credit: LedgerAccount;
  amountSatang: number;
  orderId?: string;
  transferId?: string;
}

export async function postEntries(tx: Tx, ...entries: Entry[]): Promise<void> {
  const createdAt = tx.now();
  const rows = entries.filter((entry) => entry.amountSatang !== 0).map((entry) => ({ ...entry, createdAt }));
  await tx.db.insertInto('ledgerEntries').values(rows).execute();
}

/** Always: bank = unmatched + escrow + payouts owed + refunds owed + fees. */
export async function readBooks(db: Db): Promise<Books> {
  const flows = await db
    .selectFrom('ledgerEntries')
    .select(({ fn }) => ['debit', 'credit', fn.sum<number>('amountSatang').as('satang')])
    .groupBy(['debit', 'credit'])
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
