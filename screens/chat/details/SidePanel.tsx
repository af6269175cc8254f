import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useRoomFiles } from '@/hooks/chat/useRoomFiles';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import { RoomClient } from '../../clients/RoomClient';
import { FilesSheet } from './FilesSheet';
import { MemberMenu } from './MemberMenu';
import { Members } from './Members';
import { SharedFile } from './SharedFile';

const FILES_SHOWN = 5;

type SidePanelProps = { roomId: string };

/** Beside a room on a desktop. */
export const SidePanel = memo(function SidePanel({ roomId }: SidePanelProps) {
  const t = useTranslate();
  const { messages } = useRoomFiles(roomId);
  const [showsAllFiles, setShowsAllFiles] = useState(false);
  const [member, setMember] = useState<Person | null>(null);
  return (
    <View role="complementary" className="w-80 border-l border-outline bg-page">
      <ScrollView contentContainerClassName="gap-3 p-4">
        <RoomClient roomId={roomId} />
        <Members roomId={roomId} label={t('chat.members.title')} onChoose={setMember} />
        <RowGroup label={t('chat.files.title')}>
          {messages.slice(0, FILES_SHOWN).map((message) => (
            <SharedFile key={message.id} message={message} />
          ))}
          {messages.length > FILES_SHOWN && (
            <Row label={t('chat.files.all')} tone="link" onPress={() => setShowsAllFiles(true)} />
          )}
        </RowGroup>
      </ScrollView>
      {member && <MemberMenu roomId={roomId} member={member} onClose={() => setMember(null)} />}
      {showsAllFiles && <FilesSheet roomId={roomId} onClose={() => setShowsAllFiles(false)} />}
    </View>
  );
});
