import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';

/** A CSV file's rows, by header. */
export const readCsv = (file: Buffer) => parse<Record<string, string>>(file, { bom: true, columns: true });

/** Each sheet's rows, by header. */
export async function readWorkbook(file: Buffer) {
  const sheets = (await readExcelFile(file)).map(({ sheet, data: [headers = [], ...rows] }) => {
    const records = rows.map((row) =>
      Object.fromEntries(headers.map((header, index) => [String(header), row[index]])),
    );
    return [sheet, records] as const;
  });
  return Object.fromEntries(sheets);
}
