import { AttachmentRow } from '@/components/files/AttachmentRow';
import { usePerson } from '@/hooks/chat/useChat';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { shortStamp } from '@/lib/dates';
import type { Message } from '@/types/chat';
import { nameOf } from '../wording';

type SharedFileProps = { message: Message };

export function SharedFile({ message: { attachment, senderId, sentAt } }: SharedFileProps) {
  const t = useTranslate();
  const now = useNow();
  const sender = usePerson(senderId);
  return (
    attachment && (
      <AttachmentRow attachment={attachment} detail={`${shortStamp(t, sentAt, now)} · ${nameOf(t, sender)}`} />
    )
  );
}
