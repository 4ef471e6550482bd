import { parse } from 'csv-parse/sync';

import { MAX_BYTES } from './limits';
import { columnName, type Row, rowReader } from './row';
import { blaming, ServiceError } from './service-error';
import { type ListedStop, STOP_COLUMNS, stopsOfRows } from './stop-rows';
import { readText } from './text-file';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header is the first line to name `stop_id`; a title may stand above it. */
function findHeader(file: string, lines: string[]): { index: number; delimiter: string } {
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) =>
      line.split(candidate).some((cell) => columnName(cell.replaceAll('"', '')) === 'stop_id'),
    );
    if (delimiter) return { index, delimiter };
  }
  throw new ServiceError(file, `expected a CSV file with the columns ${STOP_COLUMNS.join(', ')}`);
}

/** The operator's own stops, however a spreadsheet saved them. */
export async function readStopsFile(file: string): Promise<ListedStop[]> {
  const lines = (await readText(file, MAX_BYTES.stopsFile)).split(/\r\n?|\n/);
  const { index, delimiter } = findHeader(file, lines);
  // Blanking the title, rather than cutting it, keeps the parser's line numbers true.
  const table = lines.fill('', 0, index).join('\n');
  const records = await blaming(file, () =>
    parse(table, { delimiter, relax_column_count: true, relax_quotes: true, trim: true }),
  );

  const rows: Row[] = [];
  const readRecord = rowReader(file, STOP_COLUMNS, (row) => rows.push(row));
  records.forEach((cells, at) => readRecord(cells, at + 1));
  return stopsOfRows(rows, 'virtual');
}
