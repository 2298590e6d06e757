import { readFile } from 'node:fs/promises';
import {
  contract,
  createHttpClient,
  refusalFromBody,
  type SheetEncoding,
  type StatementResult,
  statementView,
  type TransferFields,
} from '@tackle/core';
import type { Market } from './market';
import { call } from './raw-http';
import { replyFaults } from './replies';
import { type Movement, statementOf } from './statement-file';
import type { ScriptedUser } from './user';

export const WITH_FEED = { BANK_FEED_TOKEN: 'only-the-bank-knows-this' };

export const feedTransfer = (market: Market, fields: TransferFields, token = WITH_FEED.BANK_FEED_TOKEN) =>
  createHttpClient(contract, market.url, { headers: { authorization: `Bearer ${token}` } }).payments.feed(fields);

export const SAMPLE_BANKS = ['kbank', 'scb', 'bangkok-bank'] as const;

export const sampleStatement = (bank: (typeof SAMPLE_BANKS)[number]): Promise<Buffer> =>
  readFile(new URL(`fixtures/statements/${bank}.csv`, import.meta.url));

/** Throws the server's refusal, as the typed client does. */
export async function uploadStatement(
  market: Market,
  file: string | Uint8Array,
  { as, dryRun = false, encoding }: { as?: ScriptedUser; dryRun?: boolean; encoding?: SheetEncoding } = {},
): Promise<StatementResult> {
  const { status, body } = await call(market, `POST /admin/statements?dryRun=${dryRun}&encoding=${encoding ?? ''}`, {
    as: as ?? (await market.staff()),
    body: Buffer.from(file),
  });
  if (status !== 200) throw refusalFromBody(body);
  const faults = replyFaults(statementView, body);
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return statementView.cast(body);
}

/** The truth that the books are held against: what really happened in the account, in time order. */
export class BankAccount {
  readonly movements: Movement[] = [];

  constructor(readonly openingSatang = 0) {}

  balanceBefore(index = this.movements.length): number {
    return this.movements.slice(0, index).reduce((sum, { amountSatang }) => sum + amountSatang, this.openingSatang);
  }

  /** Of the movements from one index up to another. */
  statement({ from = 0, to = this.movements.length, balances = true } = {}): string {
    return statementOf(this.movements.slice(from, to), balances ? this.balanceBefore(from) : null);
  }
}
