import { useUser } from '@/contexts/WorkspaceContext';
import { copyOf } from '@/domain/calendar/draft';
import { useTranslate } from '@/hooks/useTranslate';
import { NewEventEditor } from './editor/NewEventEditor';
import { useEditorExits } from './editor/useEditorExits';
import { useRoutedEvent } from './event/useRoutedEvent';
import { WaitingScreen } from './InnerScreen';

export function DuplicateEventScreen() {
  const t = useTranslate();
  const user = useUser();
  const { query, event } = useRoutedEvent();
  const exits = useEditorExits(() => '/calendar');
  if (!event) return <WaitingScreen title={t('calendar.newEvent')} query={query} />;
  return <NewEventEditor prefill={copyOf(event, user.id)} {...exits} />;
}
