import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { useTranslate } from '@/hooks/useTranslate';
import { titleOf } from '@/lib/calendar/wording';
import type { ImportReport, Reading } from '@/types/calendar';

type ReadingSheetProps = { readings: Reading[]; onChoose(reading: Reading): void; onClose(): void };

/** Asks for a file's encoding by showing what each would make of its titles. */
export function ReadingSheet({ readings, onChoose, onClose }: ReadingSheetProps) {
  const t = useTranslate();
  return (
    <Sheet title={t('calendar.files.whichReading')} onClose={onClose}>
      <AppText tone="secondary" className="px-4 pb-2">
        {t('errors.calendar_file_not_unicode')}
      </AppText>
      {readings.map((reading) => (
        <Row
          key={reading.encoding}
          label={reading.sample}
          detail={t(`contacts.file.encodings.${reading.encoding}`)}
          onPress={() => onChoose(reading)}
        />
      ))}
    </Sheet>
  );
}

type ReportSheetProps = { report: ImportReport; onClose(): void };

export function ReportSheet({ report: { imported, alreadyThere, skipped, problems }, onClose }: ReportSheetProps) {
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
