import { useNavigation, useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useScopeQuestion } from '@/components/calendar/useScopeQuestion';
import { IconButton } from '@/components/design-system/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { eventPath, nameOf } from '@/domain/calendar/paths';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useOfferResend } from '@/hooks/calendar/useOfferResend';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm, showToast } from '@/stores/overlays';
import { SCOPES, type CalendarEvent, type Scope } from '@/types/calendar';

type EventActionsProps = { event: CalendarEvent };

/** For those who may edit the event. */
export function EventActions({ event }: EventActionsProps) {
  const t = useTranslate();
  const router = useRouter();
  const navigation = useNavigation();
  const { api } = useServices();
  const goBack = useGoBack('/calendar');
  const question = useScopeQuestion();
  const offerResend = useOfferResend();

  const removal = useCalendarAction(async (scope: Scope) => {
    const { unmailed } = await api.events.delete.mutate({ ...nameOf(event), version: event.version, scope });
    showToast({ tone: 'good', message: t('calendar.event.deleted') });
    if (navigation.isFocused()) goBack();
    void offerResend(unmailed);
  });

  async function askToDelete() {
    const title = t('calendar.event.deleteTitle');
    const message = event.inviteeIds.length > 0 ? t('calendar.event.inviteesAreTold') : undefined;
    const scope = event.repeats
      ? await question.ask(title, SCOPES, { message, destructive: true })
      : (await askToConfirm({ title, message, confirmLabel: t('common.delete'), destructive: true })) && 'all';
    if (scope) removal.mutate(scope);
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('common.edit')} onPress={() => router.navigate(eventPath(event, '/edit'))} />
      <IconButton
        icon={Copy}
        label={t('calendar.event.duplicate')}
        onPress={() => router.navigate(eventPath(event, '/duplicate'))}
      />
      <IconButton
        icon={Trash}
        tone="bad"
        label={t('common.delete')}
        disabled={removal.isPending}
        onPress={askToDelete}
      />
      {question.sheet}
    </>
  );
}
