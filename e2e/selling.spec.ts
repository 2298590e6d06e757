import { buy, publish, REEL, saleAt } from '../testkit/trade';
import { addPhotos, colourOf, expectColour } from './support/photos';
import { describeReel } from './support/steps';
import { expect, THAI, test } from './support/test';

test('errors sit at their fields in Thai, and nothing typed is lost', async ({ market, visit }) => {
  const account = await market.trader();
  const seller = await visit('/sell', { as: account, ...THAI });
  await seller.fill({ ชื่อสินค้า: 'รอก', 'รายละเอียด (ไม่บังคับ)': 'หมุนลื่น', ราคา: 'ถูกมาก', ค่าส่ง: '1001' });
  await seller.press('ลงขายเลย');
  await expect(seller.field('ชื่อสินค้า')).toHaveAccessibleDescription('ต้องมีอย่างน้อย 5 ตัวอักษร');
  await expect(seller.field('ราคา')).toHaveAccessibleDescription('กรอกจำนวนเงิน เช่น 1,200');
  await expect(seller.field('ค่าส่ง')).toHaveAccessibleDescription('จำนวนเงินสูงสุดคือ ฿1,000');
  await seller.sees('กรุณาเพิ่มรูปถ่าย');
  await expect(seller.text('กรุณาระบุข้อมูลนี้')).toHaveCount(2);
  await expect(seller.field('ราคา')).toHaveValue('ถูกมาก');

  await addPhotos(seller, 'รูปสินค้า');
  await seller.fill({ ชื่อสินค้า: REEL.title, ราคา: '๑,๒๐๐', ค่าส่ง: '0' });
  await seller.choose('รอก');
  await seller.choose('สภาพดี');
  await expect(seller.screen.getByRole('alert')).toHaveCount(0);
  await seller.press('ลงขายเลย');
  await expect(seller.item(REEL.title)).toContainText('฿1,200');
  await seller.open(REEL.title);
  await seller.sees('หมุนลื่น');
});

test('a draft outlasts a reload, photos included, until it is discarded', async ({ market, visit }) => {
  const seller = await visit('/sell', { as: await market.trader() });
  await addPhotos(seller, 'Photos', ['red']);
  await describeReel(seller);
  await seller.page.reload();
  await expect(seller.field('Title')).toHaveValue(REEL.title);
  await expect(seller.screen.getByRole('radio', { name: 'Reel' })).toBeChecked();
  await expectColour(seller.group('Photos').getByRole('img'), 'red');

  await seller.press('Discard draft');
  await expect(seller.field('Title')).toHaveValue('');
  await seller.page.reload();
  await expect(seller.field('Price')).toHaveValue('');
});

test('photos are published in the order chosen, without the removed one', async ({ market, visit }) => {
  const account = await market.trader();
  const seller = await visit('/sell', { as: account });
  await addPhotos(seller, 'Photos', ['red', 'lime', 'blue']);
  await seller.press('Remove photo 2');
  await seller.press('Move photo 2 earlier');
  await describeReel(seller);
  await seller.press('Publish');
  await seller.isOn('My listings');

  const [card] = (await account.api.listings.mine({})).items;
  const { photoUrls } = await market.guest.listings.get({ id: card?.id ?? '' });
  const published = photoUrls.map(async (url) => colourOf(await (await seller.page.request.get(url)).body()));
  expect(await Promise.all(published)).toEqual(['blue', 'red']);
});

test('a text file is refused clearly, and holds up Publish until it is removed', async ({ market, visit }) => {
  const seller = await visit('/sell', { as: await market.trader() });
  await addPhotos(seller, 'Photos');
  await describeReel(seller);
  const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a photo') };
  await seller.pickFiles(seller.control('Add photo'), [notes]);
  await seller.sees('This file cannot be read as a photo. Use JPEG, PNG, WebP or HEIC.');
  await seller.press('Publish');
  await seller.sees('Some fields above need correcting.');

  await seller.press('Remove photo 2');
  await seller.press('Publish');
  await seller.isOn('My listings');
});

test('a double tap on Publish makes one listing', async ({ market, visit }) => {
  const account = await market.trader();
  const seller = await visit('/sell', { as: account });
  await addPhotos(seller, 'Photos');
  await describeReel(seller);
  await seller.control('Publish').dblclick();
  await expect(seller.group(REEL.title)).toBeVisible();
  await seller.press('Back');
  await expect(seller.field('Title')).toHaveValue('');
  expect((await account.api.listings.mine({})).items).toHaveLength(1);
});

test('Edit and Delete wait for an open order, and then work', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const seller = await visit(`/listings/${sale.listing.id}/edit`, { as: sale.seller });
  await seller.isOn('This listing has an open order, so it cannot be changed or deleted.');
  await seller.press('Back');
  await expect(seller.group(REEL.title)).toContainText('Reserved');
  await expect(seller.control(/^(Edit|Delete)$/)).toHaveCount(0);

  await sale.buyer.api.orders.cancel({ id: sale.id });
  await seller.press('Edit');
  await seller.fill({ Price: '999' });
  await seller.press('Save');
  await expect(seller.group(REEL.title)).toContainText('฿999');
  await seller.confirm('Delete', 'Delete listing');
  await seller.isOn('No listings here');
});

test('Delete is refused when an order arrives while the question is open', async ({ market, visit }) => {
  const account = await market.trader();
  const listing = await publish(account);
  const seller = await visit('/my-listings', { as: account });
  await seller.press('Delete');
  await buy(await market.trader(), listing);
  await seller.press('Delete listing');
  await expect(seller.sheet.getByRole('alert')).toHaveText(/^This listing has an open order/);
  await seller.press('Not now');
  await expect(seller.group(REEL.title)).toContainText('Reserved');
});
