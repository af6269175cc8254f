import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useScopeQuestion } from '@/components/calendar/useScopeQuestion';
import type { ReminderMinutes } from '@/constants/calendar';
import { useServices } from '@/contexts/ServicesContext';
import {
  changedFields,
  differences,
  draftOf,
  draftSchema,
  mergeDrafts,
  type EventDraft,
} from '@/domain/calendar/draft';
import { nameOf } from '@/domain/calendar/paths';
import { useOfferResend } from '@/hooks/calendar/useOfferResend';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { reasonOf } from '@/lib/api/failures';
import { deviceTimeZone } from '@/lib/dates';
import { haptic } from '@/lib/haptics';
import { refreshCalendar } from '@/services/calendar/refresh';
import { showToast } from '@/stores/overlays';
import { SCOPES, type CalendarEvent, type EventFields, type Unmailed } from '@/types/calendar';

export type EventForm = FormikProps<EventDraft>;

export type EventFormOptions = {
  /** The event to change. Without it, a new one is made. */
  event?: CalendarEvent;
  draft: EventDraft;
  onSaved(event: CalendarEvent): void;
};

/** What someone else did to the event while the form was open. */
export type Interference = { theirs: EventDraft; parts: (keyof EventDraft)[] } | 'gone';

export function useEventForm({ event, draft, onSaved }: EventFormOptions) {
  const t = useTranslate();
  const services = useServices();
  const { api, device, queryClient, trpc } = services;
  const question = useScopeQuestion();
  const offerResend = useOfferResend();
  const [clientId] = useState(device.randomId);
  // The version that the form is based on, which live updates must not move.
  const [base, setBase] = useState(event);
  const [interference, setInterference] = useState<Interference>();
  const [chosenReminder, chooseReminder] = useState<ReminderMinutes>();

  async function update(current: CalendarEvent, fields: EventFields) {
    const changes = changedFields(draftOf(current), form.values, fields);
    if (Object.keys(changes).length === 0) return current;
    const concernsSeries = 'recurrence' in changes || 'calendarId' in changes;
    const scopes = SCOPES.filter((scope) => scope !== 'this' || !concernsSeries);
    const scope = current.repeats ? await question.ask(t('calendar.editor.saveScope'), scopes) : 'all';
    return scope && api.events.update.mutate({ ...changes, ...nameOf(current), version: current.version, scope });
  }

  async function takeInNewer(current: CalendarEvent) {
    const latest = await api.events.get.query(nameOf(current));
    const [before, theirs] = [draftOf(current), draftOf(latest)];
    await form.setValues((mine) => mergeDrafts(before, mine, theirs));
    setBase(latest);
    setInterference({ theirs, parts: differences(before, theirs) });
  }

  /** Resolves with nothing where the user must look at the form again. */
  const updateOrRecover = (current: CalendarEvent, fields: EventFields) =>
    update(current, fields)
      .catch((error: unknown) => (reasonOf(error) === 'event_changed' ? takeInNewer(current) : Promise.reject(error)))
      .catch((error: unknown) => {
        if (reasonOf(error) !== 'event_not_found') throw error;
        setBase(undefined);
        setInterference('gone');
      });

  async function save(fields: EventFields) {
    const saved: (CalendarEvent & { unmailed?: Unmailed | null }) | void = base
      ? await updateOrRecover(base, fields)
      : await api.events.create.mutate({ ...fields, clientId, timeZone: deviceTimeZone() });
    if (!saved) return;

    if (chosenReminder !== undefined) {
      await api.events.setReminder
        .mutate({ id: saved.id, minutes: chosenReminder })
        .catch(() => showToast({ tone: 'bad', message: t('calendar.reminder.failed') }));
    }
    queryClient.setQueryData(trpc.events.get.queryKey(nameOf(saved)), saved);
    void refreshCalendar(services);
    haptic('success');
    guard.lift();
    onSaved(saved);
    void offerResend(saved.unmailed ?? null);
  }

  const form: EventForm = useSchemaForm({ schema: draftSchema, initialValues: draft, onSubmit: save });
  const guard = useLeaveGuard(form.dirty || chosenReminder !== undefined);
  return { form, base, interference, chosenReminder, chooseReminder, scopeSheet: question.sheet };
}
