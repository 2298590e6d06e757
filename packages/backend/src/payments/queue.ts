import { type Candidate, limits, MINUTE_MS, type Page, type Transfer } from '@tackle/core';
import { sql } from 'kysely';
import { found } from '../access';
import type { Backend, Db } from '../backend';
import { fromJson } from '../database/json';
import { cursorValues, mapPage, type PageRequest, pageSizeOf, toPage } from '../database/paging';
import { type OrderRow, orderCards, partyOf } from '../orders';
import { orderIdNamedBy, type TransferRow } from './matching';

const MOST_CANDIDATES = 20;

export function transferView(row: TransferRow): Transfer {
  const { id, amountSatang, receivedAt, rawRef, payRef, senderRef, matchedOrderId, flag, flaggedOrderId } = row;
  return { id, amountSatang, receivedAt, rawRef, payRef, senderRef, matchedOrderId, flag, flaggedOrderId };
}

const unmatched = (db: Db) => db.selectFrom('transfers').where('matchedOrderId', 'is', null);

export async function countUnmatched(db: Db): Promise<number> {
  const { count } = await unmatched(db)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listUnmatched(db: Db, request: PageRequest): Promise<Page<Transfer>> {
  const [receivedAt = 0, seq = 0] = cursorValues(request);
  const pageSize = pageSizeOf(request);
  const rows = await unmatched(db)
    .selectAll()
    .where(sql<boolean>`("receivedAt", seq) > (${receivedAt}, ${seq})`)
    .orderBy('receivedAt')
    .orderBy('seq')
    .limit(pageSize + 1)
    .execute();
  return mapPage(
    toPage(rows, pageSize, (row) => [row.receivedAt, row.seq]),
    transferView,
  );
}

/** An expired QR stays payable and totals repeat, so closed orders of the same total are shown beside the open ones. */
export async function candidatesFor(backend: Backend, staffId: string, transferId: string) {
  const { db } = backend;
  const now = backend.now();
  const transfer = found(await db.selectFrom('transfers').selectAll().where('id', '=', transferId).executeTakeFirst());
  const namedOrderId = await orderIdNamedBy(db, transfer);
  // Banks often give only the minute.
  const paidBy = transfer.receivedAt + MINUTE_MS;
  const orders = db.selectFrom('orders').selectAll().limit(MOST_CANDIDATES);
  const plausible = namedOrderId
    ? orders.where('id', '=', namedOrderId)
    : orders
        .where('totalSatang', '=', transfer.amountSatang)
        .where('createdAt', '>', transfer.receivedAt - limits.rivalWindowMs);
  const payable = sql<boolean>`(state = 'awaiting_payment' and "expiresAt" > ${now} and "totalSatang" = ${transfer.amountSatang})`;

  const candidates = async (rows: OrderRow[]): Promise<Candidate[]> =>
    (await orderCards(backend, rows)).map((card, index) => ({
      ...card,
      recipientName: partyOf(found(rows[index]), staffId) ? '' : fromJson(found(rows[index]).shipAddress).name,
      placedAfterTransfer: card.createdAt >= paidBy,
    }));
  // The likeliest come first, so that a long list loses only the least likely.
  const likeliest = plausible.orderBy(sql`"createdAt" >= ${paidBy}`).orderBy(sql`abs("createdAt" - ${paidBy})`);
  return {
    open: await candidates(await likeliest.where(payable).execute()),
    rivals: await candidates(await likeliest.where(({ not }) => not(payable)).execute()),
  };
}
