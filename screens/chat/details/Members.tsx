import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { affiliationOf } from '@/domain/names';
import { useChat, useMembers } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';

type MembersProps = { roomId: string; label?: string; onChoose(member: Person): void };

/** With a label, they stand on a card of their own. */
export function Members({ roomId, label, onChoose }: MembersProps) {
  const t = useTranslate();
  const user = useUser();
  const ownerId = useChat(({ rooms }) => rooms[roomId]?.ownerId);
  const members = [...useMembers(roomId)].sort(
    (a, b) => Number(b.id === ownerId) - Number(a.id === ownerId) || a.displayName.localeCompare(b.displayName),
  );

  function renderMember(member: Person) {
    const isOutsider = isExternal(member, user);
    const facts = [
      member.id === ownerId && t('chat.members.owner'),
      !member.active && t('chat.members.inactive'),
      isOutsider ? affiliationOf(member) : member.title,
    ];
    return (
      <Row
        key={member.id}
        label={member.displayName}
        detail={facts.filter(Boolean).join(' · ')}
        leading={<PersonAvatar person={member} />}
        tag={isOutsider && <ExternalTag />}
        trailing={null}
        onPress={member.id === user.id ? undefined : () => onChoose(member)}
      />
    );
  }

  const rows = members.map(renderMember);
  return label ? <RowGroup label={label}>{rows}</RowGroup> : rows;
}
