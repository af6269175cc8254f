import { useState } from 'react';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { OptionSheet } from '@/components/pickers/OptionSheet';
import { TEXT_ENCODINGS } from '@/constants/files';
import { useTranslate } from '@/hooks/useTranslate';
import type { FileLayout, FileReading } from '@/types/contacts/files';

const ENCODINGS = [...TEXT_ENCODINGS, 'UTF-16LE'] as const;

type ReadingChoicesProps = { layout: FileLayout; onChange(choice: Partial<FileReading>): void; onMapColumns(): void };

/** How the file was read, and the ways to read it differently. */
export function ReadingChoices({ layout, onChange, onMapColumns }: ReadingChoicesProps) {
  const t = useTranslate();
  const { encoding, sheet, sheets, columns, leftOut } = layout;
  const [choosing, setChoosing] = useState<'encoding' | 'sheet' | null>(null);
  const omissions =
    leftOut.length > 0 ? t('contacts.file.leftOut', { names: leftOut.join(', ') }) : t('contacts.file.allUsed');

  // Another sheet has other columns.
  const choose = (value: string) =>
    onChange(choosing === 'sheet' ? { sheet: value, roles: undefined, hasHeadings: undefined } : { encoding: value });

  return (
    <>
      <RowGroup>
        {sheets.length > 1 && (
          <Row
            label={t('contacts.file.sheet')}
            detail={t('contacts.file.sheetOf', { name: sheet ?? '', count: sheets.length })}
            onPress={() => setChoosing('sheet')}
          />
        )}
        {columns.length > 0 ? (
          <Row label={t('contacts.file.columns')} detail={omissions} onPress={() => onMapColumns()} />
        ) : (
          leftOut.length > 0 && <Row label={t('contacts.file.fields')} detail={omissions} />
        )}
        {!!encoding && (
          <Row
            label={t('contacts.file.encoding')}
            detail={t('contacts.file.encodingHint', { encoding })}
            onPress={() => setChoosing('encoding')}
          />
        )}
      </RowGroup>
      {choosing && (
        <OptionSheet
          title={t(`contacts.file.${choosing}`)}
          options={
            choosing === 'sheet'
              ? sheets.map((value) => ({ value, label: value }))
              : ENCODINGS.map((value) => ({ value, label: t(`contacts.file.encodings.${value}`) }))
          }
          value={layout[choosing] ?? undefined}
          onChange={choose}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
