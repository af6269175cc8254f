import Repeat from 'lucide-react-native/icons/repeat';
import { Banner } from '@/components/design-system/Banner';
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

  const note = event.recurrence === 'custom' && (
    <Banner tone="external" icon={Repeat} message={t('calendar.repeat.notCopied')} />
  );
  return <NewEventEditor prefill={copyOf(event, user.id)} aboveTimes={note} {...exits} />;
}
