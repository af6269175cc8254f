import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { PersonAvatar } from '@/components/PersonAvatar';
import { TEXT_GROWTH } from '@/constants/tokens';
import { titleOf } from '@/domain/chat/rooms';
import { excerptOf } from '@/domain/search/excerpt';
import { useRoom, useViewpoint } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { shortStamp } from '@/lib/dates';
import type { Person } from '@/types/account';
import type { Message } from '@/types/chat';

type ExcerptProps = { text: string; query: string };

function Excerpt({ text, query }: ExcerptProps) {
  return (
    <AppText tone="secondary" numberOfLines={2} className="shrink">
      {excerptOf(text, query).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <AppText key={index} tone="link" weight="bold">
            {piece}
          </AppText>
        ),
      )}
    </AppText>
  );
}

type HitRowProps = { message: Message; sender: Person | undefined; query: string; now: number; onPress(): void };

export function HitRow({ message: { roomId, text, attachment, sentAt }, sender, query, now, onPress }: HitRowProps) {
  const t = useTranslate();
  const room = useRoom(roomId);
  const viewpoint = useViewpoint();
  const roomTitle = room && titleOf(room, viewpoint);
  const place = roomTitle === sender?.displayName ? undefined : roomTitle;
  const stamp = shortStamp(t, sentAt, now);

  return (
    <Touchable
      testID="hit"
      label={[sender?.displayName, place, stamp, text, attachment?.name].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 px-4 py-3 web:hover:bg-card-fade"
    >
      <PersonAvatar person={sender} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={1} className={place ? 'max-w-[50%]' : 'shrink'}>
            {sender?.displayName}
          </AppText>
          <AppText variant="detail" tone="secondary" numberOfLines={1} className="flex-1">
            {place}
          </AppText>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={TEXT_GROWTH.slight}>
            {stamp}
          </AppText>
        </View>
        {!!text && <Excerpt text={text} query={query} />}
        {attachment && (
          <View className="flex-row items-center gap-1.5">
            <Glyph icon={Paperclip} size={16} />
            <Excerpt text={attachment.name} query={query} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
