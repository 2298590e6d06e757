import type { Language } from './enums';

/** What can be wrong with one row of a CSV file or a workbook. `{value}` stands for the cell as it was read. */
const lineTexts = {
  bad_date: { en: '“{value}” is not a date in the form day/month/year.', th: '“{value}” ไม่ใช่วันที่ในรูปแบบ วัน/เดือน/ปี' },
  bad_amount: { en: '“{value}” is not an amount.', th: '“{value}” ไม่ใช่จำนวนเงิน' },
} satisfies Record<string, Record<Language, string>>;

export interface LineProblem {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  line: number;
  code: keyof typeof lineTexts;
  value?: string;
}

export function describeLineProblem({ line, code, value = '' }: LineProblem, language: Language): string {
  const cause = lineTexts[code][language].replace('{value}', () => value);
  return `${language === 'th' ? 'บรรทัด' : 'Line'} ${line}: ${cause}`;
}
