import { compactCode } from './text';

/** The national form, `0812345678`, of a number typed with separators, Thai digits or +66. */
export const nationalPhone = (typed: string): string =>
  compactCode(typed).replace(/^(?:\+66|0066|66(?=\d{8,10}$))0?/, '0');

export const isMobile = (phone: string): boolean => /^0[689]\d{8}$/.test(phone);

export const isPhone = (phone: string): boolean => isMobile(phone) || /^0[2-57]\d{7}$/.test(phone);

/** National IDs and tax IDs share one check digit. */
export function isNationalId(typed: string): boolean {
  const id = compactCode(typed);
  if (!/^\d{13}$/.test(id)) return false;
  const sum = [...id.slice(0, 12)].reduce((total, digit, index) => total + Number(digit) * (13 - index), 0);
  return (11 - (sum % 11)) % 10 === Number(id[12]);
}
