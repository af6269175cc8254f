import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { partnerIn } from '@/domain/chat/rooms';
import { useBlocking } from '@/hooks/chat/useBlocking';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReadOnlyReason, Room } from '@/types/chat';

type ReadOnlyNoteProps = { room: Room; reason: ReadOnlyReason };

export function ReadOnlyNote({ room, reason }: ReadOnlyNoteProps) {
  const t = useTranslate();
  const { unblock } = useBlocking();
  const partner = partnerIn(room, useViewpoint());
  const action = reason === 'partner_blocked' && partner && (
    <Button kind="link" label={t('chat.blocking.unblock')} onPress={() => unblock(partner)} />
  );
  return (
    <View className="p-3">
      <Banner icon={Lock} message={t(`errors.${reason}`)} action={action} />
    </View>
  );
}
