import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import { Banner } from '@/components/design-system/Banner';
import { CompactBar } from '@/components/design-system/CompactBar';
import { IconButton } from '@/components/design-system/IconButton';
import { outsidersIn, partnerIn, titleOf } from '@/domain/chat/rooms';
import { shortened } from '@/domain/names';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import type { Room } from '@/types/chat';
import { RoomMenu } from '../details/RoomMenu';

type RoomBarProps = { room: Room };

export function RoomBar({ room }: RoomBarProps) {
  const t = useTranslate();
  const router = useRouter();
  const goBack = useGoBack('/chats');
  const isBesideList = useIsWide();
  const viewpoint = useViewpoint();
  const partner = partnerIn(room, viewpoint);
  const outsiders = outsidersIn(room, viewpoint);
  const companies = [...new Set(outsiders.map((person) => shortened(person.companyName)))].join(', ');

  const facts = partner
    ? [partner.title, partner.companyName]
    : [
        t('chat.room.members', { count: room.memberIds.length }),
        outsiders.length > 0 && t('chat.room.outsiders', { count: outsiders.length }),
      ];

  return (
    <>
      <CompactBar
        title={titleOf(room, viewpoint)}
        subtitle={facts.filter(Boolean).join(' · ')}
        onBack={isBesideList ? undefined : goBack}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('search.title')}
              onPress={() => router.push(`/chats/search?in=${room.id}`)}
            />
            <RoomMenu room={room} />
          </>
        }
      />
      {outsiders.length > 0 && (
        <Banner flush icon={Building} tone="external" message={t('chat.room.outsiderNotice', { companies })} />
      )}
    </>
  );
}
