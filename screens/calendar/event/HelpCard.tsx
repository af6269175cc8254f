import { View } from 'react-native';
import { HelpButton } from '@/components/calendar/AnswerButtons';
import { AppText } from '@/components/design-system/AppText';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { CalendarEvent, ReplyTarget } from '@/types/calendar';

type HelpCardProps = { event: CalendarEvent; scope?: ReplyTarget['scope'] };

export function HelpCard({ event, scope }: HelpCardProps) {
  const t = useTranslate();
  const user = useUser();
  const asker = event.people.find(({ id }) => id === event.createdBy);
  const helpers = event.people.filter(({ id }) => event.helperIds.includes(id));
  const request = asker ? t('calendar.help.asking', { name: asker.displayName }) : t('calendar.help.wanted');

  return (
    <View className="gap-3 rounded-card bg-help-wash p-4">
      <AppText variant="label" tone="help">
        {event.createdBy === user.id ? t('calendar.help.youAsk') : request}
      </AppText>
      <View aria-live="polite" className="gap-2">
        {helpers.length === 0 && <AppText tone="secondary">{t('calendar.help.nobodyYet')}</AppText>}
        {helpers.map((helper) => (
          <View key={helper.id} className="flex-row items-center gap-2">
            <PersonAvatar person={helper} size={28} />
            <AppText className="flex-1">
              {helper.id === user.id
                ? t('calendar.help.youHelp')
                : t('calendar.help.helping', { name: helper.displayName })}
            </AppText>
          </View>
        ))}
      </View>
      {event.answer && <HelpButton occurrence={event} scope={scope} isHelping={event.helperIds.includes(user.id)} />}
    </View>
  );
}
