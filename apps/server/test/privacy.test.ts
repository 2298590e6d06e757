import { expect } from 'vitest';
import { PHONE } from '../../../testkit/market';
import { outcomeOf } from '../../../testkit/outcomes';
import { call } from '../../../testkit/raw-http';
import { test } from '../../../testkit/server-test';
import { ADDRESS, pay, saleAt, ship } from '../../../testkit/trade';

test('the seller sees the address only once the order is paid', async ({ market }) => {
  const { seller, id, order } = await saleAt(market, 'awaiting_payment');
  const { orders, notifications } = seller.api;

  const beforePayment = [await orders.get({ id }), await orders.list({ role: 'seller' }), await notifications.list({})];
  for (const part of [ADDRESS.name, ADDRESS.phone, ADDRESS.line1])
    expect(JSON.stringify(beforePayment)).not.toContain(part);

  await pay(market, order);
  expect((await orders.get({ id })).shipAddress).toEqual(ADDRESS);
});

test('the seller never sees the address of an order that was not paid', async ({ market }) => {
  const { seller, id, order } = await saleAt(market, 'cancelled');
  await pay(market, order);
  expect((await seller.api.orders.get({ id })).shipAddress).toBeNull();
});

test('a third user cannot read or move an order', async ({ market }) => {
  const { buyer, listing, id, order } = await saleAt(market, 'shipped');
  const stranger = await market.trader();
  const { orders, reviews, payments, listings } = stranger.api;

  const calls = [
    orders.get({ id }),
    orders.confirm({ id }),
    orders.cancel({ id }),
    ship(stranger, order),
    reviews.create({ id, stars: 1 }),
    payments.simulate({ id }),
  ];

  expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => 'NOT_FOUND'));
  expect(await outcomeOf(market.guest.orders.get({ id }))).toBe('UNAUTHORIZED');
  expect((await listings.get({ id: listing.id })).openOrderId).toBeNull();
  expect((await buyer.api.listings.get({ id: listing.id })).openOrderId).toBe(id);
});

test('staff can read an order but cannot confirm it', async ({ market }) => {
  const { id } = await saleAt(market, 'shipped');
  const { orders } = (await market.staff()).api;
  expect(await orders.get({ id })).toMatchObject({ viewerRole: 'staff', moves: [] });
  expect(await outcomeOf(orders.confirm({ id }))).toBe('NOT_FOUND');
});

test('public views hold no phone, address, username or auth subject', async ({ market }) => {
  const { seller, buyer, id } = await saleAt(market, 'completed');
  await buyer.api.reviews.create({ id, stars: 5 });
  const { listing } = await saleAt(market, 'paid', { seller, buyer });
  const { listings, accounts, reviews } = market.guest;
  const subjects = await market.backend.db.selectFrom('users').select('authSubject').execute();

  const views = await Promise.all([
    listings.search({ sellerId: seller.id }),
    listings.get({ id: listing.id }),
    accounts.storefront({ id: seller.id }),
    accounts.storefront({ id: buyer.id }),
    reviews.ofSeller({ id: seller.id }),
  ]);

  const secrets = [PHONE, ADDRESS.name, ADDRESS.phone, ADDRESS.line1, seller.username, buyer.username];
  for (const view of views.map((each) => JSON.stringify(each))) {
    expect(view).toContain('displayName');
    for (const secret of [...secrets, ...subjects.map((user) => user.authSubject)]) expect(view).not.toContain(secret);
  }
});

test('a profile edit cannot set the role, the shield or the rating', async ({ market }) => {
  const user = await market.trader();
  const json = { bio: 'สายตีช่อน', role: 'admin', kycStatus: 'verified', ratingSum: 5 };

  await call(market, 'PATCH /me', { as: user, json });

  expect(await user.api.accounts.me({})).toMatchObject({ bio: json.bio, role: 'user', verified: false, ratingSum: 0 });
});
