import { expect } from 'vitest';
import { expectInvariants } from '../../../../testkit/invariants';
import { CHARGE_SATANG, importSlice } from './banking';
import { settleTruthfully, suspectsOf } from './clearing';
import type { World } from './world';

export async function expectEachPaidOutOnce({ market, paidOut }: World): Promise<void> {
  const sent = await market.backend.db.selectFrom('disbursements').select('id').where('state', '=', 'sent').execute();
  expect(paidOut.toSorted()).toEqual(sent.map(({ id }) => id).sort());
}

/** Staff import the whole statement, settle duplicates and book what is the operator's own. Nothing else may be left. */
export async function expectBooksToEqualBank(world: World): Promise<void> {
  const { market, staff, account } = world;
  const { books } = staff.api;
  // So that there is a statement even if nothing was paid.
  account.movements.push({ at: market.clock.now(), amountSatang: 1 });
  await importSlice(world, 0, account.movements.length, true);
  for (const suspect of await suspectsOf(world)) await settleTruthfully(world, suspect);
  await books.bookOpeningBalance({ amountSatang: account.openingSatang });
  for (const { id, kind, amountSatang } of (await books.reconciliation({})).differences) {
    if (kind === 'withdrawal_unexplained' && amountSatang === -CHARGE_SATANG)
      await books.explainWithdrawal({ id, as: 'bank_charge' });
  }

  expect((await books.reconciliation({})).differences).toEqual([]);
  expect((await books.balances({})).bankSatang).toBe(account.balanceBefore());
  await expectInvariants(market);
}
