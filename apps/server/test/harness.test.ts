import { type ContractSchema, contract } from '@tackle/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { outcomeOf } from '../../../testkit/outcomes';
import { replyFaults } from '../../../testkit/replies';
import { test } from '../../../testkit/server-test';
import { publish } from '../../../testkit/trade';

test('the harness notices a reply that breaks the contract', async ({ openMarket }) => {
  const market = await openMarket();
  await publish(await market.trader());
  await sql`update products set category = 'boat'`.execute(market.backend.db);

  await market.guest.listings.search({});

  expect(market.assertNoFaults).toThrow('listings.search: items[0].category');
});

test('the harness notices a key that the contract lacks, however deep', async ({ market }) => {
  await publish(await market.trader());
  const page = await market.guest.listings.search({});
  const { yup } = contract.listings.search['~orpc'].outputSchema as ContractSchema;

  const items = page.items.map((card) => ({ ...card, seller: { ...card.seller, phone: '0812345678' } }));

  expect(replyFaults(yup, { ...page, items })).toEqual(['reply.items[0].seller.phone is not in the contract']);
});

test('the harness notices an error that the server logged', async ({ openMarket }) => {
  const market = await openMarket();
  await sql`drop table brands`.execute(market.backend.db);

  expect(await outcomeOf(market.guest.listings.brands({}))).toBe('INTERNAL_SERVER_ERROR');
  expect(market.assertNoFaults).toThrow(/The server logged.*brands/);
});
