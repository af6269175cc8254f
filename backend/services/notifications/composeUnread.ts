import { eq } from 'drizzle-orm';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { messages } from '@/backend/db/schema/chat';
import type { ServiceContext } from '../context';
import { composeMail, mailText } from '../mail';
import type { Recipient } from './settings';
import type { UnreadRoom } from './unreadQueries';

/** Every line is marked, so that nothing in a message can pass for Madang's own words. */
const asQuote = (text: string) => text.replace(/^/gm, '> ');

export async function composeUnreadMail(context: ServiceContext, recipient: Recipient, unread: UnreadRoom[]) {
  const { email, language, settings } = recipient;
  const site = context.settings.PUBLIC_URL;
  const quotedIds = unread.flatMap((room) => room.quotedIds);
  const quoted = await context.db
    .select({
      roomId: messages.roomId,
      text: messages.text,
      file: messages.attachment,
      extras: messages.extras,
      sender: users.displayName,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(isAnyId(messages.id, quotedIds))
    .orderBy(messages.seq);
  const sendersOf = (some: typeof quoted) => [...new Set(some.map(({ sender }) => sender))].join(', ');

  function contentOf({ text, file, extras }: (typeof quoted)[number]) {
    const card = extras?.card;
    return text || (card ? mailText(language, `notifications.cards.${card.kind}`) : (file?.name ?? ''));
  }

  function describeRoom({ roomId, kind, title, count }: UnreadRoom) {
    const inRoom = quoted.filter((message) => message.roomId === roomId);
    const heading = mailText(language, `notifications.${kind}`, { count, senders: sendersOf(inRoom) });
    const link = `${site}/chats/${roomId}`;
    if (!settings.showText) return `${heading}\n${link}`;
    const quotes = inRoom.map((message) => asQuote(`${message.sender}: ${contentOf(message)}`));
    return [title ? `${heading} · ${title}` : heading, ...quotes, link].join('\n');
  }

  return composeMail(email, language, 'notifications.unread', {
    senders: sendersOf(quoted),
    rooms: unread.map(describeRoom).join('\n\n'),
    settingsLink: `${site}/more/notifications`,
  });
}
