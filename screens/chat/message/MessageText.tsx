import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { useUser } from '@/contexts/WorkspaceContext';
import { splitMessageText, type TextPart } from '@/domain/chat/messageText';
import { usePeople } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';

type MessageTextProps = { text: string; mentionIds?: string[]; isOwn: boolean };

export function MessageText({ text, mentionIds = [], isOwn }: MessageTextProps) {
  const t = useTranslate();
  const userId = useUser().id;
  const mentioned = usePeople(mentionIds);
  const accent = isOwn ? 'on-filled' : 'link';

  // In a browser it is a real anchor, whose address can be seen and copied.
  const linkTo = (href: string) =>
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openURL(href).catch(() => showToast({ tone: 'bad', message: t('chat.message.cannotOpen') })) };

  function renderPart({ text: part, href, mentionId }: TextPart, index: number) {
    if (href) {
      return (
        <AppText key={index} role="link" tone={accent} className="underline" {...linkTo(href)}>
          {part}
        </AppText>
      );
    }
    if (!mentionId) return part;
    const callsViewer = mentionId === userId && !isOwn;
    return (
      <AppText key={index} weight="semibold" tone={accent} className={callsViewer ? 'bg-wash' : undefined}>
        {part}
      </AppText>
    );
  }

  return <AppText tone={isOwn ? 'on-filled' : 'main'}>{splitMessageText(text, mentioned).map(renderPart)}</AppText>;
}
