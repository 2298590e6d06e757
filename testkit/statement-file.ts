import { bangkokClock, decimalBaht } from '@tackle/core';

/** A withdrawal is negative. */
export interface Movement {
  at: number;
  amountSatang: number;
  description?: string;
}

const twoDigits = (...parts: number[]) => parts.map((part) => String(part).padStart(2, '0'));

/** A CSV statement that gives times to the minute, as banks do. With a null opening it has no balance column. */
export function statementOf(movements: Movement[], openingSatang: number | null = 0): string {
  let balanceSatang = openingSatang ?? 0;
  const rows = movements.map(({ at, amountSatang, description = 'Transfer' }) => {
    const { day, month, year, hour, minute } = bangkokClock(at);
    const amount = decimalBaht(Math.abs(amountSatang));
    balanceSatang += amountSatang;
    const when = [twoDigits(day, month, year).join('/'), twoDigits(hour, minute).join(':')];
    return [...when, description, ...(amountSatang < 0 ? [amount, ''] : ['', amount]), decimalBaht(balanceSatang)];
  });
  return [['Date', 'Time', 'Description', 'Withdrawal', 'Deposit', 'Balance'], ...rows]
    .map((cells) => `${(openingSatang === null ? cells.slice(0, -1) : cells).join()}\r\n`)
    .join('');
}
