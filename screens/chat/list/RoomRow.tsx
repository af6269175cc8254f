import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';
import { RoomAvatar } from '@/components/chat/RoomAvatar';
import { AppText } from '@/components/design-system/AppText';
import { CountBadge } from '@/components/design-system/CountBadge';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { ExternalTag } from '@/components/ExternalTag';
import { TEXT_GROWTH } from '@/constants/tokens';
import { outsidersIn, titleOf, type Viewpoint } from '@/domain/chat/rooms';
import { useDraft, useUnsent, useViewpoint } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { shortStamp } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import { menuTriggers } from '@/lib/menuTriggers';
import type { HeldRoom } from '@/stores/chat/heldRoom';
import { summaryOf } from '../wording';

function previewOf(t: Translate, room: HeldRoom, { userId, people }: Viewpoint) {
  const last = room.thread.at(-1);
  if (!last) return t('chat.room.emptyTitle');
  const text = summaryOf(t, last, people);
  if (last.notice || last.status === 'deleted') return text;
  if (last.senderId === userId) return `${t('common.you')}: ${text}`;
  const sender = people[last.senderId];
  return room.type === 'group' && sender ? `${sender.displayName}: ${text}` : text;
}

/** What the user has left undone in a room, which the list shows in place of its last message. */
function useLooseEnd(roomId: string, isOpen: boolean) {
  const t = useTranslate();
  const draft = useDraft(roomId)?.text.trim();
  const failed = useUnsent(roomId).find(({ failure }) => failure);
  if (failed) return { flag: t('chat.list.failed'), text: failed.text ?? failed.file?.name };
  return draft && !isOpen ? { flag: t('chat.list.draft'), text: draft } : null;
}

type RoomRowProps = { room: HeldRoom; now: number; isOpen: boolean; onOpen(): void; onMenu(): void };

export function RoomRow({ room, now, isOpen, onOpen, onMenu }: RoomRowProps) {
  const t = useTranslate();
  const viewpoint = useViewpoint();
  const { flag, text } = useLooseEnd(room.id, isOpen) ?? { flag: '', text: previewOf(t, room, viewpoint) };
  const title = titleOf(room, viewpoint) || t('chat.formerMember');
  const states = [room.pinned && t('chat.list.pinned'), room.muted && t('chat.list.muted')];
  const hasOutsiders = outsidersIn(room, viewpoint).length > 0;
  const unread = room.unreadCount > 0 && t('chat.unread', { count: room.unreadCount });

  return (
    <Touchable
      testID="room"
      label={[title, hasOutsiders && t('common.external'), ...states, unread, flag + text].filter(Boolean).join(', ')}
      onPress={() => isOpen || onOpen()}
      {...menuTriggers(onMenu)}
      className={classes('flex-row items-center gap-3 px-4 py-3', isOpen ? 'bg-wash' : 'web:hover:bg-card-fade')}
    >
      <RoomAvatar room={room} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText variant="label" numberOfLines={1} className="shrink">
            {title}
          </AppText>
          {hasOutsiders && <ExternalTag />}
          {room.pinned && <Glyph icon={Pin} size={14} />}
          {room.muted && <Glyph icon={BellOff} size={14} />}
          <AppText
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={TEXT_GROWTH.slight}
            className="ml-auto shrink-0"
          >
            {shortStamp(t, room.lastMessageAt, now)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <AppText variant="detail" tone="secondary" numberOfLines={1} className="flex-1">
            {!!flag && (
              <AppText variant="detail" tone="bad">
                {flag}
              </AppText>
            )}
            {text}
          </AppText>
          <CountBadge count={room.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
