/** Text is trimmed, and a blank cell is ''. A workbook's date holds its wall-clock reading in the UTC fields. */
export type Cell = string | number | Date;

/** A row with something in it. */
export interface Row {
  /** Where it starts, counted from 1. */
  line: number;
  cells: Cell[];
  /** `unclosed_quote`: the cells cannot be trusted. `no_line_end`: the file stops here, perhaps too soon. */
  flaw?: 'unclosed_quote' | 'no_line_end';
}

/** Rows in batches small enough to handle between two turns of the event loop. */
export type Sheet = AsyncGenerator<Row[], void>;

const FIRST_YEAR_WITH_A_DAY = 1905;

/** Spreadsheets keep a time of day as a moment on their first day, in 1899 or 1904. */
export const isTimeOfDay = (cell: Date): boolean => cell.getUTCFullYear() < FIRST_YEAR_WITH_A_DAY;

export function cellText(cell: Cell = ''): string {
  if (!(cell instanceof Date)) return String(cell);
  const [day, time = ''] = cell.toISOString().split(/[T.]/);
  return isTimeOfDay(cell) ? time : `${day} ${time}`;
}
