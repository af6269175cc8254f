import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { nameOf } from '@/domain/calendar/paths';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import type { Occurrence, ReplyTarget } from '@/types/calendar';
import { Button, type ButtonProps } from '../design-system/Button';
import { useScopeQuestion } from './useScopeQuestion';

type AnswerProps = {
  occurrence: Occurrence;
  /** Without it, a repeating event asks which occurrences are meant. */
  scope?: ReplyTarget['scope'];
};

type ReplyButtonProps = AnswerProps & ButtonProps & { send(target: ReplyTarget): Promise<unknown> };

function ReplyButton({ occurrence, scope: given, send, ...button }: ReplyButtonProps) {
  const question = useScopeQuestion();
  const reply = useCalendarAction(send);

  async function press() {
    const scope = given ?? (occurrence.repeats ? await question.ask(button.label, ['this', 'all']) : 'all');
    if (scope) reply.mutate({ ...nameOf(occurrence), scope }, { onSuccess: () => haptic('success') });
  }
  return (
    <>
      <Button {...button} busy={reply.isPending} onPress={press} />
      {question.sheet}
    </>
  );
}

/** Decline and Accept, for someone who is invited. */
export function AnswerButtons(props: AnswerProps) {
  const t = useTranslate();
  const { respond } = useServices().api.events;
  const { answer } = props.occurrence;
  const declining: ButtonProps =
    answer === 'declined'
      ? { kind: 'destructive', icon: X, label: t('calendar.answers.declined') }
      : { kind: 'outlined', label: t('calendar.decline') };
  const accepting: ButtonProps =
    answer === 'accepted'
      ? { kind: 'good', icon: Check, label: t('calendar.answers.accepted') }
      : { kind: answer === 'pending' ? 'filled' : 'outlined', label: t('calendar.accept') };
  return (
    <View className="flex-row flex-wrap gap-2">
      <ReplyButton
        {...props}
        {...declining}
        className="grow"
        send={(target) => respond.mutate({ ...target, answer: 'declined' })}
      />
      <ReplyButton
        {...props}
        {...accepting}
        className="grow"
        send={(target) => respond.mutate({ ...target, answer: 'accepted' })}
      />
    </View>
  );
}

/** "Can help", or taking that back, for someone who is invited to an event that asks for support. */
export function HelpButton({ isHelping, ...props }: AnswerProps & { isHelping: boolean }) {
  const t = useTranslate();
  const { offerHelp, withdrawHelp } = useServices().api.events;
  return isHelping ? (
    <ReplyButton
      {...props}
      kind="outlined"
      label={t('calendar.help.withdraw')}
      send={(target) => withdrawHelp.mutate(target)}
    />
  ) : (
    <ReplyButton
      {...props}
      kind="help"
      icon={Hand}
      label={t('calendar.help.offer')}
      send={(target) => offerHelp.mutate(target)}
    />
  );
}
