const THAI_ZERO = 0x0e50;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Thai and full-width digits become ASCII, and invisible characters from pasting go. */
export const cleanDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .trim();

/** A phone, ID or tracking number without the separators that people type into it. */
export const compactCode = (typed: string): string =>
  cleanDigits(typed)
    .replace(/[\s\-\u2010-\u2015.()]/g, '')
    .toUpperCase();

/** Unites the key sequences that draw the same Thai word, which Unicode normalisation does not. */
export const foldThai = (typed: string): string =>
  cleanDigits(typed)
    .toLowerCase()
    .replaceAll('เเ', 'แ')
    .replace(/([\u0e31\u0e34-\u0e3a\u0e47-\u0e4e])\1+/g, '$1')
    .replace(/([\u0e48-\u0e4b])([\u0e31\u0e34-\u0e39])/g, '$2$1')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32([\u0e48-\u0e4b]?)/g, '$1$2\u0e33');
