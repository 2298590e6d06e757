import { publish, REEL, saleAt } from '../testkit/trade';
import type { Person } from './support/person';
import { addPhotos } from './support/photos';
import { checkOut, describeReel } from './support/steps';
import { expect, test } from './support/test';

const ways = {
  'the browser’s Back': (person: Person) => person.page.goBack(),
  'the app’s back button': (person: Person) => person.press('Back'),
};

const isHome = (person: Person) => expect(person.screen.getByRole('searchbox')).toBeVisible();

for (const [way, goBack] of Object.entries(ways)) {
  test.describe(way, () => {
    test('skips checkout once the order is placed, and the QR once it is paid', async ({ market, visit }) => {
      await publish(await market.trader());
      const buyer = await visit('/', { as: await market.trader() });
      await buyer.open(REEL.title);
      await checkOut(buyer);
      await goBack(buyer);
      await buyer.isOn('Listing');

      await buyer.press('View order');
      await buyer.press('Show QR');
      await buyer.press('Simulate transfer');
      await buyer.press('View order');
      await buyer.isOn('Timeline');
      await goBack(buyer);
      await buyer.isOn('Listing');
      await goBack(buyer);
      await isHome(buyer);
    });

    test('leads from an order paid straight after checkout to its listing', async ({ market, visit }) => {
      await publish(await market.trader());
      const buyer = await visit('/', { as: await market.trader() });
      await buyer.open(REEL.title);
      await checkOut(buyer);
      await buyer.press('Simulate transfer');
      await buyer.press('View order');
      await buyer.isOn('Timeline');
      await goBack(buyer);
      await buyer.isOn('Listing');
      await goBack(buyer);
      await isHome(buyer);
    });

    test('meets no finished form after publishing and editing', async ({ market, visit }) => {
      const seller = await visit('/', { as: await market.trader() });
      await seller.goTo('Sell');
      await addPhotos(seller, 'Photos');
      await describeReel(seller);
      await seller.press('Publish');
      await seller.press('Edit');
      await seller.fill({ Price: '999' });
      await seller.press('Save');
      await seller.isOn('My listings');
      await goBack(seller);
      await seller.isOn('Sell an item');
      await expect(seller.field('Title')).toHaveValue('');
    });

    test('meets no deleted listing', async ({ market, visit }) => {
      const account = await market.trader();
      await publish(account);
      const seller = await visit('/', { as: account });
      await seller.open(REEL.title);
      await seller.press('Edit');
      await seller.confirm('Delete', 'Delete listing');
      await seller.isOn('No listings here');
      await goBack(seller);
      await isHome(seller);
    });
  });
}

test('the browser’s Back leaves no sheet over the screen before', async ({ market, visit }) => {
  const sale = await saleAt(market, 'shipped');
  const buyer = await visit('/orders', { as: sale.buyer });
  await buyer.open(REEL.title);
  await buyer.press('Confirm received');
  await expect(buyer.sheet).toBeVisible();
  await buyer.page.goBack();
  await buyer.isOn('Orders');

  await buyer.goTo('Home');
  await buyer.press('Filter & sort');
  await expect(buyer.sheet).toBeVisible();
  await buyer.page.goBack();
  await buyer.isOn('Orders');
});

test('deleting from My listings returns to it, with Me behind', async ({ market, visit }) => {
  const account = await market.trader();
  await publish(account);
  const seller = await visit('/me', { as: account });
  await seller.press('My listings');
  await seller.open(REEL.title);
  await seller.isOn('Listing');
  await seller.press('Edit');
  await seller.confirm('Delete', 'Delete listing');
  await seller.isOn('No listings here');
  await seller.page.goBack();
  await seller.isOn('Me');
});

test('a link to a tab returns to the tabs that are open', async ({ market, visit }) => {
  const seller = await visit('/me', { as: await market.trader() });
  await seller.press('My listings');
  await seller.isOn('No listings here');
  await seller.touch(seller.control('Sell an item').first());
  await seller.isOn('Sell an item');
  await seller.goTo('Orders');
  await seller.press('Browse gear');
  await isHome(seller);
  await seller.goTo('Sell');
  await expect(seller.page).toHaveURL('/sell');
  await expect(seller.page.getByRole('navigation', { includeHidden: true })).toHaveCount(1);
});

test('the back button of a linked screen leads up to Home', async ({ market, visit }) => {
  const sale = await saleAt(market, 'awaiting_payment');
  const buyer = await visit(`/orders/${sale.id}/pay`, { as: sale.buyer });
  await buyer.press('Back');
  await buyer.isOn('Order');
  await buyer.press('Back');
  await buyer.goTo('Home');
  await isHome(buyer);
});
