import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';

const NARROWEST_COLUMN = 12;
const WIDEST_COLUMN = 40;

/** A `Date` stands for a calendar date, at midnight in UTC. */
type Cell = string | number | Date | null;

export interface Sheet {
  headers: string[];
  rows: Cell[][];
}

/** Each column's header, and how to get its cell from an item. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

export function sheetOf<Item>(columns: Columns<Item>, items: Item[]): Sheet {
  const cells = Object.values(columns);
  return { headers: Object.keys(columns), rows: items.map((item) => cells.map((cell) => cell(item))) };
}

/** A sheet headed by the API's own field names, so that programs read it as they read the JSON. */
export const sheetOfFields = <Field extends string>(
  fields: Field[],
  items: Record<Field, Cell>[],
): Sheet => ({
  headers: fields,
  rows: items.map((item) => fields.map((field) => item[field])),
});

/** Excel needs the byte-order mark to read UTF-8, and in much of Europe splits unquoted text at a semicolon. */
export const toCsv = ({ headers, rows }: Sheet): string =>
  stringify([headers, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { date: (date) => date.toISOString().slice(0, 10) },
  });

function widthOf({ headers, rows }: Sheet, column: number): { width: number } {
  const longest = [headers, ...rows].reduce((most, row) => {
    const cell = row[column];
    return typeof cell === 'string' ? Math.max(most, cell.length + 2) : most;
  }, NARROWEST_COLUMN);
  return { width: Math.min(longest, WIDEST_COLUMN) };
}

/** Strings are stored as text cells, so a name such as `=1+1` is never run. */
export const toWorkbook = (sheets: Record<string, Sheet>): Promise<Buffer> =>
  writeExcelFile(
    Object.entries(sheets).map(([name, sheet]) => ({
      sheet: name,
      data: [sheet.headers.map((value) => ({ value, fontWeight: 'bold' as const })), ...sheet.rows],
      columns: sheet.headers.map((_, column) => widthOf(sheet, column)),
      dateFormat: 'yyyy-mm-dd',
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
    })),
  ).toBuffer();
