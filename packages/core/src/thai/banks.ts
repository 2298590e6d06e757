/** By the Bank of Thailand's three-digit code. */
export const banks = {
  '002': { en: 'Bangkok Bank', th: 'กรุงเทพ' },
  '004': { en: 'KBank', th: 'กสิกรไทย' },
  '006': { en: 'Krungthai', th: 'กรุงไทย' },
  '011': { en: 'ttb', th: 'ทีทีบี' },
  '014': { en: 'SCB', th: 'ไทยพาณิชย์' },
  '022': { en: 'CIMB Thai', th: 'ซีไอเอ็มบี ไทย' },
  '024': { en: 'UOB', th: 'ยูโอบี' },
  '025': { en: 'Krungsri', th: 'กรุงศรี' },
  '030': { en: 'GSB', th: 'ออมสิน' },
  '034': { en: 'BAAC', th: 'ธ.ก.ส.' },
  '067': { en: 'TISCO', th: 'ทิสโก้' },
  '069': { en: 'KKP', th: 'เกียรตินาคินภัทร' },
  '073': { en: 'LH Bank', th: 'แลนด์ แอนด์ เฮ้าส์' },
} as const;

export type BankCode = keyof typeof banks;
export const bankCodes = Object.keys(banks) as BankCode[];

/** All but the last four digits are hidden. */
export const maskNumber = (digits: string): string => digits.slice(-4).padStart(digits.length, '•');

/** `081-234-5678`: easier to retype, and a spreadsheet keeps it as text, with its leading zero. */
export const groupDigits = (digits: string): string => digits.replace(/^(.{3})(.+)(.{4})$/, '$1-$2-$3');
