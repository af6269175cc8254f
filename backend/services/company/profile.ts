import { eq } from 'drizzle-orm';
import { getCountries, isSupportedCountry } from 'libphonenumber-js';
import { companies } from '@/backend/db/schema/company';
import type { CompanyDetails } from '@/types/company';
import { endForbiddenLinks } from '../contacts/links';
import type { Actor, ServiceContext } from '../context';
import { badRequest } from '../refusal';
import { activeMemberIds, asAdmin, countOtherMembers, readCompany, requireAdmin } from './gate';
import { recordAct } from './log';

export async function readCompanyProfile({ db }: ServiceContext, actor: Actor) {
  requireAdmin(actor);
  const [company, others] = await Promise.all([readCompany(db, actor.companyId), countOtherMembers(db, actor)]);
  return { company, regions: getCountries(), canDelete: others === 0 };
}

async function tellMembersToCatchUp({ db, publisher }: ServiceContext, companyId: string) {
  await publisher.publish(await activeMemberIds(db, companyId), { type: 'stale' });
}

export function updateCompany(context: ServiceContext, actor: Actor, details: CompanyDetails) {
  return asAdmin(context, actor, async (inside) => {
    if (!isSupportedCountry(details.region)) throw badRequest('invalid_region');
    await inside.db.update(companies).set(details).where(eq(companies.id, actor.companyId));
    await recordAct(inside, actor, { kind: 'companyEdited' });
    await tellMembersToCatchUp(inside, actor.companyId);
    return readCompany(inside.db, actor.companyId);
  });
}

export function setExternalChat(context: ServiceContext, actor: Actor, externalChat: boolean) {
  return asAdmin(context, actor, async (inside) => {
    if ((await readCompany(inside.db, actor.companyId)).externalChat === externalChat) return;
    await inside.db.update(companies).set({ externalChat }).where(eq(companies.id, actor.companyId));
    await endForbiddenLinks(inside, { companyId: actor.companyId });
    await recordAct(inside, actor, { kind: externalChat ? 'externalChatOn' : 'externalChatOff' });
    await tellMembersToCatchUp(inside, actor.companyId);
  });
}
