import { type DisbursementKind, feeSatangOf } from '@tackle/core';
import type { Selectable } from 'kysely';
import type { Tx } from '../backend';
import type { Tables } from '../database/tables';
import { newId } from '../ids';
import { postEntries } from '../ledger';

type FundedOrder = Selectable<Tables['orders']>;

async function owe(tx: Tx, kind: DisbursementKind, sourceId: string, userId: string, amountSatang: number) {
  await tx.db
    .insertInto('disbursements')
    .values({ id: newId(tx), kind, sourceId, userId, amountSatang, state: 'pending', createdAt: tx.now() })
    .execute();
}

export async function owePayout(tx: Tx, order: FundedOrder): Promise<void> {
  const feeSatang = feeSatangOf(order.itemSatang, order.feeBasisPoints);
  const payoutSatang = order.totalSatang - feeSatang;
  await owe(tx, 'payout', order.id, order.sellerId, payoutSatang);
  await postEntries(
    tx,
    { debit: 'escrow', credit: 'payouts_owed', amountSatang: payoutSatang, orderId: order.id },
    { debit: 'escrow', credit: 'fees', amountSatang: feeSatang, orderId: order.id },
  );
}

/** A refund is whole, shipping included. */
export async function oweRefund(tx: Tx, order: FundedOrder): Promise<void> {
  await owe(tx, 'refund', order.id, order.buyerId, order.totalSatang);
  await postEntries(tx, {
    debit: 'escrow',
    credit: 'refunds_owed',
    amountSatang: order.totalSatang,
    orderId: order.id,
  });
}
