import { type Difference, limits, type Reconciliation, Refusal } from '@tackle/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { logStaffAction } from '../audit';
import type { Db, Tx } from '../backend';
import { countOf, satangOf } from '../database/counting';
import { lockBank, postEntries, readBooks } from '../ledger';
import { unconfirmedTransfers } from '../payments';
import { unconfirmedPayments, unexplainedWithdrawals } from '../withdrawals';

/** The statements that reach furthest back and furthest on. Of two that end in one minute, the one with more of it. */
async function loadEnds(db: Db) {
  const statements = db.selectFrom('statements').selectAll().limit(1);
  const lacksBalance = sql`"closingSatang" is null`;
  const first = await statements
    .orderBy('firstAt')
    .orderBy(lacksBalance)
    .orderBy('linesAtFirst', 'desc')
    .orderBy('seq')
    .executeTakeFirst();
  const last = await statements
    .orderBy('lastAt', 'desc')
    .orderBy(lacksBalance)
    .orderBy('linesAtLast', 'desc')
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return first && last && { first, last };
}

async function differencesIn<Tables, Table extends keyof Tables>(
  kind: Difference['kind'],
  sign: 1 | -1,
  query: SelectQueryBuilder<Tables, Table, object>,
  columns: { at: string; description: string },
) {
  const rows = await query
    .select([
      sql`id`.as('id'),
      sql`"amountSatang"`.as('amountSatang'),
      sql.ref(columns.at).as('at'),
      sql.ref(columns.description).as('description'),
    ])
    .orderBy(sql.ref(columns.at))
    .limit(limits.pageSize.max)
    .$castTo<Omit<Difference, 'kind'>>()
    .execute();
  return {
    oldest: rows.map((row) => ({ ...row, kind, amountSatang: sign * row.amountSatang })),
    count: await countOf(query),
  };
}

/**
 * The closing balance is the opening balance plus every line. The books hold every line that has been explained, plus
 * whatever no statement has shown. So each difference is one of five kinds, and together they are the whole difference.
 */
export async function reconcile(db: Db): Promise<Reconciliation> {
  const { bankSatang } = await readBooks(db);
  const ends = await loadEnds(db);
  if (!ends) return { statement: null, booksSatang: bankSatang, laterSatang: 0, differences: [], differenceCount: 0 };
  const { firstAt, openingSatang } = ends.first;
  const { lastAt, closingSatang } = ends.last;

  const [transfers, payments] = [unconfirmedTransfers(db), unconfirmedPayments(db)];
  const laterSatang =
    (await satangOf(transfers.where('bankAt', '>', lastAt))) - (await satangOf(payments.where('sentAt', '>', lastAt)));
  const listed = [
    await differencesIn('withdrawal_unexplained', -1, unexplainedWithdrawals(db), {
      at: 'bankAt',
      description: 'description',
    }),
    await differencesIn('transfer_not_on_statement', -1, transfers.where('bankAt', '<=', lastAt), {
      at: 'bankAt',
      description: 'rawRef',
    }),
    await differencesIn('payment_not_on_statement', 1, payments.where('sentAt', '<=', lastAt), {
      at: 'sentAt',
      description: 'bankRef',
    }),
  ];

  const overall: Difference[] = [];
  const note = (kind: Difference['kind'], amountSatang: number, at: number) =>
    amountSatang !== 0 && overall.push({ id: kind, kind, amountSatang, at, description: '' });
  if (closingSatang !== null) {
    const linesSatang =
      (await satangOf(db.selectFrom('transfers').where('onStatement', '=', 1))) -
      (await satangOf(db.selectFrom('withdrawals')));
    const bookedSatang = (await readBooks(db, 'opening_balance')).bankSatang;
    // If the earliest statement has no balances, an opening balance cannot be told from missing days.
    const opening = openingSatang ?? bookedSatang;
    note('opening_balance', opening - bookedSatang, firstAt);
    note('statement_gap', closingSatang - opening - linesSatang, lastAt);
  }

  return {
    statement: { firstAt, lastAt, closingSatang },
    booksSatang: bankSatang - laterSatang,
    laterSatang,
    differences: [...overall, ...listed.flatMap(({ oldest }) => oldest)],
    differenceCount: listed.reduce((sum, { count }) => sum + count, overall.length),
  };
}

/** The caller repeats the amount that they saw, so that a second press, or a colleague's, books nothing more. */
export async function bookOpeningBalance(tx: Tx, staffId: string, amountSatang: number): Promise<void> {
  await lockBank(tx);
  const opening = (await reconcile(tx.db)).differences.find(({ kind }) => kind === 'opening_balance');
  if (!opening) return;
  if (opening.amountSatang !== amountSatang) throw new Refusal('BOOKS_CHANGED');
  const [debit, credit] = amountSatang > 0 ? (['bank', 'fees'] as const) : (['fees', 'bank'] as const);
  await postEntries(tx, [{ kind: 'opening_balance', debit, credit, amountSatang: Math.abs(amountSatang) }]);
  await logStaffAction(tx, staffId, { action: 'opening_balance_booked', targetId: opening.id, amountSatang });
}
