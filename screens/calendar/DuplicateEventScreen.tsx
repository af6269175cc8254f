import { draftOf } from '@/domain/calendar/draft';
import { useTranslate } from '@/hooks/useTranslate';
import { NewEventEditor } from './editor/NewEventEditor';
import { useEditorExits } from './editor/useEditorExits';
import { useRoutedEvent } from './event/useRoutedEvent';
import { WaitingScreen } from './InnerScreen';

export function DuplicateEventScreen() {
  const t = useTranslate();
  const { query, event } = useRoutedEvent();
  const exits = useEditorExits(() => '/calendar');
  if (!event) return <WaitingScreen title={t('calendar.newEvent')} query={query} />;
  return <NewEventEditor prefill={{ ...draftOf(event), recurrence: null }} {...exits} />;
}
