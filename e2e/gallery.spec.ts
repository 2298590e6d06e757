import { publish } from '../testkit/trade';
import type { Person } from './support/person';
import { expectColour, photoFile } from './support/photos';
import { expect, test } from './support/test';

/** Playwright's touchscreen can only tap. */
async function swipeLeft({ page }: Person, y: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 320, y }] });
  for (let x = 300; x >= 40; x -= 20)
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the gallery swipes, and opens the photo shown to zoom into', async ({ market, visit }) => {
  const seller = await market.trader();
  const uploads = (['red', 'lime', 'blue'] as const).map(
    async (colour) => (await seller.upload('listing', (await photoFile(colour)).buffer)).url,
  );
  const listing = await publish(seller, { photoUrls: await Promise.all(uploads) });
  const guest = await visit(`/listings/${listing.id}`);
  await expectColour(guest.control('Photo 1 of 3'), 'red');
  await swipeLeft(guest, 250);
  await guest.sees('2/3');
  await expect(guest.control('Photo 2 of 3')).toBeInViewport({ ratio: 0.99 });

  await guest.press('Photo 2 of 3');
  const photo = guest.sheet.getByRole('img');
  await expectColour(guest.control('Zoom'), 'lime');
  await guest.press('Zoom');
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 360);
  await guest.press('Next photo');
  await expectColour(guest.control('Zoom'), 'blue');
  await guest.press('Close');
  await guest.isOn('Listing');
});
