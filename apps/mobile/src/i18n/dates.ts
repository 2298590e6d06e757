import { BUDDHIST_ERA_OFFSET, bangkokClock, type Language } from '@tackle/core';

const months = {
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  th: ['ม.ค.', 'ก.พ.', 'มี.ค.', 'เม.ย.', 'พ.ค.', 'มิ.ย.', 'ก.ค.', 'ส.ค.', 'ก.ย.', 'ต.ค.', 'พ.ย.', 'ธ.ค.'],
};

const twoDigits = (value: number) => String(value).padStart(2, '0');

function partsOf(timeMs: number, language: Language) {
  const { year, month, day, hour, minute } = bangkokClock(timeMs);
  return {
    day,
    month,
    year: language === 'th' ? year + BUDDHIST_ERA_OFFSET : year,
    time: `${twoDigits(hour)}:${twoDigits(minute)}`,
  };
}

export function formatDate(timeMs: number, language: Language): string {
  const { day, month, year } = partsOf(timeMs, language);
  return `${day} ${months[language][month - 1]} ${year}`;
}

export function formatDateTime(timeMs: number, language: Language): string {
  const { time } = partsOf(timeMs, language);
  const date = formatDate(timeMs, language);
  return language === 'th' ? `${date} ${time}\u00a0น.` : `${date}, ${time}`;
}

/** In the form that `parseBangkokTime` reads back. */
export function formatForTyping(timeMs: number, language: Language): string {
  const { day, month, year, time } = partsOf(timeMs, language);
  return `${twoDigits(day)}/${twoDigits(month)}/${year} ${time}`;
}

export const formatTimeOfDay = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}
