import { encode, tag, withCrcTag } from 'promptparse';
import { decimalBaht } from './money';
import { isMobile, isNationalId, nationalPhone } from './thai/identifiers';
import { compactCode } from './thai/text';

export interface Payee {
  kind: 'mobile' | 'national_id' | 'wallet' | 'biller';
  id: string;
  /** SCB sends its callback only for a QR whose third reference starts with the prefix that it assigned. */
  ref3?: string;
}

/** Its check digit is wrong, so no bank can register it and a test QR can never be paid. */
export const TEST_PAYEE: Payee = { kind: 'national_id', id: '0000000000000' };

const TRANSFER_APPLICATION = 'A000000677010111';
const BILL_APPLICATION = 'A000000677010112';
const SINGLE_SALE = '12';
const BAHT = '764';

/** A mobile number, a national or tax ID, or an e-wallet ID. Bank apps refuse a QR that names a bank account. */
export function parsePromptPayId(typed: string): Payee | undefined {
  const id = compactCode(typed);
  const phone = nationalPhone(typed);
  // 0066 and nine digits could also pass as a tax ID, but no tax ID starts with 00.
  if (isMobile(phone)) return { kind: 'mobile', id: phone };
  if (isNationalId(id)) return { kind: 'national_id', id };
  return /^\d{15}$/.test(id) ? { kind: 'wallet', id } : undefined;
}

export function parseBillerId(typed: string): Payee | undefined {
  const id = compactCode(typed);
  return /^\d{15}$/.test(id) ? { kind: 'biller', id } : undefined;
}

function accountTag({ kind, id }: Payee, payRef = '') {
  if (kind === 'biller') return tag('30', encode([tag('00', BILL_APPLICATION), tag('01', id), tag('02', payRef)]));
  const proxy = { mobile: tag('01', `0066${id.slice(1)}`), national_id: tag('02', id), wallet: tag('03', id) }[kind];
  return tag('29', encode([tag('00', TRANSFER_APPLICATION), proxy]));
}

/** The EMVCo merchant-presented payload. A biller's bank sends `payRef` back; with a plain ID it may never return. */
export function promptPayPayload(payee: Payee, amountSatang: number, payRef?: string): string {
  const tags = [
    tag('00', '01'),
    tag('01', SINGLE_SALE),
    accountTag(payee, payRef),
    tag('53', BAHT),
    tag('54', decimalBaht(amountSatang)),
    tag('58', 'TH'),
  ];
  if (payee.kind !== 'biller' && payRef) tags.push(tag('62', encode([tag('05', payRef)])));
  if (payee.kind === 'biller' && payee.ref3) tags.push(tag('62', encode([tag('07', payee.ref3)])));
  return withCrcTag(encode(tags), '63');
}
