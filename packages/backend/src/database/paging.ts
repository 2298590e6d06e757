import { limits, type Page } from '@tackle/core';
import { type SelectQueryBuilder, sql } from 'kysely';

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export const pageSizeOf = ({ limit }: PageRequest): number => limit ?? limits.pageSize.usual;

/** A cursor is the last row's sort values, so rows added meanwhile neither repeat nor hide any other. */
export const cursorValues = ({ cursor }: PageRequest): number[] => (cursor ? cursor.split('.').map(Number) : []);

/** Takes one row more than a page, which tells whether another page follows. */
export function toPage<Row>(rows: Row[], pageSize: number, sortValuesOf: (row: Row) => number[]): Page<Row> {
  const items = rows.slice(0, pageSize);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > pageSize ? sortValuesOf(last).join('.') : null };
}

export async function newestFirst<Db, Table extends keyof Db, Row extends { seq: number }>(
  query: SelectQueryBuilder<Db, Table, Row>,
  table: Table & string,
  request: PageRequest,
): Promise<Page<Row>> {
  const seq = sql.ref<number>(`${table}.seq`);
  const [before] = cursorValues(request);
  const pageSize = pageSizeOf(request);
  const rows = await (before === undefined ? query : query.where(seq, '<', before))
    .orderBy(seq, 'desc')
    .limit(pageSize + 1)
    .execute();
  return toPage(rows, pageSize, (row) => [row.seq]);
}

export const mapPage = <Row, Item>({ items, nextCursor }: Page<Row>, view: (row: Row) => Item): Page<Item> => ({
  items: items.map(view),
  nextCursor,
});
