import { contacts } from '@/backend/db/schema/contacts';
import { MINUTE } from '@/constants/time';
import { KnownContacts } from '@/domain/contacts/KnownContacts';
import type { CardContact } from '@/types/cards';
import { readCompany } from '../company/gate';
import { isContactVisibleTo } from '../contacts/gate';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';

const CHECKS_PER_USER: Allowance = { name: 'card-checks', points: 120, perMs: MINUTE, inMemory: true };

/** Which of the actor's contacts a card repeats, by the rule of imports. */
export async function findDuplicate({ db, limiter }: ServiceContext, actor: Actor, card: CardContact) {
  await limiter.spend(CHECKS_PER_USER, actor.id);
  const { region } = await readCompany(db, actor.companyId);
  const saved = await db.select().from(contacts).where(isContactVisibleTo(actor));
  return new KnownContacts(region, saved).match({ ...card, memo: null }) ?? null;
}
