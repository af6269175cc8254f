import { hasNotBlocked } from '../account/people';
import { readUser } from '../account/profile';
import { nameOfSubject, type Notice } from '../calendar/mail/notices';
import type { Actor, ServiceContext } from '../context';
import { readRecipients } from './settings';

/** Who may hear of what the actor did. */
export async function readHearers({ db }: ServiceContext, actor: Actor, notices: Notice[]) {
  const others = notices.flatMap(({ userIds }) => userIds).filter((id) => id !== actor.id);
  return others.length > 0 ? readRecipients(db, others, hasNotBlocked(actor)) : [];
}

/** Tells each invitee's open apps what their mail will say, which is what a push is made from. */
export async function publishEventNews(context: ServiceContext, actor: Actor, notices: Notice[]) {
  const hearerIds = (await readHearers(context, actor, notices)).map(({ id }) => id);
  if (hearerIds.length === 0) return;
  const { displayName: senderName } = await readUser(context, actor.id);
  for (const notice of notices) {
    const audience = notice.userIds.filter((id) => hearerIds.includes(id));
    const news = { ...nameOfSubject(notice), kind: notice.kind, title: notice.subject.title, senderName };
    await context.publisher.publish(audience, { type: 'event.news', news });
  }
}
