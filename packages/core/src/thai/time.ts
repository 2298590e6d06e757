import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { cleanDigits } from './text';

// Thailand has no daylight saving, so a fixed offset is exact and needs no Intl, whose Thai dates vary by engine.
const BANGKOK_OFFSET_MS = 7 * HOUR_MS;
export const BUDDHIST_ERA_OFFSET = 543;
const FIRST_BUDDHIST_YEAR = 2400;

export interface WallClock {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

export function bangkokClock(timeMs: number): WallClock {
  const shifted = new Date(timeMs + BANGKOK_OFFSET_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

/** A number for the calendar day in Bangkok. */
export const bangkokDay = (timeMs: number): number => Math.floor((timeMs + BANGKOK_OFFSET_MS) / DAY_MS);

/** Minutes after midnight in Bangkok. Hours that close earlier than they open run through the night. */
export interface OpeningHours {
  opensMinute: number;
  closesMinute: number;
}

export function isOpenAt({ opensMinute, closesMinute }: OpeningHours, timeMs: number): boolean {
  const minute = ((timeMs + BANGKOK_OFFSET_MS) % DAY_MS) / MINUTE_MS;
  const [hasOpened, hasNotClosed] = [minute >= opensMinute, minute < closesMinute];
  return opensMinute < closesMinute ? hasOpened && hasNotClosed : hasOpened || hasNotClosed;
}

/** The instant of a Bangkok wall-clock time in either era, or undefined if the calendar has no such moment. */
export function bangkokTime(clock: WallClock): number | undefined {
  const year = clock.year >= FIRST_BUDDHIST_YEAR ? clock.year - BUDDHIST_ERA_OFFSET : clock.year;
  const timeMs = Date.UTC(year, clock.month - 1, clock.day, clock.hour, clock.minute, clock.second) - BANGKOK_OFFSET_MS;
  const readBack = bangkokClock(timeMs);
  const exists = (['month', 'day', 'hour', 'minute', 'second'] as const).every(
    (part) => readBack[part] === clock[part],
  );
  return exists ? timeMs : undefined;
}

const DAY_FIRST = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}),?\s+(\d{1,2})[:.](\d{2})(?::(\d{2}))?(?:\s*น\.?)?$/;

/** Reads `10/06/2567 13:13` or `10/06/2024 13:13:20` as Bangkok time. */
export function parseBangkokTime(typed: string): number | undefined {
  const parts = DAY_FIRST.exec(cleanDigits(typed));
  if (!parts) return undefined;
  const part = (index: number) => Number(parts[index] ?? 0);
  return bangkokTime({ day: part(1), month: part(2), year: part(3), hour: part(4), minute: part(5), second: part(6) });
}
