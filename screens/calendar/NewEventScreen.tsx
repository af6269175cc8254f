import { useLocalSearchParams } from 'expo-router';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useTranslate } from '@/hooks/useTranslate';
import { NewEventEditor } from './editor/NewEventEditor';
import { useEditorExits } from './editor/useEditorExits';
import { WaitingScreen } from './InnerScreen';

export function NewEventScreen() {
  const t = useTranslate();
  const params = useLocalSearchParams<{ start?: string; invite?: string }>();
  const colleagues = useColleagues();
  const exits = useEditorExits(() => '/calendar');
  if (params.invite && !colleagues.data) return <WaitingScreen title={t('calendar.newEvent')} query={colleagues} />;

  const start = new Date(Number(params.start)).getTime();
  const invitees = colleagues.data?.filter(({ id }) => id === params.invite) ?? [];
  return <NewEventEditor prefill={{ invitees, ...(start ? { start } : {}) }} {...exits} />;
}
