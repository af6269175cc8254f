import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { IconDisc } from '@/components/design-system/IconDisc';
import { PermissionNote } from '@/components/design-system/PermissionNote';
import { Row } from '@/components/design-system/Row';
import { OptionSheet } from '@/components/pickers/OptionSheet';
import { REMINDER_MINUTES, type ReminderMinutes } from '@/constants/calendar';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { describeReminder } from '@/lib/calendar/wording';

type ReminderRowProps = {
  label?: string;
  minutes: number | null;
  allDay?: boolean;
  onChange(minutes: ReminderMinutes): void;
};

export function ReminderRow({ label, minutes, allDay = false, onChange }: ReminderRowProps) {
  const t = useTranslate();
  const permission = usePermission('notifications');
  const [isChoosing, setIsChoosing] = useState(false);
  const title = label ?? t('calendar.reminder.title');
  const offered = REMINDER_MINUTES.filter((each) => !allDay || each % 60 === 0 || each === minutes);
  // A browser that may not notify shows reminders in the page.
  const isSilenced = minutes !== null && permission.isDenied && Platform.OS !== 'web';

  function choose(value: string) {
    const chosen = offered.find((each) => String(each) === value) ?? null;
    onChange(chosen);
    if (chosen !== null) void permission.request();
  }

  return (
    <>
      <Row
        label={title}
        detail={describeReminder(t, minutes, allDay)}
        leading={<IconDisc icon={Bell} tone="caution" />}
        onPress={() => setIsChoosing(true)}
      />
      {isSilenced && (
        <View className="px-4 pb-3">
          <PermissionNote message={t('calendar.reminder.denied')} />
        </View>
      )}
      {isChoosing && (
        <OptionSheet
          title={title}
          options={[null, ...offered].map((each) => ({
            value: String(each),
            label: describeReminder(t, each, allDay),
          }))}
          value={String(minutes)}
          onChange={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
