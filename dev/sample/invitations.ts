import { invite } from '@/backend/services/company/invitations';
import type { ServiceContext } from '@/backend/services/context';
import { actAs } from './companies';

export async function addInvitations(context: ServiceContext) {
  await invite(context, await actAs(context, 'mina'), ['seojin@hanul.example', 'intern@hanul.example']);
}
