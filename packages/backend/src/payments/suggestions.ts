import { type Candidate, foldThai, limits, MINUTE_MS, type Suggestions } from '@tackle/core';
import { sql } from 'kysely';
import { found } from '../access';
import type { Backend } from '../backend';
import { type OrderRow, orderCards, partyOf, reorderableIds } from '../orders';
import { claimedOrderIds, recipientNameFor } from './claims';
import { findClearMatches } from './clear-matches';
import { twinsOf } from './duplicates';
import { wasInTime, wasPlacedBefore } from './matching';
import { obstaclesFor } from './strays';
import { loadDuplicateTest, loadTransfer, type TransferRow, transferView } from './transfers';

const MOST_CANDIDATES = 20;
const TITLE = /^(นางสาว|นาย|นาง|คุณ|น\.ส\.|mrs?\b|ms\b|miss\b)/;
const SHORTEST_NAME = 3;

/** Banks shorten and mask names, so any one name of the buyer's in the sender's counts. */
function sharesName(sender: string, names: string): boolean {
  const folded = foldThai(sender);
  const words = foldThai(names)
    .split(/\s+/)
    .map((word) => word.replace(TITLE, ''));
  return words.some((word) => word.length >= SHORTEST_NAME && folded.includes(word));
}

const scoreOf = (candidate: Candidate, inTime: boolean) =>
  (candidate.placedAfterTransfer ? -8 : 0) +
  (candidate.nameFits ? 4 : 0) +
  (inTime ? 2 : 0) +
  (candidate.claimed ? 1 : 0);

async function ranked(backend: Backend, staffId: string, transfer: TransferRow, orders: OrderRow[], isUsable: boolean) {
  const cards = await orderCards(backend, orders);
  const claimed = await claimedOrderIds(
    backend.db,
    orders.map(({ id }) => id),
  );
  const renewable = await reorderableIds(backend.db, orders);
  const scored = orders.map((order, index) => {
    const card = found(cards[index]);
    const recipientName = recipientNameFor(staffId, order);
    const inTime = wasInTime(order, transfer);
    const candidate: Candidate = {
      ...card,
      recipientName,
      placedAfterTransfer: !wasPlacedBefore(order, transfer),
      claimed: claimed.includes(order.id),
      nameFits: sharesName(transfer.senderRef ?? '', `${recipientName} ${card.buyer.displayName}`),
      canReorder: isUsable && inTime && renewable.includes(order.id) && !partyOf(order, staffId),
    };
    return { candidate, score: scoreOf(candidate, inTime) };
  });
  return scored.sort((a, b) => b.score - a.score).map(({ candidate }) => candidate);
}

/** An expired QR stays payable and totals repeat, so closed orders of the same total are shown beside the open ones. */
async function plausibleOrders({ db, now }: Backend, { amountSatang, receivedAt }: TransferRow, meant?: OrderRow) {
  const paidBy = receivedAt + MINUTE_MS;
  const sameTotal = db
    .selectFrom('orders')
    .selectAll()
    .where('totalSatang', '=', amountSatang)
    .where('createdAt', '>', receivedAt - limits.rivalWindowMs)
    // The nearest in time come first, so that a long list loses only the least likely.
    .orderBy(sql`"createdAt" >= ${paidBy}`)
    .orderBy(sql`abs("createdAt" - ${paidBy})`)
    .limit(MOST_CANDIDATES);
  const payable = sql<boolean>`(state = 'awaiting_payment' and "expiresAt" > ${now()}
    or exists (select 1 from transfers where "matchedOrderId" = orders.id and status = 'void'))`;
  if (!meant) {
    return {
      open: await sameTotal.where(payable).execute(),
      rivals: await sameTotal.where(({ not }) => not(payable)).execute(),
    };
  }
  const open = await sameTotal.where(payable).where('buyerId', '=', meant.buyerId).execute();
  return { open, rivals: open.some(({ id }) => id === meant.id) ? [] : [meant] };
}

export async function suggestionsFor(backend: Backend, staffId: string, transferId: string): Promise<Suggestions> {
  const { db } = backend;
  const transfer = await loadTransfer(db, transferId);
  const isDuplicate = await loadDuplicateTest(db);
  const meantId = transfer.matchedOrderId ?? transfer.linkedOrderId ?? '';
  const meant = await db.selectFrom('orders').selectAll().where('id', '=', meantId).executeTakeFirst();
  const isUnmatched = transfer.status === 'unmatched';
  const isUsable = isUnmatched && !isDuplicate(transfer);
  const { open, rivals } = isUnmatched
    ? await plausibleOrders(backend, transfer, meant)
    : { open: [], rivals: meant ? [meant] : [] };
  const obstacles = await obstaclesFor(db, transfer);
  const actions = meant && partyOf(meant, staffId) ? [] : (Object.keys(obstacles) as Suggestions['actions']);
  return {
    transfer: transferView(transfer, isDuplicate),
    open: await ranked(backend, staffId, transfer, open, isUsable),
    rivals: await ranked(backend, staffId, transfer, rivals, isUsable),
    unambiguous: (await findClearMatches(backend, staffId, transfer.amountSatang)).some(
      (clear) => clear.transfer.id === transferId,
    ),
    twins: isDuplicate(transfer) ? (await twinsOf(db, transfer)).map((twin) => transferView(twin, isDuplicate)) : [],
    actions: actions.filter((action) => !obstacles[action]),
  };
}
