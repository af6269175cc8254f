import * as z from 'zod';
import { CONTACT_LIMITS } from '@/constants/contacts';
import type { ErrorCode } from '@/constants/translations/errors';
import { idSchema, languageSchema } from '../fields';
import type { ContactField, ContactType } from './details';

/** What a column of a table, or a property of a card, can hold. */
export const COLUMN_ROLES = [
  'name',
  'familyName',
  'givenName',
  'middleName',
  'phone',
  'email',
  'orgName',
  'title',
  'representative',
  'businessNumber',
  'industry',
  'address',
  'memo',
  'type',
  'groups',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** One contact as a file or an address book gives it. */
export type Entry = Partial<Record<ColumnRole, string[]>>;

const MAX_COLUMNS = 16_384;

export const fileReadingSchema = z.object({
  attachmentId: idSchema,
  encoding: z.string().max(40).optional(),
  sheet: z.string().max(200).optional(),
  /** Replaces what the headings suggest. Null leaves a column out. */
  roles: z.array(z.enum(COLUMN_ROLES).nullable()).max(MAX_COLUMNS).optional(),
  hasHeadings: z.boolean().optional(),
});
export type FileReading = z.infer<typeof fileReadingSchema>;

const rowNumbersSchema = z.array(z.int()).max(CONTACT_LIMITS.fileRows).default([]);

/** New rows come in unless they are skipped, and duplicates only if they are forced. */
export const fileImportSchema = fileReadingSchema.extend({ skipRows: rowNumbersSchema, forceRows: rowNumbersSchema });
export type FileImport = z.infer<typeof fileImportSchema>;

/** How a file was read. */
export type FileLayout = {
  /** Null for a workbook. */
  encoding: string | null;
  sheet: string | null;
  sheets: string[];
  /** None for vCards. */
  columns: { heading: string; sample: string; role: ColumnRole | null }[];
  hasHeadings: boolean;
  /** The headings and vCard properties whose values are not imported. */
  leftOut: string[];
};

export type DuplicateMatch = { by: 'phone' | 'email' | 'details'; name: string };
export type RowProblem = { reason: ErrorCode; field?: ContactField };

/** An entry as the user sees it before importing. One with a problem cannot come in. */
export type PreviewRow = {
  /** The row's number in its table, or the card's in its file. */
  row: number;
  type: ContactType;
  name: string;
  phones: string[];
  emails: string[];
  orgName: string | null;
  title: string | null;
  duplicate: boolean;
  match?: DuplicateMatch;
  problem?: RowProblem;
};

export type FilePreview = FileLayout & { rows: PreviewRow[] };

export type ImportOutcome = { imported: number; duplicates: number; skipped: number; problems: number };

export const EXPORT_FORMATS = ['vcf', 'csv', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const fileExportSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  /** All that the user can see, when left out. */
  ids: z.array(idSchema).max(CONTACT_LIMITS.fileRows).optional(),
  language: languageSchema.default('en'),
});
export type FileExport = z.infer<typeof fileExportSchema>;
