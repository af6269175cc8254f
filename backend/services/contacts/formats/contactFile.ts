import chardet from 'chardet';
import iconv from 'iconv-lite';
import { CONTACT_LIMITS } from '@/constants/contacts';
import type { NumberedEntry } from '@/domain/contacts/review';
import type { ColumnRole, FileExport, FileLayout, FileReading } from '@/types/contacts/files';
import { badRequest, Refusal } from '../../refusal';
import type { TableRow } from './cells';
import { readCsv, writeCsv } from './csv';
import { exportTable, type ExportedContact } from './exportTable';
import { bestOf, headingScore, readTable, TITLE_ROWS } from './table';
import { CARD_START, readVCards, writeVCards } from './vcard';
import { compactCards } from './vcardLines';
import { readXlsx, writeXlsx } from './xlsx';

export type ReadOptions = Omit<FileReading, 'attachmentId'> & { region: string };
type FileContent = FileLayout & { entries: NumberedEntry[] };

const ZIP_SIGNATURE = 'PK\x03\x04';
// Holds the longest ordinary list whole. chardet would take many seconds over the largest upload.
const SAMPLE_BYTES = 4 * 1024 * 1024;
const BINARY = /\0\0/;
const UNREADABLE_CHARACTER = '\uFFFD';
const NAMING_ROLES: (ColumnRole | null)[] = ['name', 'givenName', 'familyName', 'orgName'];
const NO_LAYOUT: FileLayout = { encoding: null, sheet: null, sheets: [], columns: [], hasHeadings: false, leftOut: [] };

function readRows(rows: TableRow[], options: ReadOptions) {
  if (rows.length > CONTACT_LIMITS.fileRows + TITLE_ROWS) throw badRequest('contact_file_too_many_rows');
  return readTable(rows, options, options.region);
}

async function readWorkbook(bytes: Buffer, options: ReadOptions): Promise<FileContent> {
  const sheets = await readXlsx(bytes);
  const sheet =
    sheets.find(({ name }) => name === options.sheet) ?? bestOf(sheets, ({ rows }) => headingScore(rows))?.item;
  if (!sheet) throw badRequest('contact_file_empty');
  return { ...NO_LAYOUT, ...readRows(sheet.rows, options), sheet: sheet.name, sheets: sheets.map(({ name }) => name) };
}

const isGarbled = ({ entry }: NumberedEntry) => Object.values(entry).join().includes(UNREADABLE_CHARACTER);

function readText(file: Buffer, options: ReadOptions): FileContent {
  const bytes = compactCards(file);
  const encoding = options.encoding ?? chardet.detect(bytes.subarray(0, SAMPLE_BYTES)) ?? '';
  if (!iconv.encodingExists(encoding)) throw badRequest('contact_file_unreadable');
  const decoded = iconv.decode(bytes, encoding);
  if (BINARY.test(decoded)) throw badRequest('contact_file_unreadable');
  const text = decoded.replaceAll('\0', UNREADABLE_CHARACTER);

  const content = CARD_START.test(text) ? readVCards(text) : readRows(readCsv(text), options);
  for (const row of content.entries.filter(isGarbled)) row.damage = 'contact_row_wrong_encoding';
  return { ...NO_LAYOUT, ...content, encoding };
}

/** Reads vCards, CSV or a workbook, going by what the file holds and not by its name. */
export async function readContactFile(bytes: Buffer, options: ReadOptions) {
  if (bytes.length === 0) throw badRequest('contact_file_empty');
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const { entries, ...layout } = isWorkbook ? await readWorkbook(bytes, options) : readText(bytes, options);

  if (entries.length > CONTACT_LIMITS.fileRows) throw badRequest('contact_file_too_many_rows');
  if (layout.columns.length > 0 && !layout.columns.some(({ role }) => NAMING_ROLES.includes(role))) {
    throw new Refusal('BAD_REQUEST', 'contact_file_no_columns', { layout });
  }
  if (entries.length === 0) throw new Refusal('BAD_REQUEST', 'contact_file_empty', { layout });
  return { entries, layout };
}

export async function writeContactFile(contacts: ExportedContact[], { format, language }: FileExport, title: string) {
  if (format === 'vcf') return Buffer.from(writeVCards(contacts));
  const table = exportTable(contacts, language);
  return format === 'csv' ? Buffer.from(writeCsv(table)) : writeXlsx(table, title);
}
