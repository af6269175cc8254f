import { useQuery } from '@tanstack/react-query';
import { isTRPCClientError } from '@trpc/client';
import { useState } from 'react';
import type { ApiRouter } from '@/backend/trpc/router';
import { Button } from '@/components/design-system/Button';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useTranslate } from '@/hooks/useTranslate';
import type { FileLayout, FileReading, PreviewRow } from '@/types/contacts/files';
import type { Attachment } from '@/types/files';
import { ColumnMapping } from './ColumnMapping';
import { FailureNote } from './FailureNote';
import { ReadingChoices } from './ReadingChoices';
import { TransferPicker } from './TransferPicker';

type FileReviewProps = { file: Attachment; onChooseAnother(): void };

/** The preview of an uploaded file, and its import. */
export function FileReview({ file, onChooseAnother }: FileReviewProps) {
  const t = useTranslate();
  const goBack = useGoBack('/contacts');
  const { api } = useServices();
  const [reading, setReading] = useState<FileReading>({ attachmentId: file.id });
  const [isMapping, setIsMapping] = useState(false);
  const readDifferently = (choice: Partial<FileReading>) => setReading({ ...reading, ...choice });

  const {
    data: preview,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({
    queryKey: ['contact-file', reading],
    queryFn: () => api.contacts.previewFile.mutate(reading),
    staleTime: 'static',
    gcTime: 0,
  });
  const refusal = isTRPCClientError<ApiRouter>(error) ? error.data : undefined;
  const layout = useLastPresent(preview ?? (refusal?.details?.layout as FileLayout | undefined) ?? null);

  function importTicked(rows: PreviewRow[], ticked: Set<number>) {
    const skipRows = rows.filter(({ row, duplicate }) => !duplicate && !ticked.has(row)).map(({ row }) => row);
    const forceRows = rows.filter(({ row, duplicate }) => duplicate && ticked.has(row)).map(({ row }) => row);
    return api.contacts.importFile.mutate({ ...reading, encoding: layout?.encoding ?? undefined, skipRows, forceRows });
  }

  if (layout && isMapping)
    return <ColumnMapping layout={layout} onApply={readDifferently} onClose={() => setIsMapping(false)} />;

  const choices = layout && (
    <ReadingChoices layout={layout} onChange={readDifferently} onMapColumns={() => setIsMapping(true)} />
  );
  if (preview) {
    const { rows } = preview;
    return (
      <TransferPicker
        key={dataUpdatedAt}
        isNumbered
        title={file.name}
        direction="import"
        rows={rows}
        run={(ticked) => importTicked(rows, ticked)}
      >
        {choices}
      </TransferPicker>
    );
  }

  return (
    <Screen>
      <CompactBar title={file.name} onClose={goBack} />
      <ScreenBody>
        {error ? (
          <>
            <FailureNote error={error} />
            {choices}
            {refusal?.code !== 'BAD_REQUEST' && <Button label={t('common.retry')} onPress={() => refetch()} />}
            <Button kind="outlined" label={t('contacts.file.chooseAnother')} onPress={() => onChooseAnother()} />
          </>
        ) : (
          <SkeletonRows />
        )}
      </ScreenBody>
    </Screen>
  );
}
