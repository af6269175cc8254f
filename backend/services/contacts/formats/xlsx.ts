import { unzipSync, zipSync } from 'fflate';
import { CONTACT_LIMITS } from '@/constants/contacts';
import { badRequest, Refusal } from '../../refusal';
import { isBlankRow, type Cell, type TableRow } from './cells';
import { TITLE_ROWS } from './table';

const COLUMN_WIDTH = 20;

/** Far quicker than parsing. A cell that is only formatted has no closing tag. */
function countFilledRows(sheet: Buffer) {
  let count = 0;
  for (let at = sheet.indexOf('</c>'); at !== -1; count++) {
    const rowEnd = sheet.indexOf('</row>', at);
    at = rowEnd === -1 ? -1 : sheet.indexOf('</c>', rowEnd);
  }
  return count;
}

/** The workbook, uncompressed. No part unpacks past the size that it declares, so a false size gains nothing. */
function unpackWithinLimits(bytes: Uint8Array) {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > CONTACT_LIMITS.unpackedBytes) throw badRequest('contact_file_unpacks_too_large');
      return /\.(xml|rels)$/.test(name);
    },
  });
  for (const { buffer, byteOffset, length } of Object.values(parts)) {
    if (countFilledRows(Buffer.from(buffer, byteOffset, length)) > CONTACT_LIMITS.fileRows + TITLE_ROWS) {
      throw badRequest('contact_file_too_many_rows');
    }
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** The sheets that hold anything, without their blank rows. */
export async function readXlsx(bytes: Uint8Array): Promise<{ name: string; rows: TableRow[] }[]> {
  // Each task starts a process of its own, and the two workbook libraries would double the time that takes.
  const { default: readWorkbook } = await import('read-excel-file/node');
  try {
    const sheets = await readWorkbook(unpackWithinLimits(bytes));
    return sheets.flatMap(({ sheet: name, data }) => {
      const all = data.map((values, index) => ({ row: index + 1, cells: values.map(cellOf) }));
      const rows = all.filter(({ cells }) => !isBlankRow(cells));
      return rows.length > 0 ? { name, rows } : [];
    });
  } catch (error) {
    throw error instanceof Refusal ? error : badRequest('contact_file_unreadable');
  }
}

/** Every cell is text, so none becomes a formula or loses a zero. */
export async function writeXlsx([headings = [], ...rows]: string[][], sheet: string) {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const cells = [
    headings.map((value) => ({ value, fontWeight: 'bold' as const })),
    ...rows.map((row) => row.map((value) => (value ? { value, type: String, format: '@' } : null))),
  ];
  const columns = headings.map(() => ({ width: COLUMN_WIDTH }));
  return writeWorkbook(cells, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}
