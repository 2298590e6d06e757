import { assert, expect, test } from 'vitest';
import { isNationalId, type Payee, parseBillerId, parsePromptPayId, promptPayPayload, TEST_PAYEE } from '../src';

/** CRC-16/CCITT-FALSE bit by bit, sharing nothing with the library that the product uses. */
function crcOf(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function tagsOf(text = ''): Record<string, string> {
  if (text === '') return {};
  const end = 4 + Number(text.slice(2, 4));
  assert(end <= text.length, `Tag ${text.slice(0, 2)} runs past the end`);
  return { [text.slice(0, 2)]: text.slice(4, end), ...tagsOf(text.slice(end)) };
}

function tagsFor(payee: Payee | undefined) {
  assert(payee);
  return tagsOf(promptPayPayload(payee, 125_000, 'ABCDE12345'));
}

const COMMON_TAGS = { '00': '01', '01': '12', 53: '764', 54: '1250.00', 58: 'TH', 63: expect.any(String) };

test('every payload ends in its CRC, zero-padded', () => {
  expect(crcOf('123456789')).toBe('29B1');
  const payloads = Array.from({ length: 500 }, (_, index) => promptPayPayload(TEST_PAYEE, 100 + index, 'ABCDE12345'));

  for (const payload of payloads) expect(payload.slice(-8)).toBe(`6304${crcOf(payload.slice(0, -4))}`);
  expect(payloads.some((payload) => payload.at(-4) === '0')).toBe(true);
});

test.for([
  ['081-234-5678', '01', '0066812345678'],
  ['+66 081 234 5678', '01', '0066812345678'],
  ['๐๘๑๒๓๔๕๖๗๘', '01', '0066812345678'],
  ['0-1055-50123-45-1', '02', '0105550123451'],
  ['140000812345678', '03', '140000812345678'],
] as const)('the receiving ID %s goes in tag 29.%s as %s', ([typed, subtag, value]) => {
  const { 29: account, ...others } = tagsFor(parsePromptPayId(typed));
  expect(tagsOf(account)).toEqual({ '00': 'A000000677010111', [subtag]: value });
  expect(others).toEqual({ ...COMMON_TAGS, 62: '0510ABCDE12345' });
});

test('a biller ID goes in tag 30, with the reference as ref1', () => {
  const { 30: account, ...others } = tagsFor(parseBillerId('010555012345101'));
  expect(tagsOf(account)).toEqual({ '00': 'A000000677010112', '01': '010555012345101', '02': 'ABCDE12345' });
  expect(others).toEqual(COMMON_TAGS);
});

test('a bank account, a landline and a 13-digit biller ID make no QR', () => {
  expect(parsePromptPayId('123-4-56789-0')).toBeUndefined();
  expect(parsePromptPayId('02-123-4567')).toBeUndefined();
  expect(parseBillerId('0105550123451')).toBeUndefined();
});

test('no bank can register the test ID', () => {
  expect(isNationalId(TEST_PAYEE.id)).toBe(false);
});
