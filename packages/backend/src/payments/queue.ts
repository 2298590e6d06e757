import type { Page, Transfer } from '@tackle/core';
import type { Db } from '../backend';
import { countOf } from '../database/counting';
import { mapPage, type PageRequest, pageBy } from '../database/paging';
import { loadDuplicateTest, transferView, unmatchedTransfers } from './transfers';

export const countUnmatched = (db: Db): Promise<number> => countOf(unmatchedTransfers(db));

export async function listUnmatched(db: Db, request: PageRequest): Promise<Page<Transfer>> {
  const isDuplicate = await loadDuplicateTest(db);
  const page = await pageBy(
    unmatchedTransfers(db).selectAll(),
    { table: 'transfers', column: 'receivedAt', direction: 'asc' },
    request,
  );
  return mapPage(page, (row) => transferView(row, isDuplicate));
}
