import { expect } from '@playwright/test';
import { API_PREFIX, decimalBaht, type Order } from '@tackle/core';
import { type Market, PASSWORD } from '../../testkit/market';
import type { ScriptedUser } from '../../testkit/user';
import type { Person, PickedFile } from './person';

export const WITH_BANK_FEED = {
  PROMPTPAY_BILLER_ID: '010555512345601',
  BANK_FEED_TOKEN: 'a-secret-that-only-the-bank-knows',
};

/** SCB's payment confirmation, for a buyer who has just paid the order's QR. */
export async function bankReports(market: Market, { totalSatang, payRef }: Order) {
  const response = await fetch(`${market.url}${API_PREFIX}/bank/scb/${WITH_BANK_FEED.BANK_FEED_TOKEN}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      transactionId: `SCB${payRef}`,
      amount: decimalBaht(totalSatang),
      transactionDateandTime: new Date(market.clock.now()).toISOString(),
      currencyCode: '764',
      billPaymentRef1: payRef,
      payeeProxyId: WITH_BANK_FEED.PROMPTPAY_BILLER_ID,
      payerName: 'วิภาวดี ใจดี',
    }),
  });
  expect(await response.json()).toMatchObject({ resCode: '00' });
}

export const csvFile = (content: string | Buffer): PickedFile => ({
  name: 'statement.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

export const chooseStatement = (staff: Person, file: PickedFile) =>
  staff.pickFiles(staff.control(/^Choose (a|another) file$/), [file]);

/** From any screen that offers an import, and back to it. */
export async function importStatement(staff: Person, text: string) {
  await staff.touch(staff.control('Import statement').last());
  await chooseStatement(staff, csvFile(text));
  await staff.press('Import');
  await staff.press('Done');
}

export const setPromptPay = (user: ScriptedUser) =>
  user.api.payouts.setMethod({ kind: 'promptpay', promptpayId: '0898765432', password: PASSWORD });

/** Someone who set a payout method before any money depended on it, so that nothing is put on hold. */
export async function payableTrader(market: Market): Promise<ScriptedUser> {
  const trader = await market.trader('ร้านลุงชัย');
  await setPromptPay(trader);
  return trader;
}
