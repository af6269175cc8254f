import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { contacts } from '@/backend/db/schema/contacts';
import { BLANK_DETAILS } from '@/domain/contacts/details';
import type { Contact, ContactChanges, NewContact } from '@/types/contacts/contact';
import { contactDetailsSchema, contactRules, type ContactDetails } from '@/types/contacts/details';
import type { Actor, ServiceContext } from '../context';
import { badRequest, parseOrRefuse, Refusal } from '../refusal';
import { announceChange } from './announce';
import { lockContacts, requireEditable, requireOwned } from './gate';
import { setGroupsOf } from './groups';
import { LINK_LOOK_UPS, nextVersion, startLink, UNLINKED } from './links';
import { leaveOthersGroups } from './sharing';
import { readContact } from './views';

function checkedDetails(base: ContactDetails, changes: Partial<ContactDetails>) {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  return parseOrRefuse(contactRules, { ...base, ...Object.fromEntries(given) });
}

/** What follows the write of a contact's own row. */
async function linkAndGroup(tx: Database, actor: Actor, id: string, { linkEnabled, groupIds }: Partial<NewContact>) {
  const contact = await readContact(tx, actor, id);
  const startsLink = linkEnabled && !contact.linkEnabled;
  if (startsLink) await startLink(tx, actor, contact);
  if (groupIds) await setGroupsOf(tx, actor, contact, groupIds);
  return startsLink || groupIds ? readContact(tx, actor, id) : contact;
}

export async function createContact(context: ServiceContext, actor: Actor, input: NewContact): Promise<Contact> {
  const details = checkedDetails(BLANK_DETAILS, input);
  if (input.linkEnabled) await context.limiter.spend(LINK_LOOK_UPS, actor.id);
  const contact = await context.db.transaction(async (tx) => {
    const companyId = input.shared ? actor.companyId : null;
    const row = { ...details, ownerId: actor.id, companyId, updatedAt: context.now() };
    const { id } = onlyRow(await tx.insert(contacts).values(row).returning({ id: contacts.id }));
    return linkAndGroup(tx, actor, id, input);
  });
  await announceChange(context, actor, [contact]);
  return contact;
}

async function edit(tx: Database, actor: Actor, before: Contact, changes: ContactChanges, now: Date) {
  requireEditable(actor, [before]);
  if (changes.version !== before.version) throw new Refusal('CONFLICT', 'contact_changed');

  const details = checkedDetails(before, changes);
  const { shared = before.shared, linkEnabled = before.linkEnabled && details.type === 'person' } = changes;
  const staysLinked = before.linkEnabled && linkEnabled && details.type === 'person';
  if (staysLinked && before.linkedFields.some((field) => details[field] !== before[field])) {
    throw badRequest('contact_field_linked');
  }
  if (shared !== before.shared) requireOwned(actor, [before]);

  const isSame = shared === before.shared && linkEnabled === before.linkEnabled;
  if (isSame && isDeepStrictEqual(details, contactDetailsSchema.parse(before))) return;
  await tx
    .update(contacts)
    .set({ ...details, ...nextVersion(now), ...(!staysLinked && UNLINKED), companyId: shared ? actor.companyId : null })
    .where(eq(contacts.id, before.id));
  if (before.shared && !shared) await leaveOthersGroups(tx, actor, [before.id]);
}

/** Sorting a contact into groups is not editing it: whoever sees it may, and its version stays. */
export async function updateContact(context: ServiceContext, actor: Actor, changes: ContactChanges): Promise<Contact> {
  const { id, version, groupIds, ...edits } = changes;
  if (edits.linkEnabled) await context.limiter.spend(LINK_LOOK_UPS, actor.id);
  const [before, after] = await context.db.transaction(async (tx) => {
    await lockContacts(tx, actor, [id]);
    const contact = await readContact(tx, actor, id);
    if (Object.values(edits).some((value) => value !== undefined)) {
      await edit(tx, actor, contact, changes, context.now());
    }
    return [contact, await linkAndGroup(tx, actor, id, changes)];
  });
  await announceChange(context, actor, [before, after]);
  return after;
}
