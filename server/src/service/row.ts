import { quoted, ServiceError } from './service-error';

/** One row of a table. A cell is trimmed, and a column that the table lacks reads as empty. */
export class Row {
  constructor(
    private readonly file: string,
    private readonly columns: Map<string, number>,
    private readonly cells: string[],
    /** As a spreadsheet counts: the first line of the file is row 1. */
    readonly number: number,
  ) {}

  get where(): string {
    return `${this.file}, row ${this.number}`;
  }

  has(column: string): boolean {
    return this.columns.has(column);
  }

  get(column: string): string {
    return this.cells[this.columns.get(column) ?? this.cells.length]?.trim() ?? '';
  }

  require(column: string): string {
    const value = this.get(column);
    if (value === '') throw new ServiceError(this.where, `${column} is empty`);
    return value;
  }

  /** The meaning of a cell that must hold one of a few codes. */
  choose<T>(column: string, meanings: Record<string, T>): T {
    // A column of whole numbers with blanks in it is often exported as 1.0 and 2.0.
    const code = this.get(column)
      .toLowerCase()
      .replace(/[.,]0+$/, '');
    if (Object.hasOwn(meanings, code)) return meanings[code] as T;
    throw this.refusal(column, `one of ${Object.keys(meanings).filter(Boolean).join(', ')}`);
  }

  refusal(column: string, expected: string): ServiceError {
    return new ServiceError(
      this.where,
      `${column} is ${quoted(this.get(column))}; expected ${expected}`,
    );
  }
}

/** "Stop Name" is `stop_name`, whoever retyped the header. */
export function columnName(heading: string): string {
  return heading
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** Takes a table's records in order, the header first, and hands on each row that is not blank. */
export function rowReader(
  file: string,
  required: string[],
  onRow: (row: Row) => void,
): (cells: string[], number: number) => void {
  let header: { columns: Map<string, number>; width: number } | undefined;
  const isFilled = (cell: string): boolean => cell.trim() !== '';

  return (cells, number) => {
    if (!cells.some(isFilled)) return;
    if (!header) {
      const names = cells.map(columnName);
      const missing = required.find((name) => !names.includes(name));
      const twice = names.find((name, index) => name !== '' && names.indexOf(name) < index);
      const hint = cells.length === 1 ? '; expected a header, with commas between its names' : '';
      if (missing) throw new ServiceError(`${file}, row ${number}`, `no ${missing} column${hint}`);
      if (twice) throw new ServiceError(`${file}, row ${number}`, `two ${twice} columns`);
      header = { columns: new Map(names.map((name, index) => [name, index])), width: cells.length };
      return;
    }
    const row = new Row(file, header.columns, cells, number);
    if (cells.length > header.width && cells.slice(header.width).some(isFilled)) {
      throw new ServiceError(row.where, 'more cells than columns; quote any text that has a comma');
    }
    onRow(row);
  };
}
