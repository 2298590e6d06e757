import { type ClearMatch, limits, MINUTE_MS, MOST_CLEAR_MATCHES } from '@tackle/core';
import { found } from '../access';
import { type Backend, letOthersRun, transact } from '../backend';
import { groupBy, lockBank } from '../ledger';
import { type OrderRow, orderCards, partyOf } from '../orders';
import { isOwnWord, matchTransfer, wasPlacedBefore } from './matching';
import { loadDuplicateTest, loadTransfer, type TransferRow, unmatchedTransfers } from './transfers';

const onlyOne = <Item>(items: Item[]) => (items.length === 1 ? items[0] : undefined);

/**
 * A suggestion is unambiguous when one open order has the transfer's amount, was made before the bank's time, and has
 * no rival; and when no other transfer could be for that order.
 */
export async function findClearMatches({ db, now }: Backend, staffId: string, amountSatang?: number) {
  const sinceMs = now() - limits.payWithinMs - MINUTE_MS;
  const recent = unmatchedTransfers(db)
    .selectAll()
    .where((eb) => eb.between('receivedAt', sinceMs, now() + limits.pairingWindowMs))
    .orderBy('receivedAt');
  const transfers = await (amountSatang === undefined
    ? recent
    : recent.where('amountSatang', '=', amountSatang)
  ).execute();
  const isDuplicate = await loadDuplicateTest(db);

  const matches: { transfer: TransferRow; order: OrderRow }[] = [];
  for (const [total, sameAmount] of groupBy(transfers, (transfer) => transfer.amountSatang)) {
    const sameTotal = db
      .selectFrom('orders')
      .selectAll()
      .where('totalSatang', '=', total)
      .where('createdAt', '>', sinceMs - limits.rivalWindowMs);
    const order = onlyOne(await sameTotal.limit(2).execute());
    if (order?.state !== 'awaiting_payment' || order.expiresAt <= now() || partyOf(order, staffId)) continue;
    const transfer = onlyOne(
      sameAmount.filter((each) => (each.linkedOrderId ?? order.id) === order.id && wasPlacedBefore(order, each)),
    );
    if (transfer && !isDuplicate(transfer) && !isOwnWord(transfer, order)) matches.push({ transfer, order });
    if (matches.length === MOST_CLEAR_MATCHES) break;
  }
  return matches;
}

export async function listClearMatches(backend: Backend, staffId: string): Promise<ClearMatch[]> {
  const matches = await findClearMatches(backend, staffId);
  const cards = await orderCards(
    backend,
    matches.map(({ order }) => order),
  );
  return matches.map(({ transfer }, index) => ({ transferId: transfer.id, order: found(cards[index]) }));
}

/** Each is checked again as it is matched, and passed over if it has become ambiguous since staff looked. */
export async function matchClear(backend: Backend, staffId: string, transferIds: string[]): Promise<number> {
  let matchedCount = 0;
  for (const id of transferIds) {
    const matched = await transact(backend, async (tx) => {
      await lockBank(tx);
      const [clear] = await findClearMatches(tx, staffId, (await loadTransfer(tx.db, id)).amountSatang);
      return clear?.transfer.id === id && (await matchTransfer(tx, staffId, id, clear.order.id)).status === 'matched';
    });
    if (matched) matchedCount++;
    await letOthersRun();
  }
  return matchedCount;
}
