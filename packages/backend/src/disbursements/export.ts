import { bangkokClock, banks, decimalBaht, groupDigits, limits, type ToPay, type ToPayStage } from '@tackle/core';
import Papa from 'papaparse';
import { logStaffAction } from '../audit';
import { type Backend, letOthersRun, transact } from '../backend';
import { listToPay } from './queue';

// Without it, Excel reads Thai text in the machine's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run `=1+1`, and turn `0812345678`, `12E3` or `1/2` into a number or a date. */
const asText = (text: string | null | undefined) =>
  text && /^\s*[=+\-@\d＝＋－＠.(]|^(true|false)$/i.test(text) ? `'${text}` : (text ?? '');

function timeOf(timeMs: number | null | undefined): string {
  if (!timeMs) return '';
  const { year, ...clock } = bangkokClock(timeMs);
  const [month, day, hour, minute] = [clock.month, clock.day, clock.hour, clock.minute].map((part) =>
    String(part).padStart(2, '0'),
  );
  return `${year}-${month}-${day} ${hour}:${minute}`;
}

const columns: Record<string, (row: ToPay) => string> = {
  created: (row) => timeOf(row.createdAt),
  kind: (row) => row.kind,
  state: (row) => row.state,
  order_reference: (row) => asText(row.payRef),
  item: (row) => asText(row.title),
  recipient: (row) => asText(row.recipient.displayName),
  amount_baht: (row) => decimalBaht(row.amountSatang),
  fee_baht: (row) => decimalBaht(row.feeSatang),
  bank: ({ destination }) => (destination?.bankCode ? banks[destination.bankCode].en : destination ? 'PromptPay' : ''),
  account_name: (row) => asText(row.destination?.accountName),
  number: ({ destination }) => groupDigits(destination?.accountNumber ?? destination?.promptpayId ?? ''),
  held_until: (row) => timeOf(row.hold?.until),
  warnings: (row) => row.warnings.join(' '),
  claimed_by: (row) => asText(row.claimedBy?.displayName),
  sent: (row) => timeOf(row.sentAt),
  bank_reference: (row) => asText(row.bankRef),
};

export async function exportToPay(backend: Backend, staffId: string, stage: ToPayStage = 'ready') {
  const table = [Object.keys(columns)];
  let cursor: string | undefined;
  do {
    const page = await listToPay(backend, staffId, { stage, cursor, limit: limits.pageSize.max });
    table.push(...page.items.map((row) => Object.values(columns).map((cell) => cell(row))));
    cursor = page.nextCursor ?? undefined;
    await letOthersRun();
  } while (cursor);

  await transact(backend, (tx) => logStaffAction(tx, staffId, { action: 'disbursements_exported', targetId: stage }));
  return {
    fileName: `payments-${stage}-${timeOf(backend.now()).slice(0, 10)}.csv`,
    csv: `${BYTE_ORDER_MARK}${Papa.unparse(table)}\r\n`,
  };
}
