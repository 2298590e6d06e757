import { bangkokClock, decimalBaht } from '@tackle/core';

/** A withdrawal is negative. */
export type Movement = [at: number, amountSatang: number, description: string];

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function statementText(openingSatang: number, movements: Movement[]): string {
  let balanceSatang = openingSatang;
  const rows = movements.map(([at, amountSatang, description]) => {
    const { day, month, year, hour, minute } = bangkokClock(at);
    const amount = decimalBaht(Math.abs(amountSatang));
    balanceSatang += amountSatang;
    return [
      `${twoDigits(day)}/${twoDigits(month)}/${year}`,
      `${twoDigits(hour)}:${twoDigits(minute)}`,
      ...(amountSatang < 0 ? [amount, ''] : ['', amount]),
      decimalBaht(balanceSatang),
      description,
    ].join();
  });
  return ['Date,Time,Withdrawal,Deposit,Outstanding Balance,Description', ...rows].join('\r\n');
}
