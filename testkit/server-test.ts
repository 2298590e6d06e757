// biome-ignore-all lint/correctness/noEmptyPattern: Vitest reads what a fixture needs from its destructured parameter.
import { test as base, inject } from 'vitest';
import { type Market, type MarketOptions, startMarket } from './market';
import { createStorage, type Storage } from './storage';

interface Fixtures {
  sharedMarket: Market;
  /** Shared by the tests of one file, each of which brings its own users. */
  market: Market;
  /** For a test that restarts a server on the same data. */
  storage: Storage;
  /** For a test that needs an empty market, or settings of its own. */
  openMarket(options?: MarketOptions): Promise<Market>;
}

const postgresUrl = () => inject('postgresUrl');

/** Vitest's `test` on the database of the current tier. A fault of the server fails the test that caused it. */
export const test = base.extend<Fixtures>({
  sharedMarket: [
    async ({}, use) => {
      const market = await startMarket({ postgresUrl: postgresUrl() });
      await use(market);
      await market.close();
    },
    { scope: 'file' },
  ],

  async market({ sharedMarket }, use) {
    await use(sharedMarket);
    sharedMarket.assertNoFaults();
  },

  async storage({ onTestFinished }, use) {
    const storage = await createStorage(postgresUrl());
    // Runs after the fixtures are torn down, and so after any server on this storage has closed.
    onTestFinished(storage.remove);
    await use(storage);
  },

  async openMarket({}, use) {
    const opened: Market[] = [];
    await use(async (options) => {
      const market = await startMarket({ postgresUrl: postgresUrl(), ...options });
      opened.push(market);
      return market;
    });
    await Promise.all(opened.map((market) => market.close()));
  },
});
