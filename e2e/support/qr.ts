import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import type { Person } from './person';

export async function decodeQr(picture: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Reads a screenshot of the QR, which has to be wholly in view without scrolling. */
export async function scanScreen(person: Person): Promise<string | undefined> {
  const qr = person.screen.getByRole('img', { name: /QR/ });
  await expect(qr).toBeInViewport({ ratio: 1 });
  return decodeQr(await qr.screenshot());
}

/** EMVCo's fields by tag, read without the code that wrote them. A field's value may hold further fields. */
export function fieldsOf(payload = ''): Record<string, string> {
  if (payload === '') return {};
  const end = 4 + Number(payload.slice(2, 4));
  return { [payload.slice(0, 2)]: payload.slice(4, end), ...fieldsOf(payload.slice(end)) };
}
