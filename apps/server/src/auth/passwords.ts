import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

/** 32 MB for each hash. A hash records its cost, so this can be raised later. */
export const PASSWORD_COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };

// Leaves half of Node's thread pool to files, photos and tokens during a rush of sign-ins.
const inTurn = pLimit(2);

const stretch = (password: string, salt: string, cost: ScryptCost) =>
  inTurn(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        const options = { ...cost, maxmem: 256 * cost.N * cost.r };
        scrypt(password, salt, 32, options, (error, hash) => (error ? reject(error) : resolve(hash)));
      }),
  );

export async function hashPassword(password: string, cost: ScryptCost): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const hash = await stretch(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, hash.toString('base64url')].join('$');
}

export async function passwordMatches(password: string, stored: string): Promise<boolean> {
  const [, N, r, p, salt = '', hash = ''] = stored.split('$');
  const actual = await stretch(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(actual, Buffer.from(hash, 'base64url'));
}
