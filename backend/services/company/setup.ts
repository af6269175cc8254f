import { randomUUID } from 'node:crypto';
import { and, asc, eq, isNull } from 'drizzle-orm';
import { getCountries, isSupportedCountry } from 'libphonenumber-js';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { companies, invitations } from '@/backend/db/schema/company';
import type { Role } from '@/types/account';
import type { Company, CompanyDetails } from '@/types/company';
import { readToken } from '../account/tokens';
import { addCompanyCalendar, addPersonalCalendar } from '../calendar/firstCalendars';
import type { ServiceContext } from '../context';
import { badRequest, forbidden, notFound, unauthorized } from '../refusal';
import { isOpenTo, mayFoundCompany } from './admission';
import { lockCompany, readCompany } from './gate';

/** The company-less user behind a setup token, locked so that the token serves once. */
async function requireNewcomer(context: ServiceContext, db: Database, setupToken: string) {
  const claims = await readToken(context, 'setup', setupToken);
  if (!claims) throw unauthorized('setup_expired');
  const [newcomer] = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(eq(users.id, claims.sub), eq(users.setupNonce, claims.grant), isNull(users.companyId)))
    .for('no key update');
  if (!newcomer) throw unauthorized('setup_expired');
  return newcomer;
}

async function admit(tx: Database, userId: string, companyId: string, role: Role) {
  await tx.update(users).set({ companyId, role, setupNonce: randomUUID() }).where(eq(users.id, userId));
  await addPersonalCalendar(tx, companyId, userId);
}

/** What a newcomer can choose from. */
export async function readSetupOptions(context: ServiceContext, setupToken: string) {
  const { email } = await requireNewcomer(context, context.db, setupToken);
  const open = await context.db
    .select({ companyId: companies.id, companyName: companies.name, inviterEmail: invitations.inviterEmail })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .where(isOpenTo(context, email))
    .orderBy(asc(invitations.expiresAt));
  return { invitations: open, regions: getCountries(), canCreate: mayFoundCompany(context, email) };
}

export function createCompany(context: ServiceContext, setupToken: string, details: CompanyDetails): Promise<Company> {
  if (!isSupportedCountry(details.region)) throw badRequest('invalid_region');
  return context.db.transaction(async (tx) => {
    const founder = await requireNewcomer(context, tx, setupToken);
    if (!mayFoundCompany(context, founder.email)) throw forbidden('founders_only');
    const company = onlyRow(await tx.insert(companies).values(details).returning());
    await addCompanyCalendar(tx, company.id);
    await admit(tx, founder.id, company.id, 'admin');
    return company;
  });
}

export function joinCompany(context: ServiceContext, setupToken: string, companyId: string): Promise<Company> {
  return context.db.transaction(async (tx) => {
    const newcomer = await requireNewcomer(context, tx, setupToken);
    await lockCompany(tx, companyId);
    const used = await tx
      .delete(invitations)
      .where(and(eq(invitations.companyId, companyId), isOpenTo(context, newcomer.email)));
    if (!used.rowCount) throw notFound('not_invited');
    await admit(tx, newcomer.id, companyId, 'member');
    return readCompany(tx, companyId);
  });
}
