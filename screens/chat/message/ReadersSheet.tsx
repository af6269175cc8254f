import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Row } from '@/components/design-system/Row';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { Sheet } from '@/components/design-system/Sheet';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { useMembers } from '@/hooks/chat/useChat';
import { useReaders } from '@/hooks/chat/useReaders';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import type { Message } from '@/types/chat';

type ReadersSheetProps = { message: Message; onClose(): void };

/** Who has read a message and who has not, each with their reactions to it. */
export function ReadersSheet({ message, onClose }: ReadersSheetProps) {
  const t = useTranslate();
  const { roomId, senderId, reactions = [] } = message;
  const user = useUser();
  const knownReaders = useReaders(message);
  const recipients = useMembers(roomId).filter(({ id }) => id !== senderId);
  // The user is looking at it, whether or not the server has heard yet.
  const readers = recipients.filter((member) => member.id === user.id || knownReaders.includes(member));
  const others = recipients.filter((member) => !readers.includes(member));
  const emojisOf = ({ id }: Person) => reactions.flatMap(({ emoji, userIds }) => (userIds.includes(id) ? emoji : []));

  const renderSection = (label: string, people: Person[]) => (
    <>
      <View className="px-3 pt-2">
        <SectionLabel>{label}</SectionLabel>
      </View>
      {people.map((person) => (
        <Row
          key={person.id}
          label={person.displayName}
          leading={<PersonAvatar person={person} />}
          tag={isExternal(person, user) && <ExternalTag />}
          trailing={<AppText>{emojisOf(person).join(' ')}</AppText>}
        />
      ))}
    </>
  );

  return (
    <Sheet title={t('chat.readers.title')} onClose={onClose}>
      {readers.length > 0 ? (
        renderSection(t('chat.status.readBy', { count: readers.length }), readers)
      ) : (
        <AppText tone="secondary" className="px-4 pb-3">
          {t('chat.readers.nobody')}
        </AppText>
      )}
      {others.length > 0 && renderSection(t('chat.readers.notYet'), others)}
    </Sheet>
  );
}
