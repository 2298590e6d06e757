import { DAY_MS, HOUR_MS } from '@tackle/core';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { BANK_ACCOUNT, PROMPTPAY, payableTrader, paymentTo, payoutDue, setMethod } from '../../../testkit/payouts';
import { test } from '../../../testkit/server-test';
import { saleAt } from '../../../testkit/trade';
import type { ScriptedUser } from '../../../testkit/user';

const HOLD_MS = 72 * HOUR_MS;

const claim = async (market: Market, id: string) => outcomeOf((await market.staff()).api.disbursements.claim({ id }));

const noticesTo = async ({ api }: ScriptedUser) =>
  (await api.notifications.list({})).items.filter(({ kind }) => kind === 'payout_method_changed');

async function expectHeldUntil(market: Market, id: string, until: number, reason: string) {
  const { disbursements } = (await market.staff()).api;
  const isIn = async (stage: 'ready' | 'waiting') =>
    (await disbursements.list({ stage })).items.some((row) => row.id === id);
  market.clock.advance(until - market.clock.now() - 1);
  expect(await disbursements.get({ id })).toMatchObject({ hold: { until, reason }, actions: [] });
  expect([await claim(market, id), await isIn('waiting'), await isIn('ready')]).toEqual(['PAYMENT_HELD', true, false]);
  market.clock.advance(1);
  expect([await isIn('waiting'), await isIn('ready'), await claim(market, id)]).toEqual([false, true, 'ok']);
}

test('saving a method needs the password', async ({ market }) => {
  const { payouts } = (await market.trader()).api;

  await expect(payouts.setMethod({ ...PROMPTPAY, password: 'a guess at dusk' })).rejects.toMatchObject({
    data: { problems: [{ field: 'password', code: 'wrong_password' }] },
  });
  expect(await payouts.settings({})).toMatchObject({ method: null });
});

test.for([
  ['promptpayId', { kind: 'promptpay', promptpayId: '1234567890123' }],
  ['promptpayId', { kind: 'promptpay', promptpayId: '0123456789' }],
  ['promptpayId', { kind: 'promptpay' }],
  ['accountNumber', { ...BANK_ACCOUNT, accountNumber: '123456789' }],
  ['accountName', { ...BANK_ACCOUNT, accountName: ' ' }],
  ['bankCode', { ...BANK_ACCOUNT, bankCode: null }],
] as const)('a bad %s is refused: %j', async ([field, method], { market }) => {
  await expect(setMethod(await market.trader(), method)).rejects.toMatchObject({ data: { problems: [{ field }] } });
});

test('a number is masked for its owner, and unreadable in the database', async ({ market }) => {
  const { seller, payoutId } = await payoutDue(market, { seller: await payableTrader(market, BANK_ACCOUNT) });
  await claim(market, payoutId);
  expect((await seller.api.payouts.settings({})).method).toEqual({
    ...BANK_ACCOUNT,
    accountNumber: '••••••6789',
    promptpayId: null,
  });
  expect((await setMethod(seller, { ...BANK_ACCOUNT, ...PROMPTPAY })).method).toEqual({
    ...{ kind: 'promptpay', promptpayId: '••••••2233' },
    ...{ bankCode: null, accountName: null, accountNumber: null },
  });

  const tables = ['payoutMethods', 'disbursements', 'auditLog', 'notifications'] as const;
  const rows = await Promise.all(tables.map((table) => market.backend.db.selectFrom(table).selectAll().execute()));
  const seen = JSON.stringify([rows, await seller.api.payouts.mine({})]);
  expect(seen).toContain(payoutId);
  for (const number of [BANK_ACCOUNT.accountNumber, PROMPTPAY.promptpayId]) expect(seen).not.toContain(number);
});

test('a change notifies the owner and holds their money for 72 hours', async ({ market }) => {
  const { seller, payoutId } = await payoutDue(market);
  const until = market.clock.now() + HOLD_MS;

  expect(await setMethod(seller, BANK_ACCOUNT)).toMatchObject({ heldUntil: until });

  expect(await noticesTo(seller)).toHaveLength(2);
  expect(await seller.api.payouts.earnings({})).toMatchObject({ heldSatang: 125_000, heldUntil: until });
  await expectHeldUntil(market, payoutId, until, 'method_changed');
});

test('saving the same method again, however it is typed, is no change', async ({ market }) => {
  const { seller, payoutId } = await payoutDue(market);

  expect(await setMethod(seller, { kind: 'promptpay', promptpayId: '+66 86-111-๒๒๓๓' })).toMatchObject({
    heldUntil: null,
  });

  expect(await noticesTo(seller)).toHaveLength(1);
  expect(await claim(market, payoutId)).toBe('ok');
});

test('a first method starts no hold while no money is at stake', async ({ market }) => {
  const { seller } = await saleAt(market, 'awaiting_payment');
  expect(await seller.api.overview.counts({})).toMatchObject({ needsPayoutMethod: false });
  expect(await seller.api.payouts.settings({})).toMatchObject({ savingStartsHold: false });
  expect(await setMethod(seller)).toMatchObject({ heldUntil: null, savingStartsHold: true });
});

test.for(['buyer', 'seller'] as const)(
  'a %s’s first method starts a hold while their order is in escrow',
  async (role, { market }) => {
    const sale = await saleAt(market, 'paid');
    expect(await sale[role].api.overview.counts({})).toMatchObject({ needsPayoutMethod: role === 'seller' });
    expect(await setMethod(sale[role])).toMatchObject({ heldUntil: market.clock.now() + HOLD_MS });
  },
);

test('a buyer who is owed a refund is prompted, and the refund waits for their method and its hold', async ({
  market,
}) => {
  const { buyer } = await saleAt(market, 'refunded');
  const id = await paymentTo(buyer);
  expect(await buyer.api.overview.counts({})).toMatchObject({ needsPayoutMethod: true });
  expect(await claim(market, id)).toBe('NO_PAYOUT_METHOD');

  await setMethod(buyer);

  expect(await buyer.api.overview.counts({})).toMatchObject({ needsPayoutMethod: false });
  await expectHeldUntil(market, id, market.clock.now() + HOLD_MS, 'method_changed');
});

test('an unverified seller’s payout waits 72 hours from auto-completion, however late the sweep', async ({
  market,
}) => {
  const { seller, id } = await saleAt(market, 'shipped', { seller: await payableTrader(market) });
  const completedAt = market.clock.now() + 7 * DAY_MS;
  market.clock.advance(8 * DAY_MS);
  await market.sweep();

  expect(await seller.api.orders.get({ id })).toMatchObject({ state: 'completed', payoutState: 'pending' });
  await expectHeldUntil(market, await paymentTo(seller), completedAt + HOLD_MS, 'auto_completed');
});

test('a verified seller’s does not', async ({ market }) => {
  const { seller } = await saleAt(market, 'shipped', { seller: await payableTrader(market) });
  await market.backend.db.updateTable('users').set({ kycStatus: 'verified' }).where('id', '=', seller.id).execute();
  market.clock.advance(7 * DAY_MS);
  await market.sweep();

  expect(await claim(market, await paymentTo(seller))).toBe('ok');
});
