import { DAY_MS, Refusal } from '@tackle/core';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { postEntries, reversalOf } from '../ledger';
import { followReference } from './matching';
import { changeTransfer, dayAndAmountOf, depositEntry, lockTransfer, type TransferRow } from './transfers';

type Deposit = Pick<TransferRow, 'bankAt' | 'amountSatang' | 'onStatement'>;

/** For a hand entry, the statement deposits that it might be. For a statement deposit, the suspected hand entries. */
export async function twinsOf(db: Db, transfer: Deposit): Promise<TransferRow[]> {
  const near = db
    .selectFrom('transfers')
    .selectAll()
    .where((eb) => eb.between('bankAt', transfer.bankAt - DAY_MS, transfer.bankAt + DAY_MS))
    .where('amountSatang', '=', transfer.amountSatang)
    .orderBy('bankAt');
  const rows = await (transfer.onStatement
    ? near.where('suspected', '=', 1)
    : near.where('onStatement', '=', 1).where('seenByHand', '=', 0)
  ).execute();
  return rows.filter((row) => dayAndAmountOf(row) === dayAndAmountOf(transfer));
}

/** Once a hand entry is no longer in doubt, the references that had to wait for it can be followed. */
export async function followTwins(tx: Tx, byHand: Deposit, staffId: string): Promise<void> {
  for (const twin of await twinsOf(tx.db, byHand)) await followReference(tx, twin, staffId);
}

/** Keeps whichever of the two has been used, with all that both know, and takes the other out of the books. */
async function merge(tx: Tx, byHand: TransferRow, byBank: TransferRow): Promise<TransferRow> {
  const [kept, dropped] = byHand.status === 'unmatched' ? [byBank, byHand] : [byHand, byBank];
  if (dropped.status !== 'unmatched') throw new Refusal('NOT_A_DUPLICATE');
  // Merging would make one of two buyers' money vanish. If the typed reference is wrong, the entry is voided instead.
  const areBothNamed = byHand.linkedBy === 'reference' && byBank.linkedBy === 'reference';
  if (areBothNamed && byHand.linkedOrderId !== byBank.linkedOrderId) throw new Refusal('NOT_A_DUPLICATE');
  await changeTransfer(tx, dropped, { status: 'void', onStatement: 0, suspected: 0, flag: null });
  await postEntries(tx, [reversalOf(depositEntry(dropped))]);
  await tx.db.updateTable('transferRefs').set({ transferId: kept.id }).where('transferId', '=', dropped.id).execute();

  const { bankAt, receivedAt, balanceSatang, statementSeq, seenByFeed } = byBank;
  const { linkedOrderId, linkedBy, flag } = kept.status === 'unmatched' && kept.linkedOrderId === null ? dropped : kept;
  return changeTransfer(tx, kept, {
    ...{ bankAt, receivedAt, balanceSatang, statementSeq, seenByFeed, linkedOrderId, linkedBy, flag },
    ...{ onStatement: 1, seenByHand: 1, suspected: 0 },
    rawRef: kept.rawRef || dropped.rawRef,
    payRef: kept.payRef ?? dropped.payRef,
    senderRef: kept.senderRef ?? dropped.senderRef,
  });
}

export async function settleDuplicate(
  tx: Tx,
  staffId: string,
  id: string,
  sameAsId?: string | null,
): Promise<TransferRow> {
  const { transfer: byHand, order } = await lockTransfer(tx, staffId, id);
  if (!byHand.suspected) return byHand;
  const twins = await twinsOf(tx.db, byHand);
  if (sameAsId && !twins.some((twin) => twin.id === sameAsId)) throw new Refusal('NOT_A_DUPLICATE');

  const same = sameAsId ? await lockTransfer(tx, staffId, sameAsId) : undefined;
  const settled = await (same ? merge(tx, byHand, same.transfer) : changeTransfer(tx, byHand, { suspected: 0 }));
  await logStaffAction(tx, staffId, {
    action: 'duplicate_settled',
    targetId: id,
    orderId: order?.id,
    amountSatang: byHand.amountSatang,
    note: sameAsId,
  });
  for (const userId of [order?.buyerId, same?.order?.buyerId]) if (userId) tx.signal({ topic: 'orders', userId });

  await followTwins(tx, byHand, staffId);
  return followReference(tx, settled, staffId);
}
