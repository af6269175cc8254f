import BookUser from 'lucide-react-native/icons/book-user';
import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type Icon } from '@/components/design-system/Glyph';
import { IconButton } from '@/components/design-system/IconButton';
import { MenuRow } from '@/components/design-system/MenuRow';
import { AttachMenu } from '@/components/files/AttachMenu';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useDraft } from '@/hooks/chat/useChat';
import { useMessageEdit, useNewMessage } from '@/hooks/chat/useComposition';
import { useSendFiles } from '@/hooks/chat/useSendFiles';
import { useBackButton } from '@/hooks/useBackButton';
import { confirmDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message, Room } from '@/types/chat';
import { SendContactSheet } from '../../cards/SendContactSheet';
import { Quote } from '../message/Quote';
import { ReadOnlyNote } from './ReadOnlyNote';
import { TextBox } from './TextBox';

type SubjectProps = { icon: Icon; roomId: string; messageId: string; cancelLabel: string; onCancel(): void };

/** The message that is being answered or edited. */
function Subject({ icon, roomId, messageId, cancelLabel, onCancel }: SubjectProps) {
  return (
    <View className="flex-row items-center gap-2 px-3 pt-3">
      <View className="w-11 items-center">
        <Glyph icon={icon} tone="link" />
      </View>
      <View className="flex-1">
        <Quote roomId={roomId} quotedId={messageId} />
      </View>
      <IconButton icon={X} tone="secondary" label={cancelLabel} onPress={() => onCancel()} />
    </View>
  );
}

function NewMessage({ roomId }: Pick<Message, 'roomId'>) {
  const t = useTranslate();
  const { drafts } = useWorkspace().chat;
  const composition = useNewMessage(roomId);
  const replyToId = useDraft(roomId)?.replyToId;
  const { send: sendFiles } = useSendFiles(roomId);
  const [sheet, setSheet] = useState<'attach' | 'contact' | null>(null);
  const closeSheet = () => setSheet(null);
  const cancelReply = () => drafts.change(roomId, { replyToId: undefined });
  return (
    <>
      {!!replyToId && (
        <Subject
          icon={Reply}
          roomId={roomId}
          messageId={replyToId}
          cancelLabel={t('chat.composer.cancelReply')}
          onCancel={cancelReply}
        />
      )}
      <TextBox
        roomId={roomId}
        composition={composition}
        subjectId={replyToId}
        onDropSubject={cancelReply}
        action={{ icon: Send, label: t('chat.composer.send') }}
        leading={
          <IconButton kind="inset" icon={Paperclip} label={t('files.attach')} onPress={() => setSheet('attach')} />
        }
      />
      {sheet === 'attach' && (
        <AttachMenu onPick={sendFiles} onClose={closeSheet}>
          <MenuRow icon={BookUser} label={t('cards.contact.attach')} onPress={() => setSheet('contact')} />
        </AttachMenu>
      )}
      {sheet === 'contact' && <SendContactSheet roomId={roomId} onClose={closeSheet} />}
    </>
  );
}

function EditedMessage({ message, onEnd }: { message: Message; onEnd(): void }) {
  const t = useTranslate();
  const { id, roomId, text } = message;
  const composition = useMessageEdit(message, onEnd);
  const hasChanges = composition.typed !== (text ?? '');
  useLeaveGuard(hasChanges);
  useBackButton(async () => {
    if (!hasChanges || (await confirmDiscard(t))) onEnd();
  });
  return (
    <>
      <Subject
        icon={Pencil}
        roomId={roomId}
        messageId={id}
        cancelLabel={t('chat.composer.cancelEdit')}
        onCancel={onEnd}
      />
      <TextBox
        roomId={roomId}
        composition={composition}
        subjectId={id}
        onDropSubject={onEnd}
        action={{ icon: Check, label: t('common.save') }}
      />
    </>
  );
}

type ComposerProps = { room: Room; edited: Message | null; onEditEnd(): void };

export function Composer({ room, edited, onEditEnd }: ComposerProps) {
  const { bottom } = useSafeAreaInsets();

  function renderContent() {
    if (room.readOnly) return <ReadOnlyNote room={room} reason={room.readOnly} />;
    return edited ? (
      <EditedMessage key={edited.id} message={edited} onEnd={onEditEnd} />
    ) : (
      <NewMessage roomId={room.id} />
    );
  }

  return (
    <View className="border-t border-outline bg-card" style={{ paddingBottom: bottom }}>
      {renderContent()}
    </View>
  );
}
