import AtSign from 'lucide-react-native/icons/at-sign';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/design-system/Chip';
import { useUser } from '@/contexts/WorkspaceContext';
import { begunMention } from '@/domain/chat/messageText';
import { containing } from '@/domain/textMatch';
import { useMembers } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';

/** The members who could complete a mention that is being typed. */
export function useMentionChoices(roomId: string, beforeCaret: string) {
  const userId = useUser().id;
  const members = useMembers(roomId);
  const begun = begunMention(beforeCaret);
  if (begun === undefined || members.some(({ displayName }) => displayName === begun)) return [];
  const matches = containing(begun);
  return members.filter(({ id, active, displayName }) => id !== userId && active && matches(displayName));
}

type MentionChoicesProps = { choices: Person[]; onChoose(person: Person): void };

/** The first stands out, as Enter takes it. */
export function MentionChoices({ choices, onChoose }: MentionChoicesProps) {
  const t = useTranslate();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 px-3 pt-1">
      {choices.map((person, index) => (
        <Chip
          key={person.id}
          icon={AtSign}
          chosen={index === 0}
          text={person.displayName}
          label={t('chat.composer.mention', { name: person.displayName })}
          onPress={() => onChoose(person)}
        />
      ))}
    </ScrollView>
  );
}
