import { eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { companies } from '@/backend/db/schema/company';
import type { Company } from '@/types/company';
import type { Actor } from '../context';
import { forbidden } from '../refusal';

export function requireAdmin(actor: Actor) {
  if (actor.role !== 'admin') throw forbidden('admins_only');
}

export const readCompany = async (db: Database, companyId: string): Promise<Company> =>
  onlyRow(await db.select().from(companies).where(eq(companies.id, companyId)));
