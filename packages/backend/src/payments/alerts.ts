import { limits, type TransferAlert } from '@tackle/core';
import { found } from '../access';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { newId } from '../ids';
import { loadDuplicateTest, lockTransfer, transferView } from './transfers';

/** A bank that retries raises it only once. */
export async function raiseAlert(tx: Tx, kind: TransferAlert['kind'], transferId: string, amountSatang: number) {
  await tx.db
    .insertInto('transferAlerts')
    .values({ id: newId(tx), kind, transferId, amountSatang, open: 1, createdAt: tx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tx.signal({ topic: 'staff' });
}

export async function listAlerts(db: Db): Promise<TransferAlert[]> {
  const isDuplicate = await loadDuplicateTest(db);
  const rows = await db
    .selectFrom('transferAlerts as alerts')
    .innerJoin('transfers', 'transfers.id', 'alerts.transferId')
    .selectAll('transfers')
    .select([
      'alerts.id as alertId',
      'alerts.kind',
      'alerts.amountSatang as reportedSatang',
      'alerts.createdAt as raisedAt',
    ])
    .where('alerts.open', '=', 1)
    .orderBy('alerts.seq')
    .limit(limits.pageSize.max)
    .execute();
  return rows.map((row) => ({
    id: row.alertId,
    kind: row.kind,
    amountSatang: row.reportedSatang,
    createdAt: row.raisedAt,
    transfer: transferView(row, isDuplicate),
  }));
}

export async function dismissAlert(tx: Tx, staffId: string, id: string): Promise<void> {
  const { transferId, amountSatang } = found(
    await tx.db.selectFrom('transferAlerts').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  await lockTransfer(tx, staffId, transferId);
  const { numUpdatedRows } = await tx.db
    .updateTable('transferAlerts')
    .set({ open: 0 })
    .where('id', '=', id)
    .where('open', '=', 1)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0)
    await logStaffAction(tx, staffId, { action: 'alert_dismissed', targetId: transferId, amountSatang });
}
