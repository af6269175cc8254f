import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionPair } from '@/components/design-system/ActionPair';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { Sheet } from '@/components/design-system/Sheet';
import { FormFailure } from '@/components/form/FormFailure';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { useUser } from '@/contexts/WorkspaceContext';
import { usePerson } from '@/hooks/chat/useChat';
import { useChatChange } from '@/hooks/chat/useChatChange';
import { useTranslate } from '@/hooks/useTranslate';
import { reasonOf } from '@/lib/api/failures';
import type { Person } from '@/types/account';
import type { Room } from '@/types/chat';

type AddMembersSheetProps = { room: Room; onClose(): void };

export function AddMembersSheet({ room, onClose }: AddMembersSheetProps) {
  const t = useTranslate();
  const change = useChatChange();
  const [picked, setPicked] = useState<Person[]>([]);
  const [shareHistory, setShareHistory] = useState(false);
  const owner = usePerson(room.ownerId ?? undefined);
  const mayShareHistory = useUser().companyId === owner?.companyId;

  const request = { roomId: room.id, memberIds: picked.map(({ id }) => id), shareHistory };
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => change((api) => api.rooms.addMembers.mutate(request)),
    onSuccess: onClose,
  });

  const footer = (
    <>
      <FormFailure form={{ status: error && reasonOf(error) }} />
      <ActionPair
        onCancel={onClose}
        action={{
          label: t('chat.members.confirmAdd'),
          disabled: picked.length === 0,
          busy: isPending,
          onPress: () => mutate(),
        }}
      />
    </>
  );
  return (
    <Sheet holdsList title={t('chat.members.add')} onClose={onClose} footer={footer}>
      <PeoplePicker withOutsiders picked={picked} onChange={setPicked} excludedIds={room.memberIds} />
      {mayShareHistory && (
        <CheckRow
          label={t('chat.members.shareHistory')}
          detail={t(shareHistory ? 'chat.members.withHistory' : 'chat.members.withoutHistory')}
          checked={shareHistory}
          onChange={setShareHistory}
          className="border-t border-inset"
        />
      )}
    </Sheet>
  );
}
