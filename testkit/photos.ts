import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

export const canvas = (width: number, height: number, background = '#2a7f9e'): Sharp =>
  sharp({ create: { width, height, channels: 3, background } });

export const photoBytes = (width = 64, height = 48): Promise<Buffer> => canvas(width, height).jpeg().toBuffer();

/** Red on the left and blue on the right, so that a turn shows. */
export async function twoTone(width: number, height: number): Promise<Sharp> {
  const leftHalf = await canvas(width / 2, height, '#f00')
    .png()
    .toBuffer();
  return canvas(width, height, '#00f').composite([{ input: leftHalf, left: 0, top: 0 }]);
}

/** `twoTone(96, 64)` through libheif's `heif-enc`, since sharp cannot write HEIC. */
export const heicBytes = (): Promise<Buffer> => readFile(new URL('fixtures/two-tone.heic', import.meta.url));
