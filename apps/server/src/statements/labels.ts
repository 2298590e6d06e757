import { foldThai } from '@tackle/core';
import type { Cell } from '../sheets/rows';

/** What banks call their columns. Letter case, spaces, punctuation and a unit such as "(บาท)" do not matter. */
const columnLabels = {
  transactionDate: `transaction date, trans date, tran date, txn date, tr date, transaction date time,
    transaction date and time, วันที่ทำรายการ, วันทำรายการ, วันที่รายการ, วันเวลาทำรายการ, วันที่และเวลาทำรายการ,
    วันที่เวลาทำรายการ, วันเวลาที่ทำรายการ, วันและเวลาที่ทำรายการ`,
  date: `date, date time, date and time, timestamp, posting date, post date, posted date, booking date,
    วันที่, วัน, วันเดือนปี, ว/ด/ป, วันเวลา, วันที่เวลา, วันที่และเวลา, วันและเวลา`,
  valueDate: 'value date, effective date, eff date, วันที่มีผล, วันที่รายการมีผล',
  time: `time, transaction time, trans time, txn time, posting time, time/eff date, time/effective date,
    เวลา, เวลาทำรายการ, เวลาที่ทำรายการ, เวลา/วันที่มีผล`,
  deposit: `deposit, deposits, deposit amount, credit, credits, credit amount, cr, money in, paid in, amount in,
    ฝาก, ฝากเงิน, เงินฝาก, รายการฝาก, ยอดฝาก, เงินเข้า, ยอดเงินเข้า, เครดิต, เข้าบัญชี, จำนวนเงินฝาก, จำนวนเงินเข้าบัญชี,
    จำนวนเงินนำฝากเข้าบัญชี`,
  withdrawal: `withdrawal, withdrawals, withdraw, withdrawal amount, debit, debits, debit amount, dr, money out,
    paid out, amount out, ถอน, ถอนเงิน, เงินถอน, รายการถอน, ยอดถอน, เงินออก, ยอดเงินออก, เดบิต, หักบัญชี, จำนวนเงินถอน,
    จำนวนเงินหักบัญชี`,
  amount: 'amount, transaction amount, txn amount, จำนวนเงิน, ยอดเงิน, ยอดทำรายการ',
  /** The direction if there is an amount column, and otherwise the amount. */
  eitherWay: `withdrawal/deposit, deposit/withdrawal, debit/credit, credit/debit, dr/cr, cr/dr, d/c, c/d, direction,
    debit/credit indicator, ถอน/ฝาก, ฝาก/ถอน, ถอนเงิน/ฝากเงิน, ฝากเงิน/ถอนเงิน, เดบิต/เครดิต, เครดิต/เดบิต, ลูกหนี้/เจ้าหนี้`,
  balance: `balance, outstanding balance, running balance, ledger balance, balance amount, account balance,
    closing balance, ยอดคงเหลือ, คงเหลือ, ยอดเงินคงเหลือ, เงินคงเหลือ`,
  /** Describes the movement, and may name its direction. */
  kind: `type, transaction, transaction type, tr description, รายการ, ประเภท, ประเภทรายการ`,
  description: `description, descriptions, transaction description, detail, details, transaction details, particulars,
    narrative, memo, note, notes, remark, remarks, payer, payer name, sender, sender name, from, counterparty,
    reference, reference no, reference number, ref, ref no, description/cheque no, รายละเอียด, รายละเอียดรายการ,
    รายละเอียดการทำรายการ, รายละเอียด/หมายเลขเช็ค, คำอธิบาย, หมายเหตุ, บันทึกช่วยจำ, ผู้โอน, ชื่อผู้โอน, ชื่อผู้ชำระ, อ้างอิง,
    เลขที่อ้างอิง, หมายเลขอ้างอิง, รหัสอ้างอิง`,
};
export type ColumnRole = keyof typeof columnLabels;

const directionLabels = {
  in: `cr, c, credit, in, deposit, transfer in, transfer deposit, interest, ฝาก, ฝากเงิน, ฝากเงินสด, เข้า, เงินเข้า,
    เงินโอนเข้า, รับโอน, รับโอนเงิน, รับเงินโอน, เครดิต, ดอกเบี้ย`,
  out: `dr, d, db, debit, out, withdrawal, withdraw, transfer out, transfer withdrawal, fee, ถอน, ถอนเงิน, ถอนเงินสด,
    ออก, เงินออก, โอนออก, โอนเงินออก, เดบิต, ค่าธรรมเนียม`,
};

/** Rows that restate money and move none. */
const summaryLabels = {
  opening: `opening balance, beginning balance, previous balance, balance brought forward, brought forward,
    balance forward, b/f, balance b/f, ยอดยกมา, ยกมา, ยอดคงเหลือยกมา, ยอดเงินคงเหลือยกมา`,
  closing: `closing balance, ending balance, available balance, ledger balance, balance carried forward,
    carried forward, c/f, balance c/f, balance, ยอดยกไป, ยกไป, ยอดคงเหลือยกไป, ยอดคงเหลือ, ยอดเงินคงเหลือ`,
  footer: `printed, printed on, printed at, print date, generated, generated on, generated at, exported, exported on,
    exported at, export date, as of, page, page of, วันที่พิมพ์, พิมพ์เมื่อ, ข้อมูล ณ วันที่, หน้า, หน้าที่`,
};
// Spelled out, so that a payer called Total Fishing is not taken for a total.
const TOTAL =
  /^(?:grand|sub|page|daily|ยอด)?(?:totals?|sum|summary|รวม|สรุป)(?:of|amounts?|deposits?|withdrawals?|credits?|debits?|items?|rows?|records?|transactions?|ยอด|เงิน|ฝาก|ถอน|เข้า|ออก|รายการ|จ\u0e33นวน|ทั้งหมด|ทั้งสิ้น|สุทธิ)*$/;
export type Summary = keyof typeof summaryLabels | 'total';

const MAX_LABEL_LENGTH = 80;
const NOT_LETTERS = /[^\p{L}\p{M}]/gu;
const UNIT = /(?:thb|baht|บาท)$/;

const keyOf = (label: string): string => foldThai(label).replace(NOT_LETTERS, '').replace(UNIT, '');

/** The whole label, then without its brackets, then each language of a bilingual one. */
function keysOf(cell: Cell | undefined): string[] {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_LABEL_LENGTH) return [];
  const bare = keyOf(cell.replace(/\(.*?\)/g, ''));
  const [thai, english] = [bare.replace(/[a-z]/g, ''), bare.replace(/[^a-z]/g, '')];
  return [keyOf(cell), bare, thai.replace(UNIT, ''), english.replace(UNIT, '')];
}

function indexOf<Meaning extends string>(table: Record<Meaning, string>): Map<string, Meaning> {
  const meanings = Object.keys(table) as Meaning[];
  return new Map(meanings.flatMap((meaning) => table[meaning].split(',').map((label) => [keyOf(label), meaning])));
}

const columns = indexOf(columnLabels);
const directions = indexOf(directionLabels);
const summaries = indexOf(summaryLabels);

export const columnRoleOf = (cell: Cell): ColumnRole | undefined =>
  keysOf(cell)
    .map((key) => columns.get(key))
    .find(Boolean);

export function directionOf(cell: Cell | undefined): 1 | -1 | undefined {
  if (cell === '+' || cell === '-') return cell === '+' ? 1 : -1;
  const direction = directions.get(keysOf(cell)[0] ?? '');
  return direction && (direction === 'in' ? 1 : -1);
}

export function summaryOf(cells: Cell[]): Summary | undefined {
  const keys = cells.flatMap((cell) => keysOf(cell).slice(0, 2));
  return keys.map((key) => summaries.get(key) ?? (TOTAL.test(key) ? 'total' : undefined)).find(Boolean);
}
