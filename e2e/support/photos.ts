import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { canvas } from '../../testkit/photos';
import type { Person, PickedFile } from './person';

const colours = ['red', 'lime', 'blue'] as const;
export type Colour = (typeof colours)[number];

export const photoFile = async (colour: Colour): Promise<PickedFile> => ({
  name: `${colour}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await canvas(400, 300, colour).jpeg().toBuffer(),
});

/** Which of the test photos shows in the middle of a picture. */
export async function colourOf(picture: Buffer): Promise<Colour | undefined> {
  const middle = sharp(picture).resize(9, 9, { fit: 'fill' }).extract({ left: 4, top: 4, width: 1, height: 1 });
  const channels = [...(await middle.removeAlpha().raw().toBuffer())];
  const lit = colours.filter((_, channel) => (channels[channel] ?? 0) > 128);
  return lit.length === 1 ? lit[0] : undefined;
}

export const expectColour = (picture: Locator, colour: Colour) =>
  expect.poll(async () => colourOf(await picture.screenshot())).toBe(colour);

/** Adds photos to an empty photo field, and waits until they are uploaded. */
export async function addPhotos(person: Person, label: string, wanted: Colour[] = ['blue']) {
  const field = person.group(label);
  await person.pickFiles(person.control(/^(Add photo|เพิ่มรูป)$/, field), await Promise.all(wanted.map(photoFile)));
  await expect(field.getByRole('img')).toHaveCount(wanted.length);
  await expect(field.getByRole('progressbar')).toHaveCount(0);
}
