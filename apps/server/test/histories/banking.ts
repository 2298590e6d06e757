import { HOUR_MS, type Order } from '@tackle/core';
import { feedTransfer, uploadStatement } from '../../../../testkit/bank';
import { transferOf } from '../../../../testkit/trade';
import { type Action, type Deposit, onOrder, recent, type World } from './world';

export const CHARGE_SATANG = 1500;

function deposit(
  { market, account, deposits }: World,
  order: Order,
  { short = 0, quoted = true, printed = false } = {},
) {
  const [amountSatang, receivedAt] = [order.totalSatang - short, market.clock.now()];
  const payRef = quoted ? order.payRef : undefined;
  const made: Deposit = { index: account.movements.length, amountSatang, receivedAt, payRef };
  account.movements.push({ at: receivedAt, amountSatang, description: printed ? payRef : undefined });
  deposits.push(made);
  return made;
}

const feed = ({ market }: World, { index, amountSatang, receivedAt, payRef }: Deposit) =>
  feedTransfer(market, { amountSatang, receivedAt, payRef, rawRef: `FEED-${index}` });

/** Staff have another reference for a deposit than the feed has. Typing it again repeats what they typed. */
function type({ staff }: World, made: Deposit, { mistypedMs = 0 } = {}) {
  const { index, amountSatang, receivedAt, payRef } = made;
  made.typed ??= { amountSatang, receivedAt: receivedAt - mistypedMs, payRef, rawRef: `HAND-${index}` };
  return staff.api.payments.record(made.typed);
}

export async function importSlice({ market, account, shown }: World, from: number, to: number, balances: boolean) {
  if (from >= to) return;
  await uploadStatement(market, account.statement({ from, to, balances }));
  for (let index = from; index < to; index++) shown.add(index);
}

const onDeposit =
  (act: (world: World, made: Deposit, pick: number) => Promise<unknown>): Action =>
  (world, pick) => {
    const made = recent(world.deposits, pick);
    return made && act(world, made, pick);
  };

/** What happens at the bank, and the ways in which the marketplace hears of it. */
export const banking = {
  payAndFeed: onOrder((world, order, _, pick) => feed(world, deposit(world, order, { printed: pick % 2 === 0 }))),
  payAndType: onOrder((world, order) => type(world, deposit(world, order))),
  payShort: onOrder((world, order) => feed(world, deposit(world, order, { short: 1 }))),
  payWithoutReference: onOrder((world, order) => type(world, deposit(world, order, { quoted: false }))),
  payUnheard: onOrder(async (world, order, _, pick) => deposit(world, order, { printed: pick % 2 === 0 })),
  async simulate(world, pick) {
    const sale = recent(world.orders, pick);
    if (!sale) return;
    const { order, buyer } = sale;
    await buyer.api.payments.simulate({ id: order.id });
    // Test mode invents the deposit, so the account follows the server here and not the other way round.
    const invented = await world.market.backend.db
      .selectFrom('transferRefs')
      .select('refKey')
      .where('refKey', '=', `TEST-${order.payRef}`)
      .executeTakeFirst();
    const description = `Simulated ${order.id}`;
    if (!invented || world.account.movements.some((each) => each.description === description)) return;
    world.account.movements.push({ at: world.market.clock.now(), amountSatang: order.totalSatang, description });
  },
  feedAgain: onDeposit(feed),
  typeToo: onDeposit((world, made) => type(world, made)),
  mistypeTime: onDeposit((world, made) => type(world, made, { mistypedMs: HOUR_MS })),
  trustForgedSlip: onOrder(async ({ market, staff }, { totalSatang, payRef }) => {
    const forged = { ...transferOf(market, totalSatang, payRef), receivedAt: market.clock.now() - 3 * HOUR_MS };
    const { id } = await staff.api.payments.record(forged);
    await staff.api.payments.void({ id, note: 'The slip was forged' });
  }),
  charge: async ({ market, account }) =>
    account.movements.push({ at: market.clock.now(), amountSatang: -CHARGE_SATANG }),
  importSome(world, pick) {
    const to = world.account.movements.length - (pick % 2);
    return importSlice(world, Math.max(0, to - 1 - pick), to, pick % 3 > 0);
  },
} satisfies Record<string, Action>;
