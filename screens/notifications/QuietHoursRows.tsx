import { useState } from 'react';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { OptionSheet } from '@/components/pickers/OptionSheet';
import { HOURS } from '@/domain/calendar/days';
import { useTranslate } from '@/hooks/useTranslate';
import { deviceTimeZone } from '@/lib/dates';
import type { QuietHours } from '@/types/notifications';

const USUAL_NIGHT = { from: '22:00', to: '07:00' };
const ENDS = ['from', 'to'] as const;
const HALF_HOURS = HOURS.map((hour) => String(hour).padStart(2, '0')).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

type QuietHoursRowsProps = { hours: QuietHours | null; onChange(hours: QuietHours | null): void };

export function QuietHoursRows({ hours, onChange }: QuietHoursRowsProps) {
  const t = useTranslate();
  const [editedEnd, setEditedEnd] = useState<(typeof ENDS)[number]>();
  const timeZone = deviceTimeZone();
  const otherEnd = hours?.[editedEnd === 'from' ? 'to' : 'from'];

  return (
    <>
      <RowGroup label={t('notifications.quiet.title')}>
        <SwitchRow
          label={t('notifications.quiet.pause')}
          detail={t('notifications.quiet.detail')}
          checked={hours !== null}
          onChange={(isOn) => onChange(isOn ? { ...USUAL_NIGHT, timeZone } : null)}
        />
        {hours &&
          ENDS.map((end) => (
            <Row
              key={end}
              label={t(`notifications.quiet.${end}`)}
              detail={hours[end]}
              onPress={() => setEditedEnd(end)}
            />
          ))}
        {hours && <Row label={t('notifications.quiet.zone')} detail={hours.timeZone} />}
        {hours && hours.timeZone !== timeZone && (
          <Row
            label={t('notifications.quiet.useZone', { zone: timeZone })}
            tone="link"
            trailing={null}
            onPress={() => onChange({ ...hours, timeZone })}
          />
        )}
      </RowGroup>
      {hours && editedEnd && (
        <OptionSheet
          title={t(`notifications.quiet.${editedEnd}`)}
          options={HALF_HOURS.filter((time) => time !== otherEnd).map((time) => ({ value: time, label: time }))}
          value={hours[editedEnd]}
          onChange={(time) => onChange({ ...hours, [editedEnd]: time })}
          onClose={() => setEditedEnd(undefined)}
        />
      )}
    </>
  );
}
