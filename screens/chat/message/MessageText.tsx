import { AppText } from '@/components/design-system/AppText';
import { TextLink } from '@/components/TextLink';
import { useUser } from '@/contexts/WorkspaceContext';
import { splitMessageText, type TextPart } from '@/domain/chat/messageText';
import { usePeople } from '@/hooks/chat/useChat';

type MessageTextProps = { text: string; mentionIds?: string[]; isOwn: boolean; onLongPress?(): void };

export function MessageText({ text, mentionIds = [], isOwn, onLongPress }: MessageTextProps) {
  const userId = useUser().id;
  const mentioned = usePeople(mentionIds);
  const accent = isOwn ? 'on-filled' : 'link';

  function renderPart({ text: part, href, mentionId }: TextPart, index: number) {
    if (href) {
      return (
        <TextLink key={index} href={href} tone={accent} onLongPress={onLongPress}>
          {part}
        </TextLink>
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
