import Paperclip from 'lucide-react-native/icons/paperclip';
import Sun from 'lucide-react-native/icons/sun';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActionPair } from '@/components/design-system/ActionPair';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { IconButton } from '@/components/design-system/IconButton';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { AttachMenu } from '@/components/files/AttachMenu';
import { FileDropZone } from '@/components/files/FileDropZone';
import { FileRow } from '@/components/files/FileRow';
import { FormFailure } from '@/components/form/FormFailure';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { OfflineBanner } from '@/components/OfflineBanner';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { useUser } from '@/contexts/WorkspaceContext';
import { mayEditEvents } from '@/domain/calendar/access';
import { withAllDay } from '@/domain/calendar/draft';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useUploads } from '@/hooks/files/useUploads';
import { useTranslate } from '@/hooks/useTranslate';
import { calendarLabel } from '@/lib/calendar/wording';
import type { Attachment } from '@/types/files';
import { ReminderRow } from '../ReminderRow';
import { InterferenceNote } from './InterferenceNote';
import { InviteeRows } from './InviteeRows';
import { RepeatRow } from './RepeatRow';
import { TimeFields } from './TimeFields';
import { useEventForm, type EventForm, type EventFormOptions } from './useEventForm';

export type EventEditorProps = EventFormOptions & {
  aboveTimes?: ReactNode;
  /** Further rows, below the invitees. */
  renderMore?(form: EventForm): ReactNode;
  onClose(): void;
};

/** A whole screen, for any route to render. */
export function EventEditor({ aboveTimes, renderMore, onClose, ...options }: EventEditorProps) {
  const t = useTranslate();
  const user = useUser();
  const calendars = useCalendars().filter(({ access }) => mayEditEvents(access));
  const { form, base, interference, chosenReminder, chooseReminder, scopeSheet } = useEventForm(options);
  const [isAttaching, setIsAttaching] = useState(false);

  const changeFiles = (change: (files: Attachment[]) => Attachment[]) =>
    void form.setFormikState((state) => ({
      ...state,
      values: { ...state.values, attachments: change(state.values.attachments) },
    }));
  const { uploads, add: upload } = useUploads((attachment) => changeFiles((files) => [...files, attachment]));

  const { calendarId, allDay, attachments } = form.values;
  const calendar = calendars.find(({ id }) => id === calendarId);
  const usualReminder = (base ?? calendar)?.reminderMinutes ?? null;
  // The field at fault may be scrolled out of view.
  const isBlocked = form.submitCount > 0 && !form.isValid;

  const renderFile = (file: Attachment) => {
    const remove = () => changeFiles((files) => files.filter(({ id }) => id !== file.id));
    const button = (
      <IconButton icon={X} tone="secondary" label={t('common.removeNamed', { name: file.name })} onPress={remove} />
    );
    return <FileRow key={file.id} file={file} actions={button} />;
  };
  return (
    <Screen>
      <CompactBar title={t(base ? 'calendar.editor.edit' : 'calendar.newEvent')} onClose={onClose} />
      <OfflineBanner message={t('calendar.editor.offline')} />
      <FileDropZone onFiles={upload}>
        <ScreenBody>
          <TextField
            form={form}
            name="title"
            label={t('calendar.editor.fields.title')}
            autoFocus={!options.draft.title}
            onSubmitEditing={uploads.length > 0 ? undefined : form.submitForm}
          />
          {aboveTimes}
          <TimeFields form={form} base={base} />
          <RowGroup>
            <SwitchRow
              label={t('calendar.editor.fields.allDay')}
              leading={<IconDisc icon={Sun} />}
              checked={allDay}
              onChange={(checked) => void form.setValues(withAllDay(form.values, checked))}
            />
            <RepeatRow form={form} base={base} />
            <ReminderRow
              minutes={chosenReminder === undefined ? usualReminder : chosenReminder}
              allDay={allDay}
              onChange={chooseReminder}
            />
          </RowGroup>
          <SelectField
            form={form}
            name="calendarId"
            label={t('calendar.editor.fields.calendarId')}
            options={calendars.map((each) => ({ value: each.id, label: calendarLabel(t, each, user.id) }))}
          />
          <TextField
            form={form}
            name="location"
            label={t('calendar.editor.fields.location')}
            onSubmitEditing={undefined}
          />
          <InviteeRows form={form} eventId={base?.id} withOutsiders={calendar?.scope !== 'company'} />
          {renderMore?.(form)}
          <TextField form={form} name="notes" label={t('calendar.editor.fields.notes')} multiline />
          <RowGroup label={t('calendar.editor.fields.attachments')}>
            {attachments.map(renderFile)}
            {uploads.map((each) => (
              <FileRow key={each.file.uri} {...each} />
            ))}
            <Row
              label={t('calendar.editor.attach')}
              leading={<IconDisc icon={Paperclip} />}
              onPress={() => setIsAttaching(true)}
            />
          </RowGroup>
          <FormFailure form={{ status: attachments.length > CALENDAR_LIMITS.attachments && 'too_many_event_files' }} />
        </ScreenBody>
      </FileDropZone>
      <ScreenFooter>
        {interference && <InterferenceNote interference={interference} />}
        <FormFailure form={isBlocked ? { status: 'event_incomplete' } : form} />
        <ActionPair
          onCancel={onClose}
          action={{
            label: t(interference === 'gone' ? 'calendar.editor.saveAsNew' : 'common.save'),
            busy: form.isSubmitting,
            disabled: uploads.length > 0,
            onPress: form.submitForm,
          }}
        />
      </ScreenFooter>
      {isAttaching && <AttachMenu onPick={upload} onClose={() => setIsAttaching(false)} />}
      {scopeSheet}
    </Screen>
  );
}
