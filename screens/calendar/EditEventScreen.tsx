import { Redirect } from 'expo-router';
import { draftOf } from '@/domain/calendar/draft';
import { eventPath } from '@/domain/calendar/paths';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useTranslate } from '@/hooks/useTranslate';
import { EventEditor } from './editor/EventEditor';
import { useEditorExits } from './editor/useEditorExits';
import { useRoutedEvent } from './event/useRoutedEvent';
import { WaitingScreen } from './InnerScreen';

export function EditEventScreen() {
  const t = useTranslate();
  const { query, event } = useRoutedEvent();
  const exits = useEditorExits(eventPath);
  // Losing access in the middle of an edit does not take away what was typed.
  const editable = useLastPresent(event?.canEdit ? event : null);

  if (editable) return <EventEditor event={editable} draft={draftOf(editable)} {...exits} />;
  return event ? (
    <Redirect href={eventPath(event)} />
  ) : (
    <WaitingScreen title={t('calendar.editor.edit')} query={query} />
  );
}
