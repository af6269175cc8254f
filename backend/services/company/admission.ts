import { and, eq, gt } from 'drizzle-orm';
import { invitations } from '@/backend/db/schema/company';
import type { ServiceContext } from '../context';

export const isOpenTo = ({ now }: ServiceContext, email: string) =>
  and(eq(invitations.email, email), gt(invitations.expiresAt, now()));

/** A private server names its founders, so that not even its first account goes to whoever finds it first. */
export const mayFoundCompany = ({ settings }: ServiceContext, email: string) =>
  settings.FOUNDER_EMAILS?.includes(email) ?? true;

export const maySignUp = async (context: ServiceContext, email: string) =>
  mayFoundCompany(context, email) || (await context.db.$count(invitations, isOpenTo(context, email))) > 0;
