import { DAY_MS, HOUR_MS, type PayoutMethodFields } from '@tackle/core';
import { type Movement, statementOf } from '../testkit/statement-file';
import type { ScriptedUser } from '../testkit/user';
import { type PersonName, people } from './people';
import { entriesOf } from './records';

export const OPENING_SATANG = 500_000;

export interface Scene {
  agoMs: number;
  play(now: number): Promise<unknown>;
}

// The others have none, so that the prompt and the waiting list can be seen.
const payoutMethods = {
  seller: { kind: 'promptpay', promptpayId: '0800000001' },
  buyer: { kind: 'promptpay', promptpayId: '0800000101' },
  andaman: { kind: 'bank', bankCode: '004', accountName: people.andaman.displayName, accountNumber: '0000000001' },
  riverside: { kind: 'bank', bankCode: '014', accountName: people.riverside.displayName, accountNumber: '0000000002' },
  streamside: { kind: 'promptpay', promptpayId: '0800000005' },
} satisfies Partial<Record<PersonName, PayoutMethodFields>>;

/** What staff do around the trades. `account` is the pretend bank account, which the trades also add to. */
export function backOfficeScenes(users: Record<PersonName, ScriptedUser>, account: Movement[]): Scene[] {
  const { admin } = users;

  async function setPayoutMethods() {
    for (const [name, method] of entriesOf(payoutMethods)) {
      await users[name].api.payouts.setMethod({ ...method, password: users[name].password });
    }
  }

  async function payEveryone(now: number) {
    for (const { id, amountSatang, recipient } of (await admin.api.disbursements.list({})).items) {
      await admin.api.disbursements.claim({ id });
      account.push({ at: now, amountSatang: -amountSatang, description: `โอนไป ${recipient.displayName}` });
      await admin.api.disbursements.markSent({ id, bankRef: `OUT${String(account.length).padStart(8, '0')}` });
    }
  }

  /** Leaves the bank's charge for the visitor to book. */
  async function reconcile(now: number) {
    account.push({ at: now, amountSatang: -20_000, description: 'ค่าธรรมเนียมรายเดือน' });
    await admin.sendStatement(statementOf(account, OPENING_SATANG));
    await admin.api.books.bookOpeningBalance({ amountSatang: OPENING_SATANG });
  }

  return [
    { agoMs: 27 * DAY_MS, play: setPayoutMethods },
    { agoMs: 14.5 * DAY_MS, play: payEveryone },
    { agoMs: 7.5 * DAY_MS, play: payEveryone },
    { agoMs: 6 * HOUR_MS, play: reconcile },
  ];
}
