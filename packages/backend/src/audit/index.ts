import type { Tx } from '../backend';
import { toJson } from '../database/json';

export type StaffAction = 'transfer_entered' | 'transfer_matched' | 'transfer_flagged';

export async function logStaffAction(tx: Tx, staffId: string, action: StaffAction, targetId: string, details: object) {
  await tx.db
    .insertInto('auditLog')
    .values({ staffId, action, targetId, details: toJson(details), createdAt: tx.now() })
    .execute();
}
