import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Sheet } from '@/components/design-system/Sheet';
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
import { titleOf } from '@/lib/calendar/wording';
import { deviceTimeZone } from '@/lib/dates';
import type { Calendar, ImportReport } from '@/types/calendar';

type ReportSheetProps = { report: ImportReport; onClose(): void };

function ReportSheet({ report: { imported, alreadyThere, skipped, problems }, onClose }: ReportSheetProps) {
  const t = useTranslate();
  return (
    <Sheet
      title={t('calendar.files.imported', { count: imported })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {alreadyThere > 0 && (
        <AppText tone="secondary" className="px-4 pb-2">
          {t('calendar.files.alreadyThere', { count: alreadyThere })}
        </AppText>
      )}
      {skipped > 0 && (
        <AppText variant="label" tone="bad" className="px-4">
          {t('calendar.files.skipped', { count: skipped })}
        </AppText>
      )}
      {problems.map((problem, index) => (
        <Row key={index} label={titleOf(t, problem)} detail={t(`errors.${problem.reason}`)} />
      ))}
    </Sheet>
  );
}

type CalendarFileRowsProps = { calendar: Calendar };

export function CalendarFileRows({ calendar: { id: calendarId, access } }: CalendarFileRowsProps) {
  const t = useTranslate();
  const { importFile, exportFile } = useServices().api.calendars;
  const { downloads } = useWorkspace().files;
  const pick = usePickFiles();
  const importing = useCalendarAction((attachmentId: string) =>
    importFile.mutate({ calendarId, attachmentId, timeZone: deviceTimeZone() }),
  );
  const exporting = useCalendarAction(async () => {
    const file = await exportFile.mutate({ calendarId });
    void downloads.deliver(file, 'save');
    return file;
  });
  const { uploads, add: upload } = useUploads(({ id }) => importing.mutate(id));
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
      {importing.data && <ReportSheet report={importing.data} onClose={importing.reset} />}
    </>
  );
}
