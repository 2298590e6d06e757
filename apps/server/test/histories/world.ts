import type { Listing, Order, TransferFields } from '@tackle/core';
import { BankAccount, WITH_FEED } from '../../../../testkit/bank';
import type { Market, MarketOptions } from '../../../../testkit/market';
import { payableTrader } from '../../../../testkit/payouts';
import { publish } from '../../../../testkit/trade';
import type { ScriptedUser } from '../../../../testkit/user';

/** Money that really reached the account. */
export interface Deposit extends Omit<TransferFields, 'rawRef'> {
  /** Its place among the account's movements. */
  index: number;
  /** Set once staff have typed it in. */
  typed?: TransferFields;
}

export interface World {
  market: Market;
  seller: ScriptedUser;
  buyers: ScriptedUser[];
  staff: ScriptedUser;
  /** Staff who are not in the middle of a payment. */
  idlePayers: ScriptedUser[];
  listings: Listing[];
  orders: { order: Order; buyer: ScriptedUser }[];
  account: BankAccount;
  deposits: Deposit[];
  /** The indexes of the movements that some imported statement has shown. */
  shown: Set<number>;
  /** The id of the disbursement behind each time that money really left. */
  paidOut: string[];
}

export type Action = (world: World, pick: number) => Promise<unknown> | undefined;

export async function openWorld(openMarket: (options: MarketOptions) => Promise<Market>): Promise<World> {
  const market = await openMarket({ settings: { PLATFORM_FEE_PERCENT: '3', ...WITH_FEED } });
  const [seller, ...buyers] = await Promise.all([payableTrader(market), payableTrader(market), payableTrader(market)]);
  const staff = await market.staff();
  return {
    ...{ market, seller, buyers, staff, idlePayers: [staff, await market.admin()] },
    ...{ listings: [await publish(seller)], orders: [] },
    ...{ account: new BankAccount(50_000), deposits: [], shown: new Set(), paidOut: [] },
  };
}

/** Favours the last few, which are the likeliest to be still open. */
export const recent = <Item>(items: Item[], pick: number): Item | undefined =>
  items.at(-1 - (pick % Math.min(items.length || 1, 3)));

export const onOrder =
  (act: (world: World, order: Order, buyer: ScriptedUser, pick: number) => Promise<unknown>): Action =>
  (world, pick) => {
    const sale = recent(world.orders, pick);
    return sale && act(world, sale.order, sale.buyer, pick);
  };
