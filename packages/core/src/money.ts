import { cleanDigits } from './thai/text';

const BASIS_POINTS = 10_000;
const CURRENCY_MARKS = /^(?:฿|thb)\s*|\s*(?:\.-|฿|บาท|บ\.?|baht|thb)$/gi;
// A comma must group thousands: "12,50" could mean 12.50 or 1,250.
const AMOUNT = /^(\d{1,12}|\d{1,3}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/;

/** Reads baht as people type it (`1,200`, `฿1200`, `๑๒๐๐`, `1200.-`). Undefined when it is not clearly an amount. */
export function parseBaht(typed: string): number | undefined {
  const [, baht, fraction = ''] = AMOUNT.exec(cleanDigits(typed).replace(CURRENCY_MARKS, '')) ?? [];
  if (baht === undefined) return undefined;
  return Number(baht.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** `1250.00`, by integer arithmetic. */
export function decimalBaht(satang: number): string {
  const size = Math.abs(satang);
  return `${satang < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

/** `฿1,250.00`, for wherever money changes hands. */
export function formatExactBaht(satang: number): string {
  const grouped = decimalBaht(Math.abs(satang)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${satang < 0 ? '-' : ''}฿${grouped}`;
}

/** `฿1,250`, with satang only when there are some. */
export const formatBaht = (satang: number): string => formatExactBaht(satang).replace(/\.00$/, '');

/** The fee is on the item price alone and rounds down, in the seller's favour. */
export const feeSatangOf = (itemSatang: number, feeBasisPoints: number): number =>
  Math.floor((itemSatang * feeBasisPoints) / BASIS_POINTS);
