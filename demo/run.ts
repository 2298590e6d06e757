import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { limits, MINUTE_MS } from '@tackle/core';
import { OperatorError, readSettings, serve } from '@tackle/server';
import { prepareDemoFolder, STATEMENT_FILE } from './folder';
import { people } from './people';

const FOLDER = 'data-demo';

async function run(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  // No other setting is passed on, so the demo cannot reach a real installation's data, key or bank account.
  const { HOST, PORT, PUBLIC_URL } = process.env;
  const DATA_DIR = fileURLToPath(new URL(`../${FOLDER}`, import.meta.url));
  const settings = readSettings({ HOST, PORT, PUBLIC_URL, DATA_DIR });

  const password = await prepareDemoFolder(settings);
  await serve(settings);

  console.log('\nSign in as:');
  for (const role of ['buyer', 'seller', 'admin'] as const) {
    console.log(`  username: ${people[role].username.padEnd(6)}  password: ${password}`);
  }
  console.log(`\nThe admin can import ${FOLDER}/${STATEMENT_FILE}, the pretend bank account’s statement.`);
  const minutes = limits.payWithinMs / MINUTE_MS;
  console.log(`Unpaid orders expire after ${minutes} minutes. To start afresh, stop the demo and delete ${FOLDER}.`);
}

await run().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
