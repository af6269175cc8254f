import { and, eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { calendars } from '@/backend/db/schema/calendar';
import { ACCENTS } from '@/constants/tokens';

const COMPANY_COLOR = ACCENTS[3];
const MEMBER_COLORS = ACCENTS.filter((color) => color !== COMPANY_COLOR);

export async function addCompanyCalendar(tx: Database, companyId: string) {
  await tx.insert(calendars).values({ companyId, color: COMPANY_COLOR, permanent: true });
}

/** Members take the colours in turn, so that a small team's calendars differ. */
export async function addPersonalCalendar(tx: Database, companyId: string, ownerId: string) {
  const withCompanys = await tx.$count(
    calendars,
    and(eq(calendars.companyId, companyId), eq(calendars.permanent, true)),
  );
  const color = MEMBER_COLORS[(withCompanys - 1) % MEMBER_COLORS.length] ?? ACCENTS[0];
  await tx.insert(calendars).values({ companyId, ownerId, color, permanent: true });
}
