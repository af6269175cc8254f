import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { eventPath } from '@/domain/calendar/paths';
import { describeHours, titleOf } from '@/lib/calendar/wording';
import { deviceTimeZone, formatDate, isSameDay } from '@/lib/dates';
import type { Reminder } from '@/lib/device/reminders/DeviceReminders';
import type { Translate } from '@/lib/i18n';
import { showToast } from '@/stores/overlays';
import type { DueReminder } from '@/types/calendar';
import { useOpenInTab } from '../useOpenInTab';
import { usePermission } from '../usePermission';
import { useTranslate } from '../useTranslate';

function inWords(t: Translate, due: DueReminder): Reminder {
  const day = !isSameDay(due.start, due.remindAt) && formatDate(t, due.start, 'longDay');
  const body = [day, describeHours(t, due), due.location].filter(Boolean).join(' · ');
  return { at: Date.parse(due.remindAt), title: titleOf(t, due), body, path: eventPath(due) };
}

/** Keeps the device's reminders equal to the user's nearest. */
export function useScheduledReminders() {
  const t = useTranslate();
  const open = useOpenInTab();
  const { trpc, device } = useServices();
  const { isAllowed } = usePermission('notifications');
  const { data: nearest } = useQuery(trpc.events.reminders.queryOptions({ timeZone: deviceTimeZone() }));

  const schedule = useEffectEvent((due: DueReminder[]) => {
    const reminders = due.map((each) => inWords(t, each));
    device.reminders.replaceAll(reminders, t('calendar.reminder.channel')).catch(() => {
      // Without the permission this is expected, and the reminder's own row says so.
      if (isAllowed) showToast({ tone: 'bad', message: t('calendar.reminder.failed') });
    });
  });
  useEffect(() => {
    if (nearest) schedule(nearest);
  }, [nearest, isAllowed, t]);

  const onOpen = useEffectEvent(open);
  const onDue = useEffectEvent((due: Reminder[]) =>
    showToast({
      message: due.map(({ title, body }) => `${title} · ${body}`).join('\n'),
      action: { label: t('calendar.reminder.open'), onPress: () => open(due[0]?.path ?? '/calendar') },
    }),
  );
  useEffect(() => device.reminders.listen({ onOpen: (path) => onOpen(path), onDue: (due) => onDue(due) }), [device]);
}
