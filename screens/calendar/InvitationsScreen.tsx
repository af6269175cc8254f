import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnswerButtons, HelpButton } from '@/components/calendar/AnswerButtons';
import { OccurrenceCard } from '@/components/calendar/OccurrenceCard';
import { EmptyState } from '@/components/design-system/EmptyState';
import { LongList } from '@/components/design-system/LongList';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { daysTouched } from '@/domain/calendar/days';
import { eventPath, keyOf } from '@/domain/calendar/paths';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading } from '@/lib/calendar/wording';
import type { OpenInvitation } from '@/types/calendar';
import { InnerScreen, WaitingScreen } from './InnerScreen';

export function InvitationsScreen() {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const router = useRouter();
  const now = useNow();
  const query = useQuery(useServices().trpc.events.invitations.queryOptions());
  const title = t('calendar.invitations.title');
  if (!query.data) return <WaitingScreen title={title} query={query} />;

  const renderInvitation = ({ item }: { item: OpenInvitation }) => (
    <View className="w-full max-w-2xl self-center px-4 pb-4">
      <SectionLabel>{dayHeading(t, daysTouched(item).first, now)}</SectionLabel>
      <OccurrenceCard
        key={keyOf(item)}
        occurrence={item}
        source={t('calendar.invitations.from', { name: item.inviterName })}
        onOpen={() => router.navigate(eventPath(item))}
      >
        {item.supportRequested && <HelpButton occurrence={item} isHelping={false} />}
        <AnswerButtons occurrence={item} scope={item.scope} />
      </OccurrenceCard>
    </View>
  );
  return (
    <InnerScreen title={title}>
      {query.data.length === 0 ? (
        <EmptyState
          icon={Inbox}
          title={t('calendar.invitations.empty.title')}
          message={t('calendar.invitations.empty.message')}
        />
      ) : (
        <LongList
          data={query.data}
          keyExtractor={keyOf}
          renderItem={renderInvitation}
          contentContainerStyle={{ paddingTop: 16, paddingBottom: 16 + bottom }}
        />
      )}
    </InnerScreen>
  );
}
