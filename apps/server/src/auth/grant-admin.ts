import { existsSync } from 'node:fs';
import { grantAdmin } from '@tackle/backend';
import { openDatabase, sqliteFileIn } from '../database';
import { OperatorError, type Settings } from '../settings';
import { authDb } from './tables';

/** Safe while the server runs, which reads the role on every call. */
export async function grantAdminByUsername(settings: Settings, username: string): Promise<void> {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new OperatorError(`DATA_DIR (${settings.dataDir}) holds no database. Use the same settings as the server.`);
  }
  const { db } = await openDatabase(settings, console.error);
  try {
    const { subject } = await authDb(db)
      .selectFrom('credentials')
      .select('subject')
      .where('username', '=', username.trim().toLowerCase())
      .executeTakeFirstOrThrow(
        () => new OperatorError(`No account is named "${username}". Create it in the app first.`),
      );
    await grantAdmin(db, subject);
  } finally {
    await db.destroy();
  }
}
