import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Touchable } from '@/components/design-system/Touchable';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useQuoted } from '@/hooks/chat/useQuoted';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { nameOf, summaryOf } from '../wording';

type QuoteProps = {
  roomId: string;
  quotedId: string;
  isOnFilled?: boolean;
  onOpen?(seq: number): void;
  onLongPress?(): void;
};

export function Quote({ roomId, quotedId, isOnFilled, onOpen, onLongPress }: QuoteProps) {
  const t = useTranslate();
  const { people } = useViewpoint();
  const { quoted, isLoading } = useQuoted(roomId, quotedId);
  const tone = isOnFilled ? 'on-filled' : 'secondary';
  const look = classes('min-h-11 justify-center border-l-2 pl-2', isOnFilled ? 'border-on-filled' : 'border-link');
  const [heading, summary] = quoted
    ? [nameOf(t, people[quoted.senderId]), summaryOf(t, quoted, people)]
    : [t('chat.message.earlier'), t(isLoading ? 'common.loading' : 'chat.message.unavailable')];

  const lines = (
    <>
      <AppText variant="detail" weight="semibold" tone={tone} numberOfLines={1}>
        {heading}
      </AppText>
      <AppText variant="detail" tone={tone} numberOfLines={1}>
        {summary}
      </AppText>
    </>
  );
  if (!quoted || !onOpen) return <View className={look}>{lines}</View>;
  return (
    <Touchable
      label={t('chat.message.quote', { name: heading, summary })}
      onPress={() => onOpen(quoted.seq)}
      onLongPress={onLongPress}
      className={look}
    >
      {lines}
    </Touchable>
  );
}
