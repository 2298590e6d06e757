import { bangkokClock, bangkokTime, DAY_MS, type LineProblem, limits, type StatementLine } from '@tackle/core';
import { problemAt } from '../sheets/problems';
import { type Cell, cellText, type Row } from '../sheets/rows';
import { printable } from '../sheets/text';
import { type Amount, readAmount } from './amounts';
import { ABSENT, type Columns, readColumns } from './columns';
import { type CalendarDay, readDay, readTime } from './dates';
import { directionOf, summaryOf } from './labels';
import { hasSwallowedRows, isStumpOf, misalignment } from './row-shape';

/** A movement as its row tells it. Its direction may take the rest of the file to settle. */
export interface Entry extends Omit<StatementLine, 'amountSatang'> {
  amount: Amount;
  amountCell: Cell;
  /** Given by the column that the amount is in, or by a CR/DR column. Null if that column says neither. */
  direction: 1 | -1 | null | undefined;
  /** Suggested by the kind of transaction. */
  likelyDirection: 1 | -1 | undefined;
}

const MAX_AHEAD_MS = 366 * DAY_MS;
const MAX_BACK_MS = 3653 * DAY_MS;
const HAS_DIGIT = /[\d๐-๙]/;
const LOOKS_LIKE_MONEY = /^[-+(฿]?[\d,. ]{1,20}[.,]\d\d\)?$/;
const LOOKS_LIKE_DATE = /^\d{1,4}(?:$|[/.-]\d|[/-]$| \S{1,10} \d{2})/;
const LOOKS_LIKE_TIME = /^\d\d?:\d\d/;
/** A whole row in one cell, as when it has another delimiter than the header. */
const LOOKS_LIKE_ROW = /\d[:.]\d\d"?[,;\t|].{0,300}[,;\t|]"?[-+]?\d/;

const signedSatang = ({ satang, sign = 1 }: Amount): number => (satang === 0 ? 0 : sign * satang);

/** Takes a statement's rows in file order. Each becomes an entry or a problem, unless it plainly moves no money. */
export class EntryCollector {
  readonly entries: Entry[] = [];
  readonly problems: LineProblem[] = [];
  readonly openingBalances: number[] = [];
  private readonly perhapsMonthFirst: LineProblem[] = [];
  private isProvenDayFirst = false;
  private hasTimes = false;
  private hasUntimedRows = false;
  private decimalMark: Amount['mark'];
  private lastEntryRow: Row | undefined;

  constructor(
    private columns: Columns,
    private readonly isText: boolean,
    private readonly now: number,
  ) {}

  get lacksTimes(): boolean {
    return this.hasUntimedRows && !this.hasTimes;
  }

  get ambiguousDates(): LineProblem[] {
    return this.isProvenDayFirst ? [] : this.perhapsMonthFirst;
  }

  /** Sorting a sheet can sink its header below transactions. */
  addTitle({ line, cells }: Row): void {
    const date = cells[this.columns.date];
    const hasAmount = this.amountCells(cells).some((cell) => typeof readAmount(cell) === 'object');
    if (hasAmount && readDay(date) && !summaryOf(cells)) this.problems.push(problemAt(line, 'above_header', date));
  }

  add(row: Row): void {
    const problem = this.read(row);
    if (problem) this.problems.push(problem);
  }

  private amountCells(cells: Cell[]): Cell[] {
    const { deposit, withdrawal, amount } = this.columns;
    return [cells[deposit] ?? '', cells[withdrawal] ?? '', cells[amount] ?? ''];
  }

  private misalignment(row: Row): LineProblem | undefined {
    return this.isText ? misalignment(row, this.columns) : undefined;
  }

  private read(row: Row): LineProblem | undefined {
    if (this.isText && hasSwallowedRows(row, this.columns)) return problemAt(row.line, 'unclosed_quote');
    const day = readDay(row.cells[this.columns.date]);
    if (!day) return this.readUndated(row);
    const timeCell = row.cells[this.columns.time] ?? '';
    const time = timeCell === '' ? day.timeText : timeCell;
    if (this.isDatedSummary(row, time)) return undefined;
    return this.misalignment(row) ?? this.readEntry(row, day, time);
  }

  private readUndated(row: Row): LineProblem | undefined {
    const { line, cells } = row;
    const header = readColumns(row);
    if (header) {
      this.columns = header;
      return undefined;
    }
    const date = cellText(cells[this.columns.date]);
    const hasTime = LOOKS_LIKE_TIME.test(cellText(cells[this.columns.time]));
    const hasMoment = hasTime || (LOOKS_LIKE_DATE.test(date) && !LOOKS_LIKE_MONEY.test(date) && /\D/.test(date));
    if (!hasMoment && this.noteSummary(cells)) return undefined;

    const money =
      this.amountCells(cells).find((cell) => HAS_DIGIT.test(cellText(cell))) ??
      cells.find((cell) => LOOKS_LIKE_MONEY.test(cellText(cell)) || LOOKS_LIKE_ROW.test(cellText(cell)));
    if (money === undefined && !hasTime && !LOOKS_LIKE_DATE.test(date) && !isStumpOf(row, this.lastEntryRow)) {
      return undefined;
    }
    const undated = date ? problemAt(line, 'bad_date', date) : problemAt(line, 'no_date', money ?? cells.find(Boolean));
    return this.misalignment(row) ?? undated;
  }

  /** A payer can type "Total" as a note, so a summary must also differ from a transaction in its figures. */
  private isDatedSummary({ cells }: Row, time: Cell): boolean {
    const amount = this.amountCells(cells)
      .map((cell) => readAmount(cell))
      .find((read) => (typeof read === 'object' ? read.satang > 0 : read));
    if (amount === undefined) return this.noteSummary(cells);
    if (time !== '' && readTime(time) !== 0) return false;
    const balance = readAmount(cells[this.columns.balance]);
    const restatesBalance =
      typeof amount === 'object' && typeof balance === 'object' && amount.satang === balance.satang;
    return (balance === undefined || restatesBalance) && this.noteSummary(cells);
  }

  private noteSummary(cells: Cell[]): boolean {
    const summary = summaryOf(cells);
    const balance = readAmount(cells[this.columns.balance]);
    if (summary === 'opening' && typeof balance === 'object') this.openingBalances.push(signedSatang(balance));
    return summary !== undefined;
  }

  private readEntry(row: Row, day: CalendarDay, time: Cell): LineProblem | undefined {
    const { line, cells } = row;
    const { columns } = this;
    const figures: (Amount | undefined)[] = [];
    const figureCells = [...this.amountCells(cells), cells[columns.balance] ?? ''];
    for (const cell of figureCells) {
      const figure = readAmount(cell);
      if (typeof figure === 'string') return problemAt(line, figure, cell);
      this.decimalMark ??= figure?.mark;
      if (figure?.mark && figure.mark !== this.decimalMark) return problemAt(line, 'ambiguous_amount', cell);
      figures.push(figure);
    }
    const [deposit, withdrawal, single, balance] = figures;
    if (!deposit && !withdrawal && !single) return problemAt(line, 'no_amount', cells[columns.date]);
    if (deposit?.satang && withdrawal?.satang) {
      return problemAt(line, 'both_directions', figureCells.slice(0, 2).join(' / '));
    }
    const amount = [deposit, withdrawal, single].find((figure) => figure?.satang);
    if (!amount) return undefined;
    const amountCell = figureCells[figures.indexOf(amount)] ?? '';
    if (amount.satang > limits.transferSatang.max) return problemAt(line, 'huge_amount', amountCell);

    const at = this.readMoment(row, day, time);
    if (typeof at !== 'number') return at;
    const stated = columns.direction === ABSENT ? undefined : (directionOf(cells[columns.direction]) ?? null);
    const details = columns.descriptions.map((index) => cellText(cells[index])).filter(Boolean);
    this.entries.push({
      line,
      at,
      balanceSatang: balance ? signedSatang(balance) : null,
      description: printable(details.join(' · '), limits.senderName.max),
      amount,
      amountCell,
      direction: single ? stated : amount === deposit ? 1 : -1,
      likelyDirection: single && directionOf(cells[columns.kind]),
    });
    this.lastEntryRow = row;
    return undefined;
  }

  /** An American Excel turns 04/01 into 1 April, and then saves it in a form that looks certain. */
  private isSwapped(at: number): boolean {
    const clock = bangkokClock(at);
    const swapped = bangkokTime({ ...clock, day: clock.month, month: clock.day });
    return at > this.now + DAY_MS && swapped !== undefined && swapped <= this.now + DAY_MS;
  }

  private readMoment({ line, cells }: Row, day: CalendarDay, time: Cell): number | LineProblem {
    const date = cells[this.columns.date];
    // Spreadsheets write midnight as a bare date, so that passes for a time, but only where other rows have one.
    const isBareDate = time === '' || (date instanceof Date && time === day.timeText && readTime(time) === 0);
    const hasOwnTime = (cells[this.columns.time] ?? '') !== '' || (time !== '' && !isBareDate);
    if (hasOwnTime) this.hasTimes = true;
    else this.hasUntimedRows = true;
    if (!hasOwnTime && (!isBareDate || this.columns.time !== ABSENT)) return problemAt(line, 'no_time', date);

    const sinceMidnight = isBareDate ? 0 : readTime(time);
    if (sinceMidnight === undefined) return problemAt(line, 'bad_time', time);
    const at = day.startsAt + sinceMidnight;
    if (at > this.now + MAX_AHEAD_MS || at < this.now - MAX_BACK_MS) return problemAt(line, 'distant_date', date);
    if (day.monthFirstAt === undefined && this.isSwapped(at)) return problemAt(line, 'swapped_date', date);
    if (day.monthFirstAt === null) this.isProvenDayFirst = true;
    else if (day.startsAt > this.now && day.monthFirstAt !== undefined && day.monthFirstAt <= this.now) {
      this.perhapsMonthFirst.push(problemAt(line, 'ambiguous_date', date));
    }
    return at;
  }
}
