import { useMemo, useState } from 'react';
import { FileDropZone } from '@/components/files/FileDropZone';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useFreshReaders } from '@/hooks/chat/useReaders';
import { useSendFiles } from '@/hooks/chat/useSendFiles';
import { heldMessage, type HeldRoom } from '@/stores/chat/heldRoom';
import type { Message } from '@/types/chat';
import { Composer } from '../composer/Composer';
import { MessageMenu } from '../message/MessageMenu';
import { ReadersSheet } from '../message/ReadersSheet';
import { Thread } from './Thread';
import { ThreadActionsContext } from './ThreadActions';
import { TypingLine } from './TypingLine';
import { useThreadTarget } from './useThreadTarget';

type ConversationProps = { room: HeldRoom };

/** A room's thread and composer, and the sheets that its messages open. */
export function Conversation({ room }: ConversationProps) {
  const { id: roomId } = room;
  const { drafts } = useWorkspace().chat;
  const { target, jumpTo } = useThreadTarget();
  const { sendAfterAsking } = useSendFiles(roomId);
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'readers'; messageId: string } | null>(null);
  const [edited, setEdited] = useState<Message | null>(null);
  const chosen = sheet && heldMessage(room, sheet.messageId);
  const closeSheet = () => setSheet(null);
  useFreshReaders(roomId);

  const actions = useMemo(
    () => ({
      jumpTo,
      openMenu: (messageId: string) => setSheet({ kind: 'menu', messageId }),
      openReaders: (messageId: string) => setSheet({ kind: 'readers', messageId }),
      reply: (replyToId: string) => drafts.change(roomId, { replyToId }),
    }),
    [drafts, jumpTo, roomId],
  );

  return (
    <ThreadActionsContext value={actions}>
      <FileDropZone onFiles={room.readOnly ? undefined : sendAfterAsking}>
        <Thread room={room} target={target} onJump={jumpTo} />
        <TypingLine roomId={roomId} />
        <Composer room={room} edited={edited} onEditEnd={() => setEdited(null)} />
      </FileDropZone>
      {chosen && sheet.kind === 'menu' && (
        <MessageMenu message={chosen} canWrite={!room.readOnly} onEdit={() => setEdited(chosen)} onClose={closeSheet} />
      )}
      {chosen && sheet.kind === 'readers' && <ReadersSheet message={chosen} onClose={closeSheet} />}
    </ThreadActionsContext>
  );
}
