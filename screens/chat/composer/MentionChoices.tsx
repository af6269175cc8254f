import AtSign from 'lucide-react-native/icons/at-sign';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/design-system/Chip';
import { useUser } from '@/contexts/WorkspaceContext';
import { containing } from '@/domain/textMatch';
import { useMembers } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';

type MentionChoicesProps = { roomId: string; query: string; onChoose(name: string): void };

export function MentionChoices({ roomId, query, onChoose }: MentionChoicesProps) {
  const t = useTranslate();
  const userId = useUser().id;
  const matches = containing(query);
  const offered = useMembers(roomId).filter(
    ({ id, active, displayName }) => id !== userId && active && matches(displayName),
  );
  if (offered.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 px-3 pt-1">
      {offered.map(({ id, displayName: name }) => (
        <Chip
          key={id}
          icon={AtSign}
          text={name}
          label={t('chat.composer.mention', { name })}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}
