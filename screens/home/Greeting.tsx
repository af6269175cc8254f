import moment from 'moment';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { useUser } from '@/contexts/WorkspaceContext';
import { dayOf } from '@/domain/calendar/days';
import { eventsOn, isOver, openRequests } from '@/domain/home';
import { greetingName } from '@/domain/names';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/lib/i18n';
import type { Agenda } from '@/types/home';

function partOfDay(now: number) {
  const hour = moment(now).hour();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function describeOutlook(t: Translate, agenda: Agenda, now: number) {
  const requests = openRequests(agenda, now);
  if (requests[0]?.supportRequested) {
    return t('home.outlook.help', { count: new Set(requests.map(({ inviterId }) => inviterId)).size });
  }
  if (requests.length > 0) return t('home.outlook.invitations', { count: requests.length });

  const today = eventsOn(dayOf(now), agenda, now)?.filter(({ isOwn }) => isOwn);
  if (!today) return undefined;
  const count = today.filter((occurrence) => !isOver(occurrence, now)).length;
  if (count > 0) return t('home.outlook.events', { count });
  return t(today.length > 0 ? 'home.outlook.done' : 'home.outlook.free');
}

export function Greeting({ agenda, now }: { agenda: Agenda | undefined; now: number }) {
  const t = useTranslate();
  const { displayName, companyName } = useUser();
  return (
    <View>
      <AppText variant="title">{t(`home.greeting.${partOfDay(now)}`, { name: greetingName(displayName) })}</AppText>
      <AppText variant="control" tone="secondary" numberOfLines={2}>
        {(agenda && describeOutlook(t, agenda, now)) ?? companyName}
      </AppText>
    </View>
  );
}
