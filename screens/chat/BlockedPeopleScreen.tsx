import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { Button } from '@/components/design-system/Button';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ErrorState } from '@/components/design-system/ErrorState';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useServices } from '@/contexts/ServicesContext';
import { affiliationOf } from '@/domain/names';
import { useBlocking } from '@/hooks/chat/useBlocking';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';

function BlockedPeople() {
  const t = useTranslate();
  const { unblock } = useBlocking();
  const { data: people, error, refetch } = useQuery(useServices().trpc.blocks.list.queryOptions());

  if (!people)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={3} className="p-4" />;
  if (people.length === 0)
    return <EmptyState icon={Ban} title={t('chat.blocking.emptyTitle')} message={t('chat.blocking.emptyMessage')} />;
  return (
    <ScreenBody>
      <RowGroup>
        {people.map((person) => (
          <Row
            key={person.id}
            label={person.displayName}
            detail={affiliationOf(person)}
            leading={<PersonAvatar person={person} />}
            aside={<Button kind="link" label={t('chat.blocking.unblock')} onPress={() => unblock(person)} />}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
}

export function BlockedPeopleScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/more');
  return (
    <Screen>
      <CompactBar title={t('chat.blocking.title')} onBack={goBack} />
      <OfflineBanner />
      <BlockedPeople />
    </Screen>
  );
}
