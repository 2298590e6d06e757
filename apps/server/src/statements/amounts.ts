import { cleanDigits, parseBaht } from '@tackle/core';
import type { Cell } from '../sheets/rows';

export interface Amount {
  /** Never negative. */
  satang: number;
  /** Only if the cell shows one. */
  sign?: 1 | -1;
  /** The decimal mark that the spelling implies. */
  mark?: '.' | ',';
}

const MAX_LENGTH = 40;
const BLANK = /^[-–—]?$/;
const CURRENCY = /฿|thb|baht|บาท|บ\.|\.-$/g;
const SIGNED = /^(?:(\+|cr)|(-|dr))?([\d.,]+)(?:(\+|cr\.?)|(-|dr\.?))?$/;
const SPACED_THOUSANDS = /(?<=\d)[ '’](?=\d{3}(?!\d))/g;
const DECIMAL_COMMA = /^(?:\d+|\d{1,3}(?:\.\d{3})+),\d{1,2}$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Undefined for a blank cell. */
export function readAmount(cell: Cell = ''): Amount | 'bad_amount' | 'ambiguous_amount' | undefined {
  if (typeof cell === 'number') return fromNumber(cell);
  if (typeof cell !== 'string' || cell.length > MAX_LENGTH) return 'bad_amount';
  if (BLANK.test(cell)) return undefined;

  const text = cleanDigits(cell)
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(SPACED_THOUSANDS, '')
    .replace(/(?<!\d)\s+|\s+(?!\d)/g, '')
    .replace(/[−–]/, '-')
    .replace(/^\((.*)\)$/, '-$1');
  if (BLANK.test(text)) return undefined;
  const [, plusBefore, minusBefore, digits, plusAfter, minusAfter] = SIGNED.exec(text) ?? [];
  const [isPlus, isMinus] = [plusBefore ?? plusAfter, minusBefore ?? minusAfter];
  if (digits === undefined || (isPlus && isMinus)) return 'bad_amount';
  if (THOUSANDS_OR_DECIMALS.test(digits)) return 'ambiguous_amount';

  const hasDecimalComma = DECIMAL_COMMA.test(digits);
  const pointed = hasDecimalComma ? digits.replaceAll('.', '').replace(',', '.') : digits;
  const satang = parseBaht(pointed.replace(/^\./, '0.').replace(/(?<=\.\d\d)0+$/, ''));
  if (satang === undefined) return 'bad_amount';
  const sign = isMinus ? -1 : isPlus ? 1 : undefined;
  return { satang, sign, mark: hasDecimalComma ? ',' : /[.,]/.test(digits) ? '.' : undefined };
}

function fromNumber(baht: number): Amount | 'bad_amount' {
  const exact = Math.abs(baht) * 100;
  const satang = Math.round(exact);
  // Formulas leave float noise, which is far less than a tenth of a satang.
  if (!Number.isSafeInteger(satang) || Math.abs(exact - satang) > 0.01) return 'bad_amount';
  return { satang, sign: baht < 0 ? -1 : undefined };
}
