import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, limits, MINUTE_MS, type Photo } from '@tackle/core';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Market } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { canvas, heicBytes, photoBytes, twoTone } from '../../../testkit/photos';
import { call } from '../../../testkit/raw-http';
import { test } from '../../../testkit/server-test';
import { listingFields, publish, saleAt, shipmentOf } from '../../../testkit/trade';

const statusOf = async (market: Market, url: string) => (await fetch(market.url + url, { method: 'HEAD' })).status;

const download = async (market: Market, url: string) =>
  Buffer.from(await (await fetch(market.url + url)).arrayBuffer());

const sizesOf = (market: Market, { url, mediumUrl, thumbUrl }: Photo) =>
  Promise.all([url, mediumUrl, thumbUrl].map((each) => download(market, each)));

async function colourAt(bytes: Buffer, left: number, top: number) {
  const [red = 0, , blue = 0] = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

test('a sideways photo with GPS comes back upright in every size, with no metadata', async ({ market }) => {
  const sideways = await (await twoTone(400, 300))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1', GPSMapDatum: 'FISHING-SPOT' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ width: 400, orientation: 6 });
  expect(sideways.includes('FISHING-SPOT')).toBe(true);

  const photo = await (await market.trader()).upload('listing', sideways);

  expect(photo).toMatchObject({ width: 300, height: 400, placeholder: expect.stringMatching(/^[\w+/]{20,}=*$/) });
  for (const bytes of await sizesOf(market, photo)) {
    const { width, height, exif, xmp, orientation } = await sharp(bytes).metadata();
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 300, height: 400 });
    expect([await colourAt(bytes, 10, 10), await colourAt(bytes, 10, 390)]).toEqual(['red', 'blue']);
  }
});

test('a large photo is shrunk to three sizes', async ({ market }) => {
  const photo = await (await market.trader()).upload('listing', await photoBytes(3200, 800));
  const sizes = await Promise.all((await sizesOf(market, photo)).map((bytes) => sharp(bytes).metadata()));
  expect(sizes.map(({ width, height }) => `${width}x${height}`)).toEqual(['1600x400', '960x240', '480x120']);
});

test('a HEIC that claims to be a JPEG is converted', async ({ market }) => {
  const heic = await heicBytes();
  expect(await sharp(heic).metadata()).toMatchObject({ compression: 'hevc' });

  const { body } = await call(market, 'POST /media?purpose=listing', {
    as: await market.trader(),
    body: heic,
    headers: { 'content-type': 'image/jpeg' },
  });

  const bytes = await download(market, String(body.url));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 96, height: 64 });
  expect([await colourAt(bytes, 10, 10), await colourAt(bytes, 86, 10)]).toEqual(['red', 'blue']);
});

test.for(
  Object.entries({
    'a transparent PNG': () => canvas(40, 30).ensureAlpha(0).png(),
    'a 16-bit grey PNG': () => canvas(40, 30).toColourspace('grey16').png(),
    'a CMYK JPEG': () => canvas(40, 30).toColourspace('cmyk').jpeg(),
    'a WebP': () => canvas(40, 30).webp(),
    'a single pixel': () => canvas(1, 1).png(),
    'a thin strip': () => canvas(5000, 1).png(),
  }),
)('%s is accepted', async ([, draw], { market }) => {
  const { url } = await (await market.trader()).upload('listing', await draw().toBuffer());
  expect(await sharp(await download(market, url)).metadata()).toMatchObject({ format: 'webp' });
});

test.for(
  Object.entries({
    'an SVG': async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect/></svg>'),
    'a text file': async () => Buffer.from('ขายรอกมือสอง'),
    'an empty file': async () => Buffer.alloc(0),
    'a TIFF': () => canvas(9, 9).tiff().toBuffer(),
    'half a PNG': async () => (await canvas(400, 300).png({ compressionLevel: 0 }).toBuffer()).subarray(0, 180_000),
    'a HEIC with its pixels wiped': async () => {
      const heic = await heicBytes();
      return heic.fill(0xff, heic.indexOf('mdat') + 4);
    },
  }),
)('%s is refused clearly', async ([, make], { market }) => {
  expect(await call(market, 'POST /media?purpose=listing', { as: await market.trader(), body: await make() })).toEqual({
    status: 415,
    body: { code: 'NOT_A_PHOTO', message: expect.stringContaining('Use JPEG, PNG, WebP or HEIC') },
  });
});

test('a photo may be 25 MB and no more', async ({ market }) => {
  const user = await market.trader();
  const padded = async (bytes: number) => Buffer.concat([await photoBytes()], bytes);

  expect(await outcomeOf(user.upload('listing', await padded(25 * 1024 * 1024)))).toBe('ok');
  expect(await outcomeOf(user.upload('listing', await padded(25 * 1024 * 1024 + 1)))).toBe('PHOTO_TOO_LARGE');
});

test('a photo may be 60 megapixels and no more', async ({ market }) => {
  const user = await market.trader();
  const jpeg = (height: number) => canvas(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();

  expect(await outcomeOf(user.upload('listing', await jpeg(6000)))).toBe('ok');
  expect(await outcomeOf(user.upload('listing', await jpeg(6001)))).toBe('PHOTO_TOO_LARGE');
});

test('an upload needs an account and a known purpose', async ({ market }) => {
  const body = await photoBytes();
  expect(await call(market, 'POST /media?purpose=listing', { body })).toMatchObject({ status: 401 });
  expect(await call(market, 'POST /media?purpose=wallpaper', { as: await market.trader(), body })).toMatchObject({
    status: 400,
    body: { problems: [{ field: 'purpose' }] },
  });
});

test('a record takes only photos that its owner uploaded for that purpose', async ({ market }) => {
  const { seller, buyer, listing, id } = await saleAt(market, 'paid');
  const shipment = await shipmentOf(seller);
  const unknownAt = (field: string) => ({ data: { problems: [{ field, code: 'photo_unknown' }] } });

  await expect(publish(buyer, { photoUrls: listing.photoUrls })).rejects.toMatchObject(unknownAt('photoUrls'));
  for (const url of [shipment.shipProofUrl, 'https://elsewhere.example/reel.jpg']) {
    await expect(publish(seller, { photoUrls: [url] })).rejects.toMatchObject(unknownAt('photoUrls'));
  }
  const { url } = listing.photo;
  await expect(seller.api.orders.ship({ id, ...shipment, shipProofUrl: url })).rejects.toMatchObject(
    unknownAt('shipProofUrl'),
  );
  await expect(seller.api.accounts.update({ avatarUrl: url })).rejects.toMatchObject(unknownAt('avatarUrl'));
});

test('a proof photo opens only by its own signed URL, and only briefly', async ({ market }) => {
  const { buyer, seller, id, order } = await saleAt(market, 'shipped');
  const signed = String(order.shipProofUrl);
  const [path = '', signature] = signed.split('?');
  const [otherPath] = (await shipmentOf(seller)).shipProofUrl.split('?');

  expect(await statusOf(market, signed)).toBe(200);
  expect(await statusOf(market, path)).toBe(403);
  expect(await statusOf(market, `${otherPath}?${signature}`)).toBe(403);
  expect(await statusOf(market, signed.replace('expires=', 'expires=9'))).toBe(403);
  expect(await statusOf(market, path.replace('/private', ''))).toBe(404);

  market.clock.advance(10 * MINUTE_MS);
  expect(await statusOf(market, signed)).toBe(403);
  expect(await statusOf(market, String((await buyer.api.orders.get({ id })).shipProofUrl))).toBe(200);
});

test('the sweep removes unused photos and keeps an order’s, even when its listing is gone', async ({ openMarket }) => {
  const market = await openMarket();
  const { seller, buyer, listing, id } = await saleAt(market, 'completed');
  await seller.api.listings.remove({ id: listing.id });
  const edited = await publish(seller);
  const { photo: current } = await seller.api.listings.update({ id: edited.id, ...(await listingFields(seller)) });
  const { url: avatarUrl } = await seller.upload('profile', await photoBytes());
  await seller.api.accounts.update({ avatarUrl });
  const draft = await seller.upload('listing', await photoBytes());
  await shipmentOf(seller);
  const statuses = (...urls: string[]) => Promise.all(urls.map((url) => statusOf(market, url)));

  market.clock.advance(HOUR_MS);
  await market.sweep();
  expect(await statuses(edited.photo.url, draft.url)).toEqual([404, 200]);

  market.clock.advance(limits.unusedPhotoLifeMs + DAY_MS);
  await market.sweep();
  const order = await buyer.api.orders.get({ id });
  const kept = [order.photo.url, String(order.shipProofUrl), current.url, avatarUrl];
  expect(await statuses(draft.url, ...kept)).toEqual([404, 200, 200, 200, 200]);
  const files = await readdir(join(market.dataDir, 'media'), { recursive: true });
  expect(files.filter((file) => file.endsWith('.webp'))).toHaveLength(kept.length * 3);
});
