import type { AuditEntry, Page } from '@tackle/core';
import { personColumns, personView } from '../accounts';
import type { Backend, Tx } from '../backend';
import { mapPage, newestFirst, type PageRequest } from '../database/paging';

type Deed = Pick<AuditEntry, 'action' | 'targetId'> & Partial<Pick<AuditEntry, 'orderId' | 'amountSatang' | 'note'>>;

/** Also refreshes every colleague's queue. */
export async function logStaffAction(tx: Tx, staffId: string, deed: Deed): Promise<void> {
  await tx.db
    .insertInto('auditLog')
    .values({ ...deed, staffId, createdAt: tx.now() })
    .execute();
  tx.signal({ topic: 'staff' });
}

export async function listStaffActions(backend: Backend, request: PageRequest): Promise<Page<AuditEntry>> {
  const query = backend.db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'auditLog.staffId')
    .selectAll('auditLog')
    .select(personColumns);
  return mapPage(await newestFirst(query, 'auditLog', request), (row) => {
    const { action, targetId, orderId, amountSatang, note, createdAt } = row;
    return {
      id: String(row.seq),
      staff: personView(backend, row),
      action,
      targetId,
      orderId,
      amountSatang,
      note,
      createdAt,
    };
  });
}
