import { bangkokTime, cleanDigits } from '@tackle/core';
import { type Cell, cellText } from '../sheets/rows';

export interface CalendarDay {
  /** Midnight in Bangkok. */
  startsAt: number;
  /** For a date in digits with the year last: the midnight that it means month first, or null if it cannot. */
  monthFirstAt?: number | null;
  /** What follows the date in its cell. */
  timeText: string;
}

const MONTH_NAMES = [
  'january jan มกราคม มค',
  'february feb กุมภาพันธ์ กพ',
  'march mar มีนาคม มีค',
  'april apr เมษายน เมย',
  'may พฤษภาคม พค',
  'june jun มิถุนายน มิย',
  'july jul กรกฎาคม กค',
  'august aug สิงหาคม สค',
  'september sep sept กันยายน กย',
  'october oct ตุลาคม ตค',
  'november nov พฤศจิกายน พย',
  'december dec ธันวาคม ธค',
];
const months = new Map(MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1])));

const MAX_LENGTH = 64;
/** 2543 in the Buddhist era is 2000. */
const FIRST_SHORT_BUDDHIST_YEAR = 43;
const BANGKOK_OFFSET_MINUTES = 7 * 60;

const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|วัน[ก-๎]+)\s*/;
const ERA = /[พค]\.\s?ศ\.\s*/;
const THEN_TIME = String.raw`(?:(?:t|,?\s+(?:-\s+|at\s+|เวลา\s*)?)(?<time>.+))?$`;
const NAME = '(?<month>[a-zก-๎][a-zก-๎. ]*?)';
const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const form = (pattern: string) => new RegExp(`^${pattern}${THEN_TIME}`);
const DAY_FIRST_DIGITS = form(String.raw`(?<day>\d{1,2})[/.-](?<month>\d{1,2})[/.-]${YEAR}`);
const DATE_FORMS = [
  DAY_FIRST_DIGITS,
  form(String.raw`(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})`),
  form(String.raw`(?<year>2[05]\d\d)(?<month>\d\d)(?<day>\d\d)`),
  form(String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?[\s/.-]*${NAME}[\s/,-]*${YEAR}`),
  form(String.raw`${NAME}\s*(?<day>\d{1,2})(?:st|nd|rd|th)?,?\s+(?<year>\d{4})`),
];
const TIME =
  /^(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?\s*(?:([ap])\.?m\.?|น\.?)?\s*(?:(z|utc|gmt)|(?:utc|gmt)?([+-])(\d\d?):?(\d\d)?)?$/;

function plainText(cell: Cell | undefined): string {
  const text = cellText(cell);
  return text.length > MAX_LENGTH ? '' : cleanDigits(text).toLowerCase().replace(/\s+/g, ' ');
}

function fullYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year >= FIRST_SHORT_BUDDHIST_YEAR ? 2500 : 2000);
}

const midnight = (year: number, month: number, day: number) =>
  bangkokTime({ year, month, day, hour: 0, minute: 0, second: 0 });

export function readDay(cell: Cell | undefined): CalendarDay | undefined {
  const text = plainText(cell).replace(WEEKDAY, '').replace(ERA, '');
  for (const dateForm of DATE_FORMS) {
    const parts = dateForm.exec(text)?.groups;
    if (!parts?.month || !parts.year) continue;
    const [year, day] = [fullYear(parts.year), Number(parts.day)];
    const month = months.get(parts.month.replace(/[. ]/g, '')) ?? Number(parts.month);
    const startsAt = midnight(year, month, day);
    if (startsAt === undefined) return undefined;
    const monthFirstAt = dateForm === DAY_FIRST_DIGITS ? (midnight(year, day, month) ?? null) : undefined;
    return { startsAt, monthFirstAt, timeText: parts.time ?? '' };
  }
  return undefined;
}

/** Milliseconds after Bangkok's midnight. A time in another zone may fall outside the day. */
export function readTime(cell: Cell): number | undefined {
  // 9.15 could be a quarter past nine or a number of days.
  if (typeof cell === 'number') return undefined;
  const parts = TIME.exec(plainText(cell)) ?? TIME.exec(readDay(cell)?.timeText ?? '');
  if (!parts) return undefined;
  const part = (index: number) => Number(parts[index] ?? 0);
  const [hour, minute, second] = [part(1), part(2), part(3)];
  const [half, utc, zoneSign] = parts.slice(4);
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return undefined;

  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const zoneMinutes = (zoneSign === '-' ? -1 : 1) * (part(7) * 60 + part(8));
  const shiftMinutes = utc || zoneSign ? BANGKOK_OFFSET_MINUTES - zoneMinutes : 0;
  return ((hourOfDay * 60 + minute + shiftMinutes) * 60 + second) * 1000;
}
