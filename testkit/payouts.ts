import type { ToPay } from '@tackle/core';
import { type Market, PASSWORD } from './market';
import { type Sale, saleAt } from './trade';
import type { ScriptedUser } from './user';

export const PROMPTPAY = { kind: 'promptpay', promptpayId: '0861112233' } as const;
export const BANK_ACCOUNT = {
  kind: 'bank',
  bankCode: '004',
  accountNumber: '0123456789',
  accountName: 'ชัย ใจดี',
} as const;

type Method = Omit<Parameters<ScriptedUser['api']['payouts']['setMethod']>[0], 'password'>;

export const setMethod = (user: ScriptedUser, method: Method = PROMPTPAY) =>
  user.api.payouts.setMethod({ ...method, password: PASSWORD });

/** Their method is saved before any money is at stake, so nothing holds a payment to them. */
export async function payableTrader(market: Market, method?: Method, displayName?: string): Promise<ScriptedUser> {
  const user = await market.trader(displayName);
  await setMethod(user, method);
  return user;
}

/** The id of the newest payment that is owed or sent to the user. */
export async function paymentTo(user: ScriptedUser): Promise<string> {
  const [newest] = (await user.api.payouts.mine({})).items;
  if (!newest) throw new Error('Nothing is owed to this user.');
  return newest.id;
}

/** A completed sale whose payout can be claimed at once. */
export async function payoutDue(
  market: Market,
  given: Parameters<typeof saleAt>[2] = {},
): Promise<Sale & { payoutId: string }> {
  const sale = await saleAt(market, 'completed', { ...given, seller: given.seller ?? (await payableTrader(market)) });
  return { ...sale, payoutId: await paymentTo(sale.seller) };
}

export async function sendPayment(market: Market, id: string, bankRef = `OUT-${id}`): Promise<ToPay> {
  const { disbursements } = (await market.staff()).api;
  await disbursements.claim({ id });
  return disbursements.markSent({ id, bankRef });
}
