import Papa from 'papaparse';
import { CONTACT_LIMITS } from '@/constants/contacts';
import { isBlankRow, type Cell, type TableRow } from './cells';
import { bestOf, headingScore, TITLE_ROWS } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

// What a spreadsheet would take for a formula or a number. An apostrophe before it keeps it text.
const NOT_TEXT = /^'*([=+\-@\t\r]|\d+$)/;
const WHOLE_NUMBER = /^[1-9]\d{0,14}(\.0+)?$/;
const TEXT_FORMULA = /^="([^"]*)"$/;

function cellOf(text: string): Cell {
  if (text.startsWith("'") && NOT_TEXT.test(text)) return text.slice(1);
  return WHOLE_NUMBER.test(text) ? Number(text) : text.replace(TEXT_FORMULA, '$1');
}

/** Up to `limit` rows that are not blank. A stray quote would swallow the rows below it, so reading resumes there. */
function parseRows(text: string, delimiter: string, limit: number) {
  const rows: TableRow[] = [];
  let row = 0;
  for (let rest = text; rest;) {
    const part = rest;
    let rowStart = 0;
    rest = '';
    Papa.parse<string[]>(part, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }, parser) {
        row++;
        if (errors.some(({ type }) => type === 'Quotes')) {
          const lineEnd = part.indexOf('\n', rowStart);
          rows.push({ row, cells: part.slice(rowStart, lineEnd).split(delimiter), damage: 'contact_row_open_quote' });
          if (rows.length < limit) rest = part.slice(lineEnd + 1);
          return parser.abort();
        }
        if (!isBlankRow(data)) rows.push({ row, cells: data.map(cellOf) });
        if (rows.length >= limit) parser.abort();
        rowStart = meta.cursor;
      },
    });
  }
  return rows;
}

export function readCsv(raw: string): TableRow[] {
  const text = `${raw.replace(/\r\n?/g, '\n')}\n`;
  // Papa's own guess is misled by titles, so known headings decide, and after them the number of cells.
  const fitOf = (delimiter: string) => {
    const top = parseRows(text, delimiter, TITLE_ROWS);
    return headingScore(top) - 1 / (1 + top.flatMap(({ cells }) => cells).length);
  };
  return parseRows(text, bestOf(DELIMITERS, fitOf)?.item ?? ',', CONTACT_LIMITS.fileRows + TITLE_ROWS + 1);
}

/** Excel reads a CSV file as UTF-8 only after a byte order mark. */
export const writeCsv = (rows: string[][]) => `\uFEFF${Papa.unparse(rows, { escapeFormulae: NOT_TEXT })}\r\n`;
