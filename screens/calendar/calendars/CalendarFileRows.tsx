import { isTRPCClientError } from '@trpc/client';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ApiRouter } from '@/backend/trpc/router';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Spinner } from '@/components/design-system/Spinner';
import { AttachmentRow } from '@/components/files/AttachmentRow';
import { FileRow } from '@/components/files/FileRow';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { mayEditEvents } from '@/domain/calendar/access';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { usePickFiles } from '@/hooks/files/usePickFiles';
import { useUploads } from '@/hooks/files/useUploads';
import { useTranslate } from '@/hooks/useTranslate';
import { deviceTimeZone } from '@/lib/dates';
import type { Calendar, CalendarImport, Reading } from '@/types/calendar';
import { ReadingSheet, ReportSheet } from './ImportSheets';

/** A refusal that comes with ways to read the file is a question, not a failure. */
function toQuestion(error: unknown) {
  const readings = isTRPCClientError<ApiRouter>(error) && error.data?.details?.readings;
  if (!readings) throw error;
  return { readings: readings as Reading[] };
}

type CalendarFileRowsProps = { calendar: Calendar };

export function CalendarFileRows({ calendar: { id: calendarId, access } }: CalendarFileRowsProps) {
  const t = useTranslate();
  const { importFile, exportFile } = useServices().api.calendars;
  const { downloads } = useWorkspace().files;
  const pick = usePickFiles();
  const importing = useCalendarAction((file: Pick<CalendarImport, 'attachmentId' | 'encoding'>) =>
    importFile.mutate({ ...file, calendarId, timeZone: deviceTimeZone() }).catch(toQuestion),
  );
  const exporting = useCalendarAction(async () => {
    const file = await exportFile.mutate({ calendarId });
    void downloads.deliver(file, 'save');
    return file;
  });
  const { uploads, add: upload } = useUploads(({ id }) => importing.mutate({ attachmentId: id }));
  const whileBusy = ({ isPending }: { isPending: boolean }) => ({
    disabled: isPending,
    trailing: isPending ? <Spinner tone="link" /> : null,
  });

  return (
    <>
      <RowGroup label={t('calendar.files.title')}>
        {mayEditEvents(access) && (
          <Row
            label={t('calendar.files.import')}
            detail={t('calendar.files.importDetail')}
            leading={<IconDisc icon={FileUp} />}
            onPress={async () => upload(await pick('file'))}
            {...whileBusy(importing)}
          />
        )}
        {uploads.map((each) => (
          <FileRow key={each.file.uri} {...each} />
        ))}
        <Row
          label={t('calendar.files.export')}
          leading={<IconDisc icon={FileDown} />}
          onPress={() => exporting.mutate()}
          {...whileBusy(exporting)}
        />
        {exporting.data && <AttachmentRow attachment={exporting.data} />}
      </RowGroup>
      {importing.data &&
        ('readings' in importing.data ? (
          <ReadingSheet
            readings={importing.data.readings}
            onChoose={({ encoding }) => importing.mutate({ ...importing.variables, encoding })}
            onClose={importing.reset}
          />
        ) : (
          <ReportSheet report={importing.data} onClose={importing.reset} />
        ))}
    </>
  );
}
