import type { StatementLine, StatementResult } from '@tackle/core';
import { logStaffAction } from '../audit';
import { type Backend, letOthersRun, transact } from '../backend';
import { fromJson, toJson } from '../database/json';
import { lockBank } from '../ledger';
import { enterDeposits } from '../payments';
import { enterWithdrawals } from '../withdrawals';
import { chunksOf, isDeposit, isWithdrawal, previewStatement } from './preview';

/** Enters the oldest waiting chunk of any import, and answers whether there was one. Imports never interleave. */
export async function resumeImport(backend: Backend): Promise<boolean> {
  if (!(await backend.db.selectFrom('statementChunks').select('seq').limit(1).executeTakeFirst())) return false;
  return transact(backend, async (tx) => {
    await lockBank(tx);
    const { db } = tx;
    const chunk = await db.selectFrom('statementChunks').selectAll().orderBy('seq').limit(1).executeTakeFirst();
    if (!chunk) return false;
    const statement = await db
      .selectFrom('statements')
      .selectAll()
      .where('seq', '=', chunk.statementSeq)
      .executeTakeFirstOrThrow();
    const lines = fromJson(chunk.lines);
    await enterDeposits(tx, lines.filter(isDeposit), statement);
    await enterWithdrawals(tx, lines.filter(isWithdrawal), statement.seq);
    await db.deleteFrom('statementChunks').where('seq', '=', chunk.seq).execute();
    tx.signal({ topic: 'staff' });
    return true;
  });
}

/**
 * One short transaction accepts the whole file. Its lines are then entered a chunk at a time, so that other requests
 * are answered meanwhile, and the sweep finishes the job if the server stops. So an import is never left in part.
 */
export async function importStatement(
  backend: Backend,
  staffId: string,
  lines: StatementLine[],
): Promise<StatementResult> {
  const result = await previewStatement(backend, lines);
  const [first, last] = [lines[0], lines.at(-1)];
  if (!first || !last) return result;

  await transact(backend, async (tx) => {
    await lockBank(tx);
    const openingSatang = first.balanceSatang === null ? null : first.balanceSatang - first.amountSatang;
    const { seq: statementSeq } = await tx.db
      .insertInto('statements')
      .values({
        staffId,
        firstAt: first.at,
        lastAt: last.at,
        openingSatang,
        closingSatang: last.balanceSatang,
        linesAtFirst: lines.filter(({ at }) => at === first.at).length,
        linesAtLast: lines.filter(({ at }) => at === last.at).length,
        createdAt: tx.now(),
      })
      .returning('seq')
      .executeTakeFirstOrThrow();
    for (const chunk of chunksOf(lines))
      await tx.db
        .insertInto('statementChunks')
        .values({ statementSeq, lines: toJson(chunk) })
        .execute();
    const amountSatang = result.rows.reduce((sum, row) => (row.known ? sum : sum + row.amountSatang), 0);
    await logStaffAction(tx, staffId, { action: 'statement_imported', targetId: String(statementSeq), amountSatang });
  });
  while (await resumeImport(backend)) await letOthersRun();
  return result;
}
